import { defineConfig } from '@playwright/test';

import browserConfig from '../browser/playwright.config';

export default defineConfig({
  ...browserConfig,
  globalSetup: '../browser/support/globalSetup.ts',
});
