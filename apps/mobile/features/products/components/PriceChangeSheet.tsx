import type { Station } from '@forecount/domain';
import { FormSheet, Grid, showToast, Text, useAppForm } from '@forecount/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFormatters } from '@/formatting/useFormatters';
import { useFieldSchemas } from '@/forms/useFieldSchemas';
import { useBusinessDate } from '@/workspace/useBusinessDate';
import { useSaveEdits } from '@/workspace/useSaveEdits';

import type { ProductWithPrices } from '../hooks/useStationProducts';
import { buildPriceChangeEdit } from '../models/priceEdits';
import { PriceHistory } from './PriceHistory';

interface PriceChangeSheetProps {
  station: Station;
  product: ProductWithPrices;
  onClose: () => void;
}

export function PriceChangeSheet({
  station,
  product,
  onClose,
}: PriceChangeSheetProps): ReactNode {
  const { t } = useTranslation(['products', 'common']);
  const { formatUnitPrice } = useFormatters();
  const fields = useFieldSchemas();
  const today = useBusinessDate(station);
  const { saveEdits, errorMessage } = useSaveEdits();
  const [defaultValues] = useState({
    unitPrice: '',
    effectiveDate: today,
    effectiveTime: '',
  });

  const schema = z.object({
    unitPrice: fields.unitPrice(station.currency),
    effectiveDate: z.string(),
    // A change at midnight covers the whole day, and needs no extra meter reading.
    effectiveTime: z
      .string()
      .transform((time) => (time === '' || time === '00:00' ? null : time)),
  });
  const form = useAppForm({
    defaultValues,
    validators: { onDynamic: schema },
    onSubmit: async ({ value }) => {
      const values = { productId: product.id, ...schema.parse(value) };
      if (
        await saveEdits([
          buildPriceChangeEdit(station, values, product.priceChanges),
        ])
      ) {
        showToast(t('prices.saved'));
        onClose();
      }
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('prices.change')}
      subtitle={t('prices.currentPrice', {
        name: product.name,
        price: formatUnitPrice(
          product.currentPrice,
          station.currency,
          product.unit,
        ),
      })}
      submitLabel={t('common:actions.save')}
      error={errorMessage}
      onClose={onClose}
    >
      <form.AppField name="unitPrice">
        {(field) => (
          <field.NumberField
            label={t('prices.newPrice')}
            unit={`${station.currency} / ${product.unit}`}
            returnKeyType="done"
          />
        )}
      </form.AppField>
      <Grid minColumnWidth={160}>
        <form.AppField name="effectiveDate">
          {(field) => <field.DateField label={t('prices.date')} />}
        </form.AppField>
        <form.AppField name="effectiveTime">
          {(field) => (
            <field.TimeField
              label={t('prices.time')}
              placeholder={t('prices.timePlaceholder')}
            />
          )}
        </form.AppField>
      </Grid>
      <Text variant="small" tone="secondary">
        {t('prices.hint')}
      </Text>
      <PriceHistory station={station} product={product} />
    </FormSheet>
  );
}
