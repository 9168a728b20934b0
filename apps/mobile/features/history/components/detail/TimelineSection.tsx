import {
  type BalanceEventType,
  calculateNetResult,
  type Station,
} from '@forecount/domain';
import type { ResolvedEvent } from '@forecount/offline-store';
import {
  Column,
  createStyles,
  type IconName,
  IconTile,
  Row,
  Text,
  type Tone,
} from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MergeSummary } from '@/features/sync/components/MergeSummary';
import { ValueChanges } from '@/features/sync/components/ValueChanges';
import { useTextContext } from '@/features/sync/hooks/useTextContext';
import { describeEntry } from '@/features/sync/models/describeEntry';
import { describeTotalsChanges } from '@/features/sync/models/describeTotalsChanges';
import { joinLabels } from '@/formatting/joinLabels';

import { buildTimeline, type TimelineItem } from '../../models/timeline';
import { DetailSection } from './DetailSection';

const EVENT_ICONS: Record<BalanceEventType, { icon: IconName; tone: Tone }> = {
  closed: { icon: 'lock-outline', tone: 'accent' },
  reopened: { icon: 'lock-open-variant-outline', tone: 'warning' },
  approved: { icon: 'check', tone: 'positive' },
  recalculated: { icon: 'calculator-variant-outline', tone: 'secondary' },
  conflict: { icon: 'call-merge', tone: 'secondary' },
  late_entry: { icon: 'clock-alert-outline', tone: 'warning' },
  dismissed: { icon: 'close', tone: 'secondary' },
};

interface TimelineSectionProps {
  events: ResolvedEvent[];
  station: Station;
}

export function TimelineSection({
  events,
  station,
}: TimelineSectionProps): ReactNode {
  const { t } = useTranslation('history');
  return (
    <DetailSection title={t('timeline.title')}>
      {buildTimeline(events).map((item) => (
        <TimelineRow key={item.event.id} item={item} station={station} />
      ))}
    </DetailSection>
  );
}

function TimelineRow({
  item,
  station,
}: {
  item: TimelineItem;
  station: Station;
}): ReactNode {
  const { t } = useTranslation('history');
  const context = useTextContext();
  const styles = useStyles();
  const { formatters, getUserName } = context;
  const { event, entry, totals, previousTotals } = item;
  const changes =
    totals && previousTotals
      ? describeTotalsChanges(previousTotals, totals, station.currency, context)
      : [];

  function formatNote(): string | null {
    if (event.type === 'reopened') {
      return t('timeline.reason', { reason: event.reason });
    }
    if (event.type === 'recalculated') {
      return t('timeline.recalculationCause', {
        name: getUserName(event.createdBy),
      });
    }
    if (totals && !previousTotals) {
      return t('timeline.netResult', {
        amount: formatters.formatCurrency(
          calculateNetResult(totals),
          station.currency,
        ),
      });
    }
    if (totals && changes.length === 0) {
      return t('timeline.sameTotals');
    }
    if (entry && event.type !== 'conflict') {
      const { title, details } = describeEntry(entry, context);
      return joinLabels(title, details);
    }
    return null;
  }

  const note = formatNote();
  return (
    <Row gap="md" align="flex-start" style={styles.row}>
      <IconTile size={32} {...EVENT_ICONS[event.type]} />
      <Column flex={1} gap="xs">
        <Column>
          <Text variant="smallStrong">
            {t(`timeline.events.${event.type}`, {
              name: getUserName(event.createdBy),
            })}
          </Text>
          <Text variant="caption" tone="secondary" tabular>
            {formatters.formatDateTime(event.occurredAt, station.timezone)}
          </Text>
        </Column>
        {note !== null && <Text variant="small">{note}</Text>}
        <ValueChanges changes={changes} />
        <MergeSummary resolvedEvent={item} />
      </Column>
    </Row>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { paddingVertical: spacing.md },
}));
