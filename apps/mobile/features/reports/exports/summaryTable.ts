import {
  calculateNetResult,
  calculateTotal,
  EXPENSE_CATEGORIES,
  PAYMENT_METHODS,
  calculateCashShortage,
} from '@forecount/domain';
import type { ExportDay } from '@forecount/offline-store';

import { createAmountCell } from '@/documents/csv';

import { translateColumns, type ExportTable } from './exportTable';

const CASH_TERMS = [
  'openingFloat',
  'customerPayments',
  'cashAdded',
  'drawerExpenses',
  'bankDeposits',
  'ownerWithdrawals',
] as const;
const CASH_COLUMNS = [
  ...CASH_TERMS,
  'cashExpected',
  'cashDeclared',
  'cashShortage',
] as const;

function listCashAmounts({
  balance,
  summary,
  totals,
}: ExportDay): (number | null)[] {
  if (!balance) {
    return CASH_COLUMNS.map(() => null);
  }
  const { cashDeclared } = balance;
  return [
    ...CASH_TERMS.map((term) => summary.cash[term]),
    totals.cashExpected,
    cashDeclared,
    cashDeclared === null
      ? null
      : calculateCashShortage(totals.cashExpected, cashDeclared),
  ];
}

export const summaryTable: ExportTable = {
  entities: ['expense'],
  buildHeader(locale) {
    const { t } = locale;
    return [
      ...translateColumns(locale, ['sales', 'expenses', 'netResult']),
      ...PAYMENT_METHODS.map((method) =>
        t('export.salesBy', { name: t(`common:paymentMethods.${method}`) }),
      ),
      ...EXPENSE_CATEGORIES.map((category) =>
        t('export.expensesBy', {
          name: t(`common:expenseCategories.${category}`),
        }),
      ),
      ...translateColumns(locale, [...CASH_COLUMNS, 'closedBy', 'approvedBy']),
    ];
  },
  buildRows(day, { station, getUserName }) {
    const { balance, summary, totals } = day;
    const amounts = [
      totals.totalSales,
      totals.totalExpenses,
      calculateNetResult(totals),
      ...PAYMENT_METHODS.map((method) =>
        calculateTotal(
          summary.salesByPaymentMethod.filter(
            (row) => row.paymentMethod === method,
          ),
        ),
      ),
      ...EXPENSE_CATEGORIES.map((category) =>
        calculateTotal(
          summary.expensesByCategory.filter((row) => row.category === category),
        ),
      ),
      ...listCashAmounts(day),
    ];
    return [
      [
        ...amounts.map((amount) => createAmountCell(amount, station.currency)),
        balance?.status === 'closed' ? getUserName(balance.closedBy) : null,
        balance?.approvedBy ? getUserName(balance.approvedBy) : null,
      ],
    ];
  },
};
