import { Column, StateMessage } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { openBalanceWizard } from '@/features/balance/balanceRoutes';
import { LateEntryList } from '@/features/sync/components/LateEntryList';
import { useBusinessDate } from '@/workspace/useBusinessDate';
import { usePermission } from '@/workspace/useMember';

import type { HistoryDay } from '../../hooks/useHistoryDay';
import { CashSections } from './CashSections';
import { DetailTotals } from './DetailTotals';
import { ExpensesSection } from './ExpensesSection';
import { SalesSections } from './SalesSections';
import { StockSections } from './StockSections';
import { TimelineSection } from './TimelineSection';

export function DayContent({ day }: { day: HistoryDay }): ReactNode {
  const { t } = useTranslation('history');
  const { detail, events } = day;
  const { station, businessDate } = detail;
  const today = useBusinessDate(station);
  const canStartPastDates = usePermission('manage_balances');
  const canStart =
    businessDate === today || (canStartPastDates && businessDate < today);
  const startAction = {
    label: t('start.action'),
    onPress: () => openBalanceWizard(station.id, businessDate),
  };

  return (
    <Column gap="xl">
      {detail.balance && <DetailTotals detail={detail} />}
      <LateEntryList stationId={station.id} date={businessDate} />
      {detail.balance ? (
        <>
          <SalesSections detail={detail} />
          <StockSections detail={detail} />
          <ExpensesSection detail={detail} />
          <CashSections detail={detail} />
        </>
      ) : (
        <>
          <StateMessage
            icon="calendar-blank-outline"
            title={t('detail.noBalance')}
            message={canStart ? t('detail.noBalanceMessage') : undefined}
            action={canStart ? startAction : undefined}
          />
          <ExpensesSection detail={detail} />
        </>
      )}
      <TimelineSection events={events} station={station} />
    </Column>
  );
}
