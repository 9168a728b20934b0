import type { ResolvedEntry } from '@forecount/offline-store';
import { Column, Text } from '@forecount/ui';
import type { ReactNode } from 'react';

import { useTextContext } from '../hooks/useTextContext';
import { describeEntry, type ValueChange } from '../models/describeEntry';
import { ValueChanges } from './ValueChanges';

interface EntrySummaryProps {
  entry: ResolvedEntry;
  /** Adds the entry's station and date. */
  showsScope?: boolean;
  /** When not empty, they replace the entry's values. */
  changes?: ValueChange[];
}

export function EntrySummary({
  entry,
  showsScope = true,
  changes = [],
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
      <ValueChanges changes={changes} />
      {changes.length === 0 && details !== '' && (
        <Text variant="small" tabular>
          {details}
        </Text>
      )}
    </Column>
  );
}
