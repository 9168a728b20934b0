import { applyLateEntries, type LateEntry } from '@forecount/offline-store';
import { Column, ConfirmDialog, showToast, Text } from '@forecount/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { openBalanceWizard } from '@/features/balance/balanceRoutes';
import { useFormatters } from '@/formatting/useFormatters';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useServices } from '@/services/ServicesContext';
import { useWorkspace } from '@/workspace/WorkspaceContext';

interface ApplyLateEntriesDialogProps {
  stationId: string;
  lateEntries: LateEntry[];
  onClose: () => void;
}

export function ApplyLateEntriesDialog({
  stationId,
  lateEntries,
  onClose,
}: ApplyLateEntriesDialogProps): ReactNode {
  const { t } = useTranslation('sync');
  const { formatDate } = useFormatters();
  const { store } = useWorkspace();
  const { haptics } = useServices();
  const getErrorMessage = useErrorMessage();
  const [errorMessage, setErrorMessage] = useState<string>();
  const count = lateEntries.length;
  const datesToReopen = [
    ...new Set(lateEntries.flatMap((lateEntry) => lateEntry.datesToReopen)),
  ].sort();
  const [oldestDate] = datesToReopen;

  async function applyEntries(): Promise<void> {
    const eventIds = lateEntries.map(({ event }) => event.id);
    const rejections = await applyLateEntries(
      store,
      eventIds,
      t('late.reopenReason'),
    );
    const [rejection] = rejections;
    if (rejection) {
      const reason =
        rejection.code === 'not_found'
          ? t('late.missingDependency')
          : getErrorMessage(rejection);
      haptics.notifyError();
      setErrorMessage(
        t('late.notApplied', { count: rejections.length, reason }),
      );
      return;
    }
    haptics.notifySuccess();
    onClose();
    showToast(t('late.applied', { count }), {
      action: oldestDate
        ? {
            label: t('late.closeAgain'),
            onPress: () => openBalanceWizard(stationId, oldestDate),
          }
        : undefined,
    });
  }

  return (
    <ConfirmDialog
      title={t('late.applyTitle', { count })}
      message={
        <Column gap="md">
          <Text tone="secondary">{t('late.applyMessage', { count })}</Text>
          {datesToReopen.length > 0 && (
            <Text tone="secondary">
              {t('late.reopenMessage', {
                count: datesToReopen.length,
                dates: datesToReopen.map((date) => formatDate(date)).join(', '),
              })}
            </Text>
          )}
        </Column>
      }
      confirmLabel={t(
        datesToReopen.length > 0 ? 'late.reopenAndApply' : 'late.apply',
      )}
      error={errorMessage}
      onConfirm={() =>
        applyEntries().catch((error: unknown) =>
          setErrorMessage(getErrorMessage(error)),
        )
      }
      onCancel={onClose}
    />
  );
}
