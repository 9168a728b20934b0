import {
  getPriceSchedule,
  groupItems,
  type PriceChange,
  type PriceSchedule,
  type Station,
} from '@forecount/domain';
import {
  listCurrentPriceChanges,
  listProducts,
  type ChangeTopic,
  type ProductOverview,
} from '@forecount/offline-store';
import type { UseQueryResult } from '@tanstack/react-query';

import { useStoreQuery } from '@/workspace/useStoreQuery';

import { useLocalDateTime } from './useLocalDateTime';

export type ProductWithPrices = ProductOverview &
  PriceSchedule & {
    /** The changes from the last one before today on. */
    priceChanges: PriceChange[];
  };

export const STOCK_ON_HAND_TOPICS: readonly ChangeTopic[] = [
  'product',
  'stockReceipt',
  'saleLine',
  'nozzle',
  'meterReading',
  'shift',
  'balance',
];

/** Reads the station's products, archived ones included, with the price of this minute. */
export function useStationProducts(
  station: Station,
): UseQueryResult<ProductWithPrices[]> {
  const now = useLocalDateTime(station);

  return useStoreQuery({
    queryKey: ['pricedProducts', station.id, now],
    topics: [...STOCK_ON_HAND_TOPICS, 'priceChange'],
    read: async (context) => {
      const products = await listProducts(context, station.id, now.date);
      const changesByProductId = groupItems(
        await listCurrentPriceChanges(context, [station.id], now.date),
        (change) => change.productId,
      );
      return products.map((product) => {
        const priceChanges = changesByProductId.get(product.id) ?? [];
        return {
          ...product,
          ...getPriceSchedule(product, priceChanges, now),
          priceChanges,
        };
      });
    },
    keepsPreviousData: true,
  });
}
