import { createId, deriveFuelPaymentId } from '@forecount/domain';
import {
  buildNozzle,
  buildReading,
  buildUpsert,
  getBalanceId,
} from '@forecount/domain/test/stationFixture';
import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';

import { TODAY } from '@/test/renderApp';
import { fillField, pressButton, selectOption } from '@/test/userActions';

import {
  buildSavedSteps,
  buildShift,
  getWizardPath,
  renderWizard,
} from './wizardFixture';

const ATTENDANT_SHIFT_ID = createId();
const CASHIER_SHIFT_ID = createId();
const QUESTION = 'Whose pumps are these payments for?';
const MISSING_CHOICE = 'Shift 2 has fuel payments but no readings';
const UNREAD_METER = '1 meter was not read';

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

type ShiftOptions = Parameters<typeof renderWizard>[0] & {
  /** The cashier's stored choice. */
  meterShiftId?: string | null;
};

/** The manager is the pump attendant and the clerk is the cashier. Both shifts are open. */
function renderShifts({
  edits = [],
  meterShiftId = ATTENDANT_SHIFT_ID,
  ...options
}: ShiftOptions) {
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
        buildShift(app.users.clerk.id, null, CASHIER_SHIFT_ID, meterShiftId),
        ...edits,
      ]);
    },
  });
}

it.each([null, ATTENDANT_SHIFT_ID])(
  'lets the cashier hand over before the meters are read (choice %#)',
  async (meterShiftId) => {
    const app = await renderShifts({ login: 'clerk', meterShiftId });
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
  },
);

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

  expect(screen.queryByText(UNREAD_METER)).not.toBeOnTheScreen();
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

it('expects the last readings from the last attendant, not from the chosen one', async () => {
  const app = await renderShifts({
    step: 'review',
    edits: [READING, buildCardTotal(300_000)],
  });

  jest.advanceTimersByTime(60_000);
  await app.pushEdits([buildShift(app.users.owner.id, 0)]);
  jest.advanceTimersByTime(60_000);
  await app.pushEdits([
    buildShift(app.users.clerk.id, 0, createId(), ATTENDANT_SHIFT_ID),
  ]);
  await app.waitForSync();

  expect(await screen.findByText(UNREAD_METER)).toBeOnTheScreen();
});

it('blocks the close while the chosen shift has no readings', async () => {
  await renderShifts({ step: 'review', edits: [buildCardTotal(300_000)] });

  expect(await screen.findByText(MISSING_CHOICE)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Close balance' })).toBeDisabled();
});

it('does not ask a shift that has typed readings', async () => {
  await renderShifts({ login: 'manager' });
  await fillField('Card', '3000');
  expect(screen.getByText(QUESTION)).toBeOnTheScreen();

  await fillField('Reading, Pump 1', '800');

  expect(screen.queryByText(QUESTION)).not.toBeOnTheScreen();
});

describe('a shift with payments, no readings and no choice', () => {
  function renderWithoutChoice(options: ShiftOptions) {
    return renderShifts({
      meterShiftId: null,
      edits: [READING, buildCardTotal(300_000)],
      ...options,
    });
  }

  it('keeps the choice that it makes through the handover', async () => {
    const app = await renderWithoutChoice({ login: 'clerk' });

    await selectOption(QUESTION, /^Shift 1/);
    await app.waitUntilIdle();
    await pressButton('Hand over');
    await app.waitUntilIdle();
    await fillField('Cash handed in', '0');
    await pressButton('Hand over');
    await app.waitUntilIdle();

    expect(app.listServerRecords('shift')).toContainEqual(
      expect.objectContaining({
        meterShiftId: ATTENDANT_SHIFT_ID,
        cashCounted: 0,
      }),
    );
  });

  it('is warned of the unread meters at the handover', async () => {
    await renderWithoutChoice({ login: 'clerk' });

    await pressButton('Hand over');

    expect(await screen.findByText(UNREAD_METER)).toBeOnTheScreen();
  });

  it('blocks the close', async () => {
    await renderWithoutChoice({ step: 'review' });

    expect(await screen.findByText(MISSING_CHOICE)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Close balance' }),
    ).toBeDisabled();
  });

  it('gets its choice from the manager through the notice', async () => {
    const app = await renderWithoutChoice({ login: 'manager', step: 'review' });

    await pressButton('Go to Sales');
    await selectOption(QUESTION, /^Shift 1/);
    await app.waitUntilIdle();
    await app.restart(getWizardPath('review'));

    expect(
      await screen.findByRole('button', { name: 'Close balance' }),
    ).toBeEnabled();
  });

  it('only warns when readings outside any shift cover the payments', async () => {
    await renderWithoutChoice({
      step: 'review',
      edits: [buildReading(TODAY, '800'), buildCardTotal(300_000)],
    });

    expect(await screen.findByText(MISSING_CHOICE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Close balance' })).toBeEnabled();
  });
});

it('returns from the handover warning to the question', async () => {
  await renderShifts({
    login: 'clerk',
    meterShiftId: null,
    edits: [READING, buildCardTotal(300_000)],
  });
  await pressButton('Hand over');

  const [action] = await screen.findAllByRole('button', {
    name: 'Go to Sales',
  });
  await fireEvent.press(action!);

  await waitFor(() =>
    expect(screen.queryByTestId('sheet')).not.toBeOnTheScreen(),
  );
});
