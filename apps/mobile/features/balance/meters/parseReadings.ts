import {
  calculateLineAmount,
  calculateSegmentVolume,
  getMeterModulus,
  listChangedEdits,
  MAX_AMOUNT,
  type MeterFields,
  type RecordEdit,
} from '@forecount/domain';
import Big from 'big.js';

import {
  CHECKED,
  getRowValues,
  type DraftEntries,
} from '../draft/draftEntries';
import type { Wizard } from '../hooks/useWizard';
import type { InputContext } from '../models/inputContext';
import type { MeterRow, MeterValues, NozzleGroup } from './meterRows';

export type MeterErrors = Partial<Record<keyof MeterValues, string>>;

interface ParsedFields {
  /** Null when the row is blank or invalid. */
  fields: MeterFields | null;
  errors: MeterErrors;
  /** True when a rollover or a meter replacement would explain the error. */
  isBelowOpening?: boolean;
}

export interface ParsedReading extends ParsedFields {
  row: MeterRow;
  values: MeterValues;
  openingReading: string;
  unitPrice: string;
  /** The product's price for this reading. A stored reading can have another. */
  productPrice: string;
  volume: string;
  amount: number;
}

function parseMeterFields(
  values: MeterValues,
  openingReading: string,
  { t, parseQuantity, formatters }: InputContext,
): ParsedFields {
  const isReplaced = values.isReplaced === CHECKED;
  const reading = parseQuantity(values.reading);
  const testReturn = parseQuantity(values.testReturnVolume);
  const oldMeter = parseQuantity(isReplaced ? values.replacedMeterReading : '');
  const newMeter = parseQuantity(isReplaced ? values.newMeterReading : '');
  const errors: MeterErrors = {
    reading: reading.error,
    testReturnVolume: testReturn.error,
    replacedMeterReading: oldMeter.error,
    newMeterReading: newMeter.error,
  };
  if (reading.value === null && (isReplaced || testReturn.value !== null)) {
    errors.reading ??= t('meters.errors.required');
  }
  if (isReplaced && oldMeter.value === null) {
    errors.replacedMeterReading ??= t('meters.errors.required');
  }
  if (isReplaced && newMeter.value === null) {
    errors.newMeterReading ??= t('meters.errors.required');
  }
  if (reading.value === null || Object.values(errors).some(Boolean)) {
    return { fields: null, errors };
  }

  const isBelowOpening = Big(oldMeter.value ?? reading.value).lt(
    openingReading,
  );
  if (isBelowOpening && values.isRollover !== CHECKED) {
    const message = t('meters.errors.belowOpening', {
      reading: formatters.formatQuantity(openingReading),
    });
    return {
      fields: null,
      errors: isReplaced
        ? { replacedMeterReading: message }
        : { reading: message },
      isBelowOpening,
    };
  }
  if (Big(reading.value).lt(newMeter.value ?? 0)) {
    return {
      fields: null,
      errors: { reading: t('meters.errors.belowNewMeter') },
    };
  }
  const fields = {
    reading: reading.value,
    testReturnVolume: testReturn.value ?? '0',
    meterModulus: isBelowOpening ? getMeterModulus(openingReading) : null,
    replacedMeterReading: oldMeter.value,
    newMeterReading: newMeter.value,
  };
  return Big(calculateSegmentVolume(fields, openingReading)).lt(0)
    ? {
        fields: null,
        errors: { testReturnVolume: t('meters.errors.testReturnTooLarge') },
      }
    : { fields, errors: {} };
}

/** Parses a nozzle's rows in order: each reading opens the next, at the price that follows it. */
export function parseReadings(
  group: NozzleGroup,
  entries: Partial<DraftEntries>,
  context: InputContext,
): ParsedReading[] {
  const readings: ParsedReading[] = [];
  let { openingReading, openingPrice: productPrice } = group;
  // Adding or removing a price change reading gives the next reading another period.
  let hasNewPeriod = false;

  for (const row of group.rows) {
    const values = getRowValues(row, entries[row.id]);
    const parsed = parseMeterFields(values, openingReading, context);
    const isRepriced = hasNewPeriod || values.isRepriced === CHECKED;
    const unitPrice =
      row.record && !isRepriced ? row.record.unitPrice : productPrice;
    const volume = parsed.fields
      ? calculateSegmentVolume(parsed.fields, openingReading)
      : '0';
    const amount = calculateLineAmount(volume, unitPrice);
    const errors =
      amount > MAX_AMOUNT
        ? { reading: context.t('sales.amountTooLarge') }
        : parsed.errors;
    readings.push({
      ...parsed,
      errors,
      row,
      values,
      openingReading,
      unitPrice,
      productPrice,
      volume,
      amount,
    });

    if (parsed.fields || group.earlierChangeIds.includes(row.priceChangeId)) {
      productPrice = row.nextUnitPrice ?? productPrice;
    }
    if (parsed.fields) {
      openingReading = parsed.fields.reading;
      hasNewPeriod = row.record === undefined;
    } else if (row.record) {
      hasNewPeriod = true;
    }
  }
  return readings;
}

/** Expects valid rows. Emptying a stored reading deletes it. */
export function buildReadingEdits(
  group: NozzleGroup,
  entries: DraftEntries,
  { detail, inputContext }: Wizard,
): RecordEdit[] {
  const { currency } = inputContext;
  if (!group.rows.some((row) => entries[row.id])) {
    return [];
  }
  return parseReadings(group, entries, inputContext).flatMap(
    ({ row, fields, unitPrice }) =>
      listChangedEdits({
        entity: 'meterReading',
        recordId: row.id,
        storedRecord: row.record,
        baseOpId: entries[row.id]?.baseOpId,
        currency,
        payload: fields && {
          ...fields,
          balanceId: detail.balanceId,
          nozzleId: group.nozzle.id,
          boundary: row.boundary,
          priceChangeId: row.priceChangeId,
          shiftId: row.shiftId,
          unitPrice,
          currency,
        },
      }),
  );
}
