import type { BalanceDetail, Expense } from '@forecount/domain';
import { KeyValueRow, Row, Text } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useExpenseTexts } from '@/features/expenses/hooks/useExpenseTexts';
import { PhotoThumbnail } from '@/features/photos/components/PhotoThumbnail';
import { joinLabels } from '@/formatting/joinLabels';
import { useFormatters } from '@/formatting/useFormatters';

import { DetailSection } from './DetailSection';

export function ExpensesSection({
  detail,
}: {
  detail: BalanceDetail;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <DetailSection title={t('balanceSteps.expenses')}>
      {detail.expenses.map((expense) => (
        <ExpenseLine
          key={expense.id}
          expense={expense}
          currency={detail.station.currency}
        />
      ))}
    </DetailSection>
  );
}

function ExpenseLine({
  expense,
  currency,
}: {
  expense: Expense;
  currency: string;
}): ReactNode {
  const { formatAmount } = useFormatters();
  const { title, subtitle } = useExpenseTexts(expense, currency);
  return (
    <KeyValueRow
      padded
      label={joinLabels(title, subtitle)}
      value={
        <Row gap="md">
          {expense.receiptPhotoId !== null && (
            <PhotoThumbnail photoId={expense.receiptPhotoId} />
          )}
          <Text variant="bodyStrong" tabular>
            {formatAmount(expense.amount, currency)}
          </Text>
        </Row>
      }
    />
  );
}
