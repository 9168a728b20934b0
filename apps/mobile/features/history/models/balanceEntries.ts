import {
  sortByKey,
  type BalanceDetail,
  type Product,
  type ProductStockFigures,
} from '@forecount/domain';

export type StockRow = ProductStockFigures & { product: Product };

/** Adds its product to each row. A product is absent only while a download is incomplete. */
export function attachProducts<Row extends { productId: string }>(
  rows: readonly Row[],
  products: readonly Product[],
): (Row & { product: Product })[] {
  const productsById = new Map(
    products.map((product) => [product.id, product]),
  );
  return rows.flatMap((row) => {
    const product = productsById.get(row.productId);
    return product ? [{ ...row, product }] : [];
  });
}

function getStockPriority({
  isFlagged,
  variance,
  closingCounted,
}: StockRow): number {
  return (
    Number(isFlagged) +
    Number(variance !== '0') +
    Number(closingCounted !== null)
  );
}

/** Lists flagged variances first, then other variances, matching counts and uncounted products. */
export function listStockRows({ stock, products }: BalanceDetail): StockRow[] {
  const rows = attachProducts(stock, products);
  return sortByKey(rows, ({ productId }) => productId).sort(
    (first, second) => getStockPriority(second) - getStockPriority(first),
  );
}
