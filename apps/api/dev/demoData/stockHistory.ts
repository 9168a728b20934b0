import {
  deriveStockCostId,
  deriveStockLineId,
  interpolateTankVolume,
  type CalibrationRow,
  type TankDip,
} from '@forecount/domain';

import { getDayKey, type DemoDay } from './days';
import {
  buildEntry,
  buildUpsert,
  type DemoEdit,
  type DemoEntry,
} from './entries';
import { getSoldQuantity } from './salesHistory';
import { createSeededId, getSeededInteger, varyValue } from './seededValues';
import type { DemoProduct, DemoStock } from './types';

/** Reads the chart backwards, to the millimetre that a dipstick shows. */
function measureDip(
  { id, calibrationTable }: { id: string; calibrationTable: CalibrationRow[] },
  quantity: number,
): TankDip {
  const inverseTable = calibrationTable.map(({ height, volume }) => ({
    height: volume,
    volume: height,
  }));
  const height = Number(
    interpolateTankVolume(inverseTable, String(quantity)),
  ).toFixed(1);
  return {
    tankId: id,
    height,
    volume: interpolateTankVolume(calibrationTable, height),
  };
}

function buildCount(
  { balanceId }: DemoDay,
  product: DemoProduct,
  quantity: number,
): DemoEdit {
  const dip = product.tank && measureDip(product.tank, quantity);
  return buildUpsert('stockLine', deriveStockLineId(balanceId, product.id), {
    balanceId,
    productId: product.id,
    closingCounted: dip?.volume ?? String(quantity),
    dips: dip ? [dip] : null,
  });
}

function buildDelivery(
  day: DemoDay,
  product: DemoProduct,
  stock: DemoStock,
): DemoEdit[] {
  const key = getDayKey(day, `${product.id}/delivery`);
  const isShort =
    product.category === 'fuel' && getSeededInteger(`${key}/short`, 1, 4) === 1;
  const shortfall = isShort ? getSeededInteger(key, 20, 90) : 0;
  const parents = { stationId: day.station.id, productId: product.id };
  const cost = {
    ...parents,
    stockReceiptId: createSeededId(key),
    valuationDate: null,
    unitCost: String(varyValue(key, stock.unitCost, 1)),
    currency: day.station.currency,
  };
  return [
    buildUpsert('stockReceipt', cost.stockReceiptId, {
      ...parents,
      date: day.date,
      quantity: String(stock.deliveryQuantity),
      deliveryNoteQuantity: String(stock.deliveryQuantity + shortfall),
      note: `BL-${getSeededInteger(key, 10_000, 99_999)}`,
    }),
    buildUpsert('stockCost', deriveStockCostId(cost), cost),
  ];
}

function getLoss(day: DemoDay, product: DemoProduct, stock: DemoStock): number {
  const countingError =
    product.category === 'fuel'
      ? getSeededInteger(getDayKey(day, `${product.id}/loss`), -5, 5)
      : 0;
  return (
    stock.lossByDaysAgo?.[day.daysAgo] ?? (stock.dailyLoss ?? 0) + countingError
  );
}

/** Builds deliveries and counts from today backwards, so the stock ends at finalQuantity. */
export function buildStockHistory(
  product: DemoProduct,
  days: readonly DemoDay[],
): { initialStock: number; entries: DemoEntry[] } {
  const { stock, draftSales = [] } = product;
  const entries: DemoEntry[] = [];
  if (!stock) {
    return { initialStock: 0, entries };
  }
  let quantity = draftSales.reduce(
    (total, sale) => total + sale.quantity,
    stock.finalQuantity,
  );
  for (const day of days.toReversed()) {
    const { manager } = day.station;
    entries.unshift(
      buildEntry(manager, day, '22:05', [buildCount(day, product, quantity)]),
    );
    quantity += getSoldQuantity(product, day) + getLoss(day, product, stock);
    if (quantity > stock.maxQuantity) {
      entries.unshift(
        buildEntry(manager, day, '10:20', buildDelivery(day, product, stock)),
      );
      quantity -= stock.deliveryQuantity;
    }
  }
  return { initialStock: quantity, entries };
}
