import type { Balance } from '@forecount/domain';
import { Card, Divider, ScrollArea, Skeleton, useGutters } from '@forecount/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { QueryBoundary } from '@/components/QueryBoundary';

import { useHistoryDay } from '../hooks/useHistoryDay';
import type { HistoryFilter } from '../models/historyFilter';
import { BalanceActions } from './BalanceActions';
import { DayContent } from './detail/DayContent';
import { DayHeader } from './detail/DayHeader';

interface DetailPaneProps {
  stationId: string;
  date: string;
  filter: HistoryFilter;
  onSelectDate: (date: string) => void;
  onReopen: (balance: Balance) => void;
}

/** The selected day beside the list. Its header and actions stay in place while it scrolls. */
export function DetailPane({
  stationId,
  date,
  filter,
  onSelectDate,
  onReopen,
}: DetailPaneProps): ReactNode {
  const query = useHistoryDay(stationId, date, filter);
  const gutters = useGutters();
  const insets = useSafeAreaInsets();

  return (
    <Card
      testID="balance-detail"
      style={{ flex: 1, marginBottom: gutters.page + insets.bottom }}
    >
      <QueryBoundary
        query={query}
        skeleton={<Skeleton variant="plain" count={6} />}
      >
        {(day) => (
          <>
            <DayHeader day={day} onSelectDate={onSelectDate} />
            <View
              key={day.detail.businessDate}
              style={{ flex: 1, marginHorizontal: -gutters.card }}
            >
              <ScrollArea contentStyle={{ paddingHorizontal: gutters.card }}>
                <DayContent day={day} />
              </ScrollArea>
              {day.detail.balance && <Divider />}
            </View>
            {day.detail.balance && (
              <BalanceActions
                detail={day.detail}
                balance={day.detail.balance}
                onReopen={onReopen}
              />
            )}
          </>
        )}
      </QueryBoundary>
    </Card>
  );
}
