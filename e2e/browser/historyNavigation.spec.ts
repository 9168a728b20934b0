import { listDates } from '@forecount/domain';
import {
  buildDraft,
  buildProduct,
  buildStation,
} from '@forecount/domain/test/stationFixture';
import { buildClosedDay } from '@forecount/offline-store/test/stationStore';
import { expect, type Locator, test } from '@playwright/test';

import { createServerUser } from './support/serverUser';
import { signInAsUniqueUser } from './support/signIn';
import { clickButton, clickOption, clickTab } from './support/userActions';

const CLOSED_DATES = listDates({
  fromDate: '2025-03-01',
  toDate: '2025-04-15',
});

test.use({ viewport: { width: 390, height: 844 } });

/** The list mounts only the rows near its scroll position, so row may not exist yet. */
async function scrollToRow(list: Locator, row: Locator) {
  await list.hover();
  await expect(async () => {
    if ((await row.count()) === 0) {
      await list.page().mouse.wheel(0, 300);
    }
    await expect(row).toBeAttached({ timeout: 500 });
  }).toPass({ intervals: [0] });
  await row.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

async function getTop(row: Locator) {
  return (await row.boundingBox())!.y;
}

test('History keeps its filter, scroll position and selection after Next and Back', async ({
  page,
}) => {
  const user = await createServerUser();
  await user.saveEdits([
    buildStation(),
    buildProduct(),
    ...CLOSED_DATES.flatMap((date) => buildClosedDay(date)),
    buildDraft('2025-04-16'),
  ]);
  await signInAsUniqueUser(page, user.subject);
  await clickTab(page, 'History');
  await clickButton(page, 'Status: All statuses');
  await clickOption(page, 'Closed');
  const list = page.getByTestId('history-list');
  const middleRow = list.getByRole('radio', { name: /^Sat 15 Mar/ });
  await expect(list.getByRole('radio', { name: /^Wed 16 Apr/ })).toBeHidden();
  await scrollToRow(list, middleRow);
  // A trial click waits until the row has stopped moving.
  await middleRow.click({ trial: true });
  const expectedTop = await getTop(middleRow);

  await middleRow.click();
  await expect(page.getByText('Saturday 15 March 2025')).toBeVisible();
  await clickButton(page, 'Next balance');
  await expect(page.getByText('Sunday 16 March 2025')).toBeVisible();
  await clickButton(page, 'Back');

  await expect(
    page.getByRole('button', { name: 'Status: Closed' }),
  ).toBeVisible();
  await expect(list.getByRole('radio', { name: /^Sun 16 Mar/ })).toBeChecked();
  await expect
    .poll(async () => Math.abs((await getTop(middleRow)) - expectedTop))
    .toBeLessThan(2);
});
