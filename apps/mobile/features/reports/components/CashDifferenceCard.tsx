import { calculateCashShortage, calculateTotal } from '@forecount/domain';
import { Card, ListGroup, ListRow, Text } from '@forecount/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CashDifferenceBadge } from '@/components/CashDifferenceBadge';
import { useFormatters } from '@/formatting/useFormatters';

import type { CurrencyReport } from '../models/currencyReport';
import { DaySheet } from './DaySheet';

const DIRECTIONS = ['short', 'over'] as const;
type Direction = (typeof DIRECTIONS)[number];

/** Shortages and surpluses have a row each, because they cancel out in the total. */
export function CashDifferenceCard({
  report,
}: {
  report: CurrencyReport;
}): ReactNode {
  const { t } = useTranslation('reports');
  const { formatAmount } = useFormatters();
  const [openDirection, setOpenDirection] = useState<Direction | null>(null);
  const { currency } = report;
  const title = t('cash.differences', { currency });
  const shortages = report.days.flatMap(
    ({ stationId, date, cashExpected, cashDeclared }) =>
      cashExpected === null || cashDeclared === null
        ? []
        : [
            {
              stationId,
              date,
              amount: calculateCashShortage(cashExpected, cashDeclared),
            },
          ],
  );
  const daysByDirection = {
    short: shortages.filter((day) => day.amount > 0),
    over: shortages.filter((day) => day.amount < 0),
  };

  if (shortages.length === 0) {
    return (
      <Card grow title={title}>
        <Text variant="small" tone="secondary">
          {t('cash.notCounted')}
        </Text>
      </Card>
    );
  }
  return (
    <>
      <ListGroup grow title={title} testID="report-cash">
        {DIRECTIONS.map((direction) => {
          const days = daysByDirection[direction];
          return (
            days.length > 0 && (
              <ListRow
                key={direction}
                chevron
                title={t(`cash.${direction}`, { count: days.length })}
                trailing={formatAmount(
                  Math.abs(calculateTotal(days)),
                  currency,
                )}
                onPress={() => setOpenDirection(direction)}
              />
            )
          );
        })}
        <ListRow
          title={t('cash.overall')}
          subtitle={t('cash.counted', { count: shortages.length })}
          trailing={
            <CashDifferenceBadge
              shortage={calculateTotal(shortages)}
              currency={currency}
            />
          }
        />
      </ListGroup>
      {openDirection && (
        <DaySheet
          report={report}
          title={title}
          rows={daysByDirection[openDirection]}
          renderValue={({ amount }) => (
            <CashDifferenceBadge shortage={amount} currency={currency} />
          )}
          onClose={() => setOpenDirection(null)}
        />
      )}
    </>
  );
}
