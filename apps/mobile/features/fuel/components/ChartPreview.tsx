import type { CalibrationRow } from '@forecount/domain';
import {
  Banner,
  Column,
  KeyValueRow,
  Row,
  Text,
  useTheme,
} from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Polygon, Polyline } from 'react-native-svg';

import { useFormatters } from '@/formatting/useFormatters';

const SAMPLE_ROW_COUNT = 5;
const CURVE_POINT_COUNT = 60;
const CURVE_SIZE = 136;
/** A tank's rated capacity is usually a few percent below the top of its chart. */
const CAPACITY_TOLERANCE_RATIO = 0.15;

/** Returns up to sampleCount evenly spaced rows, the first and the last included. */
function sampleRows(
  rows: readonly CalibrationRow[],
  sampleCount: number,
): CalibrationRow[] {
  const step = (rows.length - 1) / (sampleCount - 1);
  const indexes = new Set(
    Array.from({ length: sampleCount }, (_, index) => Math.round(index * step)),
  );
  return rows.filter((_, index) => indexes.has(index));
}

interface ChartPreviewProps {
  calibrationTable: readonly CalibrationRow[];
  unit: string;
  capacity: string | undefined;
}

export function ChartPreview({
  calibrationTable,
  unit,
  capacity,
}: ChartPreviewProps): ReactNode {
  const { t } = useTranslation('fuel');
  const { colors } = useTheme();
  const { formatQuantity } = useFormatters();
  const firstRow = calibrationTable[0];
  const lastRow = calibrationTable.at(-1);
  if (!firstRow || !lastRow) {
    return null;
  }

  const maxHeight = Number(lastRow.height) || 1;
  const maxVolume = Number(lastRow.volume) || 1;
  const curvePoints = sampleRows(calibrationTable, CURVE_POINT_COUNT)
    .map(
      ({ height, volume }) =>
        `${(100 * Number(height)) / maxHeight},${100 - (100 * Number(volume)) / maxVolume}`,
    )
    .join(' ');
  const differsFromCapacity =
    capacity !== undefined &&
    Math.abs(maxVolume / Number(capacity) - 1) > CAPACITY_TOLERANCE_RATIO;

  return (
    <Column gap="md">
      <Text variant="smallStrong" aria-live="polite" tabular>
        {t('chart.summary', {
          rowCount: formatQuantity(calibrationTable.length),
          minHeight: formatQuantity(firstRow.height),
          maxHeight: formatQuantity(lastRow.height, 'cm'),
        })}
      </Text>
      <Row gap="xl">
        <Column aria-hidden>
          <Svg width={CURVE_SIZE} height={CURVE_SIZE} viewBox="-2 -2 104 104">
            <Polygon
              points={`${(100 * Number(firstRow.height)) / maxHeight},100 ${curvePoints} 100,100`}
              fill={colors.tint}
            />
            <Polyline
              points={curvePoints}
              fill="none"
              stroke={colors.accent}
              strokeWidth={2}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </Column>
        <Column flex={1} gap="xs">
          {sampleRows(calibrationTable, SAMPLE_ROW_COUNT).map(
            ({ height, volume }) => (
              <KeyValueRow
                key={height}
                label={formatQuantity(height, 'cm')}
                value={formatQuantity(volume, unit)}
              />
            ),
          )}
        </Column>
      </Row>
      {differsFromCapacity && (
        <Banner
          tone="warning"
          title={t('chart.capacityMismatch', {
            volume: formatQuantity(lastRow.volume, unit),
            capacity: formatQuantity(capacity, unit),
          })}
          message={t('chart.capacityMismatchMessage')}
        />
      )}
    </Column>
  );
}
