import {
  createId,
  type BalanceDetail,
  type RecordEdit,
} from '@forecount/domain';

import {
  getRowValues,
  type DraftEntry,
  type DraftRow,
} from '../draft/draftEntries';
import type { Wizard } from '../hooks/useWizard';
import type { InputContext, ParsedField } from '../models/inputContext';

export type CashRow = DraftRow<{ cashDeclared: string }>;

/** The field is blank until someone has counted: it never starts from the expected cash. */
export function buildCashRow({
  detail,
  inputContext: { formatters, currency },
}: Wizard): CashRow {
  return {
    id: 'cashDeclared',
    record: undefined,
    defaultValues: {
      cashDeclared: formatters.formatCurrencyInput(
        detail.balance?.cashDeclared,
        currency,
      ),
    },
  };
}

export function parseCashRow(
  row: CashRow,
  entry: DraftEntry | undefined,
  { t, parseAmount }: InputContext,
): ParsedField<number> {
  const { value, error } = parseAmount(getRowValues(row, entry).cashDeclared);
  return value === null
    ? { value, error: error ?? t('review.cashRequired') }
    : { value };
}

export function buildCloseEdit(
  { balanceId, totals }: BalanceDetail,
  cashDeclared: number,
): RecordEdit {
  return {
    entity: 'balanceEvent',
    op: 'upsert',
    recordId: createId(),
    payload: {
      type: 'closed',
      balanceId,
      cashDeclared,
      reviewedTotals: totals,
    },
  };
}
