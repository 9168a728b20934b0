import { MAX_CALIBRATION_ROW_COUNT } from '@forecount/domain';
import Papa from 'papaparse';

import { ChartError } from './chartError';
import { isNumberCell } from './chartNumbers';
import { findNamedAxis } from './chartUnits';

// In order of preference: a comma or a space can also be part of a number.
const DELIMITERS = ['\t', ';', '|', ',', ' '];
const SAMPLE_ROW_COUNT = 100;
/** Allows a header that repeats on each printed page. */
const MAX_SOURCE_ROW_COUNT = 2 * MAX_CALIBRATION_ROW_COUNT;

export interface SourceRow {
  rowNumber: number;
  cells: string[];
}

export function isDataRow({ cells }: SourceRow): boolean {
  return cells.filter(isNumberCell).length >= 2;
}

/** Splits text copied from a PDF before each number and column name, so units stay in their cell. */
function convertSpacesToTabs(text: string): string {
  return text
    .replace(/[^\S\n]+/g, ' ')
    .replace(/^ /gm, '')
    .replace(/ (\S+)/g, (spacedWord, word: string) =>
      /^\d/.test(word) || findNamedAxis(word) ? `\t${word}` : spacedWord,
    );
}

function splitRows(
  text: string,
  delimiter: string,
  preview = 0,
): Papa.ParseResult<string[]> {
  if (delimiter === ' ') {
    return splitRows(convertSpacesToTabs(text), '\t', preview);
  }
  return Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    preview,
    transform: (cell) => cell.trim(),
  });
}

function listFilledRows({ data }: Papa.ParseResult<string[]>): SourceRow[] {
  return data.flatMap((cells, index) =>
    cells.some(Boolean) ? [{ rowNumber: index + 1, cells }] : [],
  );
}

/** Papa Parse's own detection picks the comma in files with a title row and decimal commas. */
function detectDelimiter(text: string): string | undefined {
  const dataRowCounts = DELIMITERS.map(
    (delimiter) =>
      listFilledRows(splitRows(text, delimiter, SAMPLE_ROW_COUNT)).filter(
        isDataRow,
      ).length,
  );
  const maxCount = Math.max(...dataRowCounts);
  return DELIMITERS[dataRowCounts.findIndex((count) => count > maxCount / 2)];
}

/** Returns the rows that are not blank, with trimmed cells. */
export function readSourceRows(fileText: string): SourceRow[] {
  const text = fileText
    .replace(/\r\n?/g, '\n')
    .replace(/[\u200B-\u200F\uFEFF]/g, '')
    // A file in a legacy encoding loses the no-break space that groups thousands.
    .replace(/(\d)\uFFFD(?=\d{3})/g, '$1 ');
  const delimiter = detectDelimiter(text);
  if (delimiter === undefined) {
    throw new ChartError('too_few_rows');
  }
  const result = splitRows(text, delimiter);
  const quoteError = result.errors.find(({ type }) => type === 'Quotes');
  if (quoteError) {
    throw new ChartError('unclosed_quote', {
      rowNumber: (quoteError.row ?? 0) + 1,
    });
  }
  const rows = listFilledRows(result);
  if (rows.length > MAX_SOURCE_ROW_COUNT) {
    throw new ChartError('too_many_rows');
  }
  return rows;
}
