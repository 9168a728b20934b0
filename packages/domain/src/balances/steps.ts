import type { Balance } from '../records/balance';
import { BALANCE_STEPS } from '../records/balanceSteps';
import { deriveBalanceId } from '../records/recordIds';
import type { RecordUpsert } from '../sync/protocol';

const STEPS_REQUIRED_TO_CLOSE = [
  BALANCE_STEPS.sales,
  BALANCE_STEPS.stock,
  BALANCE_STEPS.expenses,
];

export function listUnsavedSteps(
  balance: Pick<Balance, 'stepsDone'>,
): number[] {
  return STEPS_REQUIRED_TO_CLOSE.filter(
    (step) => !balance.stepsDone.includes(step),
  );
}

/**
 * Builds the edit that starts a balance if it is absent. It must precede the
 * edits of its lines. savedStep marks that step as done and the next as current.
 */
export function buildBalanceEdit(
  stationId: string,
  businessDate: string,
  {
    savedStep,
    cashDeclared,
  }: { savedStep?: number; cashDeclared?: number } = {},
): RecordUpsert<'balance'> {
  return {
    entity: 'balance',
    op: 'upsert',
    recordId: deriveBalanceId(stationId, businessDate),
    payload: {
      stationId,
      businessDate,
      currentStep: Math.min((savedStep ?? 0) + 1, BALANCE_STEPS.review),
      stepsDone: savedStep === undefined ? [] : [savedStep],
      cashDeclared,
    },
  };
}
