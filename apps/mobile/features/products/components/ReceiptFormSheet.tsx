import {
  createId,
  type Balance,
  type Product,
  type Station,
  type StockCost,
  type StockReceipt,
} from '@forecount/domain';
import { ConfirmDialog, FormSheet, showToast, useAppForm } from '@forecount/ui';
import { useSelector } from '@tanstack/react-form';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ClosedDateNotice } from '@/features/history/components/ClosedDateNotice';
import { useFormatters } from '@/formatting/useFormatters';
import { useFieldSchemas } from '@/forms/useFieldSchemas';
import { useBusinessDate } from '@/workspace/useBusinessDate';
import { usePermission } from '@/workspace/useMember';
import { useSaveEdits } from '@/workspace/useSaveEdits';

import { useReceiptLock } from '../hooks/useReceiptLock';
import {
  buildReceiptCostEdits,
  buildReceiptDeletion,
  buildReceiptEdits,
  createReceiptSchema,
} from '../models/receiptForm';
import { ReceiptFields } from './ReceiptFields';
import { ReceiptSummary } from './ReceiptSummary';

export interface StockReceiptSheetProps {
  station: Station;
  /** Absent for a new receipt. */
  receipt?: StockReceipt;
  /** The initial product of a new receipt. */
  productId?: string;
  /** The date of a new receipt. Hides the date field. */
  fixedDate?: string;
  onClose: () => void;
}

interface ReceiptFormSheetProps extends StockReceiptSheetProps {
  products: readonly Product[];
  cost: StockCost | null;
  /** The closed balance of receipt. When set, only the cost is editable. */
  lockingBalance: Balance | null;
}

export function ReceiptFormSheet({
  station,
  receipt,
  productId,
  fixedDate,
  products,
  cost,
  lockingBalance,
  onClose,
}: ReceiptFormSheetProps): ReactNode {
  const { t } = useTranslation(['products', 'common']);
  const {
    formatCurrencyInput,
    formatDateTitle,
    formatDecimalInput,
    formatQuantity,
  } = useFormatters();
  const fields = useFieldSchemas();
  const today = useBusinessDate(station);
  const canManageCosts = usePermission('manage_costs');
  const { saveEdits, errorMessage } = useSaveEdits();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const [base] = useState(() => ({
    receiptId: receipt?.id ?? createId(),
    receipt,
    cost,
  }));
  const [defaultValues] = useState(() => ({
    productId: receipt?.productId ?? productId ?? '',
    quantity: formatDecimalInput(receipt?.quantity),
    deliveryNoteQuantity: formatDecimalInput(receipt?.deliveryNoteQuantity),
    date: receipt?.date ?? fixedDate ?? today,
    note: receipt?.note ?? '',
    unitCost: formatCurrencyInput(cost?.unitCost, station.currency),
  }));

  const lockedReceipt = lockingBalance ? receipt : undefined;
  const schema = createReceiptSchema(
    fields,
    station.currency,
    t('receipt.productRequired'),
  );
  const form = useAppForm({
    defaultValues,
    validators: { onDynamic: schema },
    onSubmit: async ({ value }) => {
      const values = schema.parse(value);
      const edits = lockedReceipt
        ? buildReceiptCostEdits(station, base, {
            productId: lockedReceipt.productId,
            unitCost: values.unitCost,
          })
        : buildReceiptEdits(station, base, values, selectedProduct?.unit);
      if (await saveEdits(edits)) {
        showToast(t(lockedReceipt ? 'cost.saved' : 'receipt.saved'));
        onClose();
      }
    },
  });
  const date = useSelector(form.store, (state) => state.values.date);
  const selectedProductId = useSelector(
    form.store,
    (state) => state.values.productId,
  );
  const dateLock = useReceiptLock(station.id, date);
  const closedBalance = lockingBalance ?? dateLock.data;
  const selectedProduct = products.find(({ id }) => id === selectedProductId);
  const savedProduct = products.find(({ id }) => id === receipt?.productId);

  async function deleteReceipt(): Promise<void> {
    if (await saveEdits(buildReceiptDeletion(base))) {
      showToast(t('receipt.deleted'));
      onClose();
    }
  }

  return (
    <FormSheet
      form={form}
      title={t('receipt.title')}
      subtitle={fixedDate && formatDateTitle(date)}
      submitLabel={t('common:actions.save')}
      submitDisabled={!lockedReceipt && Boolean(closedBalance)}
      error={errorMessage}
      destructiveAction={
        receipt && !lockedReceipt
          ? {
              label: t('common:actions.delete'),
              onPress: () => setIsConfirmingDeletion(true),
            }
          : undefined
      }
      onClose={onClose}
    >
      {closedBalance && (
        <ClosedDateNotice
          balance={closedBalance}
          canChangeDate={!lockedReceipt && !fixedDate}
        />
      )}
      {lockedReceipt ? (
        <ReceiptSummary receipt={lockedReceipt} product={savedProduct} />
      ) : (
        <ReceiptFields
          form={form}
          products={products}
          today={today}
          isDateFixed={fixedDate !== undefined}
        />
      )}
      {canManageCosts && (
        <form.AppField name="unitCost">
          {(field) => (
            <field.NumberField
              label={t('receipt.unitCost')}
              hint={t('receipt.unitCostHint')}
              unit={
                selectedProduct
                  ? `${station.currency} / ${selectedProduct.unit}`
                  : station.currency
              }
              returnKeyType="done"
            />
          )}
        </form.AppField>
      )}
      {isConfirmingDeletion && receipt && (
        <ConfirmDialog
          destructive
          title={t('receipt.deleteTitle')}
          message={t('receipt.deleteMessage', {
            name: savedProduct?.name ?? '',
            quantity: formatQuantity(receipt.quantity, savedProduct?.unit),
          })}
          confirmLabel={t('common:actions.delete')}
          error={errorMessage}
          onConfirm={deleteReceipt}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </FormSheet>
  );
}
