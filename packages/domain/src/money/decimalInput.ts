import { normalizeDecimal } from './decimals';

export type DecimalInputError =
  | 'empty'
  | 'not_a_number'
  | 'negative'
  | 'too_many_decimals'
  | 'ambiguous_separator';

export type DecimalInputResult =
  | { value: string }
  | { error: DecimalInputError };

export interface DecimalInputOptions {
  maxDecimals: number;
  /** The thousands separator of the device's locale. */
  groupingSeparator: string;
}

const MAX_TEXT_LENGTH = 64;
const DIGIT = /\p{Nd}/u;

/** Text such as "1,234", whose separator can be a decimal mark or grouping. */
const TWO_READINGS = /^[1-9]\d{0,2}([.,])\d{3}$/;

/** Digit groups of three, or Indian groups of two, joined by spaces. */
const GROUPED_INTEGER = /^[1-9](\d{0,2}( \d{3})+|\d?( \d{2})+ \d{3})$/;

/** Unicode encodes the digits of every script as a run from zero to nine. */
function convertToAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) {
    offset += 1;
  }
  return String(offset % 10);
}

function normalizeCharacters(text: string): string {
  return text
    .replace(/[\u061C\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g, '')
    .replace(/\p{Nd}/gu, convertToAsciiDigit)
    .replace(/[،，]/g, ',')
    .replace(/．/g, '.')
    .replace(/[−–－]/g, '-')
    .trim()
    .replace(/[\s'’٬]+/g, ' ');
}

function parseWithDecimalMark(
  text: string,
  decimalMark: string,
): string | null {
  const [integerPart = '', fractionPart = '', ...extraParts] =
    text.split(decimalMark);
  const separators = new Set(integerPart.replace(/\d/g, ''));
  const isIntegerValid =
    separators.size === 0 ||
    (separators.size === 1 &&
      GROUPED_INTEGER.test(integerPart.replace(/[.,]/g, ' ')));
  if (
    extraParts.length > 0 ||
    !isIntegerValid ||
    !/^\d*$/.test(fractionPart) ||
    !/\d/.test(text)
  ) {
    return null;
  }
  return normalizeDecimal(
    `0${integerPart.replace(/\D/g, '')}.${fractionPart}0`,
  );
}

function parseUnsignedText(
  text: string,
  { maxDecimals, groupingSeparator }: DecimalInputOptions,
): DecimalInputResult {
  const separator = TWO_READINGS.exec(text)?.[1];
  if (separator !== undefined) {
    const allowsThreeDecimals = maxDecimals >= 3;
    if (separator === groupingSeparator) {
      return allowsThreeDecimals
        ? { error: 'ambiguous_separator' }
        : { value: text.replace(separator, '') };
    }
    // Trailing zeros count here: reading "12.500" as 12.5 would be a guess.
    return allowsThreeDecimals
      ? { value: normalizeDecimal(text.replace(separator, '.')) }
      : { error: 'too_many_decimals' };
  }

  const value =
    parseWithDecimalMark(text, '.') ??
    parseWithDecimalMark(text, ',') ??
    parseWithDecimalMark(text, '٫');
  if (value === null) {
    return { error: 'not_a_number' };
  }
  const decimalCount = value.split('.')[1]?.length ?? 0;
  return decimalCount > maxDecimals
    ? { error: 'too_many_decimals' }
    : { value };
}

/** Parses a typed, non-negative number into a canonical decimal string. */
export function parseDecimalInput(
  text: string,
  options: DecimalInputOptions,
): DecimalInputResult {
  if (text.trim().length > MAX_TEXT_LENGTH) {
    return { error: 'not_a_number' };
  }
  const normalizedText = normalizeCharacters(text);
  if (normalizedText === '') {
    return { error: 'empty' };
  }
  const result = parseUnsignedText(
    normalizedText.replace(/^[+-] ?/, ''),
    options,
  );
  const isNumber = !('error' in result) || result.error !== 'not_a_number';
  return isNumber && normalizedText.startsWith('-')
    ? { error: 'negative' }
    : result;
}

/** Returns both values of a text that failed with "ambiguous_separator". */
export function getAmbiguousReadings(text: string): {
  groupedValue: string;
  decimalValue: string;
} {
  const digitGroups = normalizeCharacters(text).match(/\d+/g) ?? [];
  return {
    groupedValue: digitGroups.join(''),
    decimalValue: normalizeDecimal(digitGroups.join('.')),
  };
}
