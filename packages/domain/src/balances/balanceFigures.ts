import { groupItems } from '../collections';
import { calculateMeterSegments, type MeterSegment } from '../fuel/meters';
import { sumDecimals } from '../money/decimals';
import type {
  Balance,
  BalanceSummary,
  BalanceTotals,
} from '../records/balance';
import type { RecordSet } from '../records/recordSet';
import type { Station } from '../records/station';
import type { StockReceipt } from '../records/stock';
import {
  calculateStockFigures,
  hasStock,
  type StockFigures,
} from '../stock/stockFigures';
import { getBalanceContent, type BalanceContent } from './balanceRecords';
import {
  calculateBalanceSummary,
  calculateBalanceTotals,
} from './balanceSummary';
import type { OpeningValues } from './openingValues';

export interface ProductStockFigures extends StockFigures {
  productId: string;
}

/** Everything that the domain computes for one station and business date. */
export interface BalanceFigures {
  businessDate: string;
  totals: BalanceTotals;
  summary: BalanceSummary;
  stock: ProductStockFigures[];
  meterSegments: MeterSegment[];
  varianceTolerancePct: string;
}

/** A balance that has been closed and is not a stub. */
export type SummarizedBalance = Balance & {
  summary: BalanceSummary;
  varianceTolerancePct: string;
};

export function hasStoredSummary(
  balance: Balance,
): balance is SummarizedBalance {
  return balance.summary !== null && balance.varianceTolerancePct !== null;
}

/** Lists the receipts dated after previousDate, up to businessDate. */
export function listBalanceReceipts(
  records: RecordSet,
  stationId: string,
  previousDate: string | null,
  businessDate: string,
): StockReceipt[] {
  return records
    .listByStation('stockReceipt', stationId)
    .filter(
      ({ date }) =>
        date <= businessDate && (previousDate === null || date > previousDate),
    );
}

interface StockInput {
  opening: OpeningValues;
  receipts: readonly StockReceipt[];
  summary: BalanceSummary;
  varianceTolerancePct: string;
}

function calculateStock(
  counts: readonly { productId: string; closingCounted: string | null }[],
  { opening, receipts, summary, varianceTolerancePct }: StockInput,
): ProductStockFigures[] {
  const receiptsByProductId = groupItems(
    receipts,
    (receipt) => receipt.productId,
  );
  const soldByProductId = new Map(
    summary.salesByProduct.map((row) => [row.productId, row.quantity]),
  );
  return counts.map(({ productId, closingCounted }) => {
    const productReceipts = receiptsByProductId.get(productId) ?? [];
    const movements = {
      opening: opening.quantityByProductId.get(productId) ?? '0',
      received: sumDecimals(productReceipts.map((receipt) => receipt.quantity)),
      sold: soldByProductId.get(productId) ?? '0',
      closingCounted,
    };
    return {
      productId,
      ...calculateStockFigures(movements, varianceTolerancePct),
    };
  });
}

/** Calculates the figures of a day from its current entries. */
export function calculateLiveFigures(
  records: RecordSet,
  station: Station,
  businessDate: string,
  opening: OpeningValues,
): BalanceFigures {
  const { varianceTolerancePct } = station;
  const content = getBalanceContent(records, station.id, businessDate);
  const meterSegments = calculateMeterSegments(
    content.meterReadings,
    content.shifts,
    opening.readingByNozzleId,
  );
  const summary = calculateBalanceSummary(content, meterSegments);
  const receipts = listBalanceReceipts(
    records,
    station.id,
    opening.previousDate,
    businessDate,
  );

  const linesByProductId = new Map(
    content.stockLines.map((line) => [line.productId, line]),
  );
  const usedProductIds = new Set(
    [...content.stockLines, ...summary.salesByProduct, ...receipts].map(
      (entry) => entry.productId,
    ),
  );
  const counts = records
    .listByStation('product', station.id)
    .flatMap((product) => {
      const line = linesByProductId.get(product.id);
      const wasClosedWithLine = line !== undefined && line.opening !== null;
      const isInUse = !product.archived || usedProductIds.has(product.id);
      return wasClosedWithLine || (hasStock(product) && isInUse)
        ? [
            {
              productId: product.id,
              closingCounted: line?.closingCounted ?? null,
            },
          ]
        : [];
    });
  const stock = calculateStock(counts, {
    opening,
    receipts,
    summary,
    varianceTolerancePct,
  });
  return {
    businessDate,
    totals: calculateBalanceTotals(summary, stock),
    summary,
    stock,
    meterSegments,
    varianceTolerancePct,
  };
}

function recalculateSales(
  balance: SummarizedBalance,
  content: BalanceContent,
  opening: OpeningValues,
): Pick<BalanceFigures, 'summary' | 'meterSegments'> {
  if (balance.status === 'closed') {
    const meterSegments = calculateMeterSegments(
      content.meterReadings,
      content.shifts,
      opening.readingByNozzleId,
    );
    return {
      meterSegments,
      summary: calculateBalanceSummary(content, meterSegments),
    };
  }
  // The entries of a reopened balance can be half edited, so its sales stay as last closed.
  const meters = balance.summary.meters.map((meter) => ({
    ...meter,
    openingReading:
      opening.readingByNozzleId.get(meter.nozzleId) ?? meter.openingReading,
  }));
  return { meterSegments: [], summary: { ...balance.summary, meters } };
}

/** Recalculates a closed or reopened balance for new opening values. Typed values stay. */
export function recalculateStoredFigures(
  records: RecordSet,
  balance: SummarizedBalance,
  opening: OpeningValues,
): BalanceFigures {
  const { stationId, businessDate, varianceTolerancePct } = balance;
  const content = getBalanceContent(records, stationId, businessDate);
  const sales = recalculateSales(balance, content, opening);
  const counts = content.stockLines
    .filter((line) => line.opening !== null)
    .map((line) => ({
      productId: line.productId,
      closingCounted:
        line.closingCounted === null ? null : line.closingQuantity,
    }));
  const receipts = listBalanceReceipts(
    records,
    stationId,
    opening.previousDate,
    businessDate,
  );
  const stock = calculateStock(counts, {
    opening,
    receipts,
    summary: sales.summary,
    varianceTolerancePct,
  });
  return {
    ...sales,
    businessDate,
    stock,
    varianceTolerancePct,
    totals: calculateBalanceTotals(sales.summary, stock),
  };
}

/** Returns the figures that were stored when balance was closed. */
export function getStoredFigures(
  balance: SummarizedBalance,
  content: BalanceContent,
): BalanceFigures {
  const { businessDate, summary, varianceTolerancePct } = balance;
  const stock = content.stockLines.flatMap(
    ({ productId, opening, received, sold, closingCounted }) =>
      opening === null || received === null || sold === null
        ? []
        : [
            {
              productId,
              ...calculateStockFigures(
                { opening, received, sold, closingCounted },
                varianceTolerancePct,
              ),
            },
          ],
  );
  const openingReadings = new Map(
    summary.meters.map((meter) => [meter.nozzleId, meter.openingReading]),
  );
  const meterSegments = calculateMeterSegments(
    content.meterReadings,
    content.shifts,
    openingReadings,
  );
  return {
    businessDate,
    summary,
    varianceTolerancePct,
    stock,
    meterSegments,
    totals: calculateBalanceTotals(summary, stock),
  };
}
