import {
  createId,
  type PriceChange,
  type RecordEdit,
  type Station,
} from '@forecount/domain';

type PriceChangeValues = Pick<
  PriceChange,
  'productId' | 'unitPrice' | 'effectiveDate' | 'effectiveTime'
>;

/** Updates a change of the same date and time, so that one instant needs one meter reading. */
export function buildPriceChangeEdit(
  station: Station,
  values: PriceChangeValues,
  existingChanges: readonly PriceChange[],
): RecordEdit {
  const replacedChange = existingChanges.find(
    ({ effectiveDate, effectiveTime }) =>
      effectiveDate === values.effectiveDate &&
      effectiveTime === values.effectiveTime,
  );
  return {
    entity: 'priceChange',
    op: 'upsert',
    recordId: replacedChange?.id ?? createId(),
    payload: { ...values, stationId: station.id, currency: station.currency },
  };
}

/** A whole-day change would sort before a timed change of today, and never take effect. */
export function getImmediateEffectiveTime(
  currentChange: PriceChange | null,
  today: string,
): string | null {
  return currentChange?.effectiveDate === today
    ? currentChange.effectiveTime
    : null;
}
