import { createId, type RecordEdit } from '@forecount/domain';
import {
  buildDraft,
  buildProduct,
  buildSale,
  buildStation,
  MONDAY,
  OWNER,
  STATION_ID,
} from '@forecount/domain/test/stationFixture';
import { getBalanceDetail, getStationLabels } from '@forecount/offline-store';
import { openTestStore } from '@forecount/offline-store/test/testStore';

import { buildBusyDay } from '@/test/busyDay';
import { createDocumentLocale } from '@/test/documentLocale';

import { renderDailySheet } from './renderDailySheet';

async function renderMonday(edits: RecordEdit[]) {
  const store = await openTestStore();
  await store.saveEdits(edits);
  const detail = (await store.read(getBalanceDetail, STATION_ID, MONDAY))!;
  const labels = await store.read(getStationLabels, STATION_ID);
  return renderDailySheet(detail, {
    ...createDocumentLocale(),
    ...labels,
    station: detail.station,
  });
}

function extractText(markup: string) {
  return markup.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
}

it.each([
  [
    'sales and stock',
    'Diesel (L) 12,000 0 2,400 9,500 ▲ 100 short 10.00 24,000.00',
  ],
  ['meter readings', 'Pump 1 5,000 7,400 0 2,400 L'],
  ['dips', 'Tank A · Diesel 121 9,500 L'],
  ['expenses', 'Supplies · Gloves 300.00'],
  ['credit sales', 'Atlas Transport · BL-77 4,000.00'],
  ['customer payments', 'Atlas Transport · Cash · R-12 3,000.00'],
  ['movements', 'Bank deposit · Slip 981 6,700.00'],
  ['shifts', '1 · Amina 8,000.00 7,950.00 50.00 short'],
  [
    'cash',
    'Cash expected 14,500.00 Cash declared 14,450.00 Difference 50.00 short',
  ],
  ['who closed', 'Closed by Amina, 9 Jan 2027, 12:00'],
])('prints %s', async (_, expected) => {
  const markup = await renderMonday(
    buildBusyDay(MONDAY, OWNER.userId, OWNER.userId),
  );

  expect(extractText(markup)).toContain(expected);
});

it('prints markup in a product name literally', async () => {
  const markup = await renderMonday([
    buildStation(),
    buildProduct({ name: '<b>Oil' }),
    buildDraft(MONDAY),
    buildSale(MONDAY),
  ]);

  expect(markup).toContain('&lt;b&gt;Oil');
  expect(markup).not.toContain('<b>');
});

it('says that a draft may still change', async () => {
  expect(await renderMonday([buildStation(), buildDraft(MONDAY)])).toContain(
    'Not closed',
  );
});

it('lists each of 300 products', async () => {
  const products = Array.from({ length: 300 }, (_, index) =>
    buildProduct({ name: `Item ${index}` }, createId()),
  );
  const markup = await renderMonday([
    buildStation(),
    ...products,
    buildDraft(MONDAY),
  ]);

  expect(markup.match(/Item \d+/g)).toHaveLength(300);
});
