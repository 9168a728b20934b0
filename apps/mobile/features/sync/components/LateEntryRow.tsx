import { buildDismissalEdit, type Station } from '@forecount/domain';
import type { LateEntry } from '@forecount/offline-store';
import { Column, ConfirmDialog, Text } from '@forecount/ui';
import { type ReactNode, useState } from 'react';

import { usePermission } from '@/workspace/useMember';
import { useSaveEdits } from '@/workspace/useSaveEdits';

import { useTextContext } from '../hooks/useTextContext';
import { describeEntryChanges } from '../models/describeEntry';
import { UnresolvedEntryRow } from './UnresolvedEntryRow';
import { EntrySummary } from './EntrySummary';

interface LateEntryRowProps {
  lateEntry: LateEntry;
  station: Station;
  showsScope: boolean;
  onApply: () => void;
}

export function LateEntryRow({
  lateEntry,
  station,
  showsScope,
  onApply,
}: LateEntryRowProps): ReactNode {
  const context = useTextContext();
  const canDecide = usePermission('manage_balances');
  const { saveEdits, errorMessage } = useSaveEdits();
  const [isDismissing, setIsDismissing] = useState(false);
  const { t, formatters, getUserName } = context;
  const { event, entry, datesToReopen } = lateEntry;
  if (!entry || !event.lateEntry) {
    return null;
  }
  const changes =
    entry.storedValues && !entry.isDeletion
      ? describeEntryChanges(
          { ...entry, values: entry.storedValues },
          entry,
          context,
        )
      : [];
  const actions = {
    reject: { label: t('late.dismiss'), onPress: () => setIsDismissing(true) },
    accept: {
      label: t(datesToReopen.length > 0 ? 'late.reopenAndApply' : 'late.apply'),
      onPress: onApply,
    },
  };

  return (
    <>
      <UnresolvedEntryRow
        testID="late-entry"
        actions={canDecide ? actions : undefined}
      >
        <EntrySummary entry={entry} showsScope={showsScope} changes={changes} />
        <Text variant="small" tone="secondary">
          {t(`late.causes.${event.lateEntry.cause}`, {
            name: getUserName(event.createdBy),
            time: formatters.formatDateTime(event.occurredAt, station.timezone),
          })}
        </Text>
        {!canDecide && (
          <Text variant="small" tone="secondary">
            {t('late.waitingForManager')}
          </Text>
        )}
      </UnresolvedEntryRow>
      {isDismissing && (
        <ConfirmDialog
          destructive
          title={t('late.dismissTitle')}
          message={
            <Column gap="md">
              <EntrySummary entry={entry} />
              <Text tone="secondary">{t('late.dismissMessage')}</Text>
            </Column>
          }
          confirmLabel={t('late.dismiss')}
          error={errorMessage}
          onConfirm={() => saveEdits([buildDismissalEdit(event)])}
          onCancel={() => setIsDismissing(false)}
        />
      )}
    </>
  );
}
