import {
  hasStock,
  PRODUCT_CATEGORIES,
  type Product,
  type ProductCategory,
  type Station,
} from '@forecount/domain';
import {
  Banner,
  Button,
  FormSheet,
  Grid,
  showToast,
  useAppForm,
  useFocusOrder,
} from '@forecount/ui';
import { useSelector } from '@tanstack/react-form';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/formatting/useFormatters';
import { useFieldSchemas } from '@/forms/useFieldSchemas';
import { useBusinessDate } from '@/workspace/useBusinessDate';
import { useSaveEdits } from '@/workspace/useSaveEdits';

import type { ProductWithPrices } from '../hooks/useStationProducts';
import { getImmediateEffectiveTime } from '../models/priceEdits';
import {
  buildProductCreation,
  buildProductFormEdits,
  createProductSchema,
  hasPriceHistory,
  type ProductFormValues,
} from '../models/productForm';

interface ProductSheetProps {
  station: Station;
  /** Absent for a new product. */
  product?: ProductWithPrices;
  stationProducts: readonly Product[];
  /** Locks the category, because only a fuel has nozzles and tanks. */
  hasEquipment?: boolean;
  onClose: () => void;
}

const EMPTY_VALUES = {
  name: '',
  unitPrice: '',
  initialStock: '',
  lowStockThreshold: '',
};

export function ProductSheet({
  station,
  product,
  stationProducts,
  hasEquipment = false,
  onClose,
}: ProductSheetProps): ReactNode {
  const { t } = useTranslation(['products', 'common']);
  const { formatCurrencyInput, formatDecimalInput } = useFormatters();
  const fields = useFieldSchemas();
  const today = useBusinessDate(station);
  const { saveEdits, errorMessage } = useSaveEdits();
  const { getFocusProps, focusInput } = useFocusOrder(['name', 'unitPrice']);
  const [baseProduct] = useState(product);
  const [lastSavedName, setLastSavedName] = useState<string>();
  const [defaultValues, setDefaultValues] = useState<ProductFormValues>(() =>
    product
      ? {
          name: product.name,
          category: product.category,
          unit: product.unit,
          unitPrice: formatCurrencyInput(
            product.currentPrice,
            station.currency,
          ),
          initialStock: formatDecimalInput(product.initialStock),
          lowStockThreshold: formatDecimalInput(product.lowStockThreshold),
        }
      : { ...EMPTY_VALUES, category: 'fuel', unit: t('defaultUnits.fuel') },
  );

  const schema = createProductSchema({
    t,
    fields,
    currency: station.currency,
    otherProducts: stationProducts.filter(({ name }) => name !== product?.name),
  });
  const form = useAppForm({
    defaultValues,
    validators: { onDynamic: schema },
    onSubmitMeta: { addsAnother: false },
    onSubmit: async ({ value, meta, formApi }) => {
      const values = schema.parse(value);
      const edits = baseProduct
        ? buildProductFormEdits(station, baseProduct, values, today)
        : [buildProductCreation(station, values)];
      if (!(await saveEdits(edits))) {
        return;
      }
      if (meta.addsAnother) {
        const nextValues = { ...value, ...EMPTY_VALUES };
        setDefaultValues(nextValues);
        formApi.reset(nextValues);
        setLastSavedName(values.name);
        focusInput('name');
      } else {
        showToast(t('form.saved', { name: values.name }));
        onClose();
      }
    },
  });
  const category = useSelector(form.store, (state) => state.values.category);
  const unit = useSelector(form.store, (state) => state.values.unit.trim());

  function applyDefaultUnit(nextCategory: ProductCategory): void {
    const isDefaultUnit = PRODUCT_CATEGORIES.some(
      (candidate) => t(`defaultUnits.${candidate}`) === unit,
    );
    if (!product && (isDefaultUnit || unit === '')) {
      form.setFieldValue('unit', t(`defaultUnits.${nextCategory}`));
    }
  }

  function getPriceHint(): string | undefined {
    if (!baseProduct || !hasPriceHistory(baseProduct)) {
      return undefined;
    }
    const time = getImmediateEffectiveTime(baseProduct.currentChange, today);
    return time ? t('form.priceFromTime', { time }) : t('form.priceFromToday');
  }

  return (
    <FormSheet
      form={form}
      title={t(product ? 'form.editTitle' : 'add')}
      submitLabel={t('common:actions.save')}
      error={errorMessage}
      onClose={onClose}
    >
      {lastSavedName !== undefined && (
        <Banner
          tone="positive"
          title={t('form.saved', { name: lastSavedName })}
        />
      )}
      <form.AppField name="name">
        {(field) => (
          <field.TextField label={t('form.name')} {...getFocusProps('name')} />
        )}
      </form.AppField>
      <Grid minColumnWidth={140}>
        <form.AppField
          name="category"
          listeners={{ onChange: ({ value }) => applyDefaultUnit(value) }}
        >
          {(field) => (
            <field.SelectField
              label={t('form.category')}
              options={PRODUCT_CATEGORIES.map((value) => ({
                value,
                label: t(`common:productCategories.${value}`),
              }))}
              disabled={hasEquipment}
              hint={hasEquipment ? t('form.categoryLocked') : undefined}
            />
          )}
        </form.AppField>
        <form.AppField name="unit">
          {(field) => (
            <field.TextField
              label={t('form.unit')}
              autoCapitalize="none"
              // Stays enabled if the lock syncs after another unit was typed, so the user can revert it.
              disabled={product?.unitLocked && unit === product.unit}
            />
          )}
        </form.AppField>
      </Grid>
      {product?.unitLocked && (
        <Banner
          tone="secondary"
          icon="lock-outline"
          title={t('form.unitLockedTitle')}
          message={t('form.unitLockedMessage', { unit: product.unit })}
        />
      )}
      <form.AppField name="unitPrice">
        {(field) => (
          <field.NumberField
            ref={getFocusProps('unitPrice').ref}
            label={t('form.price')}
            hint={getPriceHint()}
            unit={station.currency}
            returnKeyType={hasStock({ category }) ? 'next' : 'done'}
          />
        )}
      </form.AppField>
      {hasStock({ category }) && (
        <Grid minColumnWidth={140}>
          {!product?.stockDate && (
            <form.AppField name="initialStock">
              {(field) => (
                <field.NumberField
                  label={t('form.initialStock')}
                  placeholder="0"
                  unit={unit}
                />
              )}
            </form.AppField>
          )}
          <form.AppField name="lowStockThreshold">
            {(field) => (
              <field.NumberField
                label={t('form.threshold')}
                placeholder="0"
                unit={unit}
                returnKeyType="done"
              />
            )}
          </form.AppField>
        </Grid>
      )}
      {!product && (
        <form.Subscribe selector={(state) => state.isSubmitting}>
          {(isSubmitting) => (
            <Button
              variant="tinted"
              icon="plus"
              label={t('form.saveAndAdd')}
              disabled={isSubmitting}
              onPress={() => form.handleSubmit({ addsAnother: true })}
            />
          )}
        </form.Subscribe>
      )}
    </FormSheet>
  );
}
