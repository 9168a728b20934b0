import {
  sortByKey,
  type CustomerPayment,
  type DateRange,
  type FuelPayment,
  type OpeningDebt,
  type Product,
  type SaleLine,
} from '@forecount/domain';
import { and, between, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';

import {
  balances,
  customerPayments,
  fuelPayments,
  products,
  saleLines,
} from '../../database/schema';
import { getRecord } from '../getRecord';
import type { QueryContext } from '../queryContext';

export type CreditSale =
  | {
      entity: 'saleLine';
      record: SaleLine;
      product: Pick<Product, 'name' | 'unit'> | null;
      isClosed: boolean;
    }
  | { entity: 'fuelPayment'; record: FuelPayment; isClosed: boolean };

export type CustomerTransaction =
  | CreditSale
  | { entity: 'customerPayment'; record: CustomerPayment; isClosed: boolean }
  | {
      entity: 'openingDebt';
      /** id is the customer's. */
      record: OpeningDebt & { id: string; reference: '' };
    };

export type TransactionTable =
  | typeof customerPayments
  | typeof fuelPayments
  | typeof saleLines;
type BuildCondition = (table: TransactionTable) => SQL | undefined;

/** SQLite reads a negative limit as no limit. */
const NO_LIMIT = -1;

const isClosed = sql`${balances.status} is 'closed'`.mapWith(Boolean);

function sortNewestFirst<Item extends CustomerTransaction>(
  transactions: readonly Item[],
): Item[] {
  return sortByKey(
    transactions,
    ({ record }) => `${record.date} ${record.id}`,
  ).reverse();
}

async function findCreditSales(
  { db }: QueryContext,
  buildCondition: BuildCondition,
  limit = NO_LIMIT,
): Promise<CreditSale[]> {
  const lineRows = await db
    .select({
      record: saleLines,
      product: { name: products.name, unit: products.unit },
      isClosed,
    })
    .from(saleLines)
    .leftJoin(products, eq(products.id, saleLines.productId))
    .leftJoin(balances, eq(balances.id, saleLines.balanceId))
    .where(buildCondition(saleLines))
    .orderBy(desc(saleLines.date), desc(saleLines.id))
    .limit(limit);
  const fuelRows = await db
    .select({ record: fuelPayments, isClosed })
    .from(fuelPayments)
    .leftJoin(balances, eq(balances.id, fuelPayments.balanceId))
    .where(buildCondition(fuelPayments))
    .orderBy(desc(fuelPayments.date), desc(fuelPayments.id))
    .limit(limit);
  return [
    ...lineRows.map((row) => ({ ...row, entity: 'saleLine' as const })),
    ...fuelRows.map((row) => ({ ...row, entity: 'fuelPayment' as const })),
  ];
}

async function findPayments(
  { db }: QueryContext,
  buildCondition: BuildCondition,
  limit = NO_LIMIT,
): Promise<CustomerTransaction[]> {
  const rows = await db
    .select({ record: customerPayments, isClosed })
    .from(customerPayments)
    .leftJoin(balances, eq(balances.id, customerPayments.balanceId))
    .where(buildCondition(customerPayments))
    .orderBy(desc(customerPayments.date), desc(customerPayments.id))
    .limit(limit);
  return rows.map((row) => ({ ...row, entity: 'customerPayment' }));
}

async function findOpeningDebt(
  context: QueryContext,
  customerId: string,
  dateRange: DateRange | undefined,
): Promise<CustomerTransaction[]> {
  const debt = (await getRecord(context, 'customer', customerId))?.openingDebt;
  if (
    !debt ||
    (dateRange &&
      (debt.date < dateRange.fromDate || debt.date > dateRange.toDate))
  ) {
    return [];
  }
  const record = { ...debt, id: customerId, reference: '' } as const;
  return [{ entity: 'openingDebt', record }];
}

/** Lists a customer's credit sales, payments and opening debt, newest first. */
export async function listCustomerTransactions(
  context: QueryContext,
  customerId: string,
  { dateRange, limit }: { dateRange?: DateRange; limit?: number },
): Promise<CustomerTransaction[]> {
  const buildCondition: BuildCondition = (table) =>
    and(
      eq(table.customerId, customerId),
      dateRange && between(table.date, dateRange.fromDate, dateRange.toDate),
      isNull(table.deletedAt),
    );
  const sales = await findCreditSales(context, buildCondition, limit);
  const payments = await findPayments(context, buildCondition, limit);
  const debts = await findOpeningDebt(context, customerId, dateRange);
  return sortNewestFirst([...sales, ...payments, ...debts]).slice(0, limit);
}

/** Lists the credit sales of a period that name no customer, newest first. */
export async function listUnassignedCreditSales(
  context: QueryContext,
  stationId: string,
  { fromDate, toDate }: DateRange,
): Promise<CreditSale[]> {
  const sales = await findCreditSales(context, (table) =>
    and(
      eq(table.stationId, stationId),
      between(table.date, fromDate, toDate),
      eq(table.paymentMethod, 'credit'),
      isNull(table.customerId),
      isNull(table.deletedAt),
    ),
  );
  return sortNewestFirst(sales);
}
