import {
  interpolateTankVolume,
  type StockLine,
  type Tank,
  type TankDip,
} from '@forecount/domain';
import Big from 'big.js';

import type { RowValues } from '../draft/draftEntries';
import type { InputContext } from '../models/inputContext';

export const HEIGHT_UNIT = 'cm';

/** At most one of the two is typed. */
export interface DipTexts {
  height: string;
  volume: string;
}

export interface ParsedDip {
  tank: Tank;
  texts: DipTexts;
  /** Null when the texts are blank or invalid. */
  dip: TankDip | null;
  error?: string;
}

/** Returns the fields of a stock row that hold one tank's dip. */
export function buildDipValues(
  tankId: string,
  { height, volume }: DipTexts,
): RowValues {
  return { [`${tankId}/height`]: height, [`${tankId}/volume`]: volume };
}

export function formatDip(
  { height, volume }: TankDip,
  { formatters }: InputContext,
): DipTexts {
  return {
    height: formatters.formatDecimalInput(height),
    volume: height === null ? formatters.formatDecimalInput(volume) : '',
  };
}

/** A stored count keeps its tanks, or its single field when it was typed without dips. */
export function listDippedTanks(
  productTanks: readonly Tank[],
  line: StockLine | undefined,
): Tank[] {
  if (line === undefined || line.closingCounted === null) {
    return productTanks.filter((tank) => !tank.archived);
  }
  // Until the first close, a tank that was added after the dips needs its own.
  const acceptsNewTanks = line.dips !== null && line.opening === null;
  return productTanks.filter(
    (tank) =>
      (acceptsNewTanks && !tank.archived) ||
      line.dips?.some(({ tankId }) => tankId === tank.id),
  );
}

function convertHeight(
  tank: Tank,
  height: string,
  { t, formatters }: InputContext,
): { volume?: string; error?: string } {
  const minHeight = tank.calibrationTable[0]?.height;
  const maxHeight = tank.calibrationTable.at(-1)?.height;
  if (minHeight === undefined || maxHeight === undefined) {
    return { error: t('dips.errors.noChart') };
  }
  if (Big(height).lt(minHeight) || Big(height).gt(maxHeight)) {
    const min = formatters.formatQuantity(minHeight);
    const max = formatters.formatQuantity(maxHeight, HEIGHT_UNIT);
    return { error: t('dips.errors.outsideChart', { min, max }) };
  }
  return { volume: interpolateTankVolume(tank.calibrationTable, height) };
}

interface DipSource {
  tank: Tank;
  unit: string;
  values: RowValues;
  storedDip: TankDip | undefined;
}

export function parseDip(
  { tank, unit, values, storedDip }: DipSource,
  context: InputContext,
): ParsedDip {
  const { t, formatters, parseQuantity } = context;
  const texts = {
    height: values[`${tank.id}/height`] ?? '',
    volume: values[`${tank.id}/volume`] ?? '',
  };
  const storedTexts = storedDip && formatDip(storedDip, context);
  // A later change to the tank's chart or capacity leaves a stored dip as it is.
  if (
    storedDip &&
    storedTexts?.height === texts.height &&
    storedTexts.volume === texts.volume
  ) {
    return { tank, texts, dip: storedDip };
  }

  const height = parseQuantity(texts.height);
  const typedVolume = parseQuantity(texts.volume);
  const { volume, error } =
    height.value === null
      ? {
          volume: typedVolume.value ?? undefined,
          error: height.error ?? typedVolume.error,
        }
      : convertHeight(tank, height.value, context);
  if (volume === undefined) {
    return {
      tank,
      texts,
      dip: null,
      error: error ?? t('dips.errors.required'),
    };
  }
  // A tank's chart can end above its nominal capacity.
  const maxChartVolume = tank.calibrationTable.at(-1)?.volume ?? '0';
  if (Big(volume).gt(tank.capacity) && Big(volume).gt(maxChartVolume)) {
    const capacity = formatters.formatQuantity(tank.capacity, unit);
    return {
      tank,
      texts,
      dip: null,
      error: t('dips.errors.aboveCapacity', { capacity }),
    };
  }
  return {
    tank,
    texts,
    dip: { tankId: tank.id, height: height.value, volume },
  };
}
