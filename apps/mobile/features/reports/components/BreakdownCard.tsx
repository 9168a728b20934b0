import { calculateTotal } from '@forecount/domain';
import { listDailyAmounts, type Breakdown } from '@forecount/offline-store';
import { BarListRow } from '@forecount/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/QueryBoundary';
import { joinLabels } from '@/formatting/joinLabels';
import { useFormatters } from '@/formatting/useFormatters';

import { useReportQuery } from '../hooks/useReportQuery';
import type { CurrencyReport } from '../models/currencyReport';
import type { RankedRow } from '../models/rankings';
import { DaySheet } from './DaySheet';
import { PreviewCard } from './PreviewCard';

interface BreakdownCardProps {
  report: CurrencyReport;
  breakdown: Breakdown;
  rows: RankedRow[];
}

export function BreakdownCard({
  report,
  breakdown,
  rows,
}: BreakdownCardProps): ReactNode {
  const { t } = useTranslation('reports');
  const { formatAmount, formatPercent, formatQuantity } = useFormatters();
  const [selectedRow, setSelectedRow] = useState<RankedRow | null>(null);
  const { currency } = report;
  const total = calculateTotal(rows);
  const largestAmount = Math.max(rows[0]?.amount ?? 0, 1);

  function formatLabel({ label, sold, amount }: RankedRow): string {
    if (sold) {
      return joinLabels(label, formatQuantity(sold.quantity, sold.unit));
    }
    return joinLabels(
      label,
      total > 0 && formatPercent(((amount * 100) / total).toFixed(1)),
    );
  }

  return (
    <PreviewCard
      section={breakdown}
      title={t(`breakdown.${breakdown}`, { currency })}
      emptyMessage={t(
        breakdown === 'expensesByCategory'
          ? 'breakdown.noExpenses'
          : 'breakdown.noSales',
      )}
      rows={rows}
      getKey={(row) => row.keys.join()}
      renderRow={(row) => (
        <BarListRow
          label={formatLabel(row)}
          value={formatAmount(row.amount, currency)}
          ratio={row.amount / largestAmount}
          onPress={() => setSelectedRow(row)}
        />
      )}
    >
      {selectedRow && (
        <BreakdownDaySheet
          report={report}
          breakdown={breakdown}
          row={selectedRow}
          onClose={() => setSelectedRow(null)}
        />
      )}
    </PreviewCard>
  );
}

interface BreakdownDaySheetProps extends Omit<BreakdownCardProps, 'rows'> {
  row: RankedRow;
  onClose: () => void;
}

function BreakdownDaySheet({
  report,
  breakdown,
  row,
  onClose,
}: BreakdownDaySheetProps): ReactNode {
  const { formatCurrency } = useFormatters();
  const query = useReportQuery(
    'dailyAmounts',
    listDailyAmounts,
    report.filter,
    breakdown,
    row.keys,
  );

  return (
    <DaySheet
      report={report}
      title={row.label}
      rows={query.data ?? []}
      renderValue={({ amount }) => formatCurrency(amount, report.currency)}
      onClose={onClose}
    >
      <QueryBoundary query={query}>{() => null}</QueryBoundary>
    </DaySheet>
  );
}
