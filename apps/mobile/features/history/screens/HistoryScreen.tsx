import type { Balance, Station } from '@forecount/domain';
import { ChipRow, Row, useWidthClass } from '@forecount/ui';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryBoundary } from '@/components/QueryBoundary';
import { ScreenFrame } from '@/components/ScreenFrame';
import { StationGuard } from '@/components/StationGuard';
import { openBalanceWizard } from '@/features/balance/balanceRoutes';
import { usePermission } from '@/workspace/useMember';

import { ApprovalChip } from '../components/ApprovalChip';
import { ApprovalSheet } from '../components/ApprovalSheet';
import { DetailPane } from '../components/DetailPane';
import { HistoryEmptyState } from '../components/HistoryEmptyState';
import { HistoryFilterChips } from '../components/HistoryFilterChips';
import { HistoryList } from '../components/HistoryList';
import { ReopenSheet } from '../components/ReopenSheet';
import { openListedBalance } from '../historyRoutes';
import { useHistoryItems } from '../hooks/useHistoryItems';
import { useHistoryView, useUpdateHistoryView } from '../hooks/useHistoryView';
import {
  DEFAULT_HISTORY_FILTER,
  type HistoryFilter,
} from '../models/historyFilter';

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation('history');
  return (
    <StationGuard title={t('title')}>
      {(station) => <StationHistory station={station} />}
    </StationGuard>
  );
}

function StationHistory({ station }: { station: Station }): ReactNode {
  const { t } = useTranslation('history');
  const canApprove = usePermission('approve_balances');
  const widthClass = useWidthClass();
  const { filter, selectedDate } = useHistoryView(station.id);
  const updateView = useUpdateHistoryView();
  const { query, items, loadMore } = useHistoryItems(station, filter);
  // The sheets belong to the screen, so that a rotation keeps what was entered in them.
  const [balanceToReopen, setBalanceToReopen] = useState<Balance | null>(null);
  const [isApproving, setIsApproving] = useState(false);
  const isCompact = widthClass === 'compact';
  const hasDetailPane = widthClass === 'expanded';
  const newestDate = query.isPlaceholderData
    ? undefined
    : (query.data?.rows[0]?.balance.businessDate ?? items.at(-1)?.date);

  // The default selection is stored, so that a sync or an approval never swaps the balance on display.
  useEffect(() => {
    if (hasDetailPane && selectedDate === null && newestDate) {
      updateView(station.id, { selectedDate: newestDate });
    }
  }, [hasDetailPane, selectedDate, newestDate, station.id, updateView]);

  function changeFilter(nextFilter: HistoryFilter): void {
    updateView(station.id, { filter: nextFilter, selectedDate: null });
  }

  function selectDate(date: string): void {
    updateView(station.id, { selectedDate: date });
    if (!hasDetailPane) {
      openListedBalance(station.id, date);
    }
  }

  const chips = (
    <>
      {canApprove && (
        <ApprovalChip
          stationId={station.id}
          onPress={() => setIsApproving(true)}
        />
      )}
      <HistoryFilterChips
        station={station}
        filter={filter}
        onChange={changeFilter}
      />
    </>
  );

  return (
    <ScreenFrame
      scroll={false}
      eyebrow={station.name}
      title={t('title')}
      actions={!isCompact && chips}
    >
      {isCompact && <ChipRow>{chips}</ChipRow>}
      <QueryBoundary query={query}>
        {({ firstDate }) =>
          items.length === 0 ? (
            <HistoryEmptyState
              station={station}
              hasBalances={firstDate !== null}
              onClearFilter={() => changeFilter(DEFAULT_HISTORY_FILTER)}
            />
          ) : (
            <Row flex={1} gap="lg" align="stretch">
              <View style={hasDetailPane ? styles.listColumn : styles.fullList}>
                <HistoryList
                  key={JSON.stringify(filter)}
                  station={station}
                  items={items}
                  firstDate={firstDate}
                  selectedDate={selectedDate}
                  onSelectDate={selectDate}
                  onEndReached={loadMore}
                />
              </View>
              {hasDetailPane && selectedDate !== null && (
                <DetailPane
                  stationId={station.id}
                  date={selectedDate}
                  filter={filter}
                  onSelectDate={selectDate}
                  onReopen={setBalanceToReopen}
                />
              )}
            </Row>
          )
        }
      </QueryBoundary>
      {isApproving && (
        <ApprovalSheet
          station={station}
          onClose={() => setIsApproving(false)}
        />
      )}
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

const styles = StyleSheet.create({
  listColumn: { width: 320 },
  fullList: { flex: 1 },
});
