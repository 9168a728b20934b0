import {
  findNonMonotonicRowIndex,
  MAX_CALIBRATION_ROW_COUNT,
  MAX_TANK_HEIGHT,
  normalizeDecimal,
  QUANTITY_DECIMALS,
  QUANTITY_LIMIT,
  type CalibrationRow,
} from '@forecount/domain';
import Big from 'big.js';

import { ChartError } from './chartError';
import { detectChartLayout, type ChartColumn } from './chartLayout';
import {
  inferSeparatorRole,
  isAmbiguous,
  parseNumberCell,
  type ChartNumber,
  type SeparatorRole,
} from './chartNumbers';
import { readSourceRows, type SourceRow } from './chartRows';
import {
  findUnit,
  HEIGHT_UNITS,
  type ChartAxis,
  type ChartUnit,
  type HeightUnitName,
} from './chartUnits';

export const MAX_CHART_BYTE_COUNT = 500_000;

export interface ChartChoices {
  /** Applies when the text names no height unit. Defaults to centimetres. */
  heightUnit?: HeightUnitName;
  /** The user's answer to "ambiguous_number". */
  separatorRole?: SeparatorRole;
}

interface ChartOptions extends ChartChoices {
  /** Volumes are converted to this unit. */
  productUnit: string;
}

/** What the text leaves for the user to choose. */
interface ChartAmbiguities {
  isHeightUnitMissing?: boolean;
  /** An example, such as "9,400", of the numbers that need separatorRole. */
  ambiguousText?: string;
}

export type ChartResult = ChartAmbiguities &
  (
    | { calibrationTable: CalibrationRow[]; error?: never }
    | { calibrationTable?: never; error: ChartError }
  );

interface ParsedRow extends Record<ChartAxis, ChartNumber> {
  rowNumber: number;
}

interface NumberedRow extends CalibrationRow {
  rowNumber: number;
}

function parseCell(
  { cells, rowNumber }: SourceRow,
  column: ChartColumn,
  axis: ChartAxis,
): ChartNumber {
  const cellText = cells[column.index];
  if (!cellText) {
    throw new ChartError('missing_value', { rowNumber });
  }
  const number = parseNumberCell(cellText);
  if (!number || (number.unit && number.unit.axis !== axis)) {
    throw new ChartError('invalid_number', { rowNumber, cellText });
  }
  return { ...number, unit: number.unit ?? column.unit };
}

function parseRows(text: string): ParsedRow[] {
  if (text.length > MAX_CHART_BYTE_COUNT) {
    throw new ChartError('file_too_large');
  }
  if (text.includes('\0')) {
    throw new ChartError('not_text');
  }
  const { columns, valueRows } = detectChartLayout(readSourceRows(text));
  if (valueRows.length > MAX_CALIBRATION_ROW_COUNT) {
    throw new ChartError('too_many_rows');
  }
  return valueRows.map((row) => ({
    rowNumber: row.rowNumber,
    height: parseCell(row, columns.height, 'height'),
    volume: parseCell(row, columns.volume, 'volume'),
  }));
}

function convertUnit(
  value: string,
  sourceUnit: ChartUnit | undefined,
  targetUnit: ChartUnit | undefined,
): string {
  let convertedValue = Big(value);
  if (sourceUnit && sourceUnit !== targetUnit) {
    if (!sourceUnit.factor || !targetUnit?.factor) {
      throw new ChartError('unsupported_unit');
    }
    convertedValue = convertedValue
      .times(sourceUnit.factor)
      .div(targetUnit.factor);
  }
  return normalizeDecimal(convertedValue.round(QUANTITY_DECIMALS));
}

function convertRows(
  rows: readonly ParsedRow[],
  role: SeparatorRole,
  { productUnit, heightUnit = 'cm' }: ChartOptions,
): NumberedRow[] {
  const volumeUnit = findUnit(productUnit, 'volume');
  return rows.map(({ rowNumber, ...row }) => {
    const height = convertUnit(
      row.height.valueByRole[role],
      row.height.unit ?? HEIGHT_UNITS[heightUnit],
      HEIGHT_UNITS.cm,
    );
    const volume = convertUnit(
      row.volume.valueByRole[role],
      row.volume.unit,
      volumeUnit,
    );
    if (Number(height) > MAX_TANK_HEIGHT) {
      throw new ChartError('height_too_large', {
        rowNumber,
        cellText: row.height.numberText,
      });
    }
    if (Number(volume) >= QUANTITY_LIMIT) {
      throw new ChartError('volume_too_large', {
        rowNumber,
        cellText: row.volume.numberText,
      });
    }
    return { rowNumber, height, volume };
  });
}

function buildCalibrationTable(rows: readonly NumberedRow[]): CalibrationRow[] {
  const sortedRows = [...rows]
    .sort((first, second) => Number(first.height) - Number(second.height))
    .filter((row, index, allRows) => {
      const previousRow = allRows[index - 1];
      return (
        row.height !== previousRow?.height || row.volume !== previousRow.volume
      );
    });
  const invalidIndex = findNonMonotonicRowIndex(sortedRows);
  const invalidRow = sortedRows[invalidIndex];
  const previousRow = sortedRows[invalidIndex - 1];
  if (invalidRow && previousRow) {
    throw new ChartError(
      invalidRow.height === previousRow.height
        ? 'duplicate_height'
        : 'falling_volume',
      {
        rowNumber: invalidRow.rowNumber,
        otherRowNumber: previousRow.rowNumber,
      },
    );
  }
  if (sortedRows.length < 2) {
    throw new ChartError('too_few_rows');
  }
  return sortedRows.map(({ height, volume }) => ({ height, volume }));
}

/** Reads pasted cells or a CSV file into a table sorted by height in centimetres. */
export function parseTankChart(
  text: string,
  options: ChartOptions,
): ChartResult {
  const ambiguities: ChartAmbiguities = {};
  try {
    const rows = parseRows(text);
    const numbers = rows.flatMap(({ height, volume }) => [height, volume]);
    const ambiguousRow = rows.find(
      ({ height, volume }) => isAmbiguous(height) || isAmbiguous(volume),
    );
    const inferredRole = ambiguousRow ? inferSeparatorRole(numbers) : 'decimal';
    ambiguities.isHeightUnitMissing = rows.some(({ height }) => !height.unit);
    if (!inferredRole) {
      ambiguities.ambiguousText = numbers.find(isAmbiguous)?.numberText;
    }
    const role = inferredRole ?? options.separatorRole;
    if (!role) {
      throw new ChartError('ambiguous_number', {
        rowNumber: ambiguousRow?.rowNumber,
        cellText: ambiguities.ambiguousText,
      });
    }
    return {
      ...ambiguities,
      calibrationTable: buildCalibrationTable(convertRows(rows, role, options)),
    };
  } catch (error) {
    if (error instanceof ChartError) {
      return { ...ambiguities, error };
    }
    throw error;
  }
}
