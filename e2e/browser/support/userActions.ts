import { expect, type Page } from '@playwright/test';

type Name = string | RegExp;

/** Of several matches the last is clicked, because a sheet renders after its screen's controls. */
export function clickButton(page: Page, name: Name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function clickTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** Clicks an option of an open picker, a segment or a selectable row. */
export function clickOption(page: Page, name: Name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function fillField(page: Page, label: string, text: string) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export async function saveSheet(page: Page) {
  const sheet = page.getByTestId('sheet');
  await sheet.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(sheet).toBeHidden();
}

export async function saveStep(page: Page, nextStep: string) {
  await clickButton(page, 'Save');
  await expect(page.getByLabel(`${nextStep}, current`)).toBeVisible();
}

export async function closeBalance(page: Page, cashDeclared: string) {
  await fillField(page, 'Cash declared', cashDeclared);
  await clickButton(page, 'Close balance');
  await expect(
    page.getByRole('heading', { name: 'Balance closed' }),
  ).toBeVisible();
}

export async function createOrganisation(page: Page) {
  await fillField(page, 'Organisation name', 'Sahara Fuel');
  await clickButton(page, 'Create organisation');
}

/** Adds a MAD station in the browser's time zone. */
export async function addStation(page: Page) {
  await clickButton(page, 'Add station');
  await fillField(page, 'Station name', 'North');
  await clickButton(page, 'Currency');
  await page.getByTestId('option-picker').locator('input').fill('MAD');
  await clickOption(page, /^MAD/);
  await saveSheet(page);
}
