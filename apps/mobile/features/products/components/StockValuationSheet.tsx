import {
  deriveStockCostId,
  type Product,
  type Station,
} from '@forecount/domain';
import type { StockValuation } from '@forecount/offline-store';
import {
  Column,
  DividedRows,
  FormSheet,
  Grid,
  IconButton,
  ListRow,
  SectionHeader,
  showToast,
  Text,
  useAppForm,
} from '@forecount/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DeleteEntryDialog } from '@/components/DeleteEntryDialog';
import { useFormatters } from '@/formatting/useFormatters';
import { useFieldSchemas } from '@/forms/useFieldSchemas';
import { useBusinessDate } from '@/workspace/useBusinessDate';
import { useSaveEdits } from '@/workspace/useSaveEdits';

import { useStockValuations } from '../hooks/useStockValuations';

interface StockValuationSheetProps {
  station: Station;
  product: Product;
  onClose: () => void;
}

export function StockValuationSheet({
  station,
  product,
  onClose,
}: StockValuationSheetProps): ReactNode {
  const { t } = useTranslation(['products', 'common']);
  const { formatDate, formatUnitPrice } = useFormatters();
  const fields = useFieldSchemas();
  const today = useBusinessDate(station);
  const { saveEdits, errorMessage } = useSaveEdits();
  const { data: valuations = [] } = useStockValuations(product);
  const [defaultValues] = useState({ unitCost: '', valuationDate: today });
  const [valuationToDelete, setValuationToDelete] =
    useState<StockValuation | null>(null);
  const { currency } = station;

  const schema = z.object({
    unitCost: fields.unitCost(currency),
    valuationDate: z.string(),
  });
  const form = useAppForm({
    defaultValues,
    validators: { onDynamic: schema },
    onSubmit: async ({ value }) => {
      const payload = {
        ...schema.parse(value),
        stationId: station.id,
        productId: product.id,
        stockReceiptId: null,
        currency,
      };
      const recordId = deriveStockCostId(payload);
      if (
        await saveEdits([
          { entity: 'stockCost', op: 'upsert', recordId, payload },
        ])
      ) {
        showToast(t('cost.saved'));
        onClose();
      }
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('cost.title')}
      subtitle={product.name}
      submitLabel={t('common:actions.save')}
      error={errorMessage}
      onClose={onClose}
    >
      <Grid minColumnWidth={160}>
        <form.AppField name="unitCost">
          {(field) => (
            <field.NumberField
              label={t('receipt.unitCost')}
              unit={currency}
              returnKeyType="done"
            />
          )}
        </form.AppField>
        <form.AppField name="valuationDate">
          {(field) => <field.DateField label={t('cost.date')} max={today} />}
        </form.AppField>
      </Grid>
      <Text variant="small" tone="secondary">
        {t('cost.explanation')}
      </Text>
      {valuations.length > 0 && (
        <Column gap="xs">
          <SectionHeader title={t('cost.history')} />
          <DividedRows>
            {valuations.map((valuation) => (
              <ListRow
                key={valuation.id}
                title={formatUnitPrice(
                  valuation.unitCost,
                  currency,
                  product.unit,
                )}
                subtitle={formatDate(valuation.valuationDate)}
                accessory={
                  <IconButton
                    icon="trash-can-outline"
                    tone="negative"
                    label={t('cost.deleteLabel', {
                      date: formatDate(valuation.valuationDate),
                    })}
                    onPress={() => setValuationToDelete(valuation)}
                  />
                }
              />
            ))}
          </DividedRows>
        </Column>
      )}
      {valuationToDelete && (
        <DeleteEntryDialog
          entity="stockCost"
          record={valuationToDelete}
          title={t('cost.deleteTitle')}
          message={t('cost.deleteMessage', {
            date: formatDate(valuationToDelete.valuationDate),
          })}
          onDeleted={() => setValuationToDelete(null)}
          onCancel={() => setValuationToDelete(null)}
        />
      )}
    </FormSheet>
  );
}
