import { calculateTotal, type Customer, type Station } from '@forecount/domain';
import { IconTile, ListGroup, ListRow, StatCard } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getPresetRange } from '@/components/dateRange/dateRangePresets';
import { useFormatters } from '@/formatting/useFormatters';
import { useBusinessDate } from '@/workspace/useBusinessDate';

import { openUnassignedCredit } from '../customerRoutes';
import { useUnassignedCreditSales } from '../hooks/useUnassignedCreditSales';

interface CreditOverviewProps {
  station: Station;
  customers: readonly Customer[];
}

/** The station's total debt, and the credit that no customer is charged with. */
export function CreditOverview({
  station,
  customers,
}: CreditOverviewProps): ReactNode {
  const { t } = useTranslation('customers');
  const { formatAmount, formatCurrency } = useFormatters();
  const today = useBusinessDate(station);
  const { data: unassignedSales = [] } = useUnassignedCreditSales(
    station.id,
    getPresetRange('last30Days', today),
  );
  const unassignedAmount = calculateTotal(
    unassignedSales.map(({ record }) => record),
  );
  // One customer's prepayment does not settle another's debt.
  const debtors = customers.filter(({ amountOwed }) => amountOwed > 0);
  const totalOwed = debtors.reduce(
    (total, { amountOwed }) => total + amountOwed,
    0,
  );

  return (
    <>
      <StatCard
        testID="total-owed"
        variant="accent"
        grow={false}
        label={t('totalOwed')}
        value={formatAmount(totalOwed, station.currency)}
        unit={station.currency}
        caption={t('debtorCount', { count: debtors.length })}
      />
      <ListGroup>
        <ListRow
          chevron
          leading={
            <IconTile
              icon="account-question-outline"
              tone={unassignedAmount > 0 ? 'warning' : 'secondary'}
            />
          }
          title={t('unassigned.title')}
          subtitle={t(
            unassignedAmount > 0
              ? 'unassigned.recentTotal'
              : 'unassigned.noneRecently',
            {
              amount: formatCurrency(unassignedAmount, station.currency),
            },
          )}
          onPress={() => openUnassignedCredit(station.id)}
        />
      </ListGroup>
    </>
  );
}
