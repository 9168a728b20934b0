import type {
  CustomerStatement,
  CustomerTransaction,
} from '@forecount/offline-store';
import type { TFunction } from 'i18next';

import { createAmountCell, writeCsv } from '@/documents/csv';
import {
  type PrintColumn,
  renderDocument,
  renderFigures,
  renderSection,
  renderTable,
} from '@/documents/printDocument';
import type { Formatters } from '@/formatting/useFormatters';
import type { Language } from '@/i18n/languages';

export interface StatementContext {
  t: TFunction<'customers'>;
  language: Language;
  formatters: Formatters;
  describeTransaction: (transaction: CustomerTransaction) => string;
  /** The organisation and the station. */
  issuer: string;
  currency: string;
  today: string;
}

interface StatementRow {
  date: string;
  description: string;
  reference: string;
  sale: number | null;
  payment: number | null;
  balance: number;
}

/** Lists the opening balance, the transactions and the closing balance. */
function listStatementRows(
  { dateRange, openingBalance, closingBalance, lines }: CustomerStatement,
  { t, describeTransaction }: StatementContext,
): StatementRow[] {
  const emptyCells = { reference: '', sale: null, payment: null };
  return [
    {
      ...emptyCells,
      date: dateRange.fromDate,
      description: t('statement.openingBalance'),
      balance: openingBalance,
    },
    ...lines.map(({ transaction, runningBalance }) => {
      const { date, reference, amount } = transaction.record;
      const { entity } = transaction;
      const isSale = entity === 'saleLine' || entity === 'fuelPayment';
      return {
        date,
        description: describeTransaction(transaction),
        reference,
        sale: isSale ? amount : null,
        payment: entity === 'customerPayment' ? amount : null,
        balance: runningBalance,
      };
    }),
    {
      ...emptyCells,
      date: dateRange.toDate,
      description: t('statement.closingBalance'),
      balance: closingBalance,
    },
  ];
}

function listColumns(t: StatementContext['t']): PrintColumn[] {
  return [
    { title: t('statement.date') },
    { title: t('statement.description') },
    { title: t('reference') },
    { title: t('statement.sales'), isNumeric: true },
    { title: t('statement.payments'), isNumeric: true },
    { title: t('statement.balance'), isNumeric: true },
  ];
}

export function writeStatementCsv(
  statement: CustomerStatement,
  context: StatementContext,
): AsyncIterable<string> {
  const { t, language, currency } = context;
  const header = [
    t('customer'),
    ...listColumns(t).map((column) => column.title),
    t('statement.currency'),
  ];
  const rows = listStatementRows(statement, context).map((row) => [
    statement.customer.name,
    row.date,
    row.description,
    row.reference,
    createAmountCell(row.sale, currency),
    createAmountCell(row.payment, currency),
    createAmountCell(row.balance, currency),
    currency,
  ]);
  return writeCsv(language, header, [rows]);
}

export function renderStatementHtml(
  statement: CustomerStatement,
  context: StatementContext,
): string {
  const { t, language, formatters, issuer, currency, today } = context;
  const { formatAmount, formatCurrency, formatDate, formatDateRange } =
    formatters;
  const debtFigure = {
    label: t('openingDebt'),
    amount: statement.openingDebtAmount,
  };
  const figures = [
    { label: t('statement.openingBalance'), amount: statement.openingBalance },
    ...(debtFigure.amount > 0 ? [debtFigure] : []),
    { label: t('statement.sales'), amount: statement.totalSales },
    { label: t('statement.payments'), amount: statement.totalPayments },
    { label: t('statement.closingBalance'), amount: statement.closingBalance },
  ].map(({ label, amount }) => ({
    label,
    value: formatCurrency(amount, currency),
  }));
  const rows = listStatementRows(statement, context).map((row) => [
    formatDate(row.date),
    row.description,
    row.reference,
    row.sale !== null && formatAmount(row.sale, currency),
    row.payment !== null && formatAmount(row.payment, currency),
    formatAmount(row.balance, currency),
  ]);
  const table = renderTable({
    columns: listColumns(t),
    rows: rows.slice(0, -1),
    totalRow: rows.at(-1),
  });

  return renderDocument({
    language,
    eyebrow: t('statement.title'),
    title: statement.customer.name,
    subtitle: formatDateRange(statement.dateRange),
    caption: issuer,
    body: [
      renderFigures(figures),
      renderSection(t('statement.transactions', { currency }), table),
    ],
    footer: t('statement.footer', { date: formatDate(today) }),
  });
}
