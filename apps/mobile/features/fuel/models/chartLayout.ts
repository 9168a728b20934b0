import { ChartError } from './chartError';
import { isNumberCell } from './chartNumbers';
import { isDataRow, type SourceRow } from './chartRows';
import {
  CHART_AXES,
  findNamedAxis,
  findUnit,
  listUnits,
  type ChartAxis,
  type ChartUnit,
} from './chartUnits';

const MAX_HEADER_ROW_COUNT = 5;

export interface ChartColumn {
  index: number;
  /** The unit that the header names. */
  unit: ChartUnit | undefined;
}

export interface ChartLayout {
  columns: Record<ChartAxis, ChartColumn>;
  /** The rows that must hold a height and a volume. */
  valueRows: SourceRow[];
}

function listIndexes(
  cells: readonly string[],
  isMatch: (cell: string) => boolean,
): number[] {
  return cells.flatMap((cell, index) => (isMatch(cell) ? [index] : []));
}

/** A name outranks a unit, so that "Ullage (L)" is ignored beside "Volume (L)". */
function listAxisIndexes(cells: readonly string[], axis: ChartAxis): number[] {
  const namedIndexes = listIndexes(
    cells,
    (cell) => findNamedAxis(cell) === axis,
  );
  return namedIndexes.length > 0
    ? namedIndexes
    : listIndexes(
        cells,
        (cell) => !findNamedAxis(cell) && findUnit(cell, axis) !== undefined,
      );
}

function isHeaderRow({ cells }: SourceRow): boolean {
  return (
    cells.filter(Boolean).length >= 2 &&
    !cells.some(isNumberCell) &&
    CHART_AXES.some((axis) => listAxisIndexes(cells, axis).length > 0)
  );
}

/** Skips a title such as "Tank;1;Capacity;30000" that is above the header. */
function findFirstDataRow(rows: readonly SourceRow[]): SourceRow | undefined {
  const numericRowIndex = rows.findIndex(
    (row) => isDataRow(row) && row.cells.filter(Boolean).every(isNumberCell),
  );
  const leadingRows =
    numericRowIndex === -1 ? rows : rows.slice(0, numericRowIndex);
  return rows.slice(leadingRows.findIndex(isHeaderRow) + 1).find(isDataRow);
}

function findHeaderUnit(
  header: SourceRow | undefined,
  columnIndex: number,
  axis: ChartAxis,
): ChartUnit | undefined {
  const [unit, ...otherUnits] = listUnits(header?.cells[columnIndex] ?? '');
  if (otherUnits.length > 0 || (unit && unit.axis !== axis)) {
    throw new ChartError('ambiguous_unit', {
      rowNumber: header?.rowNumber,
      cellText: header?.cells[columnIndex],
    });
  }
  return unit;
}

function findColumns(
  header: SourceRow | undefined,
  firstDataRow: SourceRow,
): ChartLayout['columns'] {
  // Without a header, cells such as "120 cm" can still name the columns.
  const { cells, rowNumber } = header ?? firstDataRow;
  const heightIndexes = listAxisIndexes(cells, 'height');
  const volumeIndexes = listAxisIndexes(cells, 'volume');
  const unnamedIndexes =
    heightIndexes.length > 0 && volumeIndexes.length > 0
      ? []
      : listIndexes(firstDataRow.cells, isNumberCell).filter(
          (index) =>
            !heightIndexes.includes(index) && !volumeIndexes.includes(index),
        );
  const heightIndex = heightIndexes[0] ?? unnamedIndexes[0];
  const volumeIndex = volumeIndexes[0] ?? unnamedIndexes.at(-1);
  const columnCount =
    heightIndexes.length + volumeIndexes.length + unnamedIndexes.length;
  if (
    heightIndex === undefined ||
    volumeIndex === undefined ||
    heightIndex === volumeIndex ||
    columnCount !== 2
  ) {
    throw new ChartError('unknown_columns', { rowNumber });
  }
  return {
    height: {
      index: heightIndex,
      unit: findHeaderUnit(header, heightIndex, 'height'),
    },
    volume: {
      index: volumeIndex,
      unit: findHeaderUnit(header, volumeIndex, 'volume'),
    },
  };
}

/** False for a number and for a mistyped one such as "12O", which must be reported. */
function isLabelCell(cell = ''): boolean {
  return (
    !isNumberCell(cell) && (!/\p{Nd}/u.test(cell) || /\p{L}{3}|m3/u.test(cell))
  );
}

/** An unquoted "9,400" in a comma-separated row adds a cell, and would be read as 9. */
function assertNoExtraValue(
  rows: readonly SourceRow[],
  columnCount: number,
): void {
  const row = rows.find(({ cells }) =>
    cells.slice(columnCount).some(isNumberCell),
  );
  if (row) {
    throw new ChartError('extra_value', { rowNumber: row.rowNumber });
  }
}

/** Joins the row of column names with the rows of units below it. */
function findHeader(leadingRows: readonly SourceRow[]): SourceRow | undefined {
  const headerRows = leadingRows.filter(isHeaderRow);
  const nameRow =
    headerRows.filter(({ cells }) => cells.some(findNamedAxis)).at(-1) ??
    headerRows.at(-1);
  if (!nameRow) {
    return undefined;
  }
  const labelRows = leadingRows
    .slice(leadingRows.indexOf(nameRow))
    .slice(0, MAX_HEADER_ROW_COUNT)
    .filter(({ cells }) => !cells.some(isNumberCell));
  return {
    rowNumber: (labelRows.at(-1) ?? nameRow).rowNumber,
    cells: nameRow.cells.map((_, index) =>
      labelRows
        .map(({ cells }) => cells[index])
        .join(' ')
        .trim(),
    ),
  };
}

function isTotalRow({ cells }: SourceRow): boolean {
  return /\b(total|totals|totaux|subtotal|sum|somme)\b/i.test(
    cells.find(Boolean) ?? '',
  );
}

/** Finds the two columns, and drops titles, repeated headers, totals and notes. */
export function detectChartLayout(
  sourceRows: readonly SourceRow[],
): ChartLayout {
  const rows = sourceRows.filter((row) => !isTotalRow(row) || isHeaderRow(row));
  const firstDataRow = findFirstDataRow(rows);
  if (!firstDataRow) {
    throw new ChartError('too_few_rows');
  }
  const header = findHeader(rows.slice(0, rows.indexOf(firstDataRow)));
  const columns = findColumns(header, firstDataRow);

  const valueRows = rows.filter(({ cells, rowNumber }) => {
    const hasHeight = !isLabelCell(cells[columns.height.index]);
    const hasVolume = !isLabelCell(cells[columns.volume.index]);
    if (header) {
      return rowNumber > header.rowNumber && (hasHeight || hasVolume);
    }
    // A leading row such as "Capacity;30000" is a title.
    return hasHeight || (hasVolume && rowNumber > firstDataRow.rowNumber);
  });
  const filledIndexes = listIndexes((header ?? firstDataRow).cells, Boolean);
  assertNoExtraValue(
    valueRows,
    Math.max(
      filledIndexes.at(-1) ?? 0,
      columns.height.index,
      columns.volume.index,
    ) + 1,
  );
  return { columns, valueRows };
}
