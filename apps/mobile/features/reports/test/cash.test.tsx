import { MONDAY } from '@forecount/domain/test/stationFixture';
import { fireEvent, screen } from '@testing-library/react-native';

import { buildBusyDay } from '@/test/busyDay';

import { findTextIn, renderReports } from './reportsFixture';

beforeEach(() =>
  renderReports([], {
    beforeLaunch: (app) =>
      app.pushEdits(
        buildBusyDay(MONDAY, app.users.clerk.id, app.users.manager.id),
      ),
  }),
);

it('shows a shortage for the day, the person and the shift', async () => {
  expect(await findTextIn('report-cash', '50.00 MAD short')).toBeOnTheScreen();

  await fireEvent.press(await findTextIn('report-people', '50.00 MAD short'));

  expect(await findTextIn('sheet', 'Shift 1')).toBeOnTheScreen();
  expect(
    await findTextIn('sheet', 'Expected 8,000.00 · Counted 7,950.00'),
  ).toBeOnTheScreen();
});

it('shows deposits and customer payments outside the net result', async () => {
  expect(await screen.findByText('6,700.00 MAD')).toBeOnTheScreen();
  expect(screen.getByText('3,000.00 MAD')).toBeOnTheScreen();
  expect(
    await findTextIn('report-total-MAD', '23,700.00 MAD'),
  ).toBeOnTheScreen();
});
