import { calculateTotal, type BalanceDetail } from '@forecount/domain';

import type { Html, HtmlContent } from '@/documents/html';
import { renderSection, renderTable } from '@/documents/printDocument';
import { joinLabels } from '@/formatting/joinLabels';

import type { DocumentContext } from '../models/documentContext';

export interface AmountRow {
  label: string;
  amount: number;
}

export function renderAmountTable(
  rows: AmountRow[],
  { formatAmount, station }: DocumentContext,
  totalRow?: HtmlContent[],
): Html {
  return renderTable({
    columns: [{ title: '' }, { title: '', isNumeric: true }],
    rows: rows.map(({ label, amount }) => [
      label,
      formatAmount(amount, station.currency),
    ]),
    totalRow,
  });
}

function renderTotalledSection(
  title: string,
  rows: AmountRow[],
  context: DocumentContext,
): Html {
  const { t, formatAmount, station } = context;
  const totalRow = [
    t('columns.total'),
    formatAmount(calculateTotal(rows), station.currency),
  ];
  return renderSection(title, renderAmountTable(rows, context, totalRow));
}

export function renderPaymentMethodSection(
  { summary }: BalanceDetail,
  context: DocumentContext,
): Html {
  const { t } = context;
  const rows = summary.salesByPaymentMethod.map(
    ({ paymentMethod, amount }) => ({
      label: t(`common:paymentMethods.${paymentMethod}`),
      amount,
    }),
  );
  return renderTotalledSection(t('sheet.paymentMethods'), rows, context);
}

export function renderExpenseSection(
  { expenses }: BalanceDetail,
  context: DocumentContext,
): Html {
  const { t } = context;
  const rows = expenses.map(({ category, note, paidFromDrawer, amount }) => ({
    label: joinLabels(
      t(`common:expenseCategories.${category}`),
      note,
      !paidFromDrawer && t('sheet.notFromDrawer'),
    ),
    amount,
  }));
  return renderTotalledSection(t('columns.expenses'), rows, context);
}

export function renderCreditSaleSection(
  { fuelPayments, saleLines }: BalanceDetail,
  context: DocumentContext,
): HtmlContent {
  const { t, getName } = context;
  const rows = [...fuelPayments, ...saleLines]
    .filter((sale) => sale.paymentMethod === 'credit')
    .map(({ customerId, reference, amount }) => ({
      label: joinLabels(
        customerId === null ? t('sheet.unassigned') : getName(customerId),
        reference,
      ),
      amount,
    }));
  return (
    rows.length > 0 &&
    renderSection(t('sheet.creditSales'), renderAmountTable(rows, context))
  );
}

export function renderCustomerPaymentSection(
  { customerPayments }: BalanceDetail,
  context: DocumentContext,
): HtmlContent {
  const { t, getName } = context;
  const rows = customerPayments.map((payment) => ({
    label: joinLabels(
      getName(payment.customerId),
      t(`common:paymentMethods.${payment.paymentMethod}`),
      payment.reference,
    ),
    amount: payment.amount,
  }));
  return (
    rows.length > 0 &&
    renderSection(t('cash.customerPayments'), renderAmountTable(rows, context))
  );
}
