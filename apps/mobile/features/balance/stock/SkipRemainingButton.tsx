import { Button } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CHECKED } from '../draft/draftEntries';
import { useDraft, useDraftSelector } from '../draft/useDraft';
import { isRowBlank, type StockRow } from './stockRows';

/** Marks every blank row "Not counted". */
export function SkipRemainingButton({
  rows,
}: {
  rows: readonly StockRow[];
}): ReactNode {
  const { t } = useTranslation('balance');
  const { updateRows } = useDraft();
  const blankRows = useDraftSelector((entries) =>
    rows.filter((row) => isRowBlank(row, entries[row.id])),
  );

  if (blankRows.length === 0) {
    return null;
  }
  return (
    <Button
      variant="secondary"
      label={t('stock.markRemaining', { count: blankRows.length })}
      onPress={() => updateRows(blankRows, { isNotCounted: CHECKED })}
    />
  );
}
