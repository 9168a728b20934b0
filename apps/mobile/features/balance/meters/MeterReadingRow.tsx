import {
  Column,
  Row,
  TableRow,
  Text,
  type FocusOrder,
  type TableColumn,
} from '@forecount/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QuantityInput } from '../components/numberInputs';
import { RowHeading } from '../components/RowHeading';
import { useDraft, useShowsErrors } from '../draft/useDraft';
import { useStepLayout } from '../hooks/useStepLayout';
import { useWizard } from '../hooks/useWizard';
import { MeterNotes } from './MeterNotes';
import type { NozzleGroup } from './meterRows';
import type { ParsedReading } from './parseReadings';

export function useMeterColumns(): TableColumn[] {
  const { t } = useTranslation('balance');
  return [
    { key: 'nozzle', title: t('meters.nozzle'), stretch: true },
    { key: 'opening', title: t('meters.opening'), width: 108, align: 'right' },
    {
      key: 'reading',
      title: t('meters.closing'),
      width: 156,
      align: 'right',
      stretch: true,
    },
    {
      key: 'testReturn',
      title: t('meters.testReturn'),
      width: 100,
      align: 'right',
      stretch: true,
    },
    { key: 'amount', title: t('columns.amount'), width: 116, align: 'right' },
  ];
}

interface MeterReadingRowProps {
  group: NozzleGroup;
  reading: ParsedReading;
  focusOrder: FocusOrder;
}

export function MeterReadingRow({
  group: { nozzle, product },
  reading,
  focusOrder,
}: MeterReadingRowProps): ReactNode {
  const { isShiftReadOnly, inputContext } = useWizard();
  const { t, formatters, currency } = inputContext;
  const { hasTable } = useStepLayout();
  const columns = useMeterColumns();
  const { updateRow } = useDraft();
  const wasSubmitted = useShowsErrors();
  const [isFocused, setIsFocused] = useState(false);

  const { row, values } = reading;
  const { name } = nozzle;
  const time = row.priceChangeTime;
  // A half-typed reading is always below its opening, so that error waits for the next field.
  const showsErrors =
    wasSubmitted || (reading.isBelowOpening === true && !isFocused);
  const errors = showsErrors ? reading.errors : {};
  const rowName =
    time === null ? name : t('meters.priceChangeName', { name, time });
  const price = formatters.formatUnitPrice(
    reading.unitPrice,
    currency,
    product.unit,
  );
  const openingText = formatters.formatQuantity(reading.openingReading);
  const inputProps = {
    hideLabel: true,
    hideError: true,
    disabled: isShiftReadOnly,
  };

  const headingProps = {
    category: product.category,
    title: rowName,
    caption:
      time === null
        ? `${product.name} · ${price}`
        : t('meters.beforePriceChange', { price }),
  };
  const readingInput = (
    <QuantityInput
      {...inputProps}
      {...focusOrder.getFocusProps(row.id)}
      label={t('meters.readingLabel', { name: rowName })}
      value={values.reading}
      error={errors.reading}
      onChange={(text) => updateRow(row, { reading: text })}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
    />
  );
  const testReturnInput = (
    <QuantityInput
      {...inputProps}
      muted
      label={t('meters.testReturnLabel', { name: rowName })}
      unit={product.unit}
      value={values.testReturnVolume}
      error={errors.testReturnVolume}
      onChange={(testReturnVolume) => updateRow(row, { testReturnVolume })}
    />
  );
  const result = reading.fields && (
    <Column align="flex-end">
      <Text variant="bodyStrong" align="right" tabular>
        {formatters.formatAmount(reading.amount, currency)}
      </Text>
      <Text variant="small" tone="secondary" align="right" tabular>
        {formatters.formatQuantity(reading.volume, product.unit)}
      </Text>
    </Column>
  );
  const notes = <MeterNotes reading={reading} showsErrors={showsErrors} />;

  if (hasTable) {
    return (
      <TableRow
        columns={columns}
        cells={{
          nozzle: <RowHeading {...headingProps} />,
          opening: openingText,
          reading: readingInput,
          testReturn: testReturnInput,
          amount: result,
        }}
      >
        {notes}
      </TableRow>
    );
  }
  return (
    <>
      <RowHeading {...headingProps} trailing={result} />
      <Row gap="md" align="flex-end">
        <Column flex={3} gap="xs">
          <Text variant="smallMedium" tone="secondary" tabular>
            {t('meters.readingFrom', { reading: openingText })}
          </Text>
          {readingInput}
        </Column>
        <Column flex={2} gap="xs">
          <Text variant="smallMedium" tone="secondary">
            {t('meters.testReturn')}
          </Text>
          {testReturnInput}
        </Column>
      </Row>
      {notes}
    </>
  );
}
