import type { AttentionItem, AttentionType, Station } from '@forecount/domain';
import {
  Button,
  DividedRows,
  IconTile,
  ListRow,
  Row,
  type IconName,
  type Tone,
} from '@forecount/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsDataComplete } from '@/workspace/useSyncStatus';

import { useAttentionText } from '../hooks/useAttentionText';
import { useOpenAttentionItem } from '../hooks/useOpenAttentionItem';

const ICONS: Record<AttentionType, { icon: IconName; tone: Tone }> = {
  cash_shortage: { icon: 'cash-minus', tone: 'negative' },
  cumulative_variance: { icon: 'chart-line-variant', tone: 'negative' },
  daily_variance: { icon: 'alert-outline', tone: 'negative' },
  shift_shortage: { icon: 'account-alert-outline', tone: 'negative' },
  missing_days: { icon: 'calendar-remove-outline', tone: 'warning' },
  open_days: { icon: 'calendar-clock-outline', tone: 'warning' },
  late_entries: { icon: 'clock-alert-outline', tone: 'warning' },
  low_stock: { icon: 'package-variant', tone: 'warning' },
  over_limit: { icon: 'account-cash-outline', tone: 'warning' },
  overdue_debt: { icon: 'account-clock-outline', tone: 'warning' },
  unassigned_credit: { icon: 'account-question-outline', tone: 'accent' },
  awaiting_approval: { icon: 'check-decagram-outline', tone: 'accent' },
};

interface AttentionListProps {
  station: Station;
  today: string;
  /** Most serious first. */
  items: readonly AttentionItem[];
  /** The number of items shown until the user expands the list. */
  collapsedCount: number;
}

export function AttentionList({
  station,
  today,
  items,
  collapsedCount,
}: AttentionListProps): ReactNode {
  const { t } = useTranslation('attention');
  const isDataComplete = useIsDataComplete();
  const getText = useAttentionText(station.currency);
  const openItem = useOpenAttentionItem(station.id, today);
  const [isExpanded, setIsExpanded] = useState(false);

  // A day that is not downloaded yet would be reported as missing.
  if (!isDataComplete) {
    return (
      <ListRow
        leading={<IconTile icon="cloud-download-outline" tone="secondary" />}
        title={t('incomplete')}
      />
    );
  }
  if (items.length === 0) {
    return (
      <ListRow
        leading={<IconTile icon="check" tone="positive" />}
        title={t('empty')}
        subtitle={t('emptyDetail')}
      />
    );
  }

  const hiddenCount = items.length - collapsedCount;
  // The toggle takes as much room as a single hidden item.
  const isCollapsible = hiddenCount > 1;
  const visibleItems =
    isCollapsible && !isExpanded ? items.slice(0, collapsedCount) : items;
  return (
    <DividedRows>
      {visibleItems.map((item) => {
        const { title, detail } = getText(item);
        return (
          <ListRow
            key={item.type}
            leading={<IconTile {...ICONS[item.type]} />}
            title={title}
            subtitle={detail}
            chevron
            onPress={() => openItem(item)}
          />
        );
      })}
      {isCollapsible && (
        <Row>
          <Button
            variant="link"
            label={
              isExpanded ? t('showLess') : t('showMore', { count: hiddenCount })
            }
            trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </Row>
      )}
    </DividedRows>
  );
}
