import { createId } from '@forecount/domain';
import {
  buildNozzle,
  buildReading,
} from '@forecount/domain/test/stationFixture';
import { screen } from '@testing-library/react-native';

import { TODAY } from '@/test/renderApp';
import { fillField, pressButton, selectOption } from '@/test/userActions';

import {
  buildPriceChange,
  buildSavedSteps,
  buildShift,
  renderWizard,
  saveSheet,
  saveStep,
} from './wizardFixture';

const SHIFT_ID = createId();

/** The manager's shift sold 800 L at 10.00 and handed in 8,000.00 at 14:05. */
function renderAfterHandover({
  edits = [],
  ...options
}: NonNullable<Parameters<typeof renderWizard>[0]>) {
  return renderWizard({
    ...options,
    now: new Date(`${TODAY}T14:05:00Z`),
    station: { enabledFeatures: ['shifts', 'cash_movements'] },
    edits: [buildNozzle('0'), ...buildSavedSteps(), ...edits],
    beforeLaunch: (app) =>
      app.pushEdits(
        [
          buildShift(app.users.manager.id, 800_000, SHIFT_ID),
          buildReading(TODAY, '800', {
            boundary: 'shift_end',
            shiftId: SHIFT_ID,
          }),
        ],
        'manager',
      ),
  });
}

describe('after a handover', () => {
  it('takes a deposit from the cash handed in, not from the shift', async () => {
    const app = await renderAfterHandover({ step: 'expenses' });
    await selectOption('Add cash movement', /Bank deposit/);
    await fillField('Amount', '7000');
    await saveSheet();
    await app.waitUntilIdle();

    await saveStep('Review');

    expect(await screen.findByTestId('shift-result')).toHaveTextContent(
      /Matches/,
    );
    expect(screen.getByText('Declare 1,000.00 MAD')).toBeOnTheScreen();
  });

  it('charges an expense to the shift once it is chosen', async () => {
    const app = await renderAfterHandover({ step: 'expenses' });

    await selectOption('Outside any shift', /^Shift 1/);
    await pressButton('Add expense');
    await fillField('Amount', '50');
    await saveSheet();
    await app.waitUntilIdle();

    expect(app.listServerRecords('expense')).toMatchObject([
      { shiftId: SHIFT_ID },
    ]);
  });

  it.each([
    ['14:00', /1,200\.00 MAD/],
    ['18:00', /1,000\.00 MAD/],
  ])(
    'prices the next shift from its start when the change at %s has no reading',
    async (time, expectedTotal) => {
      await renderAfterHandover({
        login: 'clerk',
        edits: [buildPriceChange('1200', time)],
      });

      await pressButton('Open my shift');
      await fillField('Reading, Pump 1', '900');

      expect(screen.getByTestId('sales-totals')).toHaveTextContent(
        expectedTotal,
      );
    },
  );

  it('does not let a clerk enter sales outside any shift', async () => {
    const app = await renderAfterHandover({ login: 'clerk' });
    await pressButton('Open my shift');
    await app.waitUntilIdle();

    await pressButton(/^Shift 2/);

    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });
});
