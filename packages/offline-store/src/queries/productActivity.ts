import {
  calculateStockFigures,
  deriveStockCostId,
  sortByKey,
  type Product,
  type StockCost,
  type StockFigures,
  type StockReceipt,
} from '@forecount/domain';
import { and, desc, eq, gt, isNotNull, isNull } from 'drizzle-orm';

import { isInList } from '../database/columns';
import {
  balances,
  saleLines,
  stockCosts,
  stockLines,
  stockReceipts,
} from '../database/schema';
import { listBalanceOverviews } from './listBalanceOverviews';
import type { QueryContext } from './queryContext';

// Every query here returns at most limit rows, newest first.

type ProductKey = Pick<Product, 'id' | 'stationId'>;

export interface ProductReceipt extends StockReceipt {
  /** Null when it is unknown, as it always is on a clerk's device. */
  unitCost: string | null;
}

export async function listProductReceipts(
  { db, reader }: QueryContext,
  product: ProductKey,
  limit: number,
): Promise<ProductReceipt[]> {
  const receipts = await db
    .select()
    .from(stockReceipts)
    .where(
      and(
        eq(stockReceipts.productId, product.id),
        isNull(stockReceipts.deletedAt),
      ),
    )
    .orderBy(desc(stockReceipts.date), desc(stockReceipts.id))
    .limit(limit);
  const costs = await reader.findRecords('stockCost', {
    type: 'ids',
    ids: receipts.map(({ id, productId }) =>
      deriveStockCostId({ productId, stockReceiptId: id, valuationDate: null }),
    ),
  });
  const unitCostByReceiptId = new Map(
    costs
      .filter((cost) => cost.deletedAt === null)
      .map((cost) => [cost.stockReceiptId, cost.unitCost]),
  );
  return receipts.map((receipt) => ({
    ...receipt,
    unitCost: unitCostByReceiptId.get(receipt.id) ?? null,
  }));
}

export interface DailyProductSales {
  date: string;
  quantity: string;
  amount: number;
  isClosed: boolean;
}

/** Metered sales have no sale line, and a service has no stock line, so both tables are read. */
async function listSaleDates(
  { db }: QueryContext,
  productId: string,
  limit: number,
): Promise<string[]> {
  const saleRows = await db
    .selectDistinct({ date: saleLines.date })
    .from(saleLines)
    .where(and(eq(saleLines.productId, productId), isNull(saleLines.deletedAt)))
    .orderBy(desc(saleLines.date))
    .limit(limit);
  const stockRows = await db
    .select({ date: stockLines.date })
    .from(stockLines)
    .where(
      and(
        eq(stockLines.productId, productId),
        gt(stockLines.sold, '0'),
        isNull(stockLines.deletedAt),
      ),
    )
    .orderBy(desc(stockLines.date))
    .limit(limit);
  return [...saleRows, ...stockRows].map(({ date }) => date);
}

/** Lists the days on which the product sold, metered sales included. */
export async function listDailyProductSales(
  context: QueryContext,
  { id: productId, stationId }: ProductKey,
  limit: number,
): Promise<DailyProductSales[]> {
  const openOverviews = await listBalanceOverviews(context, {
    stationId,
    statuses: ['draft', 'reopened'],
  });
  const saleDates = await listSaleDates(
    context,
    productId,
    limit + openOverviews.length,
  );
  const closedDays = await context.db
    .select({ date: balances.businessDate, summary: balances.summary })
    .from(balances)
    .where(
      and(
        eq(balances.stationId, stationId),
        isInList(balances.businessDate, saleDates),
        eq(balances.status, 'closed'),
      ),
    );
  const days = [
    ...closedDays.map((day) => ({ ...day, isClosed: true })),
    ...openOverviews.map(({ balance, summary }) => ({
      date: balance.businessDate,
      summary,
      isClosed: false,
    })),
  ];
  const sales = days.flatMap(({ summary, ...day }) => {
    const row = summary?.salesByProduct.find(
      (sale) => sale.productId === productId,
    );
    return row ? [{ ...day, quantity: row.quantity, amount: row.amount }] : [];
  });
  return sortByKey(sales, ({ date }) => date)
    .reverse()
    .slice(0, limit);
}

export interface ProductCount {
  date: string;
  closingCounted: string;
  /** Null while the balance is open. */
  figures: StockFigures | null;
}

export async function listProductCounts(
  { db }: QueryContext,
  product: ProductKey,
  limit: number,
): Promise<ProductCount[]> {
  const rows = await db
    .select({
      line: stockLines,
      status: balances.status,
      tolerancePct: balances.varianceTolerancePct,
    })
    .from(stockLines)
    .innerJoin(balances, eq(balances.id, stockLines.balanceId))
    .where(
      and(
        eq(stockLines.productId, product.id),
        isNotNull(stockLines.closingCounted),
        isNull(stockLines.deletedAt),
      ),
    )
    .orderBy(desc(stockLines.date))
    .limit(limit);

  return rows.flatMap(({ line, status, tolerancePct }) => {
    const { date, opening, received, sold, closingCounted } = line;
    const figures =
      status === 'closed' && opening && received && sold && tolerancePct
        ? calculateStockFigures(
            { opening, received, sold, closingCounted },
            tolerancePct,
          )
        : null;
    return closingCounted === null ? [] : [{ date, closingCounted, figures }];
  });
}

export type StockValuation = StockCost & { valuationDate: string };

export async function listStockValuations(
  { db }: QueryContext,
  product: ProductKey,
  limit: number,
): Promise<StockValuation[]> {
  const costs = await db
    .select()
    .from(stockCosts)
    .where(
      and(
        eq(stockCosts.stationId, product.stationId),
        eq(stockCosts.productId, product.id),
        isNotNull(stockCosts.valuationDate),
        isNull(stockCosts.deletedAt),
      ),
    )
    .orderBy(desc(stockCosts.valuationDate))
    .limit(limit);
  return costs.filter(
    (cost): cost is StockValuation => cost.valuationDate !== null,
  );
}
