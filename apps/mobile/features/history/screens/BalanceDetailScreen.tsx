import {
  type Balance,
  canReadBalance,
  dateSchema,
  type Station,
} from '@forecount/domain';
import { Card } from '@forecount/ui';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NoPermissionScreen } from '@/components/PermissionGuard';
import { QueryBoundary } from '@/components/QueryBoundary';
import { ScreenFrame } from '@/components/ScreenFrame';
import { StationGuard } from '@/components/StationGuard';
import { openBalanceWizard } from '@/features/balance/balanceRoutes';
import { NotFoundScreen } from '@/features/notFound/screens/NotFoundScreen';
import { goBack } from '@/navigation/goBack';
import { useMember } from '@/workspace/useMember';

import { BalanceActions } from '../components/BalanceActions';
import { DayContent } from '../components/detail/DayContent';
import { DayHeader } from '../components/detail/DayHeader';
import { ReopenSheet } from '../components/ReopenSheet';
import { type HistoryDay, useHistoryDay } from '../hooks/useHistoryDay';
import { useHistoryView, useUpdateHistoryView } from '../hooks/useHistoryView';
import { DEFAULT_HISTORY_FILTER } from '../models/historyFilter';

const MAX_WIDTH = 760;

export function BalanceDetailScreen(): ReactNode {
  const { stationId, date, source } = useLocalSearchParams<{
    stationId: string;
    date: string;
    source?: string;
  }>();

  if (!dateSchema.safeParse(date).success) {
    return <NotFoundScreen />;
  }
  return (
    <StationGuard stationId={stationId}>
      {(station) => (
        <DayLoader
          station={station}
          date={date}
          isFromList={source === 'list'}
        />
      )}
    </StationGuard>
  );
}

interface DayLoaderProps {
  station: Station;
  date: string;
  isFromList: boolean;
}

function DayLoader({ station, date, isFromList }: DayLoaderProps): ReactNode {
  const { t } = useTranslation('history');
  const member = useMember();
  const { filter } = useHistoryView(station.id);
  const updateView = useUpdateHistoryView();
  const query = useHistoryDay(
    station.id,
    date,
    isFromList ? filter : DEFAULT_HISTORY_FILTER,
  );

  function selectDate(selectedDate: string): void {
    // The route is reused, so Back returns to the list after any number of moves.
    router.setParams({ date: selectedDate });
    if (isFromList) {
      updateView(station.id, { selectedDate });
    }
  }

  if (!query.data) {
    return (
      <ScreenFrame
        title={t('detail.title')}
        onBack={goBack}
        maxWidth={MAX_WIDTH}
      >
        <QueryBoundary query={query}>{() => null}</QueryBoundary>
      </ScreenFrame>
    );
  }
  const { balance } = query.data.detail;
  if (balance && !canReadBalance(member, balance)) {
    return <NoPermissionScreen />;
  }
  return <DayScreen day={query.data} onSelectDate={selectDate} />;
}

interface DayScreenProps {
  day: HistoryDay;
  onSelectDate: (date: string) => void;
}

function DayScreen({ day, onSelectDate }: DayScreenProps): ReactNode {
  const { t } = useTranslation('history');
  const { detail } = day;
  const { station, balance } = detail;
  const [balanceToReopen, setBalanceToReopen] = useState<Balance | null>(null);

  return (
    <ScreenFrame
      testID="balance-detail"
      eyebrow={station.name}
      title={t('detail.title')}
      onBack={goBack}
      maxWidth={MAX_WIDTH}
      footer={
        balance && (
          <BalanceActions
            detail={detail}
            balance={balance}
            onReopen={setBalanceToReopen}
          />
        )
      }
    >
      <Card gap="lg">
        <DayHeader day={day} onSelectDate={onSelectDate} />
        <DayContent key={detail.businessDate} day={day} />
      </Card>
      {balanceToReopen && (
        <ReopenSheet
          balance={balanceToReopen}
          onClose={() => setBalanceToReopen(null)}
          onReopened={() =>
            openBalanceWizard(station.id, balanceToReopen.businessDate)
          }
        />
      )}
    </ScreenFrame>
  );
}
