import { sortShifts } from '../cash/shifts';
import { sortByKey } from '../collections';
import type { Balance } from '../records/balance';
import { BALANCE_STEPS } from '../records/balanceSteps';
import type { RecordByEntity } from '../records/entities';
import type { BalanceContentEntity } from '../records/entityNames';
import type { RecordMetadata } from '../records/fields';
import type { RecordSet } from '../records/recordSet';

/** The entries of one station and business date, oldest first, without tombstones. */
export interface BalanceContent {
  saleLines: RecordByEntity['saleLine'][];
  stockLines: RecordByEntity['stockLine'][];
  expenses: RecordByEntity['expense'][];
  meterReadings: RecordByEntity['meterReading'][];
  fuelPayments: RecordByEntity['fuelPayment'][];
  cashMovements: RecordByEntity['cashMovement'][];
  shifts: RecordByEntity['shift'][];
  customerPayments: RecordByEntity['customerPayment'][];
}

export function getBalanceContent(
  records: RecordSet,
  stationId: string,
  date: string,
): BalanceContent {
  function listEntries<E extends BalanceContentEntity>(
    entity: E,
  ): RecordByEntity[E][] {
    return sortByKey(
      records.listByDate(entity, stationId, date),
      (record) => record.id,
    );
  }

  return {
    saleLines: listEntries('saleLine'),
    stockLines: listEntries('stockLine'),
    expenses: listEntries('expense'),
    meterReadings: listEntries('meterReading'),
    fuelPayments: listEntries('fuelPayment'),
    cashMovements: listEntries('cashMovement'),
    shifts: sortShifts(listEntries('shift')),
    customerPayments: listEntries('customerPayment'),
  };
}

export function listBalancesByDate(
  records: RecordSet,
  stationId: string,
): Balance[] {
  return sortByKey(
    records.listByStation('balance', stationId),
    (balance) => balance.businessDate,
  );
}

/** A reopened balance counts with its last closed stock until it is closed again. */
export function hasBeenClosed(balance: Pick<Balance, 'status'>): boolean {
  return balance.status !== 'draft';
}

/** A stock receipt belongs to the first balance on or after its date. */
export function findReceiptBalance(
  records: RecordSet,
  receipt: { stationId: string; date: string },
): Balance | undefined {
  return listBalancesByDate(records, receipt.stationId).find(
    (balance) => balance.businessDate >= receipt.date,
  );
}

export function buildDraftFields(
  stationId: string,
  businessDate: string,
): Omit<Balance, keyof RecordMetadata> {
  return {
    stationId,
    businessDate,
    status: 'draft',
    currentStep: BALANCE_STEPS.sales,
    stepsDone: [],
    cashDeclared: null,
    participantIds: [],
    closeEventId: null,
    closedBy: null,
    closedAt: null,
    approvedBy: null,
    approvedAt: null,
    reopenReason: null,
    totalSales: null,
    totalExpenses: null,
    cashExpected: null,
    flaggedLineCount: null,
    varianceTolerancePct: null,
    summary: null,
  };
}
