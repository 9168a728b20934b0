import type { ResolvedEvent } from '@forecount/offline-store';
import { Column, Text } from '@forecount/ui';
import type { ReactNode } from 'react';

import { joinLabels } from '@/formatting/joinLabels';
import { useWorkspace } from '@/workspace/WorkspaceContext';

import { useTextContext } from '../hooks/useTextContext';
import { describeEntry, describeEntryChanges } from '../models/describeEntry';
import { ValueChanges } from './ValueChanges';

interface MergeSummaryProps {
  resolvedEvent: ResolvedEvent;
  /** Adds the entry's station and date. */
  showsScope?: boolean;
}

/** Says which entry two devices edited, how it changed and whose edit was kept. Renders nothing for other events. */
export function MergeSummary({
  resolvedEvent,
  showsScope = false,
}: MergeSummaryProps): ReactNode {
  const context = useTextContext();
  const { userId } = useWorkspace();
  const { t, getUserName } = context;
  const { event, entry, losingEntry } = resolvedEvent;
  if (!event.conflict || !entry || !losingEntry) {
    return null;
  }
  const { title, scope } = describeEntry(entry, context);

  function formatOutcome(winnerId: string, loserId: string): string {
    const names = {
      winner: getUserName(winnerId),
      loser: getUserName(loserId),
    };
    if (winnerId === loserId) {
      return t(
        winnerId === userId ? 'merge.ownDevices' : 'merge.sameEditor',
        names,
      );
    }
    if (winnerId === userId) {
      return t('merge.won', names);
    }
    return t(loserId === userId ? 'merge.lost' : 'merge.otherEditors', names);
  }

  return (
    <Column gap="xs">
      <Text variant="small">{joinLabels(title, showsScope && scope)}</Text>
      <ValueChanges
        changes={describeEntryChanges(losingEntry, entry, context)}
      />
      <Text variant="small">
        {formatOutcome(
          event.conflict.winner.userId,
          event.conflict.loser.userId,
        )}
      </Text>
    </Column>
  );
}
