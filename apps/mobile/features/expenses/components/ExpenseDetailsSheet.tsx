import type { Expense } from '@forecount/domain';
import { DividedRows, Figure, KeyValueRow, Sheet, Text } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoPreview } from '@/features/photos/components/PhotoPreview';
import { useFormatters } from '@/formatting/useFormatters';
import { useUserName } from '@/workspace/useUserName';

interface ExpenseDetailsSheetProps {
  expense: Expense;
  currency: string;
  /** Explains why the expense is read-only. */
  notice: ReactNode;
  onClose: () => void;
}

export function ExpenseDetailsSheet({
  expense,
  currency,
  notice,
  onClose,
}: ExpenseDetailsSheetProps): ReactNode {
  const { t } = useTranslation(['expenses', 'common']);
  const { formatAmount, formatDateTitle } = useFormatters();
  const getUserName = useUserName();

  return (
    <Sheet
      title={t('details')}
      subtitle={formatDateTitle(expense.date, 'full')}
      onClose={onClose}
    >
      <Figure value={formatAmount(expense.amount, currency)} unit={currency} />
      {expense.note !== '' && <Text>{expense.note}</Text>}
      <DividedRows>
        <KeyValueRow
          padded
          label={t('fields.category')}
          value={t(`common:expenseCategories.${expense.category}`)}
        />
        <KeyValueRow
          padded
          label={t('fields.author')}
          value={getUserName(expense.createdBy)}
        />
        {!expense.paidFromDrawer && (
          <KeyValueRow
            padded
            label={t('fields.payment')}
            value={t('notFromDrawer')}
          />
        )}
      </DividedRows>
      {expense.receiptPhotoId !== null && (
        <PhotoPreview photoId={expense.receiptPhotoId} />
      )}
      {notice}
    </Sheet>
  );
}
