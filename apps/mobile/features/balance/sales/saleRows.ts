import {
  calculateLineAmount,
  canEditEntry,
  createId,
  getDayPrices,
  getPriceSchedule,
  groupItems,
  listChangedEdits,
  MAX_AMOUNT,
  paymentMethodSchema,
  type PaymentMethod,
  type Product,
  type RecordEdit,
  type SaleLine,
} from '@forecount/domain';

import {
  parseCreditValues,
  type CreditFields,
  type CreditValues,
} from '../credit/creditValues';
import {
  getRowValues,
  type DraftEntry,
  type DraftRow,
} from '../draft/draftEntries';
import type { ProductItem } from '../hooks/useProductList';
import type { Wizard } from '../hooks/useWizard';
import type { InputContext } from '../models/inputContext';

/** Sorts before every UUIDv7, so a product's first row stays first. */
const FIRST_LINE_KEY = '0';

export type SaleValues = CreditValues & {
  quantity: string;
  unitPrice: string;
  paymentMethod: string;
};

export interface SaleRow extends DraftRow<SaleValues> {
  product: Product;
  record: SaleLine | undefined;
  isReadOnly: boolean;
}

export interface SaleGroup extends ProductItem {
  rows: SaleRow[];
}

export interface ParsedSale extends CreditFields {
  /** Null when the row is blank, 0 or invalid. */
  quantity: string | null;
  unitPrice: string | null;
  paymentMethod: PaymentMethod;
  amount: number;
  errors: { quantity?: string; unitPrice?: string };
}

/** lineKey is the id of a stored line, or any new id. */
export function getSaleRowId(productId: string, lineKey: string): string {
  return `${productId}/${lineKey}`;
}

function getLineKey(rowId: string): string {
  return rowId.slice(rowId.indexOf('/') + 1);
}

/** Lists the rows of the selected shift by product. addedRowIds exist only as unsaved input. */
export function buildSaleGroups(
  wizard: Wizard,
  meteredProductIds: ReadonlySet<string>,
  addedRowIds: readonly string[],
): SaleGroup[] {
  const { detail, products, priceChanges, shiftId, isShiftReadOnly, member } =
    wizard;
  const { formatters, currency } = wizard.inputContext;
  const priceDateTime = { date: detail.businessDate, time: wizard.priceTime };
  const changesByProductId = groupItems(
    priceChanges,
    (change) => change.productId,
  );
  const linesByRowId = new Map(
    detail.saleLines
      .filter((line) => line.shiftId === shiftId)
      .map((line) => [getSaleRowId(line.productId, line.id), line]),
  );
  const soldProductIds = new Set(
    [...linesByRowId.values()].map((line) => line.productId),
  );
  const blankRowIds = products
    .filter(
      ({ id, archived }) =>
        !archived && !meteredProductIds.has(id) && !soldProductIds.has(id),
    )
    .map(({ id }) => getSaleRowId(id, FIRST_LINE_KEY));
  const rowIdsByProductId = groupItems(
    [...linesByRowId.keys(), ...blankRowIds, ...addedRowIds].sort(),
    (rowId) => rowId.split('/')[0],
  );

  function buildRow(product: Product, id: string): SaleRow {
    const line = linesByRowId.get(id);
    const changes = changesByProductId.get(product.id) ?? [];
    const unitPrice = formatters.formatCurrencyInput(
      line?.unitPrice ??
        getPriceSchedule(product, changes, priceDateTime).currentPrice,
      currency,
    );
    const hasSeveralPrices =
      getDayPrices(product, changes, detail.businessDate).changes.length > 0;
    const creditValues = {
      customerId: line?.customerId ?? '',
      reference: line?.reference ?? '',
    };
    return {
      id,
      product,
      record: line,
      isReadOnly:
        isShiftReadOnly || (line !== undefined && !canEditEntry(member, line)),
      keepsBlankEntry: !line,
      pinnedValues: hasSeveralPrices ? { unitPrice } : undefined,
      liveValues: line?.paymentMethod === 'credit' ? creditValues : undefined,
      defaultValues: {
        quantity: formatters.formatDecimalInput(line?.quantity),
        unitPrice,
        paymentMethod: line?.paymentMethod ?? 'cash',
        ...creditValues,
      },
    };
  }

  return products.flatMap((product) => {
    const rowIds = rowIdsByProductId.get(product.id) ?? [];
    const rows = rowIds.map((rowId) => buildRow(product, rowId));
    const inputIds = rows.filter((row) => !row.isReadOnly).map((row) => row.id);
    return rows.length > 0 ? [{ product, rows, inputIds }] : [];
  });
}

function parseSaleValues(
  values: SaleValues,
  context: InputContext,
): ParsedSale {
  const quantity = context.parseQuantity(values.quantity);
  const unitPrice = context.parseUnitPrice(values.unitPrice);
  const paymentMethod = paymentMethodSchema.parse(values.paymentMethod);
  const soldQuantity = quantity.value === '0' ? null : quantity.value;
  const amount =
    soldQuantity === null || unitPrice.value === null
      ? 0
      : calculateLineAmount(soldQuantity, unitPrice.value);
  const isTooLarge = amount > MAX_AMOUNT;
  return {
    ...parseCreditValues(values, paymentMethod),
    quantity: soldQuantity,
    unitPrice: unitPrice.value,
    paymentMethod,
    amount: isTooLarge ? 0 : amount,
    errors: {
      quantity: isTooLarge ? context.t('sales.amountTooLarge') : quantity.error,
      unitPrice: soldQuantity === null ? undefined : unitPrice.error,
    },
  };
}

/** The totals read every row on each keystroke, so only the edited row is parsed again. */
const parseCache = new WeakMap<
  SaleRow,
  { entry: DraftEntry | undefined; sale: ParsedSale }
>();

export function parseSaleRow(
  row: SaleRow,
  entry: DraftEntry | undefined,
  context: InputContext,
): ParsedSale {
  const cached = parseCache.get(row);
  if (cached && cached.entry === entry) {
    return cached.sale;
  }
  const sale = parseSaleValues(getRowValues(row, entry), context);
  parseCache.set(row, { entry, sale });
  return sale;
}

/** Expects a valid row. Emptying a stored line deletes it. */
export function buildSaleEdits(
  row: SaleRow,
  entry: DraftEntry | undefined,
  { detail, shiftId, inputContext }: Wizard,
): RecordEdit[] {
  if (!entry) {
    return [];
  }
  const { currency } = inputContext;
  const { quantity, unitPrice, paymentMethod, customerId, reference } =
    parseSaleRow(row, entry, inputContext);
  // An edit of a line that another device has deleted keeps its id, so the two merge.
  const isNewLine = !row.record && entry.baseOpId === null;
  return listChangedEdits({
    entity: 'saleLine',
    recordId: isNewLine ? createId() : getLineKey(row.id),
    storedRecord: row.record,
    baseOpId: entry.baseOpId,
    currency,
    payload:
      quantity === null || unitPrice === null
        ? null
        : {
            balanceId: detail.balanceId,
            productId: row.product.id,
            quantity,
            unit: row.product.unit,
            unitPrice,
            paymentMethod,
            customerId,
            reference,
            shiftId,
            currency,
          },
  });
}
