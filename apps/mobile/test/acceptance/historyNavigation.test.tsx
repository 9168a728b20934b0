import { listDates } from '@forecount/domain';
import {
  buildDraft,
  buildProduct,
  buildStation,
} from '@forecount/domain/test/stationFixture';
import { buildClosedDay } from '@forecount/offline-store/test/stationStore';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp, TODAY } from '@/test/renderApp';
import type { TestApp, WindowName } from '@/test/TestApp';
import { pressButton, pressOption, selectOption } from '@/test/userActions';

const CLOSED_DATES = listDates({
  fromDate: '2026-11-01',
  toDate: '2027-01-08',
});

/** The list mounts only the rows near its scroll position. */
function listMountedRows() {
  return screen
    .getAllByRole('radio')
    .map((row) => String(row.props.accessibilityLabel))
    .sort();
}

/** In tests, each row is 100 high. */
async function scrollList(app: TestApp, offset: number) {
  await fireEvent.scroll(screen.getByTestId('history-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 400, height: 6400 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
  await app.advanceTime(500);
  await app.waitUntilIdle();
}

async function openScrolledHistory(window: WindowName) {
  const app = await renderApp({
    login: 'manager',
    route: '/history',
    window,
    edits: [
      buildStation(),
      buildProduct(),
      ...CLOSED_DATES.flatMap((date) => buildClosedDay(date)),
      buildDraft(TODAY),
    ],
  });
  await selectOption('Status: All statuses', 'Closed');
  await app.waitUntilIdle();
  await scrollList(app, 2200);
  return app;
}

test('8. Next opens the following day, and the list keeps its filter, scroll position and selection', async () => {
  const app = await openScrolledHistory('phone');
  const list = screen.getByTestId('history-list');
  const mountedRows = listMountedRows();
  expect(screen.queryByText('Fri 8 Jan')).toBeNull();

  await pressOption(/^Tue 15 Dec/);
  expect(await screen.findByText('Tuesday 15 December 2026')).toBeOnTheScreen();
  await pressButton('Next balance');
  expect(
    await screen.findByText('Wednesday 16 December 2026'),
  ).toBeOnTheScreen();
  await pressButton('Back');
  await app.waitUntilIdle();

  expect(app.getPathname()).toBe('/history');
  expect(
    screen.getByRole('button', { name: 'Status: Closed' }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^Wed 16 Dec/ })).toBeChecked();
  expect(list).toBeOnTheScreen();
  expect(listMountedRows()).toEqual(mountedRows);
});

test('8. a rotation keeps the filter, scroll position and selection', async () => {
  const app = await openScrolledHistory('tablet');
  const mountedRows = listMountedRows();
  await pressOption(/^Tue 15 Dec/);
  await screen.findByText('Tuesday 15 December 2026');
  await pressButton('Previous balance');

  await app.resizeWindow('tabletPortrait');
  await app.resizeWindow('tablet');

  expect(await screen.findByText('Monday 14 December 2026')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Status: Closed' }),
  ).toBeOnTheScreen();
  expect(listMountedRows()).toEqual(mountedRows);
});

test('scrolling to the end of a page loads older balances', async () => {
  const app = await openScrolledHistory('phone');
  await scrollList(app, 5400);
  await scrollList(app, 6400);
  expect(screen.getByText('Sun 1 Nov')).toBeOnTheScreen();
});
