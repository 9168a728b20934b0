import {
  MONDAY,
  OWNER,
  STATION_ID,
} from '@forecount/domain/test/stationFixture';
import { openTestStore } from '@forecount/offline-store/test/testStore';

import { buildBusyDay } from '@/test/busyDay';
import { readReportCsv } from '@/test/readReportCsv';

import type { ExportKind } from './writeReportCsv';

async function exportBusyDay(kind: ExportKind) {
  const store = await openTestStore();
  await store.saveEdits(buildBusyDay(MONDAY, OWNER.userId, OWNER.userId));
  return readReportCsv(store, kind, {
    stationIds: [STATION_ID],
    fromDate: MONDAY,
    toDate: MONDAY,
  });
}

it('summarises a day with its cash terms', async () => {
  expect(await exportBusyDay('summary')).toMatchObject([
    {
      Station: 'North',
      Currency: 'MAD',
      Date: MONDAY,
      'Net result': '23700.00',
      'Sales: Cash': '18000.00',
      'Bank deposits': '6700.00',
      'Cash expected': '14500.00',
      'Cash short (+) or over (−)': '50.00',
      'Closed by': 'Amina',
    },
  ]);
});

it('moves the non-cash part of metered sales out of cash', async () => {
  const rows = await exportBusyDay('sales');

  expect(
    rows.map((row) => [row.Product, row.Amount, row['Payment method']]),
  ).toEqual([
    ['Diesel', '10000.00', 'Cash'],
    ['Diesel', '14000.00', 'Cash'],
    ['', '2000.00', 'Card'],
    ['', '-2000.00', 'Cash'],
    ['', '4000.00', 'Credit'],
    ['', '-4000.00', 'Cash'],
  ]);
});

it('names the customer, reference and shift of a credit sale', async () => {
  expect(await exportBusyDay('sales')).toContainEqual(
    expect.objectContaining({
      Customer: 'Atlas Transport',
      Reference: 'BL-77',
      Shift: '2 · Amina',
    }),
  );
});

it('exports stock lines', async () => {
  expect(await exportBusyDay('stock')).toMatchObject([
    {
      Product: 'Diesel',
      Unit: 'L',
      Opening: '12000',
      Sold: '2400',
      Counted: '9500',
      'Short (+) or over (−)': '100',
      'Beyond tolerance': 'Yes',
    },
  ]);
});

it('exports meter readings', async () => {
  expect(await exportBusyDay('meters')).toMatchObject([
    { Nozzle: 'Pump 1', 'Opening reading': '5000', 'Closing reading': '6000' },
    { Nozzle: 'Pump 1', 'Opening reading': '6000', 'Closing reading': '7400' },
  ]);
});

it('exports dips', async () => {
  expect(await exportBusyDay('dips')).toMatchObject([
    { Tank: 'Tank A', 'Height (cm)': '121', Volume: '9500' },
  ]);
});

it('exports movements and customer payments', async () => {
  const rows = await exportBusyDay('movements');

  expect(rows.map((row) => [row.Type, row.In, row.Out, row.Reference])).toEqual(
    [
      ['Opening float', '500.00', '', ''],
      ['Bank deposit', '', '6700.00', 'Slip 981'],
      ['Customer payment', '3000.00', '', 'R-12'],
    ],
  );
});

it('exports shifts', async () => {
  expect(await exportBusyDay('shifts')).toMatchObject([
    {
      Shift: '1',
      'Cash expected': '8000.00',
      'Cash short (+) or over (−)': '50.00',
    },
    {
      Shift: '2',
      'Cash expected': '6000.00',
      'Cash short (+) or over (−)': '0.00',
    },
  ]);
});
