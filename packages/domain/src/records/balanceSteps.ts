export const BALANCE_STEPS = {
  sales: 1,
  stock: 2,
  expenses: 3,
  review: 4,
} as const;
