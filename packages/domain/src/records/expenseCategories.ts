export const EXPENSE_CATEGORIES = [
  'supplies',
  'maintenance',
  'salaries',
  'utilities',
  'other',
] as const;
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];
