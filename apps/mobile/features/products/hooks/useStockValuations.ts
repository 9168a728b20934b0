import type { Product } from '@forecount/domain';
import {
  listStockValuations,
  type StockValuation,
} from '@forecount/offline-store';
import type { UseQueryResult } from '@tanstack/react-query';

import { useStoreQuery } from '@/workspace/useStoreQuery';

const VALUATION_LIMIT = 10;

export function useStockValuations(
  product: Product,
): UseQueryResult<StockValuation[]> {
  return useStoreQuery({
    queryKey: ['stockValuations', product.id],
    topics: ['stockCost'],
    read: (context) => listStockValuations(context, product, VALUATION_LIMIT),
  });
}
