import {
  deriveMeterReadingId,
  getDayPrices,
  getLocalDateTime,
  isPriceChangeScheduled,
  sortMeterReadings,
  type BalanceDetail,
  type MeterReading,
  type Nozzle,
  type PriceChange,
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
  /** The price changes from before openingReading was handed over. They apply without a reading. */
  earlierChangeIds: (string | null)[];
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

function listChangesBeforeHandover(
  changes: readonly PriceChange[],
  shiftId: string | null,
  { shifts, station }: BalanceDetail,
): PriceChange[] {
  const handedOverAt = shifts.find(({ id }) => id === shiftId)?.handedOverAt;
  if (!handedOverAt) {
    return [];
  }
  const handoverTime = getLocalDateTime(
    new Date(handedOverAt),
    station.timezone,
  );
  return changes.filter(
    (change) => !isPriceChangeScheduled(change, handoverTime),
  );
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
    earlierChangeIds: listChangesBeforeHandover(
      changes,
      earlierRows.at(-1)?.shiftId ?? null,
      detail,
    ).map(({ id }) => id),
    rows: dayRows.filter((row) => row.shiftId === shiftId),
  };
}

/** An archived nozzle stays listed while the selected shift has its readings, saved or in typedRowIds. */
export function buildNozzleGroups(
  wizard: Wizard,
  typedRowIds: readonly string[] = [],
): NozzleGroup[] {
  return wizard.nozzles.flatMap((nozzle) => {
    // A stored reading keeps its product when the nozzle is given another.
    const { productId } =
      wizard.detail.meterReadings.find(
        ({ nozzleId, shiftId }) =>
          nozzleId === nozzle.id && shiftId === wizard.shiftId,
      ) ?? nozzle;
    const product = wizard.products.find(({ id }) => id === productId);
    if (!product) {
      return [];
    }
    const group = buildNozzleGroup(nozzle, product, wizard);
    const isActive = !nozzle.archived && !product.archived;
    const hasReadings = group.rows.some(
      (row) => row.record || typedRowIds.includes(row.id),
    );
    return isActive || hasReadings ? [group] : [];
  });
}
