import type { ExpenseCategory } from '@forecount/domain';
import type { IconName } from '@forecount/ui';

export const EXPENSE_CATEGORY_ICONS: Record<ExpenseCategory, IconName> = {
  supplies: 'basket-outline',
  maintenance: 'wrench-outline',
  salaries: 'account-outline',
  utilities: 'lightning-bolt-outline',
  other: 'receipt-text-outline',
};
