import {
  buildProduct,
  buildStation,
} from '@forecount/domain/test/stationFixture';
import { expect, type Page, test } from '@playwright/test';

import { createServerUser } from './support/serverUser';
import { signInAsUniqueUser } from './support/signIn';
import { getDaytimeTimezone } from './support/timezone';
import {
  clickButton,
  clickTab,
  closeBalance,
  fillField,
  saveSheet,
  saveStep,
} from './support/userActions';

async function addNozzle(page: Page, name: string, reading: string) {
  await clickButton(page, 'Add nozzle');
  await fillField(page, 'Name', name);
  await fillField(page, 'Current meter reading', reading);
  await saveSheet(page);
}

async function addTank(page: Page, name: string) {
  await clickButton(page, 'Add tank');
  await fillField(page, 'Name', name);
  await fillField(page, 'Capacity', '10000');
  await clickButton(page, 'Add chart');
  await fillField(page, 'Heights and volumes', '0;0\n120;9400\n125;9900');
  await clickButton(page, 'Use this chart');
  await expect(page.getByLabel('Heights and volumes')).toBeHidden();
  await saveSheet(page);
}

test('a day is closed from meter readings, dips, the card total and the cash', async ({
  page,
}) => {
  const user = await createServerUser();
  await user.saveEdits([
    buildStation({ timezone: getDaytimeTimezone() }),
    buildProduct({ unitPrice: '1250', initialStock: '17500' }),
  ]);
  await signInAsUniqueUser(page, user.subject);
  await clickTab(page, 'Pumps and tanks');
  await addNozzle(page, 'Pump 1', '104250.5');
  await addNozzle(page, 'Pump 2', '99950');
  await addTank(page, 'Tank 1');
  await addTank(page, 'Tank 2');

  await clickTab(page, 'Home');
  await clickButton(page, 'Start today’s balance');
  await fillField(page, 'Reading, Pump 1', '107271');
  await fillField(page, 'Test return, Pump 1', '20');
  await fillField(page, 'Reading, Pump 2', '120');
  await fillField(page, 'Card', '6000');
  await clickButton(page, 'Save');
  await clickButton(page, 'The meter rolled over');
  await saveStep(page, 'Stock');
  await fillField(page, 'Height, Tank 1', '122');
  await fillField(page, 'Height, Tank 2', '60');
  await saveStep(page, 'Expenses');
  await saveStep(page, 'Review');
  await closeBalance(page, '33631.25');

  await expect
    .poll(() => user.listRecords('balance'))
    .toMatchObject([
      {
        status: 'closed',
        totalSales: 3_963_125,
        cashExpected: 3_363_125,
        cashDeclared: 3_363_125,
      },
    ]);
  expect(await user.listRecords('stockLine')).toMatchObject([
    { sold: '3170.5', closingCounted: '14300', variance: '29.5' },
  ]);
});
