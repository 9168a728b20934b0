import {
  getAmbiguousReadings,
  MAX_CALIBRATION_ROW_COUNT,
  MAX_TANK_HEIGHT,
} from '@forecount/domain';
import { Banner, SegmentedControl } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/formatting/useFormatters';

import type { HeightUnitName } from '../models/chartUnits';
import {
  MAX_CHART_BYTE_COUNT,
  type ChartChoices,
  type ChartResult,
} from '../models/parseTankChart';

const HEIGHT_UNIT_NAMES: HeightUnitName[] = ['mm', 'cm', 'm'];
const MAX_QUOTED_LENGTH = 40;

interface ChartFeedbackProps {
  result: ChartResult;
  unit: string;
  choices: ChartChoices;
  onChoicesChange: (choices: ChartChoices) => void;
}

/** Asks what the text leaves open, and shows why it was refused. */
export function ChartFeedback({
  result,
  unit,
  choices,
  onChoicesChange,
}: ChartFeedbackProps): ReactNode {
  const { t } = useTranslation('fuel');
  const { formatQuantity } = useFormatters();
  const { error, ambiguousText, isHeightUnitMissing } = result;
  const { groupedValue, decimalValue } = getAmbiguousReadings(
    ambiguousText ?? '0',
  );

  return (
    <>
      {isHeightUnitMissing && (
        <SegmentedControl
          label={t('chart.heightUnit')}
          options={HEIGHT_UNIT_NAMES.map((value) => ({ value, label: value }))}
          value={choices.heightUnit ?? 'cm'}
          onChange={(heightUnit) => onChoicesChange({ ...choices, heightUnit })}
        />
      )}
      {ambiguousText !== undefined && (
        <SegmentedControl
          label={t('chart.separatorRole', { text: ambiguousText })}
          options={[
            { value: 'grouping', label: groupedValue },
            { value: 'decimal', label: formatQuantity(decimalValue) },
          ]}
          value={choices.separatorRole ?? null}
          onChange={(separatorRole) =>
            onChoicesChange({ ...choices, separatorRole })
          }
        />
      )}
      {error && (
        <Banner
          tone={error.code === 'ambiguous_number' ? 'warning' : 'negative'}
          title={t(`chart.errors.${error.code}`, {
            rowNumber: error.details.rowNumber,
            otherRowNumber: error.details.otherRowNumber,
            cellText: error.details.cellText?.slice(0, MAX_QUOTED_LENGTH),
            unit,
            maxKilobytes: MAX_CHART_BYTE_COUNT / 1000,
            maxRowCount: formatQuantity(MAX_CALIBRATION_ROW_COUNT),
            maxHeight: formatQuantity(MAX_TANK_HEIGHT, 'cm'),
          })}
        />
      )}
    </>
  );
}
