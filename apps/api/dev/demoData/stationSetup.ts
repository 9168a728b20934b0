import {
  DEFAULT_VARIANCE_TOLERANCE_PCT,
  deriveStockCostId,
} from '@forecount/domain';

import { DEMO_DAY_COUNT, getDemoDay, listPastDays } from './days';
import {
  buildEntry,
  buildUpsert,
  type DemoEdit,
  type DemoEntry,
} from './entries';
import { OWNER } from './people';
import { getPriceChangeId } from './salesHistory';
import { buildStockHistory } from './stockHistory';
import type { DemoProduct, DemoStation } from './types';

function buildProductSetup(
  station: DemoStation,
  product: DemoProduct,
  now: Date,
): DemoEdit[] {
  const { id: stationId, currency } = station;
  const { stock, tank, nozzles = [], priceChanges = [] } = product;
  const parents = { stationId, productId: product.id };
  const { initialStock } = buildStockHistory(
    product,
    listPastDays(station, now),
  );
  const edits: DemoEdit[] = [
    buildUpsert('product', product.id, {
      stationId,
      name: product.name,
      category: product.category,
      unit: product.unit,
      unitPrice: String(product.unitPrice),
      lowStockThreshold: String(stock?.lowStockThreshold ?? 0),
      initialStock: String(initialStock),
      archived: false,
      currency,
    }),
    ...nozzles.map(({ id, name, initialReading }) =>
      buildUpsert('nozzle', id, {
        ...parents,
        name,
        initialReading: String(initialReading),
        archived: false,
      }),
    ),
    ...priceChanges.map((change) =>
      buildUpsert('priceChange', getPriceChangeId(product, change), {
        ...parents,
        unitPrice: String(change.unitPrice),
        effectiveDate: getDemoDay(station, now, change.daysAgo).date,
        effectiveTime: change.time ?? null,
        currency,
      }),
    ),
  ];
  if (tank) {
    const { id, ...fields } = tank;
    edits.push(
      buildUpsert('tank', id, { ...parents, ...fields, archived: false }),
    );
  }
  if (stock) {
    const cost = {
      ...parents,
      stockReceiptId: null,
      valuationDate: getDemoDay(station, now, DEMO_DAY_COUNT - 1).date,
      unitCost: String(stock.unitCost),
      currency,
    };
    edits.push(buildUpsert('stockCost', deriveStockCostId(cost), cost));
  }
  return edits;
}

/** Builds the station with its teams, products, equipment, prices and customers. */
export function buildStationSetup(station: DemoStation, now: Date): DemoEntry {
  const { id: stationId, currency } = station;
  return buildEntry(OWNER, getDemoDay(station, now, DEMO_DAY_COUNT), '09:00', [
    buildUpsert('station', stationId, {
      name: station.name,
      currency,
      timezone: station.timezone,
      varianceTolerancePct: DEFAULT_VARIANCE_TOLERANCE_PCT,
      archived: false,
      enabledFeatures: station.enabledFeatures,
      extraPaymentMethods: station.extraPaymentMethods,
    }),
    ...station.teams.map(({ id, name }) =>
      buildUpsert('team', id, { stationId, name }),
    ),
    ...station.products.flatMap((product) =>
      buildProductSetup(station, product, now),
    ),
    ...station.customers.map(({ id, name, note, creditLimit, openingDebt }) =>
      buildUpsert('customer', id, {
        stationId,
        name,
        note,
        creditLimit,
        openingDebt: openingDebt && {
          amount: openingDebt.amount,
          date: getDemoDay(station, now, openingDebt.daysAgo).date,
        },
        archived: false,
        currency,
      }),
    ),
  ]);
}
