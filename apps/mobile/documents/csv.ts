import { convertToMajorUnits, getCurrencyDecimals } from '@forecount/domain';
import Papa from 'papaparse';

import type { Language } from '@/i18n/languages';

export const CSV_MIME_TYPE = 'text/csv';

/** Without it, Excel reads UTF-8 as the system code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';

const DIALECTS = {
  en: { delimiter: ',', decimalMark: '.' },
  fr: { delimiter: ';', decimalMark: ',' },
};

const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;

/** References that a spreadsheet would rewrite as a number or a date: 0042, 1E5, 3/12. */
const NUMERIC_CODE_PATTERN = /^(0\d+|\d{12,}|\d+[e/-]\d+)$/i;

/** A string is text or an ISO date, and null is an empty cell. */
export type CsvCell = string | null | { decimal: string };
export type CsvRow = readonly CsvCell[];

/** For a quantity, a percentage or a count. */
export function createNumberCell(value: string | number | null): CsvCell {
  return value === null ? null : { decimal: String(value) };
}

/** For an amount or a unit price. It has at least the currency's decimals. */
export function createAmountCell(
  minorUnits: string | number | null,
  currency: string,
): CsvCell {
  if (minorUnits === null) {
    return null;
  }
  const majorUnits = convertToMajorUnits(minorUnits, currency);
  const [integer = '', fraction = ''] = majorUnits.split('.');
  const paddedFraction = fraction.padEnd(getCurrencyDecimals(currency), '0');
  return { decimal: paddedFraction ? `${integer}.${paddedFraction}` : integer };
}

// Papa's escapeFormulae option would also turn negative amounts into text.
function formatCell(cell: CsvCell, decimalMark: string): string {
  if (cell === null) {
    return '';
  }
  if (typeof cell !== 'string') {
    return cell.decimal.replace('.', decimalMark);
  }
  return FORMULA_PATTERN.test(cell) || NUMERIC_CODE_PATTERN.test(cell)
    ? `'${cell}`
    : cell;
}

function formatRows(rows: readonly CsvRow[], language: Language): string {
  const { delimiter, decimalMark } = DIALECTS[language];
  const table = rows.map((row) =>
    row.map((cell) => formatCell(cell, decimalMark)),
  );
  const text = Papa.unparse(table, {
    delimiter,
    newline: LINE_BREAK,
    // LibreOffice also splits a comma-separated file on these by default.
    quotes: (value: string) => /[;\t]/.test(value),
  });
  return text + LINE_BREAK;
}

/** Yields the header, then one chunk per batch, for shareTextFile. Pass [rows] for one batch. */
export async function* writeCsv(
  language: Language,
  header: readonly string[],
  rowBatches: Iterable<readonly CsvRow[]> | AsyncIterable<readonly CsvRow[]>,
): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK + formatRows([header], language);
  for await (const rows of rowBatches) {
    if (rows.length > 0) {
      yield formatRows(rows, language);
    }
  }
}
