import { createId } from '@forecount/domain';
import {
  buildCount,
  buildDraft,
  buildProduct,
  buildSale,
  buildStation,
  MONDAY,
  STATION_ID,
} from '@forecount/domain/test/stationFixture';
import { buildClosedDay } from '@forecount/offline-store/test/stationStore';
import { screen, within } from '@testing-library/react-native';

import { renderApp, TODAY } from '@/test/renderApp';
import { pressButton } from '@/test/userActions';

const STATION_B_ID = createId();
const REVIEW_ROUTE = `/balance/${STATION_ID}/${TODAY}/review`;
const edits = [
  buildStation({ name: 'Station A' }),
  buildStation({ name: 'Station B' }, STATION_B_ID),
  buildProduct(),
  ...buildClosedDay(
    MONDAY,
    buildSale(MONDAY, { quantity: '37' }),
    buildCount(MONDAY, '63'),
  ),
  buildDraft(TODAY, 1),
  buildCount(TODAY, '63'),
  buildDraft(TODAY, 2),
  buildDraft(TODAY, 3),
];

function renderAtStationA(login: 'clerk' | 'manager', route = '/') {
  return renderApp({ login, route, edits, stationIds: [STATION_ID] });
}

describe('check 9: clerk limits', () => {
  it('lists only the assigned station in the switcher', async () => {
    await renderAtStationA('clerk');

    await pressButton('Station A, switch station');

    const picker = within(screen.getByTestId('option-picker'));
    expect(picker.getByRole('radio')).toHaveTextContent(/Station A/);
  });

  it.each([
    ['clerk', 0],
    ['manager', 1],
  ] as const)(
    'shows a %s %d Close buttons on Review',
    async (login, expectedCount) => {
      const app = await renderAtStationA(login, REVIEW_ROUTE);

      expect(app.getPathname()).toBe(REVIEW_ROUTE);
      expect(
        screen.queryAllByRole('button', { name: 'Close balance' }),
      ).toHaveLength(expectedCount);
    },
  );
});

describe('deep links of a clerk', () => {
  it.each([
    ['Teams', '/teams'],
    ['Stations', '/stations'],
    ['Reports', '/reports'],
    ['Pumps and tanks', '/fuel'],
    ['Late entries', '/late-entries'],
    [
      'the wizard of another station',
      `/balance/${STATION_B_ID}/${TODAY}/sales`,
    ],
    ['the history of another station', `/history/${STATION_B_ID}/${MONDAY}`],
  ])('shows no data on %s', async (_name, route) => {
    await renderAtStationA('clerk', route);

    expect(screen.getByText('You don’t have access to this')).toBeOnTheScreen();
    expect(screen.queryByText(/Station B|Amina Benali|370\.00/)).toBeNull();
  });

  it.each([
    ['clerk', false],
    ['manager', true],
  ] as const)(
    'shows a %s the figures of a balance closed by others: %s',
    async (login, expected) => {
      await renderAtStationA(login, `/history/${STATION_ID}/${MONDAY}`);

      expect(screen.queryAllByText(/370\.00/).length > 0).toBe(expected);
    },
  );
});
