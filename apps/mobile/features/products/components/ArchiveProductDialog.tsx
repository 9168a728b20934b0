import type { Product, Station } from '@forecount/domain';
import { ConfirmDialog } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  buildEquipmentArchiveEdit,
  type Equipment,
} from '@/features/fuel/models/equipmentEdits';
import { useSaveEdits } from '@/workspace/useSaveEdits';

import { buildProductUpdate } from '../models/productForm';

interface ArchiveProductDialogProps {
  station: Station;
  product: Product;
  /** Archived with product, so that no balance asks for its readings or dips. */
  equipment: readonly Equipment[];
  onClose: () => void;
}

export function ArchiveProductDialog({
  station,
  product,
  equipment,
  onClose,
}: ArchiveProductDialogProps): ReactNode {
  const { t } = useTranslation(['products', 'common']);
  const { saveEdits, errorMessage } = useSaveEdits();

  async function archiveProduct(): Promise<void> {
    const edits = [
      buildProductUpdate(station, product, { archived: true }),
      ...equipment.map((item) =>
        buildEquipmentArchiveEdit(station, item, true),
      ),
    ];
    if (await saveEdits(edits)) {
      onClose();
    }
  }

  return (
    <ConfirmDialog
      destructive
      title={t('archive.title', { name: product.name })}
      message={t(
        equipment.length > 0 ? 'archive.equipmentMessage' : 'archive.message',
      )}
      confirmLabel={t('common:actions.archive')}
      error={errorMessage}
      onConfirm={archiveProduct}
      onCancel={onClose}
    />
  );
}
