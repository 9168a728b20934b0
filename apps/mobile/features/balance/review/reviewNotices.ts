import { parseReadings } from '../meters/parseReadings';
import {
  calculateTotal,
  findMeterShiftId,
  hasMeterReadings,
  listDeductedPayments,
  listUnsavedSteps,
  type BalanceDetail,
  type FuelPayment,
} from '@forecount/domain';
import Big from 'big.js';

import type { UnsavedInput } from '../draft/useUnsavedInput';
import type { Wizard } from '../hooks/useWizard';
import { buildNozzleGroups } from '../meters/meterRows';
import { getStepName, type StepName } from '../models/stepNames';
import { isShiftOpen } from '../shifts/shiftRules';

/** Something to check before closing or handing over, and the step in which to settle it. */
export interface ReviewNotice {
  title: string;
  message: string;
  isBlocking: boolean;
  stepName: StepName;
  /** Undefined keeps the selected shift. */
  shiftId?: string | null;
}

function listUnsavedInputNotices(
  { inputContext: { t } }: Wizard,
  unsavedInput: readonly UnsavedInput[],
): ReviewNotice[] {
  return unsavedInput.slice(0, 1).map(({ stepName, shiftId }) => ({
    title: t(`notices.unsavedInput.${stepName}`),
    message: t('notices.unsavedInput.message'),
    isBlocking: true,
    stepName,
    shiftId: stepName === 'sales' ? shiftId : undefined,
  }));
}

function listUnsavedStepNotices({
  detail,
  inputContext: { t },
}: Wizard): ReviewNotice[] {
  const [stepNumber = 0] = listUnsavedSteps(
    detail.balance ?? { stepsDone: [] },
  );
  const stepName = getStepName(stepNumber);
  if (stepName === undefined || stepName === 'review') {
    return [];
  }
  return [
    {
      title: t(`notices.unsavedStep.${stepName}`),
      message: t('notices.unsavedStep.message'),
      isBlocking: true,
      stepName,
    },
  ];
}

/** A corrected earlier reading, or a concurrent edit, can invalidate readings that were valid. */
function listInvalidFuelNotices(
  { detail, inputContext: { t } }: Wizard,
  shiftId: string | null,
  payments: readonly FuelPayment[],
): ReviewNotice[] {
  const segments = detail.meterSegments.filter(
    (segment) => segment.shiftId === shiftId,
  );
  const hasNegativeVolume = segments.some(({ volume }) => Big(volume).lt(0));
  if (
    !hasNegativeVolume &&
    calculateTotal(payments) <= calculateTotal(segments)
  ) {
    return [];
  }
  const cause = hasNegativeVolume ? 'negativeVolume' : 'fuelOverpaid';
  return [
    {
      title: t(`notices.${cause}.title`),
      message: t(`notices.${cause}.message`),
      isBlocking: true,
      stepName: 'sales',
      shiftId: segments.length > 0 ? shiftId : payments[0]?.shiftId,
    },
  ];
}

/** Only the shift's own payments can block it, because a clerk cannot correct those of another shift. */
function listHandoverFuelNotices(
  wizard: Wizard,
  shiftId: string,
): ReviewNotice[] {
  const { detail, inputContext } = wizard;
  const { t, formatters, currency } = inputContext;
  const payments = detail.fuelPayments.filter(
    (payment) => payment.shiftId === shiftId,
  );
  if (payments.length === 0 || hasMeterReadings(detail, shiftId)) {
    return listInvalidFuelNotices(wizard, shiftId, payments);
  }
  return [
    {
      title: t('notices.paymentsWithoutReadings.title'),
      message: t('notices.paymentsWithoutReadings.message', {
        amount: formatters.formatCurrency(calculateTotal(payments), currency),
      }),
      isBlocking: false,
      stepName: 'sales',
      shiftId,
    },
  ];
}

function listUnreadMeterNotices(
  wizard: Wizard,
  shiftId: string | null,
): ReviewNotice[] {
  const { t } = wizard.inputContext;
  const closingReadings = wizard.detail.meterReadings.filter(
    (reading) =>
      reading.boundary === 'day_end' ||
      (reading.boundary === 'shift_end' && reading.shiftId === shiftId),
  );
  const names = buildNozzleGroups(wizard)
    .filter(
      ({ nozzle }) =>
        !closingReadings.some(({ nozzleId }) => nozzleId === nozzle.id),
    )
    .map(({ nozzle }) => nozzle.name);
  if (names.length === 0) {
    return [];
  }
  const count = names.length;
  return [
    {
      title: t('notices.unreadMeters', { count }),
      message: t('meters.warnings.unread', { names: names.join(', '), count }),
      isBlocking: false,
      stepName: 'sales',
      shiftId,
    },
  ];
}

function listFuelPriceNotices(wizard: Wizard): ReviewNotice[] {
  const { detail, inputContext } = wizard;
  const { t } = inputContext;
  const shiftIds = [
    ...new Set(detail.meterSegments.map((segment) => segment.shiftId)),
  ];

  function hasOtherPrice(shiftId: string | null): boolean {
    // Until the last shift, a later one can still take the reading of a price change.
    const isLastShift = shiftId === shiftIds.at(-1);
    return buildNozzleGroups({ ...wizard, shiftId })
      .flatMap((group) => parseReadings(group, {}, inputContext))
      .some(({ row, unitPrice, productPrice }) =>
        row.record
          ? unitPrice !== productPrice
          : isLastShift && row.nextUnitPrice !== null,
      );
  }

  return shiftIds
    .filter(hasOtherPrice)
    .slice(0, 1)
    .map((shiftId) => ({
      title: t('notices.fuelPrice.title'),
      message: t('notices.fuelPrice.message'),
      isBlocking: false,
      stepName: 'sales',
      shiftId,
    }));
}

function listOpenShiftNotices({
  detail,
  inputContext: { t },
}: Wizard): ReviewNotice[] {
  return detail.shifts
    .filter(isShiftOpen)
    .slice(0, 1)
    .map((shift) => ({
      title: t('notices.openShift.title'),
      message: t('notices.openShift.message'),
      isBlocking: false,
      stepName: 'sales',
      shiftId: shift.id,
    }));
}

/** Returns the shift that should hold the day's last readings. A cashier's shift stands for the one that it pays for. */
function findLastMeterShiftId(detail: BalanceDetail): string | null {
  const shiftId = detail.shifts.at(-1)?.id ?? null;
  const hasPayments = detail.fuelPayments.some(
    (payment) => payment.shiftId === shiftId,
  );
  return hasPayments ? (findMeterShiftId(detail, shiftId) ?? shiftId) : shiftId;
}

/** Lists the first obstacle to closing the day, or the warnings once there is none. */
export function listCloseNotices(
  wizard: Wizard,
  unsavedInput: readonly UnsavedInput[],
): ReviewNotice[] {
  const shiftIds = wizard.detail.shifts.map(({ id }) => id);
  const [blockingNotice] = [
    ...listUnsavedInputNotices(wizard, unsavedInput),
    ...listUnsavedStepNotices(wizard),
    ...[...shiftIds, null].flatMap((shiftId) =>
      listInvalidFuelNotices(
        wizard,
        shiftId,
        listDeductedPayments(wizard.detail, shiftId),
      ),
    ),
  ];
  return blockingNotice
    ? [blockingNotice]
    : [
        ...listOpenShiftNotices(wizard),
        ...listFuelPriceNotices(wizard),
        ...listUnreadMeterNotices(wizard, findLastMeterShiftId(wizard.detail)),
      ];
}

export function listHandoverNotices(
  wizard: Wizard,
  shiftId: string,
  unsavedInput: readonly UnsavedInput[],
): ReviewNotice[] {
  const unsavedSales = unsavedInput.filter(
    (input) => input.shiftId === shiftId,
  );
  return [
    ...listUnsavedInputNotices(wizard, unsavedSales),
    ...listHandoverFuelNotices(wizard, shiftId),
    ...listUnreadMeterNotices(wizard, shiftId),
  ].slice(0, 1);
}
