import { expect } from '@playwright/test';

import { listViolations } from '../screenshots/support/accessibility';
import { defineSceneTests } from '../screenshots/support/defineSceneTests';

defineSceneTests(async ({ page }) => {
  expect(await listViolations(page)).toEqual([]);
});
