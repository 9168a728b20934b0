import { buildStation } from '@forecount/domain/test/stationFixture';
import { expect, test } from '@playwright/test';

import { createServerUser } from './support/serverUser';
import { signInAsUniqueUser } from './support/signIn';

test('an expense saved offline is 1 pending, and reaches the server once back online', async ({
  page,
  context,
}) => {
  const user = await createServerUser();
  await user.saveEdits([buildStation()]);
  await signInAsUniqueUser(page, user.subject);
  await expect(page.getByText('Synced at')).toBeVisible();
  await page.goto('/expenses');
  const addButton = page.getByRole('button', { name: 'Add expense' }).first();
  const banner = page.getByTestId('sync-banner');
  await expect(addButton).toBeVisible();

  await context.setOffline(true);
  await addButton.click();
  await page.getByLabel('Amount').fill('120');
  await page.getByLabel('Note').fill('Light bulbs');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: /Light bulbs/ })).toBeVisible();
  await expect(banner).toContainText('Offline · 1 pending');
  expect(await user.listRecords('expense')).toEqual([]);

  await context.setOffline(false);

  await expect(banner).toBeHidden();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(
    page.getByTestId('pending-count').getByText('0', { exact: true }),
  ).toBeVisible();
  expect(await user.listRecords('expense')).toMatchObject([
    { amount: 12_000, note: 'Light bulbs' },
  ]);
});
