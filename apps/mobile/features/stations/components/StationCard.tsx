import type { StationOverview } from '@forecount/offline-store';
import { Card, Column, createStyles, useWidthClass } from '@forecount/ui';
import type { ReactNode } from 'react';

import { AttentionList } from '@/features/attention/components/AttentionList';

import { SetupPrompt } from './SetupPrompt';
import { StationSummary } from './StationSummary';

interface StationCardProps {
  overview: StationOverview;
  onEdit: () => void;
}

export function StationCard({ overview, onEdit }: StationCardProps): ReactNode {
  const styles = useStyles();
  const isCompact = useWidthClass() === 'compact';
  const { station, today, setupStep, attentionItems } = overview;

  return (
    <Card testID="station-card" gap="lg" style={!isCompact && styles.row}>
      <Column style={!isCompact && styles.summary}>
        <StationSummary overview={overview} onEdit={onEdit} />
      </Column>
      <Column
        justify="center"
        style={isCompact ? styles.detailsBelow : styles.detailsBeside}
      >
        {setupStep && (
          <Column style={styles.prompt}>
            <SetupPrompt
              stationId={station.id}
              today={today}
              step={setupStep}
            />
          </Column>
        )}
        {(!setupStep || attentionItems.length > 0) && (
          <AttentionList
            // Resets the expansion when the list recycles this card.
            key={station.id}
            station={station}
            today={today}
            items={attentionItems}
            collapsedCount={2}
          />
        )}
      </Column>
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: { flexDirection: 'row' },
  summary: {
    borderColor: colors.divider,
    borderRightWidth: 1,
    paddingRight: spacing.lg,
    width: 280,
  },
  // The negative margins offset the padding of the first and last rows.
  detailsBeside: { flex: 1, marginVertical: -spacing.md },
  detailsBelow: {
    borderColor: colors.divider,
    borderTopWidth: 1,
    marginBottom: -spacing.md,
  },
  prompt: { paddingVertical: spacing.md },
}));
