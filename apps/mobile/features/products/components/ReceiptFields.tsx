import { hasStock, type Product } from '@forecount/domain';
import { Grid, KeyValueRow, withForm } from '@forecount/ui';
import { useSelector } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import { useFieldSchemas } from '@/forms/useFieldSchemas';

import { EMPTY_RECEIPT_FORM } from '../models/receiptForm';
import { ShortfallBadge } from './ShortfallBadge';

interface ReceiptFieldsProps {
  products: readonly Product[];
  today: string;
  isDateFixed: boolean;
}

const DEFAULT_PROPS: ReceiptFieldsProps = {
  products: [],
  today: '',
  isDateFixed: false,
};

export const ReceiptFields = withForm({
  defaultValues: EMPTY_RECEIPT_FORM,
  props: DEFAULT_PROPS,
  render: function ReceiptFields({ form, products, today, isDateFixed }) {
    const { t } = useTranslation('products');
    const quantitySchema = useFieldSchemas().quantity();
    const values = useSelector(form.store, (state) => state.values);
    const unit = products.find(({ id }) => id === values.productId)?.unit ?? '';
    const quantity = quantitySchema.safeParse(values.quantity).data;
    const deliveryNoteQuantity = quantitySchema.safeParse(
      values.deliveryNoteQuantity,
    ).data;
    const productOptions = products
      .filter(
        (product) =>
          product.id === values.productId ||
          (hasStock(product) && !product.archived),
      )
      .map(({ id, name }) => ({ value: id, label: name }));

    return (
      <>
        <form.AppField name="productId">
          {(field) => (
            <field.SelectField
              label={t('receipt.product')}
              options={productOptions}
            />
          )}
        </form.AppField>
        <Grid minColumnWidth={165}>
          <form.AppField name="quantity">
            {(field) => (
              <field.NumberField label={t('receipt.quantity')} unit={unit} />
            )}
          </form.AppField>
          <form.AppField name="deliveryNoteQuantity">
            {(field) => (
              <field.NumberField
                label={t('receipt.deliveryNoteQuantity')}
                hint={t('optional')}
                unit={unit}
              />
            )}
          </form.AppField>
        </Grid>
        {quantity !== undefined && deliveryNoteQuantity !== undefined && (
          <KeyValueRow
            label={t('receipt.difference')}
            value={
              <ShortfallBadge
                receipt={{ quantity, deliveryNoteQuantity }}
                unit={unit}
              />
            }
          />
        )}
        {!isDateFixed && (
          <form.AppField name="date">
            {(field) => (
              <field.DateField label={t('receipt.date')} max={today} />
            )}
          </form.AppField>
        )}
        <form.AppField name="note">
          {(field) => (
            <field.TextField
              label={t('receipt.note')}
              placeholder={t('receipt.notePlaceholder')}
            />
          )}
        </form.AppField>
      </>
    );
  },
});
