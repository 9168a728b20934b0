import {
  type BalanceDetail,
  canEditEntry,
  CASH_MOVEMENT_TYPES,
  type CashMovement,
  type CashMovementType,
} from '@forecount/domain';
import { DividedRows, type IconName, ListRow } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoThumbnail } from '@/features/photos/components/PhotoThumbnail';
import { useFormatters } from '@/formatting/useFormatters';
import { useMember } from '@/workspace/useMember';
import { useUserName } from '@/workspace/useUserName';

import { type CashSign, prependSign } from '../models/cashTerms';

const APPEARANCES: Record<
  CashMovementType,
  { icon: IconName; sign: CashSign | null }
> = {
  opening_float: { icon: 'cash-register', sign: null },
  cash_added: { icon: 'cash-plus', sign: '+' },
  bank_deposit: { icon: 'bank-outline', sign: '−' },
  owner_withdrawal: { icon: 'cash-minus', sign: '−' },
};

interface CashMovementRowsProps {
  detail: BalanceDetail;
  /** Makes the movements that the member may change pressable. */
  onEdit?: (movement: CashMovement) => void;
}

export function CashMovementRows({
  detail,
  onEdit,
}: CashMovementRowsProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const member = useMember();
  const getUserName = useUserName();
  const movements = CASH_MOVEMENT_TYPES.flatMap((type) =>
    detail.cashMovements.filter((movement) => movement.type === type),
  );

  function renderMovement(movement: CashMovement): ReactNode {
    const { id, type, amount, reference, receiptPhotoId } = movement;
    const { icon, sign } = APPEARANCES[type];
    const isEditable =
      type === 'opening_float' || canEditEntry(member, movement);
    return (
      <ListRow
        key={id}
        icon={icon}
        title={t(`cashMovementTypes.${type}`)}
        subtitle={[reference, getUserName(movement.createdBy)]
          .filter(Boolean)
          .join(' · ')}
        trailing={prependSign(
          sign,
          formatAmount(amount, detail.station.currency),
        )}
        accessory={
          receiptPhotoId && <PhotoThumbnail photoId={receiptPhotoId} />
        }
        onPress={onEdit && isEditable ? () => onEdit(movement) : undefined}
      />
    );
  }

  return <DividedRows>{movements.map(renderMovement)}</DividedRows>;
}
