import { calculateTotal, groupItems, sumDecimals } from '@forecount/domain';
import type { BreakdownRow } from '@forecount/offline-store';

import type { CurrencyReport } from './currencyReport';

export interface RankedRow {
  label: string;
  /** The breakdown keys that the row adds up. */
  keys: string[];
  amount: number;
  /** Only for a product. */
  sold?: { quantity: string; unit: string };
}

export function sortByAmount<Row extends { amount: number }>(
  rows: readonly Row[],
): Row[] {
  return [...rows].sort((first, second) => second.amount - first.amount);
}

export function rankByKey<Key extends string>(
  rows: readonly BreakdownRow<Key>[],
  getLabel: (key: Key) => string,
): RankedRow[] {
  return sortByAmount(
    [...groupItems(rows, (row) => row.key)].map(([key, keyRows]) => ({
      label: getLabel(key),
      keys: [key],
      amount: calculateTotal(keyRows),
    })),
  );
}

/** Products of several stations share a row when both their name and their unit match. */
export function rankProducts({
  products,
  salesByProduct,
}: Pick<CurrencyReport, 'products' | 'salesByProduct'>): RankedRow[] {
  const salesByProductId = groupItems(salesByProduct, (row) => row.key);
  const groups = groupItems(
    products.filter((product) => salesByProductId.has(product.id)),
    ({ name, unit }) => JSON.stringify([name, unit]).toLowerCase(),
  );
  return sortByAmount(
    [...groups.values()].map((group) => {
      const keys = group.map((product) => product.id);
      const sales = keys.flatMap((key) => salesByProductId.get(key) ?? []);
      return {
        label: group[0]?.name ?? '',
        keys,
        amount: calculateTotal(sales),
        sold: {
          quantity: sumDecimals(sales.map((row) => row.quantity)),
          unit: group[0]?.unit ?? '',
        },
      };
    }),
  );
}
