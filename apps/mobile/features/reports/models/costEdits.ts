import {
  deriveStockCostId,
  type CostEntry,
  type Product,
  type RecordEdit,
} from '@forecount/domain';

/** Builds one edit for each entry whose unitCost is known. */
export function buildCostEdits(
  product: Product,
  currency: string,
  entries: readonly CostEntry[],
): RecordEdit[] {
  return entries.flatMap(({ date, delivery, unitCost }): RecordEdit[] => {
    if (unitCost === null) {
      return [];
    }
    const costKey = {
      productId: product.id,
      stockReceiptId: delivery?.id ?? null,
      valuationDate: delivery ? null : date,
    };
    return [
      {
        entity: 'stockCost',
        op: 'upsert',
        recordId: deriveStockCostId(costKey),
        payload: {
          ...costKey,
          stationId: product.stationId,
          unitCost,
          currency,
        },
      },
    ];
  });
}
