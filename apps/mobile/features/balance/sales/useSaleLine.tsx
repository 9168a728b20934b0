import { listPaymentMethods } from '@forecount/domain';
import { IconButton, Row, Select, Text, type FocusOrder } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUserName } from '@/workspace/useUserName';

import { InlineLink } from '../components/InlineLink';
import { PriceInput, QuantityInput } from '../components/numberInputs';
import { RowErrors } from '../components/RowErrors';
import { CreditCustomerLink } from '../credit/CreditCustomerLink';
import { getRowValues } from '../draft/draftEntries';
import { useDraft, useDraftEntry, useShowsErrors } from '../draft/useDraft';
import { useWizard } from '../hooks/useWizard';
import { parseSaleRow, type ParsedSale, type SaleRow } from './saleRows';
import type { SalesModel } from './salesModel';

export interface SaleLineProps {
  model: SalesModel;
  row: SaleRow;
  /** The index of the line within its product. */
  lineIndex: number;
  focusOrder: FocusOrder;
}

interface SaleLineParts {
  sale: ParsedSale;
  /** Identifies the line in accessible names. */
  lineName: string;
  quantityInput: ReactNode;
  priceInput: ReactNode;
  paymentSelect: ReactNode;
  amountText: ReactNode;
  removeButton: ReactNode;
  notes: ReactNode;
}

/** Binds one sale line to the draft, and returns the parts that a table row or a card lays out. */
export function useSaleLine(
  { model, row, lineIndex, focusOrder }: SaleLineProps,
  priceUnit?: string,
): SaleLineParts {
  const { t } = useTranslation(['balance', 'common']);
  const { detail, isShiftReadOnly } = useWizard();
  const { formatters, currency } = model.context;
  const getUserName = useUserName();
  const { updateRow, resetRow } = useDraft();
  const entry = useDraftEntry(row.id);
  const showsErrors = useShowsErrors();

  const { product, record, isReadOnly } = row;
  const values = getRowValues(row, entry);
  const sale = parseSaleRow(row, entry, model.context);
  const errors = showsErrors ? sale.errors : {};
  const isEmptied =
    record !== undefined &&
    entry !== undefined &&
    values.quantity.trim() === '';
  const name =
    lineIndex === 0
      ? product.name
      : t('sales.lineName', { name: product.name, number: lineIndex + 1 });
  // A stored line keeps a method that the station has since switched off.
  const paymentMethods = new Set([
    ...listPaymentMethods(detail.station),
    sale.paymentMethod,
  ]);
  const inputProps = { hideLabel: true, hideError: true, disabled: isReadOnly };

  return {
    sale,
    lineName: name,
    quantityInput: (
      <QuantityInput
        {...inputProps}
        {...focusOrder.getFocusProps(row.id)}
        label={t('sales.quantityLabel', { name })}
        unit={product.unit}
        value={values.quantity}
        error={errors.quantity}
        onChange={(quantity) => updateRow(row, { quantity })}
      />
    ),
    priceInput: (
      <PriceInput
        {...inputProps}
        muted
        label={t('sales.priceLabel', { name })}
        unit={priceUnit}
        value={values.unitPrice}
        error={errors.unitPrice}
        onChange={(unitPrice) => updateRow(row, { unitPrice })}
      />
    ),
    paymentSelect: (
      <Select
        {...inputProps}
        muted
        label={t('sales.paymentLabel', { name })}
        options={[...paymentMethods].map((value) => ({
          value,
          label: t(`common:paymentMethods.${value}`),
        }))}
        value={sale.paymentMethod}
        onChange={(paymentMethod) => updateRow(row, { paymentMethod })}
      />
    ),
    amountText: sale.quantity !== null && (
      <Text variant="bodyStrong" align="right" tabular>
        {formatters.formatAmount(sale.amount, currency)}
      </Text>
    ),
    removeButton: !isReadOnly && !isEmptied && (
      <IconButton
        icon="trash-can-outline"
        tone="secondary"
        label={t('sales.removeLine', { name })}
        onPress={() =>
          record ? updateRow(row, { quantity: '' }) : resetRow(row.id)
        }
      />
    ),
    notes: (
      <>
        <RowErrors errors={errors} />
        {record && isReadOnly && !isShiftReadOnly && (
          <Text variant="small" tone="secondary">
            {t('sales.enteredBy', { name: getUserName(record.createdBy) })}
          </Text>
        )}
        {isEmptied && (
          <Row gap="lg" wrap>
            <Text variant="small" tone="secondary">
              {t('sales.removedOnSave')}
            </Text>
            <InlineLink
              label={t('common:actions.undo')}
              onPress={() => resetRow(row.id)}
            />
          </Row>
        )}
        {sale.paymentMethod === 'credit' && !isEmptied && (
          <CreditCustomerLink
            model={model}
            row={row}
            sale={sale}
            lineName={name}
            isReadOnly={isReadOnly}
          />
        )}
      </>
    ),
  };
}
