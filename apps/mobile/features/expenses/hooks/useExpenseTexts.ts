import type { Expense } from '@forecount/domain';
import { useTranslation } from 'react-i18next';

import { joinLabels } from '@/formatting/joinLabels';
import { useFormatters } from '@/formatting/useFormatters';

import type { EntryTexts } from './useEntryLabel';

export function useExpenseTexts(
  expense: Expense,
  currency: string,
): EntryTexts {
  const { t } = useTranslation(['expenses', 'common']);
  const { formatAmount } = useFormatters();
  const category = t(`common:expenseCategories.${expense.category}`);
  const title = expense.note || category;
  const subtitle = joinLabels(
    expense.note && category,
    !expense.paidFromDrawer && t('notFromDrawer'),
  );
  const amount = formatAmount(expense.amount, currency);
  return { title, subtitle, amount, hasPhoto: expense.receiptPhotoId !== null };
}
