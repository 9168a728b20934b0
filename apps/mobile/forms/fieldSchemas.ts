import {
  convertToMajorUnits,
  convertToMinorUnits,
  getCurrencyDecimals,
  isStorableText,
  MAX_AMOUNT,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  PERCENTAGE_DECIMALS,
  QUANTITY_DECIMALS,
  QUANTITY_LIMIT,
  UNIT_COST_DECIMALS,
  UNIT_PRICE_DECIMALS,
} from '@forecount/domain';
import Big from 'big.js';
import { z } from 'zod';

import {
  createDecimalField,
  type DecimalRules,
  type FieldContext,
} from './decimalField';

const MAX_QUANTITY = Big(QUANTITY_LIMIT)
  .minus(`1e-${QUANTITY_DECIMALS}`)
  .toFixed();

/** A schema whose input is the text of a form field. */
export type FieldSchema<Output> = z.ZodType<Output, string>;

interface ZeroOption {
  allowZero?: boolean;
}

export interface FieldSchemas {
  /** Accepts 0 unless allowZero is false. */
  quantity(options?: ZeroOption): FieldSchema<string>;
  /** Integer minor units. Refuses 0 unless allowZero is true. */
  amount(currency: string, options?: ZeroOption): FieldSchema<number>;
  /** Minor units, as a decimal string. */
  unitPrice(currency: string): FieldSchema<string>;
  /** Minor units, as a decimal string. */
  unitCost(currency: string): FieldSchema<string>;
  percentage(): FieldSchema<string>;
  name(requiredMessage?: string): FieldSchema<string>;
  /** As long as a name, and may be empty. */
  reference(): FieldSchema<string>;
  /** May be empty unless requiredMessage is given. */
  note(requiredMessage?: string): FieldSchema<string>;
  /** Turns blank text into null, and gives other text to schema. */
  optional<Output>(schema: FieldSchema<Output>): FieldSchema<Output | null>;
}

export function createFieldSchemas(context: FieldContext): FieldSchemas {
  const { t } = context;

  function createMoneyField(
    currency: string,
    extraDecimals: number,
    rules: Pick<DecimalRules, 'kind' | 'allowZero'> = {
      kind: 'price',
      allowZero: false,
    },
  ): FieldSchema<string> {
    return createDecimalField(context, {
      ...rules,
      maxDecimals: getCurrencyDecimals(currency) + extraDecimals,
      max: convertToMajorUnits(MAX_AMOUNT, currency),
    }).transform((majorUnits) => convertToMinorUnits(majorUnits, currency));
  }

  function createTextField(
    maxLength: number,
    requiredMessage?: string,
  ): FieldSchema<string> {
    const schema = z
      .string()
      .trim()
      .max(maxLength, t('validation.tooLong', { max: maxLength }))
      .refine(isStorableText, t('validation.invalidCharacters'));
    return requiredMessage ? schema.min(1, requiredMessage) : schema;
  }

  return {
    quantity: ({ allowZero = true } = {}) =>
      createDecimalField(context, {
        kind: 'quantity',
        maxDecimals: QUANTITY_DECIMALS,
        max: MAX_QUANTITY,
        allowZero,
      }),
    amount: (currency, { allowZero = false } = {}) =>
      createMoneyField(currency, 0, { kind: 'amount', allowZero }).transform(
        Number,
      ),
    unitPrice: (currency) => createMoneyField(currency, UNIT_PRICE_DECIMALS),
    unitCost: (currency) => createMoneyField(currency, UNIT_COST_DECIMALS),
    percentage: () =>
      createDecimalField(context, {
        kind: 'percentage',
        maxDecimals: PERCENTAGE_DECIMALS,
        max: '100',
        allowZero: true,
      }),
    name: (requiredMessage = t('validation.required.name')) =>
      createTextField(MAX_NAME_LENGTH, requiredMessage),
    reference: () => createTextField(MAX_NAME_LENGTH),
    note: (requiredMessage) =>
      createTextField(MAX_NOTE_LENGTH, requiredMessage),
    optional: (schema) =>
      z
        .string()
        .transform((text) => text.trim() || null)
        .pipe(schema.nullable()),
  };
}
