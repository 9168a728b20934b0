import { expect, it } from 'vitest';

import { MONDAY, TUESDAY, WEDNESDAY } from '../../test/stationFixture';
import { calculateCostOfSales } from './costOfSales';

function buildDay(
  date: string,
  opening: string,
  received: string,
  sold: string,
) {
  return { date, opening, received, sold };
}

function buildValuation(date: string, unitCost: string | null) {
  return { date, unitCost, delivery: null };
}

function buildDelivery(
  date: string,
  quantity: string,
  unitCost: string | null,
) {
  return { date, unitCost, delivery: { id: date, quantity } };
}

it('weights the stock on hand and a delivery by quantity', () => {
  const entries = [
    buildDelivery(MONDAY, '6000', '1050'),
    buildValuation(MONDAY, '1000'),
  ];

  expect(
    calculateCostOfSales(
      [buildDay(MONDAY, '4000', '6000', '1000')],
      entries,
      MONDAY,
    ),
  ).toEqual({ amount: 1_030_000, missingCosts: [] });
});

it('does not reprice the sales before a delivery', () => {
  const days = [
    buildDay(MONDAY, '200', '0', '100'),
    buildDay(TUESDAY, '100', '100', '10'),
  ];
  const entries = [
    buildValuation(MONDAY, '10'),
    buildDelivery(TUESDAY, '100', '20'),
  ];

  expect(calculateCostOfSales(days, entries, MONDAY).amount).toBe(
    100 * 10 + 10 * 15,
  );
});

it('carries the average from before the period without its sales', () => {
  const days = [
    buildDay(MONDAY, '100', '100', '50'),
    buildDay(TUESDAY, '150', '0', '10'),
  ];
  const entries = [
    buildValuation(MONDAY, '10'),
    buildDelivery(MONDAY, '100', '20'),
  ];

  expect(calculateCostOfSales(days, entries, TUESDAY).amount).toBe(150);
});

it('needs no valuation when the stock was empty', () => {
  const entries = [buildDelivery(MONDAY, '100', '20')];

  expect(
    calculateCostOfSales([buildDay(TUESDAY, '0', '100', '10')], entries, MONDAY)
      .amount,
  ).toBe(200);
});

it('asks for a valuation when the opening stock has no cost', () => {
  const entries = [buildDelivery(MONDAY, '100', '20')];

  expect(
    calculateCostOfSales([buildDay(MONDAY, '5', '100', '10')], entries, MONDAY),
  ).toEqual({
    amount: null,
    missingCosts: [buildValuation(MONDAY, null)],
  });
});

it('asks for the cost of a delivery that has none', () => {
  const delivery = buildDelivery(MONDAY, '100', null);
  const entries = [buildValuation(MONDAY, '10'), delivery];

  expect(
    calculateCostOfSales([buildDay(MONDAY, '5', '100', '10')], entries, MONDAY),
  ).toEqual({ amount: null, missingCosts: [delivery] });
});

it('ignores a missing cost after the last sale', () => {
  const days = [
    buildDay(MONDAY, '50', '0', '10'),
    buildDay(TUESDAY, '40', '100', '0'),
  ];
  const entries = [
    buildValuation(MONDAY, '10'),
    buildDelivery(TUESDAY, '100', null),
  ];

  expect(calculateCostOfSales(days, entries, MONDAY).amount).toBe(100);
});

it('asks for one valuation instead of several costs before the period', () => {
  const days = [
    buildDay(TUESDAY, '50', '200', '0'),
    buildDay(WEDNESDAY, '250', '0', '10'),
  ];
  const entries = [
    buildDelivery(MONDAY, '100', null),
    buildDelivery(TUESDAY, '100', null),
  ];

  expect(calculateCostOfSales(days, entries, WEDNESDAY).missingCosts).toEqual([
    buildValuation(WEDNESDAY, null),
  ]);
});
