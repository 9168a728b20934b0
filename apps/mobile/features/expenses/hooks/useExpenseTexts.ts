import type { Expense } from '@forecount/domain';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/formatting/useFormatters';

interface ExpenseTexts {
  title: string;
  subtitle: string;
  amount: string;
  /** The accessible name of the whole row. */
  label: string;
}

export function useExpenseTexts(
  expense: Expense,
  currency: string,
): ExpenseTexts {
  const { t } = useTranslation(['expenses', 'common', 'photos']);
  const { formatAmount } = useFormatters();
  const category = t(`common:expenseCategories.${expense.category}`);
  const title = expense.note || category;
  const subtitle = [
    expense.note && category,
    !expense.paidFromDrawer && t('notFromDrawer'),
  ]
    .filter(Boolean)
    .join(' · ');
  const amount = formatAmount(expense.amount, currency);
  const photoText = expense.receiptPhotoId && t('photos:attached');
  const label = [title, subtitle, amount, photoText].filter(Boolean).join(' ');
  return { title, subtitle, amount, label };
}
