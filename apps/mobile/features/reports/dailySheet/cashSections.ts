import type { BalanceDetail } from '@forecount/domain';

import type { Html, HtmlContent } from '@/documents/html';
import { renderSection, renderTable } from '@/documents/printDocument';
import { joinLabels } from '@/formatting/joinLabels';

import type { DocumentContext } from '../models/documentContext';
import { renderAmountTable, type AmountRow } from './amountSections';
import { renderCashDifference } from './differences';

export function renderCashSection(
  { balance, summary: { cash }, totals }: BalanceDetail,
  context: DocumentContext,
): Html {
  const { t } = context;
  const cashDeclared = balance?.cashDeclared ?? null;
  const rows: AmountRow[] = [
    { label: t('columns.openingFloat'), amount: cash.openingFloat },
    { label: t('columns.cashSales'), amount: cash.cashSales },
    { label: t('columns.customerPayments'), amount: cash.customerPayments },
    { label: t('columns.cashAdded'), amount: cash.cashAdded },
    { label: t('columns.drawerExpenses'), amount: -cash.drawerExpenses },
    { label: t('columns.bankDeposits'), amount: -cash.bankDeposits },
    { label: t('columns.ownerWithdrawals'), amount: -cash.ownerWithdrawals },
  ].filter((row) => row.amount !== 0);
  rows.push({ label: t('columns.cashExpected'), amount: totals.cashExpected });
  if (cashDeclared !== null) {
    rows.push({ label: t('columns.cashDeclared'), amount: cashDeclared });
  }
  const differenceRow = [
    t('columns.difference'),
    renderCashDifference(totals.cashExpected, cashDeclared, context),
  ];
  return renderSection(
    t('sheet.cash'),
    renderAmountTable(rows, context, differenceRow),
  );
}

export function renderMovementSection(
  { cashMovements }: BalanceDetail,
  context: DocumentContext,
): HtmlContent {
  const { t } = context;
  const rows = cashMovements
    .filter((movement) => movement.type !== 'opening_float')
    .map(({ type, reference, amount }) => ({
      label: joinLabels(t(`common:cashMovementTypes.${type}`), reference),
      amount,
    }));
  return (
    rows.length > 0 &&
    renderSection(t('cash.movements'), renderAmountTable(rows, context))
  );
}

export function renderShiftSection(
  { summary }: BalanceDetail,
  context: DocumentContext,
): HtmlContent {
  const { t, formatAmount, getUserName, station } = context;
  const rows = summary.shifts.map(
    ({ userId, cashExpected, cashCounted }, index) => [
      joinLabels(String(index + 1), getUserName(userId)),
      formatAmount(cashExpected, station.currency),
      cashCounted === null ? '' : formatAmount(cashCounted, station.currency),
      renderCashDifference(cashExpected, cashCounted, context),
    ],
  );
  const columns = [
    { title: t('columns.person') },
    { title: t('columns.expected'), isNumeric: true },
    { title: t('columns.counted'), isNumeric: true },
    { title: t('columns.difference'), isNumeric: true },
  ];
  return (
    rows.length > 0 &&
    renderSection(
      t('export.kinds.shifts.title'),
      renderTable({ columns, rows }),
    )
  );
}
