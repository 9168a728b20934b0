import type { ResolvedEntry } from '@forecount/offline-store';
import { Column, Text } from '@forecount/ui';
import type { ReactNode } from 'react';

import { useTextContext } from '../hooks/useTextContext';
import { describeEntry } from '../models/describeEntry';

interface EntrySummaryProps {
  entry: ResolvedEntry;
  /** Adds the entry's station and date. */
  showsScope?: boolean;
}

export function EntrySummary({
  entry,
  showsScope = true,
}: EntrySummaryProps): ReactNode {
  const { title, scope, details } = describeEntry(entry, useTextContext());
  return (
    <Column>
      <Text variant="bodyStrong">{title}</Text>
      {showsScope && scope !== '' && (
        <Text variant="small" tone="secondary">
          {scope}
        </Text>
      )}
      {details !== '' && (
        <Text variant="small" tabular>
          {details}
        </Text>
      )}
    </Column>
  );
}
