import { Text, type FocusProps } from '@forecount/ui';
import type { ReactNode } from 'react';

import { CurrencyInput } from '../components/numberInputs';
import { getRowValues } from '../draft/draftEntries';
import { useDraft, useDraftEntry, useShowsErrors } from '../draft/useDraft';
import { useWizard } from '../hooks/useWizard';
import { HandedInCashRows } from '../shifts/HandedInCashRows';
import { CashDifferenceRow } from './CashDifferenceRow';
import { parseCashRow, type CashRow } from './cashRow';

interface CashDeclaredFieldProps {
  row: CashRow;
  focusProps: FocusProps;
}

export function CashDeclaredField({
  row,
  focusProps,
}: CashDeclaredFieldProps): ReactNode {
  const { detail, inputContext } = useWizard();
  const { t } = inputContext;
  const { updateRow } = useDraft();
  const entry = useDraftEntry(row.id);
  const showsErrors = useShowsErrors();
  const { value, error } = parseCashRow(row, entry, inputContext);

  function setCashDeclared(cashDeclared: string): void {
    updateRow(row, { cashDeclared });
  }

  return (
    <>
      <HandedInCashRows cashDeclared={value} onAccept={setCashDeclared} />
      <Text variant="bodyStrong">{t('review.cashDeclared')}</Text>
      <CurrencyInput
        {...focusProps}
        hideLabel
        label={t('review.cashDeclared')}
        hint={
          entry === undefined && value !== null
            ? t('review.cashSavedEarlier')
            : undefined
        }
        value={getRowValues(row, entry).cashDeclared}
        error={showsErrors ? error : undefined}
        onChange={setCashDeclared}
      />
      <CashDifferenceRow
        cashExpected={detail.totals.cashExpected}
        cashCounted={value}
      />
    </>
  );
}
