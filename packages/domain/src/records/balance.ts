import { z } from 'zod';

import { BALANCE_STEPS } from './balanceSteps';
import { EXPENSE_CATEGORIES } from './expenseCategories';
import {
  amountSchema,
  computedQuantitySchema,
  dateSchema,
  idSchema,
  instantSchema,
  noteSchema,
  paymentMethodSchema,
  recordMetadataShape,
} from './fields';

export const BALANCE_STATUSES = ['draft', 'closed', 'reopened'] as const;
export type BalanceStatus = (typeof BALANCE_STATUSES)[number];

const stepSchema = z.int().min(BALANCE_STEPS.sales).max(BALANCE_STEPS.review);

/** The terms of expected cash, each as a non-negated amount. */
const cashBreakdownSchema = z.object({
  openingFloat: z.int(),
  cashSales: z.int(),
  customerPayments: z.int(),
  cashAdded: z.int(),
  drawerExpenses: z.int(),
  bankDeposits: z.int(),
  ownerWithdrawals: z.int(),
});
export type CashBreakdown = z.infer<typeof cashBreakdownSchema>;

const balanceSummarySchema = z.object({
  salesByProduct: z.array(
    z.object({
      productId: idSchema,
      quantity: computedQuantitySchema,
      amount: z.int(),
    }),
  ),
  salesByPaymentMethod: z.array(
    z.object({ paymentMethod: paymentMethodSchema, amount: z.int() }),
  ),
  expensesByCategory: z.array(
    z.object({ category: z.enum(EXPENSE_CATEGORIES), amount: z.int() }),
  ),
  cash: cashBreakdownSchema,
  shifts: z.array(
    z.object({
      shiftId: idSchema,
      userId: idSchema,
      cashExpected: z.int(),
      cashCounted: z.int().nullable(),
    }),
  ),
  meters: z.array(
    z.object({
      nozzleId: idSchema,
      openingReading: computedQuantitySchema,
      closingReading: computedQuantitySchema,
      volume: computedQuantitySchema,
    }),
  ),
});
export type BalanceSummary = z.infer<typeof balanceSummarySchema>;

export const balanceTotalsSchema = z.object({
  totalSales: z.int(),
  totalExpenses: z.int(),
  cashExpected: z.int(),
  /** Number of stock lines whose variance exceeds the station's tolerance. */
  flaggedLineCount: z.int(),
});
export type BalanceTotals = z.infer<typeof balanceTotalsSchema>;

const balanceShape = {
  stationId: idSchema,
  businessDate: dateSchema,
  currentStep: stepSchema,
  stepsDone: z.array(stepSchema).max(BALANCE_STEPS.review),
};

export const balancePayloadSchema = z.strictObject({
  ...balanceShape,
  /** Null or absent keeps the stored value. */
  cashDeclared: amountSchema.nullable().default(null),
});

export const balanceSchema = z.object({
  ...recordMetadataShape,
  ...balanceShape,
  status: z.enum(BALANCE_STATUSES),
  cashDeclared: amountSchema.nullable(),
  /** Users who saved an entry while the balance was a draft. */
  participantIds: z.array(idSchema),
  closeEventId: idSchema.nullable(),
  closedBy: idSchema.nullable(),
  closedAt: instantSchema.nullable(),
  approvedBy: idSchema.nullable(),
  approvedAt: instantSchema.nullable(),
  reopenReason: noteSchema.nullable(),
  // The remaining fields are stored at close, and are null on a draft.
  totalSales: z.int().nullable(),
  totalExpenses: z.int().nullable(),
  cashExpected: z.int().nullable(),
  flaggedLineCount: z.int().nullable(),
  varianceTolerancePct: computedQuantitySchema.nullable(),
  summary: balanceSummarySchema.nullable(),
});
export type Balance = z.infer<typeof balanceSchema>;

/** What a clerk receives of a balance that they may not read. */
export const balanceStubSchema = balanceSchema.pick({
  id: true,
  stationId: true,
  businessDate: true,
  status: true,
  version: true,
});
export type BalanceStub = z.infer<typeof balanceStubSchema>;
