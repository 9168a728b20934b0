import {
  deriveMeterReadingId,
  getDayPrices,
  sortMeterReadings,
  type MeterReading,
  type Nozzle,
  type Product,
} from '@forecount/domain';

import { CHECKED, type DraftRow } from '../draft/draftEntries';
import type { Wizard } from '../hooks/useWizard';

export type MeterValues = {
  reading: string;
  testReturnVolume: string;
  isRollover: string;
  isReplaced: string;
  replacedMeterReading: string;
  newMeterReading: string;
  /** Replaces the price of a stored reading with the product's price. */
  isRepriced: string;
};

/** The moment of the day at which a reading is taken. */
export type ReadingPosition = Pick<
  MeterReading,
  'boundary' | 'shiftId' | 'priceChangeId' | 'priceChangeTime'
>;

export interface MeterRow extends DraftRow<MeterValues>, ReadingPosition {
  record: MeterReading | undefined;
  /** The price from this reading on. Null unless it is taken at a price change of the day. */
  nextUnitPrice: string | null;
}

/** One nozzle's readings in the selected shift. The last row is its closing reading. */
export interface NozzleGroup {
  nozzle: Nozzle;
  product: Product;
  openingReading: string;
  openingPrice: string;
  rows: MeterRow[];
}

function getDefaultValues(
  record: MeterReading | undefined,
  { inputContext }: Wizard,
): MeterValues {
  const { formatDecimalInput } = inputContext.formatters;
  return {
    reading: formatDecimalInput(record?.reading),
    testReturnVolume:
      record?.testReturnVolume === '0'
        ? ''
        : formatDecimalInput(record?.testReturnVolume),
    isRollover: record?.meterModulus ? CHECKED : '',
    isReplaced: record?.newMeterReading ? CHECKED : '',
    replacedMeterReading: formatDecimalInput(record?.replacedMeterReading),
    newMeterReading: formatDecimalInput(record?.newMeterReading),
    isRepriced: '',
  };
}

function buildNozzleGroup(
  nozzle: Nozzle,
  product: Product,
  wizard: Wizard,
): NozzleGroup {
  const { detail, priceChanges, shiftId } = wizard;
  const { openingPrice, changes } = getDayPrices(
    product,
    priceChanges,
    detail.businessDate,
  );

  function buildRow(
    position: ReadingPosition,
    record?: MeterReading,
  ): MeterRow {
    return {
      id: deriveMeterReadingId({
        ...position,
        balanceId: detail.balanceId,
        nozzleId: nozzle.id,
      }),
      boundary: position.boundary,
      shiftId: position.shiftId,
      priceChangeId: position.priceChangeId,
      priceChangeTime: position.priceChangeTime,
      record,
      defaultValues: getDefaultValues(record, wizard),
      nextUnitPrice:
        changes.find(({ id }) => id === position.priceChangeId)?.unitPrice ??
        null,
    };
  }

  const blankRows = [
    ...changes.map(({ id, effectiveTime }) =>
      buildRow({
        boundary: 'price_change',
        shiftId,
        priceChangeId: id,
        priceChangeTime: effectiveTime,
      }),
    ),
    buildRow({
      boundary: shiftId === null ? 'day_end' : 'shift_end',
      shiftId,
      priceChangeId: null,
      priceChangeTime: null,
    }),
  ];
  const storedRows = detail.meterReadings
    .filter((reading) => reading.nozzleId === nozzle.id)
    .map((reading) => buildRow(reading, reading));
  // A stored reading replaces the blank row with its id, also when another shift took it.
  const rowsById = new Map(
    [...blankRows, ...storedRows].map((row) => [row.id, row]),
  );
  const dayRows = sortMeterReadings([...rowsById.values()], detail.shifts);
  const earlierRows = dayRows.slice(
    0,
    dayRows.findIndex((row) => row.shiftId === shiftId),
  );

  return {
    nozzle,
    product,
    openingReading:
      earlierRows.at(-1)?.record?.reading ??
      detail.opening.readingByNozzleId.get(nozzle.id) ??
      nozzle.lastReading,
    openingPrice: earlierRows.reduce(
      (price, row) => row.nextUnitPrice ?? price,
      openingPrice,
    ),
    rows: dayRows.filter((row) => row.shiftId === shiftId),
  };
}

/** An archived nozzle stays listed while the selected shift has its readings. */
export function buildNozzleGroups(wizard: Wizard): NozzleGroup[] {
  return wizard.nozzles.flatMap((nozzle) => {
    const product = wizard.products.find(({ id }) => id === nozzle.productId);
    if (!product) {
      return [];
    }
    const group = buildNozzleGroup(nozzle, product, wizard);
    const isActive = !nozzle.archived && !product.archived;
    return isActive || group.rows.some((row) => row.record) ? [group] : [];
  });
}
