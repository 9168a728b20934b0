import { buildUpdateEdit, type Station } from '@forecount/domain';
import { ConfirmDialog } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveEdits } from '@/workspace/useSaveEdits';

interface ArchiveStationDialogProps {
  station: Station;
  onArchived: () => void;
  onCancel: () => void;
}

export function ArchiveStationDialog({
  station,
  onArchived,
  onCancel,
}: ArchiveStationDialogProps): ReactNode {
  const { t } = useTranslation(['stations', 'common']);
  const { saveEdits, errorMessage } = useSaveEdits();

  async function archiveStation(): Promise<void> {
    const edit = buildUpdateEdit(
      'station',
      station,
      { archived: true },
      station.currency,
    );
    if (await saveEdits([edit])) {
      onArchived();
    }
  }

  return (
    <ConfirmDialog
      destructive
      title={t('archive.title', { name: station.name })}
      message={t('archive.message')}
      confirmLabel={t('common:actions.archive')}
      error={errorMessage}
      onConfirm={archiveStation}
      onCancel={onCancel}
    />
  );
}
