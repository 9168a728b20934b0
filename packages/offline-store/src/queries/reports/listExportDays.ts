import {
  calculateBalanceSummary,
  calculateBalanceTotals,
  getBalanceContent,
  getStoredFigures,
  hasStoredSummary,
  listDates,
  RecordSet,
  type Balance,
  type BalanceContent,
  type BalanceContentEntity,
  type BalanceFigures,
  type DateRange,
  type RecordBatch,
} from '@forecount/domain';

import type { QueryContext } from '../queryContext';
import { listOpenBalanceDetails } from './listOpenBalanceDetails';

export interface ExportDay
  extends BalanceContent, Omit<BalanceFigures, 'varianceTolerancePct'> {
  /** Null when the date has only standalone expenses. */
  balance: Balance | null;
}

export interface ExportPage extends DateRange {
  stationId: string;
  isClosedOnly?: boolean;
  /** The lines to load. A closed day lacks the others, and the figures derived from them. */
  entities: readonly BalanceContentEntity[];
}

function buildStandaloneDay(
  businessDate: string,
  content: BalanceContent,
): ExportDay {
  const summary = calculateBalanceSummary(content, []);
  const totals = calculateBalanceTotals(summary, []);
  return {
    ...content,
    businessDate,
    balance: null,
    summary,
    totals,
    stock: [],
    meterSegments: [],
  };
}

/** Lists a station's days with their lines, oldest first. Keep the range short: it is held in memory. */
export async function listExportDays(
  context: QueryContext,
  { stationId, entities, isClosedOnly, ...range }: ExportPage,
): Promise<ExportDay[]> {
  let batch: RecordBatch = {};
  for (const entity of ['balance', ...entities] as const) {
    const rows = await context.reader.findRecords(entity, {
      type: 'dates',
      stationId,
      ...range,
    });
    batch = { ...batch, [entity]: rows };
  }
  const records = new RecordSet(batch);
  const balancesByDate = new Map(
    records
      .listByStation('balance', stationId)
      .map((balance) => [balance.businessDate, balance]),
  );
  const openDetails = await listOpenBalanceDetails(context, {
    ...range,
    isClosedOnly,
    stationIds: [stationId],
  });

  return listDates(range).flatMap((date): ExportDay[] => {
    const balance = balancesByDate.get(date);
    const content = getBalanceContent(records, stationId, date);
    if (!balance) {
      return content.expenses.length > 0
        ? [buildStandaloneDay(date, content)]
        : [];
    }
    if (balance.status === 'closed' && hasStoredSummary(balance)) {
      return [{ ...content, ...getStoredFigures(balance, content), balance }];
    }
    return openDetails.filter((detail) => detail.businessDate === date);
  });
}
