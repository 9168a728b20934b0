import {
  convertToMajorUnits,
  getCurrencyDecimals,
  normalizeDecimal,
} from '@forecount/domain';
import Big from 'big.js';

import type { Language } from '@/i18n/languages';

import { formatUnit } from './unitFormatter';

// Numbers are formatted from decimal strings, because Intl.NumberFormat on
// Hermes takes only binary floats and has no compact notation on iOS.

const NO_BREAK_SPACE = '\u00A0';
const NARROW_NO_BREAK_SPACE = '\u202F';

/** A longer unit is a word, which may wrap below its price. */
const MAX_UNIT_SYMBOL_LENGTH = 2;

/** After four digits a separator can only be a decimal mark, whatever the field and the device. */
const UNGROUPED_NUMBER = /^([1-9]\d{3,})(?:[.,](\d*))?$/;

const SYMBOLS = {
  en: {
    decimal: '.',
    grouping: ',',
    percent: '%',
    magnitudes: ['', 'k', 'M', 'B', 'T'],
  },
  fr: {
    decimal: ',',
    grouping: NARROW_NO_BREAK_SPACE,
    percent: `${NARROW_NO_BREAK_SPACE}%`,
    magnitudes: ['', 'k', 'M', 'Md', 'Bn'],
  },
};

/** Amounts and unit prices are in minor units. */
export interface NumberFormatters {
  /** 1,270.00 */
  formatAmount: (amount: number, currency: string) => string;
  /** 1,270.00 MAD */
  formatCurrency: (amount: number, currency: string) => string;
  /** 60k, for a chart axis. */
  formatCompactAmount: (amount: number, currency: string) => string;
  /** 1.319 */
  formatPrice: (unitPrice: string, currency: string) => string;
  /** 1.319 EUR, or 1.319 EUR / L. */
  formatUnitPrice: (
    unitPrice: string,
    currency: string,
    unit?: string,
  ) => string;
  /** 2,140.5, 2,140.5 L or 4 cans. */
  formatQuantity: (quantity: string | number, unit?: string) => string;
  /** cans, for a unit that is displayed apart from its quantity. */
  formatUnit: (quantity: string | number, unit: string) => string;
  /** 0.5%, with at most two decimals. */
  formatPercent: (percentage: string | number) => string;
  /** +5.8%, with at most one decimal. */
  formatPercentChange: (percentage: string | number) => string;
  /** 1,250,000 for the typed text 1250000. Any other form of text is returned as typed. */
  formatTypedNumber: (text: string) => string;
  /** Initial text of a quantity or percentage field. It parses back to value. */
  formatDecimalInput: (value: string | null | undefined) => string;
  /** Initial text of an amount, price or cost field. It parses back to minorUnits. */
  formatCurrencyInput: (
    minorUnits: string | number | null | undefined,
    currency: string,
  ) => string;
}

function splitDecimal(value: Big.BigSource, minDecimals: number): string[] {
  const [integer = '', fraction = ''] = normalizeDecimal(value).split('.');
  return [integer, fraction.padEnd(minDecimals, '0')].filter(Boolean);
}

export function createNumberFormatters(
  language: Language,
  deviceGroupingSeparator: string,
): NumberFormatters {
  const symbols = SYMBOLS[language];
  // "1,234" would not parse back on a device that groups with a comma.
  const otherDecimalMark = symbols.decimal === '.' ? ',' : '.';
  const inputDecimalMark =
    symbols.decimal === deviceGroupingSeparator
      ? otherDecimalMark
      : symbols.decimal;

  function formatDecimal(value: Big.BigSource, minDecimals = 0): string {
    const [integer = '', ...fraction] = splitDecimal(value, minDecimals);
    const groupedInteger = integer
      .replace(/\B(?=(\d{3})+$)/g, symbols.grouping)
      .replace('-', '−');
    return [groupedInteger, ...fraction].join(symbols.decimal);
  }

  function formatAmount(minorUnits: number | string, currency: string): string {
    return formatDecimal(
      convertToMajorUnits(minorUnits, currency),
      getCurrencyDecimals(currency),
    );
  }

  function formatCurrency(
    minorUnits: number | string,
    currency: string,
  ): string {
    return formatAmount(minorUnits, currency) + NO_BREAK_SPACE + currency;
  }

  return {
    formatAmount,
    formatCurrency,
    formatPrice: formatAmount,
    formatCompactAmount(amount, currency) {
      const value = Big(convertToMajorUnits(amount, currency)).prec(3);
      const magnitude = Math.min(
        Math.max(Math.floor(value.e / 3), 0),
        symbols.magnitudes.length - 1,
      );
      return (
        formatDecimal(value.div(1000 ** magnitude)) +
        symbols.magnitudes[magnitude]
      );
    },
    formatUnitPrice(unitPrice, currency, unit) {
      const price = formatCurrency(unitPrice, currency);
      if (!unit) {
        return price;
      }
      const space = unit.length > MAX_UNIT_SYMBOL_LENGTH ? ' ' : NO_BREAK_SPACE;
      return `${price}${space}/${NO_BREAK_SPACE}${unit}`;
    },
    formatQuantity: (quantity, unit) =>
      formatDecimal(quantity) +
      (unit ? NO_BREAK_SPACE + formatUnit(quantity, unit, language) : ''),
    formatUnit: (quantity, unit) => formatUnit(quantity, unit, language),
    formatPercent: (percentage) =>
      formatDecimal(Big(percentage).round(2)) + symbols.percent,
    formatPercentChange(percentage) {
      const value = Big(percentage).round(1);
      return (value.gt(0) ? '+' : '') + formatDecimal(value) + symbols.percent;
    },
    formatTypedNumber(text) {
      const [, integer, fraction = ''] =
        UNGROUPED_NUMBER.exec(text.trim()) ?? [];
      return integer
        ? formatDecimal(`${integer}.${fraction}0`, fraction.length)
        : text;
    },
    formatDecimalInput: (value) =>
      value ? splitDecimal(value, 0).join(inputDecimalMark) : '',
    formatCurrencyInput(minorUnits, currency) {
      if (minorUnits === null || minorUnits === undefined) {
        return '';
      }
      return splitDecimal(
        convertToMajorUnits(minorUnits, currency),
        getCurrencyDecimals(currency),
      ).join(inputDecimalMark);
    },
  };
}
