import { MONDAY, TUESDAY } from '@forecount/domain/test/stationFixture';
import { buildClosedDay } from '@forecount/offline-store/test/stationStore';
import { screen } from '@testing-library/react-native';

import { pressButton } from '@/test/userActions';

import { getWizardPath, renderWizard, YESTERDAY } from './wizardFixture';

it('leads from a closed day to the skipped day after it', async () => {
  const app = await renderWizard({
    step: 'review',
    date: MONDAY,
    edits: buildClosedDay(MONDAY),
  });

  await pressButton('Continue with Tuesday 5 January');
  await app.waitUntilIdle();

  expect(app.getPathname()).toBe(getWizardPath('sales', TUESDAY));
});

it.each([
  ['closed', MONDAY, [MONDAY, TUESDAY]],
  ['today', YESTERDAY, [YESTERDAY]],
])(
  'does not offer a following day that is %s',
  async (_name, date, closedDates) => {
    await renderWizard({
      step: 'review',
      date,
      edits: closedDates.flatMap((closedDate) => buildClosedDay(closedDate)),
    });

    expect(screen.getByText('Balance closed')).toBeOnTheScreen();
    expect(screen.queryByText(/^Continue with/)).not.toBeOnTheScreen();
  },
);
