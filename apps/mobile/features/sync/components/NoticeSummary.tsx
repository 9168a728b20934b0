import type { ResolvedEvent } from '@forecount/offline-store';
import { Column, Text } from '@forecount/ui';
import type { ReactNode } from 'react';

import { joinLabels } from '@/formatting/joinLabels';
import { useStation } from '@/workspace/useStations';

import { useTextContext } from '../hooks/useTextContext';
import { describeTotalsChanges } from '../models/describeTotalsChanges';
import { MergeSummary } from './MergeSummary';
import { ValueChanges } from './ValueChanges';

/** The content of a merge notice, or of a close whose totals differ from the reviewed ones. */
export function NoticeSummary({
  notice,
}: {
  notice: ResolvedEvent;
}): ReactNode {
  const context = useTextContext();
  const { type, stationId, date, totals, previousTotals } = notice.event;
  const station = useStation(stationId);

  if (type === 'conflict') {
    return <MergeSummary resolvedEvent={notice} showsScope />;
  }
  if (!station || !date || !totals || !previousTotals) {
    return null;
  }
  return (
    <Column gap="xs">
      <Text variant="small">
        {joinLabels(station.name, context.formatters.formatDate(date))}
      </Text>
      <ValueChanges
        changes={describeTotalsChanges(
          previousTotals,
          totals,
          station.currency,
          context,
        )}
      />
      <Text variant="small">{context.t('notices.closedMessage')}</Text>
    </Column>
  );
}
