import {
  calculateAgeing,
  getAgeingStartDate,
  groupItems,
  type Ageing,
  type Customer,
} from '@forecount/domain';
import { and, eq, gte, inArray, isNotNull, isNull, sql } from 'drizzle-orm';

import { customers, fuelPayments, saleLines } from '../../database/schema';
import type { QueryContext } from '../queryContext';
import { sortByName } from '../sortByName';

export interface CustomerAccount extends Customer {
  ageing: Ageing;
}

interface DailyCredit {
  customerId: string | null;
  date: string;
  amount: number;
}

/** Lists a station's customers by name, archived ones included. */
export async function listCustomers(
  { db }: QueryContext,
  stationId: string,
): Promise<Customer[]> {
  return sortByName(
    await db
      .select()
      .from(customers)
      .where(
        and(eq(customers.stationId, stationId), isNull(customers.deletedAt)),
      ),
  );
}

function listDailyCredit(
  { db }: QueryContext,
  table: typeof saleLines | typeof fuelPayments,
  stationId: string,
  fromDate: string,
): Promise<DailyCredit[]> {
  const customerIds = db
    .select({ id: customers.id })
    .from(customers)
    .where(eq(customers.stationId, stationId));
  return db
    .select({
      customerId: table.customerId,
      date: table.date,
      amount: sql<number>`sum(${table.amount})`,
    })
    .from(table)
    .where(
      and(
        isNotNull(table.customerId),
        inArray(table.customerId, customerIds),
        gte(table.date, fromDate),
        isNull(table.deletedAt),
      ),
    )
    .groupBy(table.customerId, table.date);
}

/**
 * Adds the ageing to listCustomers, from 90 days of sales. The ageing is valid
 * only with read_all_balances, because a clerk's device lacks some days.
 */
export async function listCustomerAccounts(
  context: QueryContext,
  stationId: string,
  today: string,
): Promise<CustomerAccount[]> {
  const stationCustomers = await listCustomers(context, stationId);
  if (stationCustomers.length === 0) {
    return [];
  }
  const fromDate = getAgeingStartDate(today);
  const salesByCustomerId = groupItems(
    [
      ...(await listDailyCredit(context, saleLines, stationId, fromDate)),
      ...(await listDailyCredit(context, fuelPayments, stationId, fromDate)),
    ],
    (sale) => sale.customerId,
  );
  return stationCustomers.map((customer) => ({
    ...customer,
    ageing: calculateAgeing(
      customer,
      salesByCustomerId.get(customer.id) ?? [],
      today,
    ),
  }));
}
