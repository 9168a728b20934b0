import type { EditableEntity, RecordMetadata } from '@forecount/domain';
import { ConfirmDialog } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveEdits } from '@/workspace/useSaveEdits';

interface DeleteEntryDialogProps {
  entity: EditableEntity;
  record: Pick<RecordMetadata, 'id' | 'lastOpId'>;
  title: string;
  message: string;
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteEntryDialog({
  entity,
  record,
  onDeleted,
  ...dialogProps
}: DeleteEntryDialogProps): ReactNode {
  const { t } = useTranslation();
  const { saveEdits, errorMessage } = useSaveEdits();

  async function deleteRecord(): Promise<void> {
    const isSaved = await saveEdits([
      { entity, op: 'delete', recordId: record.id, baseOpId: record.lastOpId },
    ]);
    if (isSaved) {
      onDeleted();
    }
  }

  return (
    <ConfirmDialog
      {...dialogProps}
      destructive
      confirmLabel={t('actions.delete')}
      error={errorMessage}
      onConfirm={deleteRecord}
    />
  );
}
