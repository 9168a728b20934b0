import type { Expense, RecordUpsert, Station } from '@forecount/domain';

export type ExpenseValues = Pick<
  Expense,
  'amount' | 'category' | 'date' | 'note' | 'paidFromDrawer' | 'receiptPhotoId'
>;

interface ExpenseEditOptions {
  station: Pick<Station, 'currency' | 'id'>;
  recordId: string;
  /** The record as it was when the form opened; undefined for a new expense. */
  expense: Pick<Expense, 'date' | 'lastOpId' | 'shiftId'> | undefined;
  /** The shift that a new expense is charged to. */
  shiftId: string | null;
}

function resolveShiftId(
  date: string,
  { expense, shiftId }: ExpenseEditOptions,
): string | null {
  if (!expense) {
    return shiftId;
  }
  // A shift belongs to one date, so a moved expense loses it.
  return expense.date === date ? expense.shiftId : null;
}

export function buildExpenseEdit(
  values: ExpenseValues,
  options: ExpenseEditOptions,
): RecordUpsert<'expense'> {
  const { station, recordId, expense } = options;
  return {
    entity: 'expense',
    op: 'upsert',
    recordId,
    baseOpId: expense?.lastOpId ?? null,
    payload: {
      ...values,
      stationId: station.id,
      currency: station.currency,
      shiftId: resolveShiftId(values.date, options),
    },
  };
}
