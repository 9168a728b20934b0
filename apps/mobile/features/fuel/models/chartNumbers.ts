import {
  getAmbiguousReadings,
  normalizeDecimal,
  parseDecimalInput,
} from '@forecount/domain';

import { listUnits, type ChartUnit } from './chartUnits';

/** What the separator in a number such as "9,400" means. */
export type SeparatorRole = 'grouping' | 'decimal';

/** Spreadsheets save computed cells with up to 17 significant digits. */
const MAX_CELL_DECIMALS = 20;
const MAX_CELL_LENGTH = 64;
const NUMBER_WITH_SUFFIX = /^([+.,]?\p{Nd}[\p{Nd}\s.,'’٫٬]*)(\p{L}\S*)?$/u;
const SCIENTIFIC_NUMBER = /^\d([.,]\d{1,20})?e[+-]?\d{1,2}$/i;

interface NumberCellParts {
  numberText: string;
  unit: ChartUnit | undefined;
}

export interface ChartNumber extends NumberCellParts {
  /** The two values are equal unless the text is ambiguous. */
  valueByRole: Record<SeparatorRole, string>;
}

/** Splits "9 400 L" into its number and unit. Returns null for any other kind of cell. */
function splitNumberCell(cell: string): NumberCellParts | null {
  const match = cell.length <= MAX_CELL_LENGTH && NUMBER_WITH_SUFFIX.exec(cell);
  if (!match) {
    return null;
  }
  const [, numberText = '', suffix] = match;
  if (suffix === undefined) {
    return { numberText, unit: undefined };
  }
  const unit = listUnits(suffix)[0];
  return unit ? { numberText: numberText.trim(), unit } : null;
}

export function isNumberCell(cell: string): boolean {
  return SCIENTIFIC_NUMBER.test(cell) || splitNumberCell(cell) !== null;
}

export function parseNumberCell(cell: string): ChartNumber | null {
  if (SCIENTIFIC_NUMBER.test(cell)) {
    const value = normalizeDecimal(cell.replace(',', '.'));
    return {
      numberText: cell,
      unit: undefined,
      valueByRole: { grouping: value, decimal: value },
    };
  }
  const parts = splitNumberCell(cell);
  if (!parts) {
    return null;
  }
  // The file's locale is unknown, so whichever separator it uses can be grouping.
  const result = parseDecimalInput(parts.numberText, {
    maxDecimals: MAX_CELL_DECIMALS,
    groupingSeparator: parts.numberText.includes(',') ? ',' : '.',
  });
  if ('value' in result) {
    return {
      ...parts,
      valueByRole: { grouping: result.value, decimal: result.value },
    };
  }
  if (result.error !== 'ambiguous_separator') {
    return null;
  }
  const { groupedValue, decimalValue } = getAmbiguousReadings(parts.numberText);
  return {
    ...parts,
    valueByRole: { grouping: groupedValue, decimal: decimalValue },
  };
}

export function isAmbiguous({ valueByRole }: ChartNumber): boolean {
  return valueByRole.grouping !== valueByRole.decimal;
}

function findLastSeparator({ numberText }: ChartNumber): string | undefined {
  return numberText.match(/[.,]/g)?.at(-1);
}

/** Infers the role from unambiguous numbers, such as "12,5". Undefined when they do not prove it. */
export function inferSeparatorRole(
  numbers: readonly ChartNumber[],
): SeparatorRole | undefined {
  const ambiguousSeparators = new Set(
    numbers.filter(isAmbiguous).map(findLastSeparator),
  );
  const decimalMarks = new Set(
    numbers
      .filter((number) => !isAmbiguous(number))
      .flatMap((number) => {
        const separator = findLastSeparator(number);
        // A repeated separator, as in "1,250,000", is grouping.
        return separator && number.numberText.split(separator).length === 2
          ? [separator]
          : [];
      }),
  );
  const [decimalMark] = decimalMarks;
  if (decimalMarks.size !== 1 || ambiguousSeparators.size !== 1) {
    return undefined;
  }
  return ambiguousSeparators.has(decimalMark) ? 'decimal' : 'grouping';
}
