import { createId, deriveOpeningFloatId } from '@forecount/domain';
import {
  buildClose,
  buildDraft,
  buildNozzle,
  buildReading,
  buildUpsert,
  getBalanceId,
  STATION_ID,
} from '@forecount/domain/test/stationFixture';
import { fireEvent, screen } from '@testing-library/react-native';

import { TODAY, type SeededTestApp } from '@/test/renderApp';
import { fillField, pressButton, selectOption } from '@/test/userActions';

import {
  buildPriceChange,
  buildSavedSteps,
  buildShift,
  renderWizard,
  saveSheet,
  saveStep,
  YESTERDAY,
} from './wizardFixture';

const CUSTOMER = buildUpsert('customer', {
  stationId: STATION_ID,
  name: 'Taxis Agdal',
  note: '',
  creditLimit: 50_000,
  archived: false,
  currency: 'MAD',
});

async function saveAmount(app: SeededTestApp, amount: string) {
  await fillField('Amount', amount);
  await saveSheet();
  await app.waitUntilIdle();
}

describe('expected cash', () => {
  it('follows sales, float, customer payments, drawer expenses and deposits', async () => {
    const app = await renderWizard({
      station: {
        enabledFeatures: ['cash_movements', 'credit_customers'],
        extraPaymentMethods: ['mobile_money'],
      },
      edits: [buildNozzle('0'), CUSTOMER],
    });
    await fillField('Reading, Pump 1', '2544');
    await fillField('Card', '6000');
    await fillField('Credit, no customer', '4000');
    await fillField('Mobile money', '1000');
    await saveStep('Stock');
    await pressButton('Not counted, Diesel');
    await saveStep('Expenses');
    await selectOption('Add cash movement', /Opening float/);
    await saveAmount(app, '500');
    await selectOption('Add cash movement', /Bank deposit/);
    await saveAmount(app, '15000');
    await pressButton('Add customer payment');
    await selectOption('Customer', /Taxis Agdal/);
    await saveAmount(app, '3000');
    await pressButton('Add expense');
    await selectOption('Category', 'Supplies');
    await saveAmount(app, '300');
    await saveStep('Review');
    expect(await screen.findByTestId('cash-card')).toHaveTextContent(
      /Cash expected2,640\.00/,
    );
    expect(screen.getByTestId('net-result')).toHaveTextContent(/25,140\.00/);

    await pressButton('Edit expenses');
    await pressButton('Add expense');
    await selectOption('Category', 'Salaries');
    await fireEvent(
      screen.getByLabelText('Not paid from the drawer'),
      'valueChange',
      true,
    );
    await saveAmount(app, '4000');
    await saveStep('Review');

    expect(await screen.findByTestId('cash-card')).toHaveTextContent(
      /Cash expected2,640\.00/,
    );
    expect(screen.getByTestId('net-result')).toHaveTextContent(/21,140\.00/);
  });

  it('includes the float that stayed in the drawer overnight', async () => {
    const balanceId = getBalanceId(YESTERDAY);
    const float = buildUpsert(
      'cashMovement',
      { balanceId, type: 'opening_float', amount: 50_000, currency: 'MAD' },
      deriveOpeningFloatId(balanceId),
    );
    await renderWizard({
      station: { enabledFeatures: ['cash_movements'] },
      edits: [...buildSavedSteps(YESTERDAY), float, buildClose(YESTERDAY)],
    });

    await saveStep('Stock');
    await pressButton('Review, pending');

    expect(await screen.findByTestId('cash-card')).toHaveTextContent(
      /Cash expected500\.00/,
    );
  });
});

describe('credit customers', () => {
  async function chooseCustomer(lineName: string) {
    await pressButton(`Choose a customer, ${lineName}`);
    await selectOption('Customer', /Taxis Agdal/);
    await fillField('Reference', 'V-12');
    await pressButton('Confirm');
  }

  it('saves the customer and reference of a sale line, with a warning beyond the limit', async () => {
    const app = await renderWizard({
      login: 'clerk',
      station: { enabledFeatures: ['credit_customers'] },
      edits: [CUSTOMER],
    });
    await selectOption('Payment, Diesel', 'Credit');
    await chooseCustomer('Diesel');

    await fillField('Quantity, Diesel', '60');
    expect(
      await screen.findByText('100.00 MAD over the credit limit'),
    ).toBeOnTheScreen();
    await saveStep('Stock');
    await app.waitUntilIdle();

    expect(app.listServerRecords('saleLine')).toMatchObject([
      { customerId: CUSTOMER.recordId, reference: 'V-12' },
    ]);
  });

  it('adds fuel credit to what the customer owes', async () => {
    const app = await renderWizard({
      station: { enabledFeatures: ['credit_customers'] },
      edits: [CUSTOMER, buildNozzle('0')],
    });
    await fillField('Reading, Pump 1', '100');
    await pressButton('Add a customer’s credit');
    await fillField('Customer credit 1', '300');
    await chooseCustomer('Customer credit 1');

    await saveStep('Stock');
    await app.waitUntilIdle();

    expect(app.listServerRecords('customer')).toMatchObject([
      { amountOwed: 30_000 },
    ]);
  });
});

describe('shifts', () => {
  async function enterShift(
    app: SeededTestApp,
    reading: string,
    cashCounted: string,
  ) {
    await pressButton('Open my shift');
    await app.waitUntilIdle();
    await fillField('Reading, Pump 1', reading);
    await pressButton('Hand over');
    await fillField('Cash handed in', cashCounted);
    await pressButton('Hand over');
    await app.waitUntilIdle();
  }

  /** The manager's shift read 500 L at the 09:00 price change and ended at 800 L. */
  function renderAfterFirstShift(login: 'owner' | 'clerk') {
    const shiftId = createId();
    const priceChange = buildPriceChange('1200', '09:00');
    return renderWizard({
      login,
      station: { enabledFeatures: ['shifts'] },
      edits: [buildNozzle('0'), priceChange, buildDraft(TODAY)],
      beforeLaunch: (app) =>
        app.pushEdits(
          [
            buildShift(app.users.manager.id, 860_000, shiftId),
            buildReading(TODAY, '500', {
              boundary: 'price_change',
              priceChangeId: priceChange.recordId,
              shiftId,
            }),
            buildReading(TODAY, '800', {
              boundary: 'shift_end',
              unitPrice: '1200',
              shiftId,
            }),
          ],
          'manager',
        ),
    });
  }

  it('shows the first of two shifts, and the day, 50 short', async () => {
    const app = await renderWizard({
      station: { enabledFeatures: ['shifts'] },
      edits: [buildNozzle('0'), ...buildSavedSteps()],
    });
    await enterShift(app, '800', '7950');
    await pressButton(/^Shift 1/);
    await enterShift(app, '1400', '6000');

    await pressButton('Review, pending');
    await pressButton('Declare 13,950.00 MAD');
    expect(screen.getByTestId('cash-difference')).toHaveTextContent(
      /50\.00 MAD short/,
    );
    await pressButton('Close balance');
    await app.waitUntilIdle();

    expect(app.listServerRecords('balance')[0]?.summary?.shifts).toMatchObject([
      { cashExpected: 800_000, cashCounted: 795_000 },
      { cashExpected: 600_000, cashCounted: 600_000 },
    ]);
  });

  it('starts from the reading and the price at which the previous shift ended', async () => {
    await renderAfterFirstShift('clerk');

    await pressButton('Open my shift');
    await fillField('Reading, Pump 1', '900');

    expect(screen.getByTestId('sales-totals')).toHaveTextContent(
      /1,200\.00 MAD/,
    );
  });

  it('shows a clerk an earlier shift as read-only', async () => {
    await renderAfterFirstShift('clerk');

    await pressButton(/^Shift 1/);

    expect(await screen.findByLabelText('Reading, Pump 1')).toBeDisabled();
  });

  it('lets an owner correct the count of a shift that was handed over', async () => {
    const app = await renderAfterFirstShift('owner');

    await pressButton('Correct count');
    await fillField('Cash handed in', '8500');
    await saveSheet();
    await app.waitUntilIdle();

    expect(app.listServerRecords('shift')).toMatchObject([
      { userId: app.users.manager.id, cashCounted: 850_000 },
    ]);
  });
});
