import Big from 'big.js';

import {
  calculateLiveFigures,
  hasStoredSummary,
  recalculateStoredFigures,
  type BalanceFigures,
  type SummarizedBalance,
} from '../balances/balanceFigures';
import { listBalancesByDate } from '../balances/balanceRecords';
import { getStoredTotals } from '../balances/balanceSummary';
import {
  advanceOpeningValues,
  getOpeningValues,
} from '../balances/openingValues';
import { calculateUsualDailyVolume } from '../fuel/meters';
import { MAX_AMOUNT } from '../limits';
import type { Balance, BalanceTotals } from '../records/balance';
import { deriveStockLineId } from '../records/recordIds';
import { appendDerivedEvent, getBalanceScope } from './events';
import { assertValidPayload, requireRecord } from './opChecks';
import { buildDerivedMetadata, type OpContext } from './opContext';
import { OpRejection } from './opRejection';

function checkMeterSegments({
  meterSegments,
  businessDate,
}: BalanceFigures): void {
  for (const { nozzleId, volume, amount } of meterSegments) {
    if (Big(volume).lt(0)) {
      throw new OpRejection(
        'reading_below_opening',
        `nozzle ${nozzleId} has a negative volume on ${businessDate}`,
      );
    }
    assertValidPayload(
      amount <= MAX_AMOUNT,
      `sales of nozzle ${nozzleId} on ${businessDate} exceed ${MAX_AMOUNT}`,
    );
  }
}

function storeStockLines(
  balance: Balance,
  figures: BalanceFigures,
  context: OpContext,
): void {
  const { records } = context;
  const { id: balanceId, stationId, businessDate: date } = balance;
  const lineIds = new Map(
    records
      .listByDate('stockLine', stationId, date)
      .map((line) => [line.productId, line.id]),
  );
  for (const {
    productId,
    opening,
    received,
    sold,
    variance,
    closingQuantity,
  } of figures.stock) {
    const storedFields = { opening, received, sold, variance, closingQuantity };
    const lineId = lineIds.get(productId);
    if (lineId) {
      records.updateFields('stockLine', lineId, storedFields);
      continue;
    }
    // A missing stock line counts as not counted.
    const id = deriveStockLineId(balanceId, productId);
    records.put('stockLine', {
      ...buildDerivedMetadata(context, id),
      ...storedFields,
      version: (records.get('stockLine', id)?.version ?? 0) + 1,
      stationId,
      balanceId,
      date,
      productId,
      closingCounted: null,
      dips: null,
    });
  }
}

/** Copies closing values to products, nozzles and tanks, unless a later balance set them. */
function carryClosingValues(
  { stationId, businessDate }: Balance,
  figures: BalanceFigures,
  context: OpContext,
): void {
  const { records } = context;
  for (const { productId, closingQuantity } of figures.stock) {
    const { stockDate } = requireRecord(context, 'product', productId);
    if (stockDate === null || stockDate <= businessDate) {
      records.updateFields('product', productId, {
        currentStock: closingQuantity,
        stockDate: businessDate,
        unitLocked: true,
      });
    }
  }
  for (const { nozzleId, volume } of figures.summary.meters) {
    const { readingDate, usualDailyVolume } = requireRecord(
      context,
      'nozzle',
      nozzleId,
    );
    if (readingDate === null || readingDate < businessDate) {
      records.updateFields('nozzle', nozzleId, {
        readingDate: businessDate,
        usualDailyVolume: calculateUsualDailyVolume(usualDailyVolume, volume),
      });
    }
  }
  for (const dip of records
    .listByDate('stockLine', stationId, businessDate)
    .flatMap((line) => line.dips ?? [])) {
    const tank = records.get('tank', dip.tankId);
    if (
      tank?.stationId === stationId &&
      (tank.dipDate === null || tank.dipDate <= businessDate)
    ) {
      records.updateFields('tank', tank.id, {
        lastDipVolume: dip.volume,
        dipDate: businessDate,
      });
    }
  }
}

function storeFigures(
  balance: Balance,
  figures: BalanceFigures,
  context: OpContext,
): void {
  const { totals, summary, varianceTolerancePct } = figures;
  checkMeterSegments(figures);
  storeStockLines(balance, figures, context);
  context.records.updateFields('balance', balance.id, {
    ...totals,
    summary,
    varianceTolerancePct,
  });
  carryClosingValues(balance, figures, context);
}

function storeRecalculation(
  balance: SummarizedBalance,
  figures: BalanceFigures,
  context: OpContext,
): void {
  const { records } = context;
  const { writeCount } = records;
  storeFigures(balance, figures, context);
  if (records.writeCount === writeCount) {
    return;
  }
  // A corrected meter reading moves sales between two days; the owner approved other amounts.
  if (figures.totals.totalSales !== balance.totalSales) {
    records.updateFields('balance', balance.id, {
      approvedBy: null,
      approvedAt: null,
    });
  }
  appendDerivedEvent(context, `recalculated/${balance.id}`, {
    ...getBalanceScope(balance),
    type: 'recalculated',
    closeEventId: context.op.recordId,
    cashDeclared: balance.cashDeclared,
    previousTotals: getStoredTotals(balance),
    totals: figures.totals,
  });
}

/** Stores the figures of a closing balance, and recalculates every later closed balance. */
export function storeClosingFigures(
  balance: Balance,
  context: OpContext,
): BalanceTotals {
  const { records } = context;
  const station = requireRecord(context, 'station', balance.stationId);
  const opening = getOpeningValues(records, station.id, balance.businessDate);
  const figures = calculateLiveFigures(
    records,
    station,
    balance.businessDate,
    opening,
  );
  storeFigures(balance, figures, context);

  const laterBalances = listBalancesByDate(records, station.id)
    .filter(hasStoredSummary)
    .filter(({ businessDate }) => businessDate > balance.businessDate);
  let nextOpening = advanceOpeningValues(opening, figures);
  for (const laterBalance of laterBalances) {
    const laterFigures = recalculateStoredFigures(
      records,
      laterBalance,
      nextOpening,
    );
    storeRecalculation(laterBalance, laterFigures, context);
    nextOpening = advanceOpeningValues(nextOpening, laterFigures);
  }

  for (const [nozzleId, lastReading] of nextOpening.readingByNozzleId) {
    records.updateFields('nozzle', nozzleId, { lastReading });
  }
  records.updateFields('station', station.id, {
    currencyLocked: true,
    carriedFloat:
      laterBalances.length === 0
        ? figures.summary.cash.openingFloat
        : station.carriedFloat,
  });
  return figures.totals;
}
