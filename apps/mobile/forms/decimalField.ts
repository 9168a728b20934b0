import {
  getAmbiguousReadings,
  parseDecimalInput,
  type DecimalInputError,
} from '@forecount/domain';
import Big from 'big.js';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { NumberFormatters } from '@/formatting/numberFormatters';

export interface FieldContext {
  t: TFunction;
  formatters: NumberFormatters;
  groupingSeparator: string;
}

export interface DecimalRules {
  /** Selects the wording of the messages. */
  kind: 'quantity' | 'amount' | 'price' | 'percentage';
  maxDecimals: number;
  /** Inclusive, in the unit that the user types. */
  max: string;
  allowZero: boolean;
}

function getMinimumMessage(
  { t }: FieldContext,
  { kind, allowZero }: DecimalRules,
): string {
  return allowZero
    ? t(`validation.zeroOrMore.${kind}`)
    : t(`validation.aboveZero.${kind}`);
}

function getParseErrorMessage(
  context: FieldContext,
  rules: DecimalRules,
  text: string,
  error: DecimalInputError,
): string {
  const { t, formatters } = context;
  switch (error) {
    case 'empty':
      return t(`validation.required.${rules.kind}`);
    case 'not_a_number':
      return t('validation.notANumber');
    case 'negative':
      return getMinimumMessage(context, rules);
    case 'too_many_decimals':
      return rules.maxDecimals === 0
        ? t('validation.wholeNumber')
        : t('validation.tooManyDecimals', { count: rules.maxDecimals });
    case 'ambiguous_separator': {
      const { groupedValue, decimalValue } = getAmbiguousReadings(text);
      return t('validation.ambiguousSeparator', {
        asInteger: groupedValue,
        asDecimal: formatters.formatDecimalInput(decimalValue),
      });
    }
  }
}

/**
 * Where the device groups digits with a space, people also write 20.000 for
 * twenty thousand. Money with cents keeps the dot as a decimal mark: 1.719 EUR.
 */
function getGroupingSeparator(
  { groupingSeparator, formatters }: FieldContext,
  { kind, maxDecimals }: DecimalRules,
  text: string,
): string {
  const usesDecimalComma = formatters.formatDecimalInput('0.5') === '0,5';
  const allowsDotGrouping = kind === 'quantity' || maxDecimals < 2;
  return text.includes('.') && usesDecimalComma && allowsDotGrouping
    ? '.'
    : groupingSeparator;
}

/** Turns typed text into a canonical decimal string. */
export function createDecimalField(
  context: FieldContext,
  rules: DecimalRules,
): z.ZodType<string, string> {
  const { t, formatters } = context;

  return z.string().transform((text, refinement) => {
    function rejectText(message: string): never {
      refinement.addIssue({ code: 'custom', message });
      return z.NEVER;
    }

    const result = parseDecimalInput(text, {
      maxDecimals: rules.maxDecimals,
      groupingSeparator: getGroupingSeparator(context, rules, text),
    });
    if ('error' in result) {
      return rejectText(
        getParseErrorMessage(context, rules, text, result.error),
      );
    }
    if (result.value === '0' && !rules.allowZero) {
      return rejectText(getMinimumMessage(context, rules));
    }
    if (Big(result.value).gt(rules.max)) {
      return rejectText(
        t('validation.tooLarge', { max: formatters.formatQuantity(rules.max) }),
      );
    }
    return result.value;
  });
}
