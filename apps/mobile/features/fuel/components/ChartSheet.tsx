import {
  buildCylinderCalibrationTable,
  MAX_TANK_HEIGHT,
  MAX_TANK_LENGTH,
  MIN_TANK_DIMENSION,
  type CalibrationRow,
} from '@forecount/domain';
import {
  Banner,
  FormSheet,
  Grid,
  SegmentedControl,
  Text,
  useAppForm,
} from '@forecount/ui';
import { useSelector } from '@tanstack/react-form';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/formatting/useFormatters';
import type { FieldSchema } from '@/forms/fieldSchemas';
import { useFieldSchemas } from '@/forms/useFieldSchemas';

import { findUnit } from '../models/chartUnits';
import {
  parseTankChart,
  type ChartChoices,
  type ChartResult,
} from '../models/parseTankChart';
import { ChartFeedback } from './ChartFeedback';
import { ChartFilePicker, EMPTY_CHART_FILE } from './ChartFilePicker';
import { ChartPreview } from './ChartPreview';

const CHART_SOURCES = ['paste', 'file', 'cylinder'] as const;
type ChartSource = (typeof CHART_SOURCES)[number];

const DEFAULT_VALUES = {
  pastedText: '',
  file: EMPTY_CHART_FILE,
  diameter: '',
  length: '',
};

interface ChartSheetProps {
  unit: string;
  capacity: string | undefined;
  onApply: (calibrationTable: CalibrationRow[]) => void;
  onClose: () => void;
}

export function ChartSheet({
  unit,
  capacity,
  onApply,
  onClose,
}: ChartSheetProps): ReactNode {
  const { t } = useTranslation('fuel');
  const { formatQuantity } = useFormatters();
  const fields = useFieldSchemas();
  const [source, setSource] = useState<ChartSource>('paste');
  const [choices, setChoices] = useState<ChartChoices>({});
  const litresPerUnit = findUnit(unit, 'volume')?.factor;

  function createDimensionSchema(max: number): FieldSchema<string> {
    return fields.quantity().refine(
      (value) => Number(value) >= MIN_TANK_DIMENSION && Number(value) <= max,
      t('chart.dimensionRange', {
        min: MIN_TANK_DIMENSION,
        max: formatQuantity(max),
      }),
    );
  }
  const diameterSchema = createDimensionSchema(MAX_TANK_HEIGHT);
  const lengthSchema = createDimensionSchema(MAX_TANK_LENGTH);

  /** Returns null while the selected source has no complete input. */
  function readChart(values: typeof DEFAULT_VALUES): ChartResult | null {
    const options = { ...choices, productUnit: unit };
    if (source === 'paste') {
      return values.pastedText.trim()
        ? parseTankChart(values.pastedText, options)
        : null;
    }
    if (source === 'file') {
      return values.file.name
        ? parseTankChart(values.file.text, options)
        : null;
    }
    const diameter = diameterSchema.safeParse(values.diameter).data;
    const length = lengthSchema.safeParse(values.length).data;
    return diameter && length && litresPerUnit
      ? {
          calibrationTable: buildCylinderCalibrationTable(
            { diameter, length },
            litresPerUnit,
          ),
        }
      : null;
  }

  const form = useAppForm({
    defaultValues: DEFAULT_VALUES,
    onSubmit: ({ value }) => {
      const calibrationTable = readChart(value)?.calibrationTable;
      if (calibrationTable) {
        onApply(calibrationTable);
        onClose();
      }
    },
  });
  const values = useSelector(form.store, (state) => state.values);
  const showsErrors = useSelector(
    form.store,
    (state) => state.submissionAttempts > 0,
  );
  const result = readChart(values);

  function getDimensionError(
    schema: FieldSchema<string>,
    text: string,
  ): string | undefined {
    return showsErrors
      ? schema.safeParse(text).error?.issues[0]?.message
      : undefined;
  }

  return (
    <FormSheet
      form={form}
      title={t('chart.title')}
      submitLabel={t('chart.use')}
      submitDisabled={
        source === 'cylinder' ? !litresPerUnit : !result?.calibrationTable
      }
      onClose={onClose}
    >
      <SegmentedControl
        hideLabel
        label={t('chart.source')}
        options={CHART_SOURCES.map((value) => ({
          value,
          label: t(`chart.sources.${value}`),
        }))}
        value={source}
        onChange={setSource}
      />
      {source === 'paste' && (
        <form.AppField name="pastedText">
          {(field) => (
            <field.TextField
              multiline
              label={t('chart.text')}
              hint={t('chart.textHint', { unit })}
              placeholder={'120; 9400\n125; 9900'}
              autoCapitalize="none"
              autoCorrect={false}
            />
          )}
        </form.AppField>
      )}
      {source === 'file' && (
        <ChartFilePicker
          fileName={values.file.name}
          unit={unit}
          onChange={(file) => {
            form.setFieldValue('file', file);
            setChoices({});
          }}
        />
      )}
      {source === 'cylinder' && (
        <>
          <Grid minColumnWidth={140}>
            <form.AppField name="diameter">
              {(field) => (
                <field.NumberField
                  label={t('chart.diameter')}
                  unit="cm"
                  error={getDimensionError(diameterSchema, values.diameter)}
                />
              )}
            </form.AppField>
            <form.AppField name="length">
              {(field) => (
                <field.NumberField
                  label={t('chart.length')}
                  unit="cm"
                  error={getDimensionError(lengthSchema, values.length)}
                  returnKeyType="done"
                />
              )}
            </form.AppField>
          </Grid>
          <Text variant="small" tone="secondary">
            {t('chart.cylinderHint')}
          </Text>
          {!litresPerUnit && (
            <Banner tone="warning" title={t('chart.cylinderUnit', { unit })} />
          )}
        </>
      )}
      {result && (
        <ChartFeedback
          result={result}
          unit={unit}
          choices={choices}
          onChoicesChange={setChoices}
        />
      )}
      {result?.calibrationTable && (
        <ChartPreview
          calibrationTable={result.calibrationTable}
          unit={unit}
          capacity={capacity}
        />
      )}
    </FormSheet>
  );
}
