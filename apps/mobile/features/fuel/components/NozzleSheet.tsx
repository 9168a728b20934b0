import { type Nozzle, type Product, type Station } from '@forecount/domain';
import { Figure, FormSheet, InputFrame, useAppForm } from '@forecount/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFormatters } from '@/formatting/useFormatters';
import { useFieldSchemas } from '@/forms/useFieldSchemas';

import { useEquipmentEdits } from '../hooks/useEquipmentEdits';
import {
  createEquipmentShape,
  getInitialProductId,
} from '../models/equipmentForm';
import { EquipmentFields } from './EquipmentFields';

interface NozzleSheetProps {
  station: Station;
  /** Absent for a new nozzle. */
  nozzle?: Nozzle;
  nozzles: readonly Nozzle[];
  products: readonly Product[];
  onClose: () => void;
}

export function NozzleSheet({
  station,
  nozzle,
  nozzles,
  products,
  onClose,
}: NozzleSheetProps): ReactNode {
  const { t } = useTranslation(['fuel', 'common']);
  const { formatDate, formatDecimalInput, formatQuantity } = useFormatters();
  const fields = useFieldSchemas();
  const { target, saveAndClose, archiveAction, errorMessage } =
    useEquipmentEdits(station, nozzle, onClose);
  const [defaultValues] = useState(() => ({
    name: nozzle?.name ?? '',
    productId: getInitialProductId(products, nozzle),
    initialReading: formatDecimalInput(nozzle?.initialReading),
  }));

  const schema = z.object({
    ...createEquipmentShape(t, fields, nozzles, nozzle),
    initialReading: fields.quantity(),
  });
  const form = useAppForm({
    defaultValues,
    validators: { onDynamic: schema },
    onSubmit: ({ value }) =>
      saveAndClose({
        ...target,
        entity: 'nozzle',
        op: 'upsert',
        payload: {
          ...schema.parse(value),
          unit: products.find(({ id }) => id === value.productId)?.unit,
          stationId: station.id,
          archived: false,
        },
      }),
  });

  return (
    <FormSheet
      form={form}
      title={t(nozzle ? 'nozzles.edit' : 'nozzles.add')}
      submitLabel={t('common:actions.save')}
      destructiveAction={archiveAction}
      error={errorMessage}
      onClose={onClose}
    >
      <EquipmentFields
        form={form}
        fields={{ name: 'name', productId: 'productId' }}
        equipment={nozzle}
        products={products}
        namePlaceholder={t('nozzles.namePlaceholder')}
      />
      {nozzle?.readingDate ? (
        <InputFrame
          label={t('nozzles.reading')}
          hint={t('nozzles.readingLocked', {
            date: formatDate(nozzle.readingDate),
          })}
        >
          <Figure value={formatQuantity(nozzle.lastReading)} size="small" />
        </InputFrame>
      ) : (
        <form.AppField name="initialReading">
          {(field) => (
            <field.NumberField
              label={t('nozzles.reading')}
              hint={t('nozzles.readingHint')}
              returnKeyType="done"
            />
          )}
        </form.AppField>
      )}
    </FormSheet>
  );
}
