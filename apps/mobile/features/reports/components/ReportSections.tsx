import { getPreviousPeriod, type Station } from '@forecount/domain';
import {
  getCostsOfSales,
  listDailyTotals,
  type Report,
} from '@forecount/offline-store';
import { Column, Grid, useGutters } from '@forecount/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/QueryBoundary';

import { useReportQuery } from '../hooks/useReportQuery';
import { splitByCurrency } from '../models/currencyReport';
import { listProductMargins } from '../models/margins';
import { rankByKey, rankProducts } from '../models/rankings';
import { BreakdownCard } from './BreakdownCard';
import { CashDifferenceCard } from './CashDifferenceCard';
import { CashReportSections } from './CashReportSections';
import { CurrencyCard } from './CurrencyCard';
import { MarginCard } from './MarginCard';
import { hasUnevenHeights } from './PreviewCard';
import { StationComparisonCard } from './StationComparisonCard';
import { TrendCard } from './TrendCard';
import { VarianceCard } from './VarianceCard';

interface ReportSectionsProps {
  fullReport: Report;
  allStations: Station[];
  /** Shown between the totals and the details. */
  children: ReactNode;
}

const MIN_CARD_WIDTH = 320;

/** One total per currency, then the details of the selected currency. */
export function ReportSections({
  fullReport,
  allStations,
  children,
}: ReportSectionsProps): ReactNode {
  const { t } = useTranslation();
  const gutters = useGutters();
  const { filter } = fullReport;
  const previousDaysQuery = useReportQuery('dailyTotals', listDailyTotals, {
    ...filter,
    ...getPreviousPeriod(filter),
  });
  const costsQuery = useReportQuery('costsOfSales', getCostsOfSales, filter);
  const [selectedCurrency, setSelectedCurrency] = useState<string>();
  const reports = splitByCurrency(fullReport, allStations);
  const report =
    reports.find(({ currency }) => currency === selectedCurrency) ?? reports[0];
  const isSelectable = reports.length > 1;

  if (!report) {
    return null;
  }
  const productRows = rankProducts(report);
  const expenseRows = rankByKey(report.expensesByCategory, (category) =>
    t(`expenseCategories.${category}`),
  );

  return (
    <Column style={{ gap: gutters.section }}>
      <Grid minColumnWidth={MIN_CARD_WIDTH}>
        {reports.map((option) => (
          <CurrencyCard
            key={option.currency}
            report={option}
            previousDays={previousDaysQuery.data}
            margins={
              costsQuery.data && listProductMargins(option, costsQuery.data)
            }
            selected={isSelectable ? option === report : undefined}
            onPress={
              isSelectable
                ? () => setSelectedCurrency(option.currency)
                : undefined
            }
          />
        ))}
      </Grid>
      {children}
      <Grid
        minColumnWidth={MIN_CARD_WIDTH}
        stacked={hasUnevenHeights(productRows.length, expenseRows.length)}
      >
        <BreakdownCard
          report={report}
          breakdown="salesByProduct"
          rows={productRows}
        />
        <BreakdownCard
          report={report}
          breakdown="expensesByCategory"
          rows={expenseRows}
        />
      </Grid>
      <TrendCard report={report} />
      {report.stations.length > 1 && (
        <StationComparisonCard
          report={report}
          previousDays={previousDaysQuery.data ?? []}
        />
      )}
      <VarianceCard report={report} />
      <QueryBoundary query={costsQuery}>
        {(costs) => (
          <MarginCard
            report={report}
            margins={listProductMargins(report, costs)}
          />
        )}
      </QueryBoundary>
      <Grid minColumnWidth={MIN_CARD_WIDTH}>
        <BreakdownCard
          report={report}
          breakdown="salesByPaymentMethod"
          rows={rankByKey(report.salesByPaymentMethod, (method) =>
            t(`paymentMethods.${method}`),
          )}
        />
        <CashDifferenceCard report={report} />
      </Grid>
      <CashReportSections report={report} />
    </Column>
  );
}
