import { expect, type Page, test } from '@playwright/test';

import { signInAsUniqueUser } from './support/signIn';

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

async function createStation(page: Page) {
  await page.getByLabel('Organisation name').fill('Sahara Fuel');
  await clickButton(page, 'Create organisation');
  await clickButton(page, 'Add station');
  await page.getByLabel('Station name').fill('North');
  await clickButton(page, 'Currency');
  await page.getByTestId('option-picker').locator('input').fill('MAD');
  await page.getByRole('radio', { name: /^MAD/ }).click();
  await clickButton(page, 'Save');
}

/** Picks a 3000 × 4000 PNG. */
async function choosePhoto(page: Page) {
  const base64Png = await page.evaluate(() => {
    const canvas = document.createElement('canvas');
    canvas.width = 3000;
    canvas.height = 4000;
    return canvas.toDataURL().replace('data:image/png;base64,', '');
  });
  const fileChooserEvent = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose photo');
  const fileChooser = await fileChooserEvent;
  await fileChooser.setFiles({
    name: 'receipt.png',
    mimeType: 'image/png',
    buffer: Buffer.from(base64Png, 'base64'),
  });
  await expect(page.getByText('Photo attached')).toBeVisible();
}

test('a photo attached offline opens downscaled on a second device', async ({
  browser,
  context,
  page,
}) => {
  const subject = await signInAsUniqueUser(page);
  await createStation(page);
  await page.getByRole('tab', { name: 'Expenses' }).click();

  await context.setOffline(true);
  await clickButton(page, 'Add expense');
  await page.getByLabel('Amount').fill('850');
  await choosePhoto(page);
  await clickButton(page, 'Save');
  await expect(page.getByTestId('sheet')).toBeHidden();
  const upload = page.waitForResponse(
    (response) =>
      response.request().method() === 'POST' &&
      response.url().includes('/receipts') &&
      response.ok(),
  );
  await context.setOffline(false);
  await upload;

  const secondPage = await browser.newPage();
  await signInAsUniqueUser(secondPage, subject);
  await secondPage.getByRole('tab', { name: 'Expenses' }).click();
  await clickButton(secondPage, /Photo attached/);
  await clickButton(secondPage, 'View receipt photo');

  await expect(
    secondPage.getByTestId('zoomed-photo').locator('img'),
  ).toHaveJSProperty('naturalHeight', 2000);
  await secondPage.close();
});
