import type { CostEntry, Product } from '@forecount/domain';
import {
  FormSheet,
  showToast,
  Text,
  useAppForm,
  useFocusOrder,
} from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { joinLabels } from '@/formatting/joinLabels';
import { useFormatters } from '@/formatting/useFormatters';
import { useFieldSchemas } from '@/forms/useFieldSchemas';
import { useSaveEdits } from '@/workspace/useSaveEdits';

import { buildCostEdits } from '../models/costEdits';

interface MissingCostSheetProps {
  product: Product;
  stationLabel?: string;
  currency: string;
  missingCosts: CostEntry[];
  onClose: () => void;
}

const MAX_FIELD_COUNT = 20;

function getEntryKey({ delivery, date }: CostEntry): string {
  return delivery?.id ?? date;
}

export function MissingCostSheet({
  product,
  stationLabel,
  currency,
  missingCosts,
  onClose,
}: MissingCostSheetProps): ReactNode {
  const { t } = useTranslation(['reports', 'common']);
  const { formatDate, formatQuantity } = useFormatters();
  const fields = useFieldSchemas();
  const { saveEdits, errorMessage } = useSaveEdits();
  const entries = missingCosts.slice(0, MAX_FIELD_COUNT);
  const remainingCount = missingCosts.length - entries.length;
  const { getFocusProps } = useFocusOrder(entries.map(getEntryKey));
  const schema = z
    .object({ unitCosts: z.array(fields.optional(fields.unitCost(currency))) })
    .refine(
      ({ unitCosts }) => unitCosts.some((unitCost) => unitCost !== null),
      {
        path: ['unitCosts', 0],
        error: t('costs.required'),
      },
    );
  const form = useAppForm({
    defaultValues: { unitCosts: entries.map(() => '') },
    validators: { onDynamic: schema },
    onSubmit: async ({ value }) => {
      const { unitCosts } = schema.parse(value);
      const costs = entries.map((entry, index) => ({
        ...entry,
        unitCost: unitCosts[index] ?? null,
      }));
      if (await saveEdits(buildCostEdits(product, currency, costs))) {
        onClose();
        showToast(t('costs.saved'));
      }
    },
  });

  function getLabel({ date, delivery }: CostEntry): string {
    return delivery
      ? t('costs.delivery', {
          quantity: formatQuantity(delivery.quantity, product.unit),
          date: formatDate(date),
        })
      : t('costs.valuation', { date: formatDate(date) });
  }

  return (
    <FormSheet
      form={form}
      title={t('costs.title')}
      subtitle={joinLabels(product.name, stationLabel)}
      submitLabel={t('common:actions.save')}
      error={errorMessage}
      onClose={onClose}
    >
      <Text variant="small" tone="secondary">
        {t('costs.message')}
      </Text>
      {entries.map((entry, index) => (
        <form.AppField key={getEntryKey(entry)} name={`unitCosts[${index}]`}>
          {(field) => (
            <field.NumberField
              label={getLabel(entry)}
              unit={`${currency} / ${product.unit}`}
              {...getFocusProps(getEntryKey(entry))}
            />
          )}
        </form.AppField>
      ))}
      {remainingCount > 0 && (
        <Text variant="small" tone="secondary">
          {t('costs.remaining', { count: remainingCount })}
        </Text>
      )}
    </FormSheet>
  );
}
