import { expect, type Page, test } from '@playwright/test';

import { signInAsUniqueUser } from './support/signIn';
import {
  addStation,
  clickButton,
  createOrganisation,
  saveSheet,
} from './support/userActions';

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
  await createOrganisation(page);
  await addStation(page);
  await page.getByRole('tab', { name: 'Expenses' }).click();

  await context.setOffline(true);
  await clickButton(page, 'Add expense');
  await page.getByLabel('Amount').fill('850');
  await choosePhoto(page);
  await saveSheet(page);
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
