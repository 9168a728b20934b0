import {
  buildUpdateEdit,
  type Product,
  type RecordUpsert,
} from '@forecount/domain';
import {
  Column,
  FormSheet,
  List,
  useAppForm,
  useFocusOrder,
  useTheme,
  type ListRef,
} from '@forecount/ui';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFormatters } from '@/formatting/useFormatters';
import { useFieldSchemas } from '@/forms/useFieldSchemas';
import { useSaveEdits } from '@/workspace/useSaveEdits';

interface RepriceSheetProps {
  /** The unsaved edit that changes the currency. */
  stationEdit: RecordUpsert<'station'>;
  previousCurrency: string;
  /** Includes archived products, which can be restored later. */
  products: readonly Product[];
  onSaved: () => void;
  onClose: () => void;
}

/** Asks for each price in the new currency, and saves them in one transaction with stationEdit. */
export function RepriceSheet({
  stationEdit,
  previousCurrency,
  products,
  onSaved,
  onClose,
}: RepriceSheetProps): ReactNode {
  const { t } = useTranslation('stations');
  const { spacing } = useTheme();
  const { formatUnitPrice } = useFormatters();
  const { saveEdits, errorMessage } = useSaveEdits();
  const { getFocusProps } = useFocusOrder(products.map(({ id }) => id));
  const listRef = useRef<ListRef<Product>>(null);
  const { currency } = stationEdit.payload;
  // A product that syncs while the sheet is open has no default value.
  const priceSchema = useFieldSchemas().unitPrice(currency).prefault('');
  const [defaultValues] = useState<Record<string, string | undefined>>(() =>
    Object.fromEntries(products.map(({ id }) => [id, ''])),
  );

  const form = useAppForm({
    defaultValues,
    validators: {
      onDynamic: z.object(
        Object.fromEntries(products.map(({ id }) => [id, priceSchema])),
      ),
    },
    onSubmit: async ({ value }) => {
      const priceEdits = products.map((product) =>
        buildUpdateEdit(
          'product',
          product,
          { unitPrice: priceSchema.parse(value[product.id]) },
          currency,
        ),
      );
      if (await saveEdits([stationEdit, ...priceEdits])) {
        onSaved();
      }
    },
    onSubmitInvalid: ({ value }) => {
      const index = products.findIndex(
        ({ id }) => !priceSchema.safeParse(value[id]).success,
      );
      void listRef.current?.scrollToIndex({ index });
    },
  });

  return (
    <FormSheet
      form={form}
      scroll={false}
      title={t('reprice.title', { currency })}
      subtitle={t('reprice.message')}
      submitLabel={t('reprice.submit')}
      error={errorMessage}
      onClose={onClose}
    >
      <List
        ref={listRef}
        appearance="plain"
        data={products}
        keyExtractor={(product) => product.id}
        renderItem={({ item: product }) => (
          <Column style={{ paddingVertical: spacing.sm }}>
            <form.AppField key={product.id} name={product.id}>
              {(field) => (
                <field.NumberField
                  {...getFocusProps(product.id)}
                  label={
                    product.archived
                      ? t('reprice.archivedProduct', { name: product.name })
                      : product.name
                  }
                  hint={t('reprice.previousPrice', {
                    price: formatUnitPrice(
                      product.unitPrice,
                      previousCurrency,
                      product.unit,
                    ),
                  })}
                  unit={currency}
                />
              )}
            </form.AppField>
          </Column>
        )}
      />
    </FormSheet>
  );
}
