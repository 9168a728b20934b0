import { getCashReport } from '@forecount/offline-store';
import { Grid, KeyValueRow, ListGroup } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/QueryBoundary';
import { useFormatters } from '@/formatting/useFormatters';

import { useReportQuery } from '../hooks/useReportQuery';
import type { CurrencyReport } from '../models/currencyReport';
import { rankByKey, type RankedRow } from '../models/rankings';
import { PersonCard } from './PersonCard';

/** Shifts, cash movements and customer payments. Each card appears only when the period has some. */
export function CashReportSections({
  report,
}: {
  report: CurrencyReport;
}): ReactNode {
  const { t } = useTranslation(['reports', 'common']);
  const { formatCurrency } = useFormatters();
  const query = useReportQuery('cashReport', getCashReport, report.filter);

  function renderTotals(title: string, rows: RankedRow[]): ReactNode {
    return (
      rows.length > 0 && (
        <ListGroup grow title={title}>
          {rows.map(({ label, amount }) => (
            <KeyValueRow
              key={label}
              padded
              label={label}
              value={formatCurrency(amount, report.currency)}
            />
          ))}
        </ListGroup>
      )
    );
  }

  return (
    <QueryBoundary query={query} skeleton={null}>
      {({ shifts, movements, customerPayments }) => (
        <>
          {shifts.length > 0 && <PersonCard report={report} shifts={shifts} />}
          {movements.length + customerPayments.length > 0 && (
            <Grid minColumnWidth={320}>
              {renderTotals(
                t('cash.movements'),
                rankByKey(movements, (type) =>
                  t(`common:cashMovementTypes.${type}`),
                ),
              )}
              {renderTotals(
                t('cash.customerPayments'),
                rankByKey(customerPayments, (method) =>
                  t(`common:paymentMethods.${method}`),
                ),
              )}
            </Grid>
          )}
        </>
      )}
    </QueryBoundary>
  );
}
