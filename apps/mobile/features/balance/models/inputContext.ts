import type { TFunction } from 'i18next';

import type { NumberFormatters } from '@/formatting/numberFormatters';
import type { FieldSchema, FieldSchemas } from '@/forms/fieldSchemas';

export interface ParsedField<Value> {
  /** Null when the text is blank or invalid. */
  value: Value | null;
  error?: string;
}

type FieldParser<Value> = (text: string) => ParsedField<Value>;

/** What the step models need to turn records into texts, and texts into values or messages. */
export interface InputContext {
  t: TFunction<'balance'>;
  formatters: NumberFormatters;
  currency: string;
  /** Accepts blank text. */
  parseQuantity: FieldParser<string>;
  parseUnitPrice: FieldParser<string>;
  /** Accepts blank text and 0. */
  parseAmount: FieldParser<number>;
}

function createParser<Value>(
  schema: FieldSchema<Value | null>,
): FieldParser<Value> {
  return (text) => {
    const result = schema.safeParse(text);
    return {
      value: result.data ?? null,
      error: result.error?.issues[0]?.message,
    };
  };
}

export function createInputContext(
  t: TFunction<'balance'>,
  formatters: NumberFormatters,
  fields: FieldSchemas,
  currency: string,
): InputContext {
  return {
    t,
    formatters,
    currency,
    parseQuantity: createParser(fields.optional(fields.quantity())),
    parseUnitPrice: createParser(fields.unitPrice(currency)),
    parseAmount: createParser(
      fields.optional(fields.amount(currency, { allowZero: true })),
    ),
  };
}
