import {
  calculateTotal,
  type Customer,
  type DateRange,
} from '@forecount/domain';
import { and, eq, gte, isNull, sql } from 'drizzle-orm';

import {
  customerPayments,
  fuelPayments,
  saleLines,
} from '../../database/schema';
import { getRecord } from '../getRecord';
import type { QueryContext } from '../queryContext';
import {
  listCustomerTransactions,
  type CustomerTransaction,
  type TransactionTable,
} from './listCustomerTransactions';

export interface StatementLine {
  transaction: CustomerTransaction;
  /** The amount owed after transaction. */
  runningBalance: number;
}

export interface CustomerStatement {
  customer: Customer;
  dateRange: DateRange;
  openingBalance: number;
  /** The customer's openingDebt when it is dated within dateRange, else 0. */
  openingDebtAmount: number;
  totalSales: number;
  totalPayments: number;
  closingBalance: number;
  /** Oldest first. */
  lines: StatementLine[];
}

/** Works back from amountOwed, so no row before fromDate is read. */
async function calculateOpeningBalance(
  { db }: QueryContext,
  customer: Customer,
  fromDate: string,
): Promise<number> {
  async function sumLaterAmounts(table: TransactionTable): Promise<number> {
    const rows = await db
      .select({ amount: sql<number>`coalesce(sum(${table.amount}), 0)` })
      .from(table)
      .where(
        and(
          eq(table.customerId, customer.id),
          gte(table.date, fromDate),
          isNull(table.deletedAt),
        ),
      );
    return calculateTotal(rows);
  }

  const { amountOwed, openingDebt } = customer;
  const laterDebtAmount =
    openingDebt && openingDebt.date >= fromDate ? openingDebt.amount : 0;
  return (
    amountOwed -
    laterDebtAmount -
    (await sumLaterAmounts(saleLines)) -
    (await sumLaterAmounts(fuelPayments)) +
    (await sumLaterAmounts(customerPayments))
  );
}

/** Needs read_all_balances, because a clerk's device lacks some days. */
export async function getCustomerStatement(
  context: QueryContext,
  customerId: string,
  dateRange: DateRange,
): Promise<CustomerStatement | null> {
  const customer = await getRecord(context, 'customer', customerId);
  if (!customer) {
    return null;
  }
  const openingBalance = await calculateOpeningBalance(
    context,
    customer,
    dateRange.fromDate,
  );
  const transactions = await listCustomerTransactions(context, customerId, {
    dateRange,
  });

  function sumTransactions(
    ...entities: CustomerTransaction['entity'][]
  ): number {
    return calculateTotal(
      transactions
        .filter(({ entity }) => entities.includes(entity))
        .map(({ record }) => record),
    );
  }

  let runningBalance = openingBalance;
  const lines: StatementLine[] = [];
  for (const transaction of transactions.reverse()) {
    const { entity, record } = transaction;
    runningBalance +=
      entity === 'customerPayment' ? -record.amount : record.amount;
    lines.push({ transaction, runningBalance });
  }
  return {
    customer,
    dateRange,
    openingBalance,
    openingDebtAmount: sumTransactions('openingDebt'),
    totalSales: sumTransactions('saleLine', 'fuelPayment'),
    totalPayments: sumTransactions('customerPayment'),
    closingBalance: runningBalance,
    lines,
  };
}
