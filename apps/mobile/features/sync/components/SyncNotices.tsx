import {
  dismissSyncNotices,
  listSyncNotices,
  type ResolvedEvent,
} from '@forecount/offline-store';
import {
  type Action,
  Banner,
  Button,
  ListRow,
  Sheet,
  showToast,
} from '@forecount/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExpandableRows } from '@/components/ExpandableRows';
import { openBalanceDetail } from '@/features/history/historyRoutes';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useStoreQuery } from '@/workspace/useStoreQuery';
import { useWorkspace } from '@/workspace/WorkspaceContext';

import { NoticeSummary } from './NoticeSummary';

/** Shows the newest notice until it is dismissed, and the others in a sheet. */
export function SyncNotices(): ReactNode {
  const { t } = useTranslation('sync');
  const { store } = useWorkspace();
  const getErrorMessage = useErrorMessage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data: notices = [] } = useStoreQuery({
    queryKey: ['syncNotices'],
    topics: ['balanceEvent', 'localValue'],
    read: (context) => listSyncNotices(context, store.clock.getTime()),
  });
  const [newestNotice] = notices;
  if (!newestNotice) {
    return null;
  }

  async function dismissNotices(
    dismissedNotices: ResolvedEvent[],
  ): Promise<void> {
    setIsSheetOpen(false);
    try {
      await dismissSyncNotices(
        store,
        dismissedNotices.map(({ event }) => event.id),
      );
    } catch (error) {
      showToast(getErrorMessage(error), { type: 'error' });
    }
  }

  function getTitle({ event }: ResolvedEvent): string {
    return t(event.type === 'conflict' ? 'notices.conflict' : 'notices.closed');
  }

  function listActions({ event }: ResolvedEvent): Action[] {
    const { stationId, balanceId, date } = event;
    if (notices.length > 1) {
      return [
        {
          label: t('notices.viewAll', { noticeCount: notices.length }),
          onPress: () => setIsSheetOpen(true),
        },
      ];
    }
    return balanceId && date
      ? [
          {
            label: t('notices.viewBalance'),
            onPress: () => openBalanceDetail(stationId, date),
          },
        ]
      : [];
  }

  return (
    <>
      <Banner
        testID="sync-notice"
        icon="call-merge"
        title={getTitle(newestNotice)}
        message={<NoticeSummary notice={newestNotice} />}
        actions={listActions(newestNotice)}
        onDismiss={() => void dismissNotices([newestNotice])}
      />
      {isSheetOpen && (
        <Sheet
          title={t('notices.title')}
          onClose={() => setIsSheetOpen(false)}
          footer={
            <Button
              label={t('notices.dismissAll')}
              onPress={() => dismissNotices(notices)}
            />
          }
        >
          <ExpandableRows>
            {notices.map((notice) => (
              <ListRow
                key={notice.event.id}
                title={getTitle(notice)}
                subtitle={<NoticeSummary notice={notice} />}
              />
            ))}
          </ExpandableRows>
        </Sheet>
      )}
    </>
  );
}
