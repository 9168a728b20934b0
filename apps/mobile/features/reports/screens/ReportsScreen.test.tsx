import { createId, type RecordEdit } from '@forecount/domain';
import {
  buildCount,
  buildDraft,
  buildExpense,
  buildProduct,
  buildReceipt,
  buildSale,
  buildStation,
  MONDAY,
  STATION_ID,
  TUESDAY,
} from '@forecount/domain/test/stationFixture';
import { buildClosedDay } from '@forecount/offline-store/test/stationStore';
import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';

import { buildBusyDay } from '@/test/busyDay';
import { createDownloadInterrupter } from '@/test/interruptDownload';
import { renderApp, TODAY } from '@/test/renderApp';
import {
  fillField,
  pressButton,
  pressOption,
  selectOption,
} from '@/test/userActions';

function renderReports(
  edits: RecordEdit[],
  options: Parameters<typeof renderApp>[0] = {},
) {
  return renderApp({
    route: '/reports',
    edits: [buildStation(), buildProduct({ initialStock: '4000' }), ...edits],
    ...options,
  });
}

async function findTextIn(testId: string, text: string | RegExp) {
  return within(await screen.findByTestId(testId)).findByText(text);
}

function buildSalesDay(date: string, quantity: string) {
  return buildClosedDay(date, buildSale(date, { quantity }));
}

it('shows the variance of the attention item that opened it', async () => {
  await renderReports(
    [
      ...buildClosedDay(MONDAY, buildSale(MONDAY), buildCount(MONDAY, '3950')),
      buildDraft(TODAY),
      buildCount(TODAY, '3000'),
    ],
    { route: '/stations' },
  );

  await pressButton(/Diesel: 10 L short in 30 days/);

  expect(await findTextIn('sheet', '10 L short')).toBeOnTheScreen();
});

it('offers no export while a download is unfinished', async () => {
  const { beforeLaunch, interruptDownload } = createDownloadInterrupter();
  const app = await renderReports(buildSalesDay(MONDAY, '10'), {
    beforeLaunch,
  });
  await app.pushEdits([buildExpense(TODAY)]);

  interruptDownload();
  await app.waitForSync();

  expect(screen.getByRole('button', { name: /^Export/ })).toBeDisabled();
});

describe('filters', () => {
  it('includes open balances until the switch leaves them out', async () => {
    await renderReports([
      ...buildSalesDay(MONDAY, '40'),
      buildExpense(TUESDAY),
      buildDraft(TODAY),
      buildSale(TODAY, { quantity: '10' }),
    ]);
    expect(
      await findTextIn('report-total-MAD', '470.00 MAD'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/Includes 1 open balance/)).toBeOnTheScreen();

    await fireEvent(
      screen.getByLabelText('Closed balances only'),
      'valueChange',
      true,
    );

    expect(
      await findTextIn('report-total-MAD', '370.00 MAD'),
    ).toBeOnTheScreen();
    expect(screen.getByText('1 open balance is left out')).toBeOnTheScreen();
  });

  it('changes the period on a phone', async () => {
    await renderReports(buildSalesDay('2026-12-20', '25'), { window: 'phone' });
    expect(
      await screen.findByText('Nothing recorded in this period'),
    ).toBeOnTheScreen();

    await selectOption(/^Period/, 'Last month');

    expect(
      await findTextIn('report-total-MAD', '250.00 MAD'),
    ).toBeOnTheScreen();
  });

  it('leaves out a station that is unticked', async () => {
    const stationId = createId();
    await renderReports([
      ...buildSalesDay(MONDAY, '40'),
      buildStation({ name: 'South' }, stationId),
      buildExpense(MONDAY, { stationId }),
    ]);
    expect(await findTextIn('report-stations', '−30.00')).toBeOnTheScreen();

    await pressButton('Stations: 2 stations');
    await fireEvent.press(screen.getByRole('checkbox', { name: /South/ }));
    await pressButton('Done');

    expect(
      await findTextIn('report-total-MAD', '400.00 MAD'),
    ).toBeOnTheScreen();
  });

  it('is closed to a clerk', async () => {
    await renderReports([], { login: 'clerk' });

    expect(
      await screen.findByText('You don’t have access to this'),
    ).toBeOnTheScreen();
  });
});

describe('figures', () => {
  it('compares a month to date with the same days of the previous month', async () => {
    await renderReports([
      ...buildSalesDay('2026-12-05', '40'),
      ...buildSalesDay('2026-12-20', '99'),
      ...buildSalesDay(MONDAY, '50'),
    ]);

    expect(await findTextIn('report-total-MAD', '+25%')).toBeOnTheScreen();
  });

  it('shows the value of a bar and leads to its balance', async () => {
    const app = await renderReports([
      ...buildSalesDay(MONDAY, '40'),
      ...buildSalesDay(TUESDAY, '10'),
    ]);

    await pressOption(/^Monday 4 January/);
    expect(await findTextIn('report-trend', '400.00 MAD')).toBeOnTheScreen();
    await pressButton('See the day');
    await pressButton(/^Mon 4 Jan/);

    expect(app.getPathname()).toBe(`/history/${STATION_ID}/${MONDAY}`);
    expect(
      screen.queryByTestId('sheet', { includeHiddenElements: true }),
    ).toBeNull();
  });

  it('lists the days behind a product', async () => {
    await renderReports([
      ...buildSalesDay(MONDAY, '40'),
      ...buildSalesDay(TUESDAY, '10'),
    ]);

    await pressButton(/^Diesel · 50/);

    expect(
      await screen.findByRole('button', { name: /^Tue 5 Jan 100.00/ }),
    ).toBeOnTheScreen();
  });

  it('opens the cumulative variances from a link', async () => {
    await renderReports(
      buildClosedDay(
        MONDAY,
        buildSale(MONDAY, { quantity: '100' }),
        buildCount(MONDAY, '3890'),
      ),
      {
        route: `/reports?stationId=${STATION_ID}&section=stock`,
      },
    );

    expect(await findTextIn('sheet', '10 L short')).toBeOnTheScreen();
    expect(
      await findTextIn('sheet', '100.00 MAD · 10% of 100 L sold'),
    ).toBeOnTheScreen();
  });
});

describe('gross margin', () => {
  beforeEach(() =>
    renderReports([
      buildReceipt(MONDAY, '6000'),
      ...buildClosedDay(
        MONDAY,
        buildSale(MONDAY, { quantity: '1000', unitPrice: '1120' }),
      ),
    ]),
  );

  it('uses the weighted average once the missing costs are entered', async () => {
    expect(await findTextIn('report-total-MAD', 'Unknown')).toBeOnTheScreen();

    await pressButton('Enter cost of Diesel');
    await fillField('Stock on hand at the start of 4 Jan 2027', '10.00');
    await fillField(/^6,000.L received on 4 Jan 2027/, '10,50');
    await pressButton('Save');

    expect(
      await findTextIn('report-total-MAD', '900.00 MAD'),
    ).toBeOnTheScreen();
    expect(
      await findTextIn('report-total-MAD', 'Sales − expenses'),
    ).toBeOnTheScreen();
  });

  it('asks for at least one cost', async () => {
    await pressButton('Enter cost of Diesel');
    await pressButton('Save');

    expect(
      await screen.findByText('Enter at least one cost'),
    ).toBeOnTheScreen();
  });
});

describe('cash', () => {
  beforeEach(() =>
    renderReports([], {
      beforeLaunch: (app) =>
        app.pushEdits(
          buildBusyDay(MONDAY, app.users.clerk.id, app.users.manager.id),
        ),
    }),
  );

  it('shows a shortage for the day, the person and the shift', async () => {
    expect(
      await findTextIn('report-cash', '50.00 MAD short'),
    ).toBeOnTheScreen();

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
});

describe('export', () => {
  it('shares a French file while offline', async () => {
    const app = await renderReports(
      [buildExpense(MONDAY, { amount: 1250, note: 'Dépôt' })],
      { language: 'fr' },
    );
    await app.setOnline(false);

    await screen.findByTestId('report-total-MAD');
    await pressButton('Exporter en CSV');
    await pressButton(/^Dépenses Chaque/);

    await waitFor(() =>
      expect(app.device.sharedFiles).toEqual([
        {
          fileName: 'Dépenses-North-2027-01-01_2027-01-09.csv',
          content: expect.stringContaining(
            '\r\nNorth;MAD;2027-01-04;Sans bilan;Fournitures;12,50;Dépôt;',
          ),
        },
      ]),
    );
  });

  it('says when the file could not be shared', async () => {
    const app = await renderReports([buildExpense(MONDAY)]);
    jest
      .spyOn(app.device.services.sharing, 'shareTextFile')
      .mockRejectedValue(new Error('no space left'));

    await screen.findByTestId('report-total-MAD');
    await pressButton('Export CSV');
    await pressButton(/^Summary/);

    expect(await screen.findByText(/could not be shared/)).toBeOnTheScreen();
  });
});
