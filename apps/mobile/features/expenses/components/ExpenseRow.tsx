import type { Expense } from '@forecount/domain';
import { ListRow } from '@forecount/ui';
import type { ReactNode } from 'react';

import { useExpenseTexts } from '../hooks/useExpenseTexts';
import { EXPENSE_CATEGORY_ICONS } from '../models/expenseIcons';
import { EntryAmount } from './EntryAmount';

export interface ExpenseRowProps {
  expense: Expense;
  currency: string;
  onPress?: () => void;
}

export function ExpenseRow({
  expense,
  currency,
  onPress,
}: ExpenseRowProps): ReactNode {
  const { title, subtitle, amount, label } = useExpenseTexts(expense, currency);

  return (
    <ListRow
      icon={EXPENSE_CATEGORY_ICONS[expense.category]}
      title={title}
      subtitle={subtitle}
      trailing={
        <EntryAmount
          amount={amount}
          hasPhoto={expense.receiptPhotoId !== null}
        />
      }
      aria-label={onPress && label}
      onPress={onPress}
    />
  );
}
