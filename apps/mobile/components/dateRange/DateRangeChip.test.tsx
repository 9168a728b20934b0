import type { DateRange } from '@forecount/domain';
import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { renderApp, TODAY } from '@/test/renderApp';
import { pressButton, selectDate, selectOption } from '@/test/userActions';

import { Screen } from '@forecount/ui';
import { DateRangeChip } from './DateRangeChip';

function Filter() {
  const [range, setRange] = useState<DateRange | null>(null);
  return (
    <Screen>
      <DateRangeChip value={range} today={TODAY} onChange={setRange} />
    </Screen>
  );
}

beforeEach(() => renderApp({ component: Filter }));

it('applies a preset', async () => {
  await selectOption(/^Period/, 'Last month');

  expect(screen.getByText('1 – 31 Dec 2026')).toBeOnTheScreen();
});

it('applies a custom period', async () => {
  await selectOption(/^Period/, 'Custom period');
  await selectDate('From', '2027-01-04');
  await pressButton('Apply');

  expect(await screen.findByText('4 – 9 Jan 2027')).toBeOnTheScreen();
});

it('refuses a period that ends before it starts', async () => {
  await selectOption(/^Period/, 'Custom period');
  await selectDate('To', '2026-12-01');
  await pressButton('Apply');

  expect(
    await screen.findByText(/on or after the start date/),
  ).toBeOnTheScreen();
});
