import { expect, it } from 'vitest';

import { addDays } from '../dates/calendar';
import { calculateAgeing, getAgeingStartDate } from './ageing';

const TODAY = '2027-01-09';
const NO_DEBT = { under30: 0, from30: 0, from60: 0, from90: 0 };

function buildCredit(ageInDays: number, amount: number) {
  return { date: addDays(TODAY, -ageInDays), amount };
}

function buildAccount(amountOwed: number) {
  return { amountOwed, openingDebt: null };
}

it('settles the oldest sales first', () => {
  const sales = [buildCredit(70, 1000), buildCredit(10, 500)];

  expect(calculateAgeing(buildAccount(300), sales, TODAY)).toEqual({
    ...NO_DEBT,
    under30: 300,
  });
});

it('keeps the unpaid part of an old sale in its bucket', () => {
  const sales = [buildCredit(70, 1000), buildCredit(10, 500)];

  expect(calculateAgeing(buildAccount(900), sales, TODAY)).toEqual({
    ...NO_DEBT,
    under30: 500,
    from60: 400,
  });
});

it.each([
  [-1, 'under30'],
  [29, 'under30'],
  [30, 'from30'],
  [59, 'from30'],
  [60, 'from60'],
  [89, 'from60'],
  [90, 'from90'],
])('puts a sale that is %i days old in %s', (ageInDays, bucket) => {
  const sales = [buildCredit(ageInDays, 100)].filter(
    ({ date }) => date >= getAgeingStartDate(TODAY),
  );

  expect(calculateAgeing(buildAccount(100), sales, TODAY)).toEqual({
    ...NO_DEBT,
    [bucket]: 100,
  });
});

it('has no debt to age for a customer who paid in advance', () => {
  expect(
    calculateAgeing(buildAccount(-200), [buildCredit(5, 100)], TODAY),
  ).toEqual(NO_DEBT);
});

it('ages the unpaid part of the opening debt from its date', () => {
  const account = { amountOwed: 900, openingDebt: buildCredit(45, 1000) };

  expect(calculateAgeing(account, [buildCredit(10, 500)], TODAY)).toEqual({
    ...NO_DEBT,
    under30: 500,
    from30: 400,
  });
});
