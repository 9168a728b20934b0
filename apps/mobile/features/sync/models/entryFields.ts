import {
  CASH_MOVEMENT_TYPES,
  computedQuantitySchema,
  dateSchema,
  EXPENSE_CATEGORIES,
  METER_BOUNDARIES,
  openingDebtSchema,
  paymentMethodSchema,
  PRODUCT_CATEGORIES,
  STATION_FEATURES,
  unitCostSchema,
} from '@forecount/domain';
import type { ResolvedEntry } from '@forecount/offline-store';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { Formatters } from '@/formatting/useFormatters';

export interface TextContext {
  t: TFunction<['sync', 'common']>;
  formatters: Formatters;
  getUserName: (userId: string | null) => string;
}

export interface FieldContext extends TextContext {
  entry: ResolvedEntry;
  /** Null when neither the payload nor a station on this device gives it. */
  currency: string | null;
}

/** Returns null when value is empty or has an unexpected type. */
type FieldFormatter = (value: unknown, context: FieldContext) => string | null;

function defineFormatter<Value>(
  schema: z.ZodType<Value>,
  formatValue: (
    value: Value,
    context: FieldContext,
  ) => string | null | undefined,
): FieldFormatter {
  return (value, context) => {
    const result = schema.safeParse(value);
    return (result.success && formatValue(result.data, context)) || null;
  };
}

const formatText = defineFormatter(z.string(), (text) => text);
const formatName = defineFormatter(z.string(), (id, { entry }) =>
  entry.namesById.get(id),
);
const formatShift = defineFormatter(
  z.string(),
  (shiftId, { entry, getUserName }) => {
    const userId = entry.userIdsByShiftId.get(shiftId);
    return userId && getUserName(userId);
  },
);
const formatDate = defineFormatter(dateSchema, (date, { formatters }) =>
  formatters.formatDate(date),
);
const formatAmount = defineFormatter(
  z.int(),
  (amount, { formatters, currency }) =>
    currency && formatters.formatCurrency(amount, currency),
);
const formatPrice = defineFormatter(
  unitCostSchema,
  (price, { formatters, currency }) =>
    currency && formatters.formatUnitPrice(price, currency),
);
// A rejected entry can be in a unit that its product no longer has.
const formatQuantity = defineFormatter(
  computedQuantitySchema,
  (quantity, { formatters, entry }) =>
    formatters.formatQuantity(
      quantity,
      z.string().safeParse(entry.values.unit).data ?? entry.product?.unit,
    ),
);
const formatNumber = defineFormatter(
  computedQuantitySchema,
  (value, { formatters }) => formatters.formatQuantity(value),
);
const formatBoolean = defineFormatter(z.boolean(), (value, { t }) =>
  t(value ? 'values.yes' : 'values.no'),
);
const formatExpenseCategory = defineFormatter(
  z.enum(EXPENSE_CATEGORIES),
  (category, { t }) => t(`common:expenseCategories.${category}`),
);
const formatProductCategory = defineFormatter(
  z.enum(PRODUCT_CATEGORIES),
  (category, { t }) => t(`common:productCategories.${category}`),
);

/** Payload fields in display order. A field name means the same in every entity. */
export const FIELD_FORMATTERS = {
  name: formatText,
  productId: formatName,
  nozzleId: formatName,
  customerId: formatName,
  userId: defineFormatter(z.string(), (userId, { getUserName }) =>
    getUserName(userId),
  ),
  type: defineFormatter(z.enum(CASH_MOVEMENT_TYPES), (type, { t }) =>
    t(`common:cashMovementTypes.${type}`),
  ),
  category: (value, context) =>
    formatExpenseCategory(value, context) ??
    formatProductCategory(value, context),
  date: formatDate,
  amount: formatAmount,
  quantity: formatQuantity,
  closingCounted: (value, context) =>
    value === null
      ? context.t('common:difference.notCounted')
      : formatQuantity(value, context),
  dips: defineFormatter(
    z.array(z.object({ volume: z.string() })),
    (dips, context) =>
      dips.map(({ volume }) => formatQuantity(volume, context)).join(' + '),
  ),
  reading: formatNumber,
  boundary: defineFormatter(z.enum(METER_BOUNDARIES), (boundary, { t }) =>
    t(`common:meterBoundaries.${boundary}`),
  ),
  testReturnVolume: formatQuantity,
  meterModulus: formatNumber,
  replacedMeterReading: formatNumber,
  newMeterReading: formatNumber,
  initialReading: formatNumber,
  unitPrice: formatPrice,
  unitCost: formatPrice,
  unit: (value, context) =>
    context.entry.entity === 'product' ? formatText(value, context) : null,
  paymentMethod: defineFormatter(paymentMethodSchema, (method, { t }) =>
    t(`common:paymentMethods.${method}`),
  ),
  cashDeclared: formatAmount,
  cashCounted: formatAmount,
  creditLimit: formatAmount,
  openingDebt: defineFormatter(openingDebtSchema, ({ amount, date }, context) =>
    context.t('values.debt', {
      amount: formatAmount(amount, context),
      date: formatDate(date, context),
    }),
  ),
  deliveryNoteQuantity: formatQuantity,
  initialStock: formatQuantity,
  lowStockThreshold: formatQuantity,
  capacity: formatQuantity,
  calibrationTable: defineFormatter(
    z.array(z.unknown()).min(1),
    (rows, { t }) => t('values.rowCount', { count: rows.length }),
  ),
  effectiveDate: formatDate,
  effectiveTime: formatText,
  valuationDate: formatDate,
  currency: (value, context) =>
    context.entry.entity === 'station' ? formatText(value, context) : null,
  timezone: formatText,
  varianceTolerancePct: formatNumber,
  extraPaymentMethods: defineFormatter(
    z.array(paymentMethodSchema),
    (methods, { t }) =>
      methods.map((method) => t(`common:paymentMethods.${method}`)).join(', '),
  ),
  enabledFeatures: defineFormatter(
    z.array(z.enum(STATION_FEATURES)),
    (features, { t }) =>
      features
        .map((feature) => t(`common:stationFeatures.${feature}`))
        .join(', '),
  ),
  shiftId: formatShift,
  meterShiftId: formatShift,
  paidFromDrawer: formatBoolean,
  reference: formatText,
  note: formatText,
  reason: formatText,
  receiptPhotoId: defineFormatter(z.string(), (_photoId, { t }) =>
    t('values.attached'),
  ),
  archived: formatBoolean,
} satisfies Record<string, FieldFormatter>;

export type FieldName = keyof typeof FIELD_FORMATTERS;

export const FIELD_NAMES = Object.keys(FIELD_FORMATTERS) as FieldName[];
