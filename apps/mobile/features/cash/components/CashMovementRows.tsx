import {
  type BalanceDetail,
  canEditEntry,
  CASH_MOVEMENT_TYPES,
  type CashMovement,
  type CashMovementType,
} from '@forecount/domain';
import { DividedRows, type IconName } from '@forecount/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryRow } from '@/features/expenses/components/EntryRow';
import { PhotoViewer } from '@/features/photos/components/PhotoViewer';
import { joinLabels } from '@/formatting/joinLabels';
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
  const [viewedPhotoId, setViewedPhotoId] = useState<string | null>(null);
  const movements = CASH_MOVEMENT_TYPES.flatMap((type) =>
    detail.cashMovements.filter((movement) => movement.type === type),
  );

  /** A read-only movement opens its photo, which the form would otherwise show. */
  function getPressHandler(movement: CashMovement): (() => void) | undefined {
    const isShared = movement.type === 'opening_float';
    if (onEdit && (isShared || canEditEntry(member, movement))) {
      return () => onEdit(movement);
    }
    return movement.receiptPhotoId
      ? () => setViewedPhotoId(movement.receiptPhotoId)
      : undefined;
  }

  function renderMovement(movement: CashMovement): ReactNode {
    const { icon, sign } = APPEARANCES[movement.type];
    const amount = formatAmount(movement.amount, detail.station.currency);
    return (
      <EntryRow
        key={movement.id}
        icon={icon}
        title={t(`cashMovementTypes.${movement.type}`)}
        subtitle={joinLabels(
          movement.reference,
          getUserName(movement.createdBy),
        )}
        amount={prependSign(sign, amount)}
        hasPhoto={movement.receiptPhotoId !== null}
        onPress={getPressHandler(movement)}
      />
    );
  }

  return (
    <>
      <DividedRows>{movements.map(renderMovement)}</DividedRows>
      {viewedPhotoId !== null && (
        <PhotoViewer
          photoId={viewedPhotoId}
          onClose={() => setViewedPhotoId(null)}
        />
      )}
    </>
  );
}
