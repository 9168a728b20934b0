import { createId, type RecordEdit, type Station } from '@forecount/domain';
import { showToast, type Action } from '@forecount/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveEdits } from '@/workspace/useSaveEdits';

import {
  buildEquipmentArchiveEdit,
  type Equipment,
} from '../models/equipmentEdits';

interface EquipmentEdits {
  /** The record to save, as it was when the form opened. */
  target: { recordId: string; baseOpId: string | null };
  saveAndClose: (edit: RecordEdit) => Promise<void>;
  /** Undefined for new equipment. */
  archiveAction: Action | undefined;
  errorMessage: string | undefined;
}

export function useEquipmentEdits(
  station: Station,
  equipment: Equipment | undefined,
  onClose: () => void,
): EquipmentEdits {
  const { t } = useTranslation(['fuel', 'common']);
  const { saveEdits, errorMessage } = useSaveEdits();
  const [target] = useState(() => ({
    recordId: equipment?.id ?? createId(),
    baseOpId: equipment?.lastOpId ?? null,
  }));

  async function saveAndClose(edit: RecordEdit): Promise<void> {
    if (await saveEdits([edit])) {
      onClose();
    }
  }

  async function archiveEquipment(item: Equipment): Promise<void> {
    if (await saveEdits([buildEquipmentArchiveEdit(station, item, true)])) {
      showToast(t('archivedMessage', { name: item.name }), {
        action: {
          label: t('common:actions.undo'),
          onPress: () =>
            saveEdits([buildEquipmentArchiveEdit(station, item, false)], {
              showsErrorToast: true,
            }),
        },
      });
      onClose();
    }
  }

  return {
    target,
    saveAndClose,
    archiveAction: equipment && {
      label: t('common:actions.archive'),
      onPress: () => archiveEquipment(equipment),
    },
    errorMessage,
  };
}
