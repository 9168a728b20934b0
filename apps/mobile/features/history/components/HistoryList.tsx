import { addDays, countRangeDays, type Station } from '@forecount/domain';
import { Button, List, ListRow, SectionHeader } from '@forecount/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/formatting/useFormatters';
import { usePermission } from '@/workspace/useMember';
import { useSyncNow } from '@/workspace/useSyncStatus';

import { useScrollRestoration } from '../hooks/useScrollRestoration';
import { useSelectionScroll } from '../hooks/useSelectionScroll';
import type { HistoryItem } from '../models/historyItems';
import { HistoryDayRow } from './HistoryDayRow';
import { type StartableDates, StartDaySheet } from './StartDaySheet';

interface HistoryListProps {
  station: Station;
  items: HistoryItem[];
  /** The date of the station's first balance. */
  firstDate: string | null;
  selectedDate: string | null;
  onSelectDate: (date: string) => void;
  onEndReached: () => void;
}

export function HistoryList({
  station,
  items,
  firstDate,
  selectedDate,
  onSelectDate,
  onEndReached,
}: HistoryListProps): ReactNode {
  const { t } = useTranslation('history');
  const { formatDateTitle, formatDateRange } = useFormatters();
  const canStartPastDates = usePermission('manage_balances');
  const syncNow = useSyncNow();
  const listRef = useSelectionScroll(items, selectedDate);
  const recordScrollPosition = useScrollRestoration(listRef);
  const [startableDates, setStartableDates] = useState<StartableDates | null>(
    null,
  );

  function renderItem({ item }: { item: HistoryItem }): ReactNode {
    switch (item.type) {
      case 'month':
        return (
          <SectionHeader
            title={t('list.month', {
              month: formatDateTitle(item.date, 'monthYear'),
            })}
          />
        );
      case 'day':
        return (
          <HistoryDayRow
            date={item.date}
            row={item.row}
            currency={station.currency}
            selected={item.date === selectedDate}
            onPress={() => onSelectDate(item.date)}
          />
        );
      case 'skippedRange':
        return (
          <ListRow
            chevron
            title={formatDateRange(item.range)}
            subtitle={t('list.skippedDays', {
              dayCount: countRangeDays(item.range),
            })}
            onPress={() => setStartableDates(item.range)}
          />
        );
    }
  }

  return (
    <>
      <List
        ref={listRef}
        testID="history-list"
        appearance="panel"
        data={items}
        keyExtractor={(item) => `${item.type}/${item.date}`}
        isSectionHeader={(item) => item.type === 'month'}
        renderItem={renderItem}
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        onScroll={recordScrollPosition}
        onRefresh={syncNow}
        ListFooterComponent={
          canStartPastDates && firstDate === items.at(-1)?.date ? (
            <Button
              variant="link"
              icon="plus"
              label={t('start.earlierDay')}
              onPress={() =>
                setStartableDates({ toDate: addDays(firstDate, -1) })
              }
            />
          ) : null
        }
      />
      {startableDates && (
        <StartDaySheet
          {...startableDates}
          stationId={station.id}
          onClose={() => setStartableDates(null)}
        />
      )}
    </>
  );
}
