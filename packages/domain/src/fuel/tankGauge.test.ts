import { expect, it } from 'vitest';

import { calculateTankGauge } from './tankGauge';

const INPUT = {
  stockOnHand: '12000',
  tanks: [{ capacity: '20000' }, { capacity: '10000' }],
  nozzles: [],
  recentDailySales: [],
};

it('sums the tanks, and has no day count without a rate of sale', () => {
  expect(calculateTankGauge(INPUT)).toEqual({
    capacity: '30000',
    level: '12000',
    freeCapacity: '18000',
    fillRatio: 0.4,
    remainingDayCount: null,
  });
});

it('rounds the days down at the usual volume of the nozzles', () => {
  const nozzles = ['1500', '1000', null].map((usualDailyVolume) => ({
    usualDailyVolume,
  }));

  expect(
    calculateTankGauge({ ...INPUT, nozzles, recentDailySales: ['1'] })
      .remainingDayCount,
  ).toBe(4);
});

it('averages recent sales without nozzles', () => {
  expect(
    calculateTankGauge({ ...INPUT, recentDailySales: ['3000', '1000'] })
      .remainingDayCount,
  ).toBe(6);
});

it('shows negative stock as an empty tank', () => {
  expect(calculateTankGauge({ ...INPUT, stockOnHand: '-50' })).toMatchObject({
    level: '0',
    freeCapacity: '30000',
    fillRatio: 0,
  });
});

it('has no free capacity when the stock exceeds the capacity', () => {
  expect(calculateTankGauge({ ...INPUT, stockOnHand: '31000' })).toMatchObject({
    freeCapacity: '0',
    fillRatio: 1,
  });
});

it('rounds the level and the free capacity down', () => {
  expect(
    calculateTankGauge({ ...INPUT, stockOnHand: '18598.752' }),
  ).toMatchObject({ level: '18598', freeCapacity: '11401' });
});
