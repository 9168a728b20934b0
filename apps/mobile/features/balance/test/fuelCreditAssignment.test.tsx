import { deriveFuelPaymentId, type RecordEdit } from '@forecount/domain';
import {
  buildCustomer,
  buildDeletion,
  buildDraft,
  buildNozzle,
  buildUpsert,
  CUSTOMER_ID,
  getBalanceId,
  STATION_ID,
} from '@forecount/domain/test/stationFixture';
import { screen } from '@testing-library/react-native';

import { TODAY, type SeededTestApp } from '@/test/renderApp';
import { fillField, pressButton, selectOption } from '@/test/userActions';

import { getWizardPath, renderWizard, saveStep } from './wizardFixture';

const FIELDS = {
  balanceId: getBalanceId(TODAY),
  paymentMethod: 'credit',
  shiftId: null,
  amount: 40_000,
  currency: 'MAD',
} as const;
const TOTAL_LABEL = 'Credit, no customer';

/** Leaves an unsaved amount of 450 on payment. */
async function renderEditedPayment(payment: RecordEdit, label: string) {
  const app = await renderWizard({
    station: { enabledFeatures: ['credit_customers'] },
    edits: [buildCustomer(), buildNozzle('0'), buildDraft(TODAY), payment],
  });
  await fillField(label, '450');
  return app;
}

async function listPayments(app: SeededTestApp) {
  await app.waitForSync();
  return app
    .listServerRecords('fuelPayment')
    .filter(({ deletedAt }) => deletedAt === null);
}

it('keeps the customer and reference assigned during an unsaved edit of a credit row', async () => {
  const payment = buildUpsert('fuelPayment', FIELDS);
  const assignment = { customerId: CUSTOMER_ID, reference: 'B-12' };
  const app = await renderEditedPayment(payment, 'Customer credit 1');

  await app.pushEdits(
    [
      buildUpsert(
        'fuelPayment',
        { ...FIELDS, ...assignment },
        payment.recordId,
      ),
    ],
    'manager',
  );
  await app.waitForSync();
  await saveStep('Stock');

  expect(await listPayments(app)).toMatchObject([
    { ...assignment, amount: 45_000 },
  ]);
});

describe('an unsaved edit of the unassigned total', () => {
  const total = buildUpsert('fuelPayment', FIELDS, deriveFuelPaymentId(FIELDS));

  async function renderAssignedTotal() {
    const app = await renderEditedPayment(total, TOTAL_LABEL);
    await app.restart(`/customers/unassigned/${STATION_ID}`);
    await pressButton(/400\.00/);
    await selectOption('Customer', /Atlas Taxis/);
    await pressButton('Confirm');
    await app.waitUntilIdle();
    await app.restart(getWizardPath('sales'));
    return app;
  }

  it('is not saved after the total was assigned', async () => {
    const app = await renderAssignedTotal();

    await pressButton('Save');
    await app.waitUntilIdle();

    expect(await listPayments(app)).toMatchObject([
      { customerId: CUSTOMER_ID, amount: 40_000 },
    ]);
    expect(screen.getByText(/was given to a customer/)).toBeOnTheScreen();
  });

  it('is saved once the remainder is typed', async () => {
    const app = await renderAssignedTotal();

    await fillField(TOTAL_LABEL, '50');
    await saveStep('Stock');

    expect(await listPayments(app)).toContainEqual(
      expect.objectContaining({ customerId: null, amount: 5000 }),
    );
  });

  it('restores the total when another device only deleted it', async () => {
    const app = await renderEditedPayment(total, TOTAL_LABEL);

    await app.pushEdits([buildDeletion(total)], 'manager');
    await app.waitForSync();
    await saveStep('Stock');

    expect(await listPayments(app)).toMatchObject([{ amount: 45_000 }]);
  });
});
