import type { FailedEntry } from '@forecount/offline-store';
import { Banner, Column, ConfirmDialog, Text } from '@forecount/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useWorkspace } from '@/workspace/WorkspaceContext';

import { describeFailure } from '../models/describeFailure';
import { UnresolvedEntryRow } from './UnresolvedEntryRow';
import { EntrySummary } from './EntrySummary';

export function FailedEntryRow({
  failedEntry,
}: {
  failedEntry: FailedEntry;
}): ReactNode {
  const { t } = useTranslation(['sync', 'common']);
  const { store } = useWorkspace();
  const getErrorMessage = useErrorMessage();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { id, code, entry } = failedEntry;

  async function runAction(action: () => Promise<void>): Promise<void> {
    setErrorMessage(null);
    setIsDiscarding(false);
    try {
      await action();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  function getDiscardMessage(): string {
    if (code === 'photo_rejected') {
      return t('failed.discardPhotoMessage');
    }
    return t(
      code === 'balance_closed' && entry.entity !== 'balance'
        ? 'failed.discardLateMessage'
        : 'failed.discardMessage',
    );
  }

  return (
    <>
      <UnresolvedEntryRow
        testID="failed-entry"
        actions={{
          reject: {
            label: t('failed.discard'),
            onPress: () => setIsDiscarding(true),
          },
          accept: {
            label: t('failed.retry'),
            onPress: () => runAction(() => store.retryFailedOp(id)),
          },
        }}
      >
        <EntrySummary entry={entry} />
        <Text variant="small" tone="negative">
          {describeFailure(failedEntry, t)}
        </Text>
        {errorMessage !== null && (
          <Banner tone="negative" title={errorMessage} />
        )}
      </UnresolvedEntryRow>
      {isDiscarding && (
        <ConfirmDialog
          destructive
          title={t(
            code === 'photo_rejected'
              ? 'failed.discardPhotoTitle'
              : 'failed.discardTitle',
          )}
          message={
            <Column gap="md">
              <EntrySummary entry={entry} />
              <Text tone="secondary">{getDiscardMessage()}</Text>
            </Column>
          }
          confirmLabel={t('failed.discard')}
          onConfirm={() => runAction(() => store.discardFailedOp(id))}
          onCancel={() => setIsDiscarding(false)}
        />
      )}
    </>
  );
}
