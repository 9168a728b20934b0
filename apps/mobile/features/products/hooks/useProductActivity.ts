import type { Product } from '@forecount/domain';
import {
  listDailyProductSales,
  listProductCounts,
  listProductReceipts,
  type DailyProductSales,
  type ProductCount,
  type ProductReceipt,
  type QueryContext,
} from '@forecount/offline-store';
import type { UseQueryResult } from '@tanstack/react-query';

import { useStoreQuery } from '@/workspace/useStoreQuery';

import { STOCK_ON_HAND_TOPICS } from './useStationProducts';

export const ACTIVITY_TYPES = ['receipts', 'sales', 'counts'] as const;
export type ActivityType = (typeof ACTIVITY_TYPES)[number];

export type ActivityItem =
  | { type: 'receipts'; key: string; receipt: ProductReceipt }
  | { type: 'sales'; key: string; sales: DailyProductSales }
  | { type: 'counts'; key: string; count: ProductCount };

async function listActivityItems(
  context: QueryContext,
  product: Product,
  type: ActivityType,
  limit: number,
): Promise<ActivityItem[]> {
  switch (type) {
    case 'receipts': {
      const receipts = await listProductReceipts(context, product, limit);
      return receipts.map((receipt) => ({ type, key: receipt.id, receipt }));
    }
    case 'sales': {
      const days = await listDailyProductSales(context, product, limit);
      return days.map((sales) => ({ type, key: sales.date, sales }));
    }
    case 'counts': {
      const counts = await listProductCounts(context, product, limit);
      return counts.map((count) => ({ type, key: count.date, count }));
    }
  }
}

export function useProductActivity(
  product: Product,
  type: ActivityType,
  limit: number,
): UseQueryResult<ActivityItem[]> {
  return useStoreQuery({
    queryKey: ['productActivity', product.id, type, limit],
    topics: [...STOCK_ON_HAND_TOPICS, 'stockCost', 'stockLine'],
    read: (context) => listActivityItems(context, product, type, limit),
    keepsPreviousData: true,
  });
}
