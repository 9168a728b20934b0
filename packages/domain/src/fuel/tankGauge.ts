import Big from 'big.js';

import { subtractDecimals, sumDecimals } from '../money/decimals';
import type { Nozzle, Tank } from '../records/fuel';

const MIN_TRUNCATED_VOLUME = 100;

export interface TankGaugeInput {
  stockOnHand: string;
  /** The product's active tanks. */
  tanks: readonly Pick<Tank, 'capacity'>[];
  /** The product's active nozzles. */
  nozzles: readonly Pick<Nozzle, 'usualDailyVolume'>[];
  /** The quantity sold on each recent closed day that the device holds. */
  recentDailySales: readonly string[];
}

export interface TankGaugeFigures {
  capacity: string;
  level: string;
  freeCapacity: string;
  /** From 0 to 1. */
  fillRatio: number;
  /** Whole days; null when the rate of sale is unknown. */
  remainingDayCount: number | null;
}

/** Drops the decimals that interpolation adds. A small volume, as in cubic metres, keeps them. */
export function truncateTankVolume(volume: string): string {
  return Big(volume).lt(MIN_TRUNCATED_VOLUME)
    ? volume
    : Big(volume).toFixed(0, Big.roundDown);
}

/** Nozzles come first, because they give the same rate on a clerk's device, which lacks history. */
function estimateDailySales({
  nozzles,
  recentDailySales,
}: TankGaugeInput): Big {
  const usualVolumes = nozzles.flatMap(
    (nozzle) => nozzle.usualDailyVolume ?? [],
  );
  return usualVolumes.length > 0
    ? Big(sumDecimals(usualVolumes))
    : Big(sumDecimals(recentDailySales)).div(
        Math.max(recentDailySales.length, 1),
      );
}

/** Sums a product's tanks, because sales and receipts are not recorded per tank. */
export function calculateTankGauge(input: TankGaugeInput): TankGaugeFigures {
  const capacity = sumDecimals(input.tanks.map((tank) => tank.capacity));
  const level = Big(input.stockOnHand).lt(0) ? '0' : input.stockOnHand;
  const isFull = Big(level).gte(capacity);
  const dailySales = estimateDailySales(input);
  return {
    capacity,
    level: truncateTankVolume(level),
    freeCapacity: isFull
      ? '0'
      : truncateTankVolume(subtractDecimals(capacity, level)),
    fillRatio: isFull ? 1 : Number(level) / Number(capacity),
    remainingDayCount: dailySales.gt(0)
      ? Big(level).div(dailySales).round(0, Big.roundDown).toNumber()
      : null,
  };
}
