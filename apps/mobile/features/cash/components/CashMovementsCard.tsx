import {
  CASH_MOVEMENT_TYPES,
  type CashMovement,
  type CashMovementType,
} from '@forecount/domain';
import { ListGroup, OptionPicker } from '@forecount/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EntryCardProps } from '../models/entryCard';
import { CarriedFloatBanner } from './CarriedFloatBanner';
import { CashMovementRows } from './CashMovementRows';
import { CashMovementSheet } from './CashMovementSheet';
import { EmptyCardText } from './EmptyCardText';

interface SheetTarget {
  type: CashMovementType;
  movement?: CashMovement;
}

export function CashMovementsCard({
  detail,
  shiftId,
  isReadOnly = false,
}: EntryCardProps): ReactNode {
  const { t } = useTranslation(['cash', 'common']);
  const [isChoosingType, setIsChoosingType] = useState(false);
  const [sheet, setSheet] = useState<SheetTarget | null>(null);
  const { station, balance, cashMovements } = detail;
  const isEditable = !isReadOnly && balance?.status !== 'closed';
  const canAdd =
    isEditable && station.enabledFeatures.includes('cash_movements');
  const hasFloat = cashMovements.some(({ type }) => type === 'opening_float');

  const typeOptions = CASH_MOVEMENT_TYPES.filter(
    (type) => type !== 'opening_float' || !hasFloat,
  ).map((type) => ({
    value: type,
    label: t(`common:cashMovementTypes.${type}`),
    description: t(`movements.descriptions.${type}`),
  }));
  const addAction = {
    label: t('common:actions.add'),
    'aria-label': t('movements.add'),
    onPress: () => setIsChoosingType(true),
  };

  function editMovement(movement: CashMovement): void {
    setSheet({ type: movement.type, movement });
  }

  return (
    <>
      {canAdd && <CarriedFloatBanner detail={detail} />}
      {(canAdd || cashMovements.length > 0) && (
        <ListGroup
          testID="cash-movements"
          title={t('movements.title')}
          action={canAdd ? addAction : undefined}
        >
          {cashMovements.length === 0 ? (
            <EmptyCardText>{t('movements.empty')}</EmptyCardText>
          ) : (
            <CashMovementRows
              detail={detail}
              onEdit={isEditable ? editMovement : undefined}
            />
          )}
        </ListGroup>
      )}
      {isChoosingType && (
        <OptionPicker
          title={t('movements.add')}
          options={typeOptions}
          value={null}
          onChange={(type) => setSheet({ type })}
          onClose={() => setIsChoosingType(false)}
        />
      )}
      {sheet && (
        <CashMovementSheet
          {...sheet}
          detail={detail}
          shiftId={shiftId}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
