import { expect, test } from '@playwright/test';

import { signInAsUniqueUser } from './support/signIn';

test('a new user creates an organisation that is still there after a reload', async ({
  page,
}) => {
  await signInAsUniqueUser(page);
  await page.getByLabel('Organisation name').fill('Sahara Fuel');
  await page.getByRole('button', { name: 'Create organisation' }).click();
  await expect(
    page.getByText('No stations yet – add your first'),
  ).toBeVisible();
  await expect(page.getByText('Synced at')).toBeVisible();

  await page.goto('/settings');

  await expect(
    page.getByRole('button', { name: /^Sahara Fuel/ }),
  ).toBeVisible();
});
