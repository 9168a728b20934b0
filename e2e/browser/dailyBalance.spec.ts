import { expect, type Page, test } from '@playwright/test';

import { signInAsUniqueUser } from './support/signIn';
import { getDaytimeTimezone } from './support/timezone';
import {
  addStation,
  clickButton,
  clickTab,
  closeBalance,
  createOrganisation,
  fillField,
  saveSheet,
  saveStep,
} from './support/userActions';

test.use({ timezoneId: getDaytimeTimezone() });

async function addProducts(page: Page) {
  await clickButton(page, 'Add products');
  await fillField(page, 'Name', 'Diesel');
  await fillField(page, 'Unit price', '12.50');
  await fillField(page, 'Initial stock', '10000');
  await clickButton(page, 'Save and add another');
  await expect(page.getByText('Diesel saved')).toBeVisible();

  await fillField(page, 'Name', 'Unleaded');
  await fillField(page, 'Unit price', '14.20');
  await fillField(page, 'Initial stock', '5000');
  await saveSheet(page);
}

async function enterDay(page: Page) {
  await clickTab(page, 'Home');
  await clickButton(page, 'Start today’s balance');
  await fillField(page, 'Quantity, Diesel', '1200');
  await fillField(page, 'Quantity, Unleaded', '300.5');
  await saveStep(page, 'Stock');

  await fillField(page, 'Counted, Diesel', '8700');
  await fillField(page, 'Counted, Unleaded', '4699.5');
  await saveStep(page, 'Expenses');

  await clickButton(page, 'Add expense');
  await fillField(page, 'Amount', '850');
  await fillField(page, 'Note', 'Pump repair');
  await saveSheet(page);
  await saveStep(page, 'Review');
}

async function waitUntilSynced(page: Page) {
  await clickTab(page, 'Settings');
  await expect(
    page.getByTestId('pending-count').getByText('0', { exact: true }),
  ).toBeVisible();
}

async function expectClosedDay(page: Page) {
  await clickTab(page, 'History');
  const detail = page.getByTestId('balance-detail');
  for (const expectedText of [
    'Closed by Karim Tazi',
    /Sales \(MAD\)\s*19,267\.10/,
    /Expenses \(MAD\)\s*850\.00/,
    /Net result \(MAD\)\s*18,417\.10/,
    /Cash declared\s*18,400\.00/,
    '17.10 MAD short',
    '100 L short',
    'Pump repair',
  ]) {
    await expect(detail).toContainText(expectedText);
  }
}

test('a new owner closes a day, and a second device shows the same figures', async ({
  browser,
  page,
}) => {
  const subject = await signInAsUniqueUser(page);
  await createOrganisation(page);
  await addStation(page);
  await addProducts(page);

  await enterDay(page);
  await closeBalance(page, '18400');
  await clickButton(page, 'Done');
  await expectClosedDay(page);
  await waitUntilSynced(page);

  const secondContext = await browser.newContext();
  const secondPage = await secondContext.newPage();
  await signInAsUniqueUser(secondPage, subject);
  await expectClosedDay(secondPage);
  await secondContext.close();
});
