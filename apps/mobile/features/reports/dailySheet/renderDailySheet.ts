import { calculateNetResult, type BalanceDetail } from '@forecount/domain';

import { getDisplayStatus } from '@/components/BalanceStatusBadge';
import type { Html } from '@/documents/html';
import {
  renderColumns,
  renderDocument,
  renderFigures,
} from '@/documents/printDocument';

import type { DocumentContext } from '../models/documentContext';
import {
  renderCreditSaleSection,
  renderCustomerPaymentSection,
  renderExpenseSection,
  renderPaymentMethodSection,
} from './amountSections';
import {
  renderCashSection,
  renderMovementSection,
  renderShiftSection,
} from './cashSections';
import { renderCashDifference } from './differences';
import { renderDipSection, renderMeterSection } from './fuelSections';
import { renderProductSection } from './productSection';

const SECTIONS_BY_COLUMN = [
  [
    renderMeterSection,
    renderDipSection,
    renderPaymentMethodSection,
    renderCreditSaleSection,
    renderCustomerPaymentSection,
  ],
  [
    renderExpenseSection,
    renderCashSection,
    renderMovementSection,
    renderShiftSection,
  ],
];

function renderTotals(
  { balance, totals }: BalanceDetail,
  context: DocumentContext,
): Html {
  const { t, formatCurrency } = context;
  const { currency } = context.station;
  return renderFigures([
    {
      label: t('columns.sales'),
      value: formatCurrency(totals.totalSales, currency),
    },
    {
      label: t('columns.expenses'),
      value: formatCurrency(totals.totalExpenses, currency),
    },
    {
      label: t('columns.netResult'),
      value: formatCurrency(calculateNetResult(totals), currency),
    },
    {
      label: t('sheet.cashDifference'),
      value: renderCashDifference(
        totals.cashExpected,
        balance?.cashDeclared ?? null,
        context,
      ),
    },
  ]);
}

function renderSignOff(
  { balance }: BalanceDetail,
  { t, formatDateTime, getUserName, station }: DocumentContext,
): Html {
  return renderColumns([
    balance?.status === 'closed' && balance.closedAt
      ? t('sheet.closedBy', {
          name: getUserName(balance.closedBy),
          time: formatDateTime(balance.closedAt, station.timezone),
        })
      : t('sheet.notClosed'),
    balance?.approvedAt
      ? t('sheet.approvedBy', {
          name: getUserName(balance.approvedBy),
          time: formatDateTime(balance.approvedAt, station.timezone),
        })
      : t('sheet.notApproved'),
  ]);
}

/** Returns the HTML of a balance's printable sheet. */
export function renderDailySheet(
  detail: BalanceDetail,
  context: DocumentContext,
): string {
  const { t, language, formatDateTitle, station } = context;
  return renderDocument({
    language,
    eyebrow: t('sheet.title'),
    title: station.name,
    subtitle: formatDateTitle(detail.businessDate, 'full'),
    caption: t('sheet.caption', {
      status: t(`common:balanceStatuses.${getDisplayStatus(detail.balance)}`),
      currency: station.currency,
    }),
    body: [
      renderTotals(detail, context),
      renderProductSection(detail, context),
      renderColumns(
        SECTIONS_BY_COLUMN.map((sections) =>
          sections.map((render) => render(detail, context)),
        ),
      ),
    ],
    footer: renderSignOff(detail, context),
  });
}
