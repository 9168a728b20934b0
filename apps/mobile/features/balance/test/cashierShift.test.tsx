import { createId, deriveFuelPaymentId } from '@forecount/domain';
import {
  buildNozzle,
  buildReading,
  buildUpsert,
  getBalanceId,
} from '@forecount/domain/test/stationFixture';
import { screen, within } from '@testing-library/react-native';

import { TODAY } from '@/test/renderApp';
import { fillField, pressButton } from '@/test/userActions';

import { buildSavedSteps, buildShift, renderWizard } from './wizardFixture';

const ATTENDANT_SHIFT_ID = createId();
const CASHIER_SHIFT_ID = createId();

/** 800 L at 10.00. */
const READING = buildReading(TODAY, '800', {
  boundary: 'shift_end',
  shiftId: ATTENDANT_SHIFT_ID,
});

function buildCardTotal(amount: number) {
  const key = {
    balanceId: getBalanceId(TODAY),
    paymentMethod: 'card',
    shiftId: CASHIER_SHIFT_ID,
  } as const;
  return buildUpsert(
    'fuelPayment',
    { ...key, amount, currency: 'MAD' },
    deriveFuelPaymentId(key),
  );
}

/** The manager is the pump attendant and the clerk is the cashier. Both shifts are open. */
function renderShifts({
  edits = [],
  ...options
}: NonNullable<Parameters<typeof renderWizard>[0]>) {
  return renderWizard({
    ...options,
    station: { enabledFeatures: ['shifts'] },
    edits: [buildNozzle('0'), ...buildSavedSteps()],
    beforeLaunch: async (app) => {
      await app.pushEdits([
        buildShift(app.users.manager.id, null, ATTENDANT_SHIFT_ID),
      ]);
      jest.advanceTimersByTime(60_000);
      await app.pushEdits([
        buildShift(app.users.clerk.id, null, CASHIER_SHIFT_ID),
        ...edits,
      ]);
    },
  });
}

it('lets the cashier hand over card totals before the meters are read', async () => {
  const app = await renderShifts({ login: 'clerk' });
  await fillField('Card', '3000');

  await pressButton('Hand over');
  await app.waitUntilIdle();
  await fillField('Cash handed in', '0');
  expect(screen.getByTestId('cash-difference')).toHaveTextContent(/Matches/);
  await pressButton('Hand over');
  await app.waitUntilIdle();

  expect(app.listServerRecords('shift')).toContainEqual(
    expect.objectContaining({ id: CASHIER_SHIFT_ID, cashCounted: 0 }),
  );
});

it('deducts the cashier’s card total while the attendant types the readings', async () => {
  await renderShifts({ login: 'manager', edits: [buildCardTotal(300_000)] });

  await fillField('Reading, Pump 1', '800');

  expect(screen.getByTestId('fuel-payments')).toHaveTextContent(
    /Paid in cash5,000\.00/,
  );
});

it('does not block the attendant’s handover for the cashier’s excess total', async () => {
  const app = await renderShifts({
    login: 'manager',
    edits: [READING, buildCardTotal(900_000)],
  });

  await pressButton('Hand over');
  await app.waitUntilIdle();

  expect(
    within(screen.getByTestId('sheet')).getByRole('button', {
      name: 'Hand over',
    }),
  ).toBeEnabled();
});

it('closes the day with the cash of each shift', async () => {
  const app = await renderShifts({
    step: 'review',
    edits: [READING, buildCardTotal(300_000)],
  });

  await fillField('Cash declared', '5000');
  await pressButton('Close balance');
  await app.waitUntilIdle();

  const [balance] = app.listServerRecords('balance');
  expect(balance?.cashExpected).toBe(500_000);
  expect(balance?.summary?.shifts).toEqual(
    expect.arrayContaining([
      expect.objectContaining({
        shiftId: ATTENDANT_SHIFT_ID,
        cashExpected: 500_000,
      }),
      expect.objectContaining({ shiftId: CASHIER_SHIFT_ID, cashExpected: 0 }),
    ]),
  );
});

it('does not report unread meters for the cashier’s shift', async () => {
  await renderShifts({
    step: 'review',
    edits: [READING, buildCardTotal(300_000)],
  });

  await screen.findByLabelText('Cash declared');

  expect(screen.queryByText('1 meter was not read')).not.toBeOnTheScreen();
});

it('blocks the close while the card total exceeds the fuel sold', async () => {
  await renderShifts({
    step: 'review',
    edits: [READING, buildCardTotal(900_000)],
  });

  expect(
    await screen.findByText('Fuel payments are more than the fuel sold'),
  ).toBeOnTheScreen();
});
