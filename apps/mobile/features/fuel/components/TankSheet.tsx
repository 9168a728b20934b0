import {
  type CalibrationRow,
  isActiveFuel,
  type Product,
  type Station,
  type Tank,
} from '@forecount/domain';
import {
  Button,
  Column,
  Divider,
  FormSheet,
  SectionHeader,
  Text,
  useAppForm,
} from '@forecount/ui';
import { useSelector } from '@tanstack/react-form';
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
import { ChartPreview } from './ChartPreview';
import { ChartSheet } from './ChartSheet';
import { EquipmentFields } from './EquipmentFields';

interface TankSheetProps {
  station: Station;
  /** Absent for a new tank. */
  tank?: Tank;
  tanks: readonly Tank[];
  products: readonly Product[];
  onClose: () => void;
}

export function TankSheet({
  station,
  tank,
  tanks,
  products,
  onClose,
}: TankSheetProps): ReactNode {
  const { t } = useTranslation(['fuel', 'common']);
  const { formatDecimalInput } = useFormatters();
  const fields = useFieldSchemas();
  const { target, saveAndClose, archiveAction, errorMessage } =
    useEquipmentEdits(station, tank, onClose);
  const [isEditingChart, setIsEditingChart] = useState(false);
  const [defaultValues] = useState(() => ({
    name: tank?.name ?? '',
    productId: getInitialProductId(products, tank),
    capacity: formatDecimalInput(tank?.capacity),
    calibrationTable: tank?.calibrationTable ?? [],
  }));

  const capacitySchema = fields.quantity({ allowZero: false });
  const schema = z.object({
    ...createEquipmentShape(t, fields, tanks, tank),
    capacity: capacitySchema,
    calibrationTable: z.custom<CalibrationRow[]>(),
  });
  const form = useAppForm({
    defaultValues,
    validators: { onDynamic: schema },
    onSubmit: ({ value }) =>
      saveAndClose({
        ...target,
        entity: 'tank',
        op: 'upsert',
        payload: {
          ...schema.parse(value),
          unit: products.find(({ id }) => id === value.productId)?.unit,
          stationId: station.id,
          archived: false,
        },
      }),
  });
  const {
    productId,
    capacity: capacityText,
    calibrationTable,
  } = useSelector(form.store, (state) => state.values);
  const product =
    products.find(({ id }) => id === productId) ?? products.find(isActiveFuel);
  const chartProps = {
    unit: product?.unit ?? '',
    capacity: capacitySchema.safeParse(capacityText).data,
  };
  const hasChart = calibrationTable.length > 0;
  const removeChartAction = {
    label: t('chart.remove'),
    onPress: () => form.setFieldValue('calibrationTable', []),
  };

  return (
    <FormSheet
      form={form}
      title={t(tank ? 'tanks.edit' : 'tanks.add')}
      submitLabel={t('common:actions.save')}
      destructiveAction={archiveAction}
      error={errorMessage}
      onClose={onClose}
    >
      <EquipmentFields
        form={form}
        fields={{ name: 'name', productId: 'productId' }}
        equipment={tank}
        products={products}
        namePlaceholder={t('tanks.namePlaceholder')}
      >
        <form.AppField name="capacity">
          {(field) => (
            <field.NumberField
              label={t('tanks.capacity')}
              unit={chartProps.unit}
              returnKeyType="done"
            />
          )}
        </form.AppField>
      </EquipmentFields>
      <Divider />
      <Column gap="md">
        <SectionHeader
          title={t('chart.title')}
          action={hasChart ? removeChartAction : undefined}
        />
        {hasChart ? (
          <ChartPreview calibrationTable={calibrationTable} {...chartProps} />
        ) : (
          <Text variant="small" tone="secondary">
            {t('chart.missing')}
          </Text>
        )}
        <Button
          variant="tinted"
          icon="chart-bell-curve-cumulative"
          label={t(hasChart ? 'chart.replace' : 'chart.add')}
          onPress={() => setIsEditingChart(true)}
        />
      </Column>
      {isEditingChart && (
        <ChartSheet
          {...chartProps}
          onApply={(table) => form.setFieldValue('calibrationTable', table)}
          onClose={() => setIsEditingChart(false)}
        />
      )}
    </FormSheet>
  );
}
