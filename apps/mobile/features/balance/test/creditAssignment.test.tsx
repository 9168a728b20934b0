import {
  buildCustomer,
  buildDeletion,
  buildDraft,
  buildSale,
  CUSTOMER_ID,
  STATION_ID,
} from '@forecount/domain/test/stationFixture';

import { TODAY, type SeededTestApp } from '@/test/renderApp';
import { fillField, pressButton, selectOption } from '@/test/userActions';

import { getWizardPath, renderWizard, saveStep } from './wizardFixture';

const SALE = buildSale(TODAY, { paymentMethod: 'credit' });
const ASSIGNED_SALE = buildSale(
  TODAY,
  { paymentMethod: 'credit', customerId: CUSTOMER_ID },
  SALE.recordId,
);

/** Leaves an unsaved quantity of 45 on sale. */
async function renderEditedSale(sale = SALE) {
  const app = await renderWizard({
    station: { enabledFeatures: ['credit_customers'] },
    edits: [buildCustomer(), buildDraft(TODAY), sale],
  });
  await fillField('Quantity, Diesel', '45');
  return app;
}

async function assignOutsideWizard(app: SeededTestApp) {
  await app.restart(`/customers/unassigned/${STATION_ID}`);
  await pressButton(/^Diesel/);
  await selectOption('Customer', /Atlas Taxis/);
  await fillField('Reference', 'B-12');
  await pressButton('Confirm');
  await app.waitUntilIdle();
  await app.restart(getWizardPath('sales'));
}

async function saveSales(app: SeededTestApp) {
  await saveStep('Stock');
  await app.waitForSync();
  return app.listServerRecords('saleLine');
}

describe('an unsaved edit of a credit sale', () => {
  it('keeps the customer that this device assigns meanwhile', async () => {
    const app = await renderEditedSale();

    await assignOutsideWizard(app);

    expect(await saveSales(app)).toMatchObject([
      { quantity: '45', customerId: CUSTOMER_ID, reference: 'B-12' },
    ]);
  });

  it('keeps the customer that another device assigns meanwhile', async () => {
    const app = await renderEditedSale();

    await app.pushEdits([ASSIGNED_SALE], 'manager');
    await app.waitForSync();

    expect(await saveSales(app)).toMatchObject([
      { quantity: '45', customerId: CUSTOMER_ID },
    ]);
  });

  it('can still remove the customer that was assigned meanwhile', async () => {
    const app = await renderEditedSale();
    await assignOutsideWizard(app);

    await pressButton(/^Atlas Taxis/);
    await selectOption('Customer', /No customer/);
    await pressButton('Confirm');

    expect(await saveSales(app)).toMatchObject([
      { quantity: '45', customerId: null },
    ]);
  });

  it('keeps its customer when another device deletes the line', async () => {
    const app = await renderEditedSale(ASSIGNED_SALE);

    await app.pushEdits([buildDeletion(SALE)], 'manager');
    await app.waitForSync();

    expect(await saveSales(app)).toMatchObject([
      { customerId: CUSTOMER_ID, deletedAt: null },
    ]);
  });
});
