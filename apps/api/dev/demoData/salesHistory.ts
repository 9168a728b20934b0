import {
  deriveMeterReadingId,
  type MeterBoundary,
  type PaymentMethod,
} from '@forecount/domain';

import { getDayKey, type DemoDay } from './days';
import { buildUpsert, type DemoEdit } from './entries';
import { createSeededId, varyValue } from './seededValues';
import type { DemoPriceChange, DemoProduct } from './types';

/** From Sunday to Saturday. */
const WEEKDAY_FACTORS = [0.84, 0.97, 0.98, 0.99, 1.03, 1.14, 1.05];
const CARD_SHARE = 0.27;

/** A shift, or the whole day at a station without shifts. */
export interface SalesPeriod {
  day: DemoDay;
  shiftId: string | null;
  startTime: string;
  endTime: string;
  index: number;
  periodCount: number;
}

export function getPriceChangeId(
  product: DemoProduct,
  change: DemoPriceChange,
): string {
  return createSeededId(`${product.id}/price/${change.daysAgo}`);
}

export function getUnitPrice(
  product: DemoProduct,
  { daysAgo }: DemoDay,
  time: string,
): number {
  const latestChange = product.priceChanges?.findLast(
    (change) =>
      change.daysAgo > daysAgo ||
      (change.daysAgo === daysAgo && (change.time ?? '') <= time),
  );
  return (latestChange ?? product).unitPrice;
}

function getDailyQuantity(
  day: DemoDay,
  sourceId: string,
  mean: number,
): number {
  const weekdayFactor = WEEKDAY_FACTORS[new Date(day.date).getUTCDay()] ?? 1;
  return varyValue(getDayKey(day, sourceId), mean * weekdayFactor, 14);
}

function getNozzleVolume(
  { dailyQuantity, nozzles = [] }: DemoProduct,
  nozzleId: string,
  day: DemoDay,
): number {
  return getDailyQuantity(day, nozzleId, dailyQuantity / nozzles.length);
}

export function getSoldQuantity(product: DemoProduct, day: DemoDay): number {
  return product.nozzles
    ? product.nozzles.reduce(
        (total, { id }) => total + getNozzleVolume(product, id, day),
        0,
      )
    : getDailyQuantity(day, product.id, product.dailyQuantity);
}

/** The integer parts of all periods add up to dailyQuantity. */
export function getPeriodQuantity(
  dailyQuantity: number,
  { index, periodCount }: SalesPeriod,
): number {
  return Math.floor((dailyQuantity + index) / periodCount);
}

export function buildSaleLines(
  { day, shiftId }: Pick<SalesPeriod, 'day' | 'shiftId'>,
  product: DemoProduct,
  sales: { quantity: number; paymentMethod: PaymentMethod }[],
): DemoEdit[] {
  return sales.map(({ quantity, paymentMethod }, index) =>
    buildUpsert(
      'saleLine',
      createSeededId(getDayKey(day, `${product.id}/${shiftId}`), index),
      {
        balanceId: day.balanceId,
        productId: product.id,
        quantity: String(quantity),
        unitPrice: String(product.unitPrice),
        paymentMethod,
        shiftId,
        currency: day.station.currency,
      },
    ),
  );
}

function buildTypedSales(
  period: SalesPeriod,
  product: DemoProduct,
): DemoEdit[] {
  const quantity = getPeriodQuantity(
    getSoldQuantity(product, period.day),
    period,
  );
  if (product.category !== 'fuel') {
    return buildSaleLines(period, product, [
      { quantity, paymentMethod: 'cash' },
    ]);
  }
  const cardQuantity = varyValue(
    getDayKey(period.day, 'card'),
    quantity * CARD_SHARE,
    20,
  );
  return buildSaleLines(period, product, [
    { quantity: quantity - cardQuantity, paymentMethod: 'cash' },
    { quantity: cardQuantity, paymentMethod: 'card' },
  ]);
}

function buildMeterReading(
  { day, shiftId }: SalesPeriod,
  values: {
    nozzleId: string;
    boundary: MeterBoundary;
    priceChangeId: string | null;
    reading: number;
    unitPrice: number;
  },
): DemoEdit {
  const payload = {
    ...values,
    balanceId: day.balanceId,
    shiftId,
    reading: String(values.reading),
    unitPrice: String(values.unitPrice),
    currency: day.station.currency,
  };
  return buildUpsert('meterReading', deriveMeterReadingId(payload), payload);
}

/** Advances readingByNozzleId, so periods must be passed in time order. */
export function buildProductSales(
  period: SalesPeriod,
  product: DemoProduct,
  readingByNozzleId: Map<string, number>,
): DemoEdit[] {
  if (!product.nozzles) {
    return buildTypedSales(period, product);
  }
  const { day, startTime, endTime, index, periodCount } = period;
  const priceChange = product.priceChanges?.find(
    ({ daysAgo, time = '' }) =>
      daysAgo === day.daysAgo && time > startTime && time < endTime,
  );
  const edits: DemoEdit[] = [];
  for (const { id: nozzleId, initialReading } of product.nozzles) {
    const openingReading = readingByNozzleId.get(nozzleId) ?? initialReading;
    const volume = getPeriodQuantity(
      getNozzleVolume(product, nozzleId, day),
      period,
    );
    readingByNozzleId.set(nozzleId, openingReading + volume);
    if (priceChange) {
      edits.push(
        buildMeterReading(period, {
          nozzleId,
          boundary: 'price_change',
          priceChangeId: getPriceChangeId(product, priceChange),
          reading: openingReading + Math.round(volume * 0.75),
          unitPrice: getUnitPrice(product, day, startTime),
        }),
      );
    }
    edits.push(
      buildMeterReading(period, {
        nozzleId,
        boundary: index === periodCount - 1 ? 'day_end' : 'shift_end',
        priceChangeId: null,
        reading: openingReading + volume,
        unitPrice: getUnitPrice(product, day, endTime),
      }),
    );
  }
  return edits;
}
