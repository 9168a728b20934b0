import type { Expense } from '@forecount/domain';
import type { ReactNode } from 'react';

import { useExpenseTexts } from '../hooks/useExpenseTexts';
import { EXPENSE_CATEGORY_ICONS } from '../models/expenseIcons';
import { EntryRow } from './EntryRow';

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
  const texts = useExpenseTexts(expense, currency);

  return (
    <EntryRow
      {...texts}
      icon={EXPENSE_CATEGORY_ICONS[expense.category]}
      onPress={onPress}
    />
  );
}
