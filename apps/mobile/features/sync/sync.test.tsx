import type { RecordEdit } from '@forecount/domain';
import {
  buildDeletion,
  buildDraft,
  buildExpense,
  buildProduct,
  buildSale,
  buildStation,
  buildUpsert,
  getBalanceId,
  MONDAY,
  STATION_ID,
} from '@forecount/domain/test/stationFixture';
import { buildClosedDay } from '@forecount/offline-store/test/stationStore';
import { screen } from '@testing-library/react-native';

import { renderApp, type SeededTestApp, TODAY } from '@/test/renderApp';
import { fillField, pressButton } from '@/test/userActions';

const STATION_EDITS = [buildStation(), buildProduct()];

async function addExpense(app: SeededTestApp) {
  await pressButton('Add expense');
  await fillField('Amount', '120');
  await pressButton('Save');
  await app.waitUntilIdle();
}

describe('banner', () => {
  test('appears for an online save only once the push is delayed', async () => {
    let isStalled = false;
    const app = await renderApp({
      route: '/expenses',
      edits: STATION_EDITS,
      beforeLaunch: ({ device, server }) => {
        device.services.fetch = (input, init) =>
          isStalled ? new Promise(() => {}) : server.fetch(input, init);
      },
    });
    isStalled = true;
    await addExpense(app);
    expect(screen.queryByTestId('sync-banner')).toBeNull();

    await app.advanceTime(4000);

    expect(screen.getByTestId('sync-banner')).toHaveTextContent(/1 pending/);
  });

  test('reports a wrong device clock', async () => {
    await renderApp({
      route: '/settings',
      beforeLaunch: (app) =>
        jest
          .spyOn(app.server, 'getTime')
          .mockImplementation(() => new Date(Date.now() + 3_600_000)),
    });
    expect(
      await screen.findByText('This device’s clock is wrong'),
    ).toBeOnTheScreen();
  });

  test('asks the owner to check the members after a server restore', async () => {
    const app = await renderApp({ route: '/history', edits: STATION_EDITS });
    const restoreBackup = app.server.createBackup(app.organisationId);
    await app.pushEdits([buildExpense(MONDAY)]);
    await app.waitForSync();
    restoreBackup();
    await app.waitForSync();

    await pressButton('Check members');
    await app.waitUntilIdle();

    expect(app.getPathname()).toBe('/teams');
  });
});

describe('notices', () => {
  /** The clerk enters a sale of 40 L; the manager's concurrent edit is later. */
  async function renderConflict(
    login: 'owner' | 'manager' | 'clerk',
    buildEdit = (sale: RecordEdit) =>
      buildSale(MONDAY, { quantity: '45' }, sale.recordId),
  ) {
    const app = await renderApp({
      login,
      route: '/settings',
      edits: [...STATION_EDITS, buildDraft(MONDAY)],
    });
    const sale = buildSale(MONDAY);
    await app.pushEdits([sale], 'clerk');
    await app.advanceTime(1000);
    await app.pushEdits([{ ...buildEdit(sale), baseOpId: null }], 'manager');
    await app.waitForSync();
    return app;
  }

  test.each([
    ['clerk', 'Youssef Idrissi’s change replaced yours.'],
    ['manager', 'Your change replaced Sara Alami’s.'],
  ] as const)(
    'a merge tells the %s which line changed, how and by whom',
    async (login, outcome) => {
      await renderConflict(login);
      expect(
        screen.getByText('Sale · Diesel · North · 4 Jan 2027'),
      ).toBeOnTheScreen();
      expect(screen.getByText('Quantity: 40 L → 45 L')).toBeOnTheScreen();
      expect(screen.getByText(outcome)).toBeOnTheScreen();
    },
  );

  test('a merge is not announced to a third member', async () => {
    await renderConflict('owner');
    expect(screen.queryByTestId('sync-notice')).toBeNull();
  });

  test('a merge with a deletion shows the lost values', async () => {
    await renderConflict('clerk', buildDeletion);
    expect(screen.getByText(/Quantity: 40 L .* → deleted/)).toBeOnTheScreen();
  });

  test('a dismissed notice stays dismissed after a restart', async () => {
    const app = await renderConflict('clerk');
    await pressButton('Dismiss');
    await app.waitUntilIdle();
    await app.restart('/settings');
    await screen.findByText('Last sync');
    expect(screen.queryByTestId('sync-notice')).toBeNull();
  });

  test('a closer learns that the close included unseen lines', async () => {
    await renderApp({
      route: '/settings',
      edits: [
        ...STATION_EDITS,
        ...[1, 2, 3].map((step) => buildDraft(MONDAY, step)),
        buildSale(MONDAY),
        buildUpsert('balanceEvent', {
          type: 'closed',
          balanceId: getBalanceId(MONDAY),
          cashDeclared: 0,
          reviewedTotals: {
            totalSales: 0,
            totalExpenses: 0,
            cashExpected: 0,
            flaggedLineCount: 0,
          },
        }),
      ],
    });
    expect(
      await screen.findByText('Sales: 0.00 MAD → 400.00 MAD'),
    ).toBeOnTheScreen();
  });
});

describe('failed entries', () => {
  /** An expense in MAD is saved offline while the station changes to EUR. */
  async function renderFailedExpense() {
    const app = await renderApp({
      login: 'manager',
      route: '/expenses',
      edits: [buildStation()],
    });
    await app.setOnline(false);
    await addExpense(app);
    await app.pushEdits([buildStation({ currency: 'EUR' })]);
    await app.setOnline(true);
    await pressButton('Review');
    await app.waitUntilIdle();
    return app;
  }

  test('Settings shows the content, in its own currency, and the reason', async () => {
    await renderFailedExpense();
    expect(screen.getByText('Amount: 120.00 MAD')).toBeOnTheScreen();
    expect(
      screen.getByText(/The station’s currency has changed/),
    ).toBeOnTheScreen();
  });

  test('Retry applies the entry once its cause is gone', async () => {
    const app = await renderFailedExpense();
    await app.pushEdits([buildStation()]);
    await pressButton('Sync now');
    await app.waitUntilIdle();

    await pressButton('Retry');
    await app.waitUntilIdle();

    expect(app.listServerRecords('expense')).toMatchObject([
      { amount: 12_000, date: TODAY },
    ]);
    expect(screen.queryByTestId('failed-entry')).toBeNull();
  });

  test('Discard removes the entry only after confirmation', async () => {
    const app = await renderFailedExpense();
    await pressButton('Discard');
    await pressButton('Cancel');
    expect(screen.getByTestId('failed-entry')).toBeOnTheScreen();

    await pressButton('Discard');
    await pressButton('Discard');
    await app.waitUntilIdle();

    expect(screen.queryByTestId('failed-entry')).toBeNull();
  });
});

describe('late entries', () => {
  function renderLateEntries(
    lateEdits: RecordEdit[],
    options: Parameters<typeof renderApp>[0] = {},
  ) {
    return renderApp({
      login: 'manager',
      route: '/late-entries',
      edits: [...STATION_EDITS, ...buildClosedDay(MONDAY)],
      beforeLaunch: (app) =>
        app.server.tryEdits(app.organisationId, app.users.clerk.id, lateEdits),
      ...options,
    });
  }

  test('"Reopen and apply" on the balance keeps the record id and the author', async () => {
    const sale = buildSale(MONDAY);
    const app = await renderLateEntries([sale], {
      route: `/history/${STATION_ID}/${MONDAY}`,
    });
    await pressButton('Reopen and apply');
    await pressButton('Reopen and apply');
    await app.waitUntilIdle();

    expect(app.listServerRecords('saleLine')).toMatchObject([
      { id: sale.recordId, createdBy: app.users.clerk.id },
    ]);
    expect(screen.queryByTestId('late-entry')).toBeNull();
  });

  test('"Apply all" applies every entry', async () => {
    const app = await renderLateEntries([
      buildExpense(MONDAY),
      buildExpense(MONDAY),
    ]);
    await pressButton('Apply all');
    await pressButton('Reopen and apply');
    await app.waitUntilIdle();

    expect(app.listServerRecords('expense')).toHaveLength(2);
    expect(screen.getByText('No late entries')).toBeOnTheScreen();
  });

  test('Dismiss leaves the balance closed', async () => {
    const app = await renderLateEntries([buildSale(MONDAY)]);
    await pressButton('Dismiss');
    await pressButton('Dismiss');
    await app.waitUntilIdle();

    expect(screen.getByText('No late entries')).toBeOnTheScreen();
    expect(app.listServerRecords('balance')).toMatchObject([
      { status: 'closed', totalSales: 0 },
    ]);
  });

  test('a clerk cannot open the list', async () => {
    await renderLateEntries([buildSale(MONDAY)], { login: 'clerk' });
    expect(
      await screen.findByText('You don’t have access to this'),
    ).toBeOnTheScreen();
  });
});

test('signing out with unsent work says that it stays on this device', async () => {
  const app = await renderApp({ route: '/expenses', edits: STATION_EDITS });
  await app.setOnline(false);
  await addExpense(app);
  await app.navigate('/settings');

  await pressButton('Sign out');
  expect(
    screen.getByText(/Unsent work stays on this device/),
  ).toBeOnTheScreen();
  await pressButton('Sign out');
  await app.waitUntilIdle();

  expect(app.getPathname()).toBe('/sign-in');
});
