import { parseReadings } from '../meters/parseReadings';
import {
  calculateTotal,
  findChosenShiftId,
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
      shiftId,
    },
  ];
}

function listShiftPayments(
  detail: BalanceDetail,
  shiftId: string,
): FuelPayment[] {
  return detail.fuelPayments.filter((payment) => payment.shiftId === shiftId);
}

/** Returns the shift's fuel payments that no shift's readings account for. */
function calculateUnmatchedAmount(
  detail: BalanceDetail,
  shiftId: string,
): number {
  return findMeterShiftId(detail, shiftId) === null
    ? calculateTotal(listShiftPayments(detail, shiftId))
    : 0;
}

function listPaymentsWithoutReadingsNotices(
  { detail, inputContext: { t, formatters, currency } }: Wizard,
  shiftId: string,
): ReviewNotice[] {
  const amount = calculateUnmatchedAmount(detail, shiftId);
  if (amount === 0) {
    return [];
  }
  return [
    {
      title: t('notices.paymentsWithoutReadings.title'),
      message: t('notices.paymentsWithoutReadings.message', {
        amount: formatters.formatCurrency(amount, currency),
      }),
      isBlocking: false,
      stepName: 'sales',
      shiftId,
    },
  ];
}

/** Unmatched payments block the close, unless the readings outside any shift cover them. */
function listMeterShiftNotices({
  detail,
  inputContext: { t, formatters, currency },
}: Wizard): ReviewNotice[] {
  const isBlocking =
    calculateTotal(listDeductedPayments(detail, null)) >
    calculateTotal(
      detail.meterSegments.filter(({ shiftId }) => shiftId === null),
    );
  return detail.shifts.flatMap(({ id }, index): ReviewNotice[] => {
    const amount = calculateUnmatchedAmount(detail, id);
    if (amount === 0) {
      return [];
    }
    return [
      {
        title: t('notices.meterShiftMissing.title', { number: index + 1 }),
        message: t(
          `notices.meterShiftMissing.${isBlocking ? 'message' : 'outsideMessage'}`,
          { amount: formatters.formatCurrency(amount, currency) },
        ),
        isBlocking,
        stepName: 'sales',
        shiftId: id,
      },
    ];
  });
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

/** A shift that pays for another shift's readings is not expected to read the meters. */
function isReadingExpected(detail: BalanceDetail, shiftId: string): boolean {
  return findChosenShiftId(detail, shiftId) === null;
}

/** Returns the first blocking notice, or the warnings when there is none. */
function selectNotices(notices: ReviewNotice[]): ReviewNotice[] {
  const blockingNotice = notices.find((notice) => notice.isBlocking);
  return blockingNotice ? [blockingNotice] : notices;
}

export function listCloseNotices(
  wizard: Wizard,
  unsavedInput: readonly UnsavedInput[],
): ReviewNotice[] {
  const { detail } = wizard;
  const shiftIds = detail.shifts.map(({ id }) => id);
  const lastMeterShiftId =
    shiftIds.filter((id) => isReadingExpected(detail, id)).at(-1) ?? null;
  return selectNotices([
    ...listUnsavedInputNotices(wizard, unsavedInput),
    ...listUnsavedStepNotices(wizard),
    ...listMeterShiftNotices(wizard),
    ...[...shiftIds, null].flatMap((shiftId) =>
      listInvalidFuelNotices(
        wizard,
        shiftId,
        listDeductedPayments(detail, shiftId),
      ),
    ),
    ...listOpenShiftNotices(wizard),
    ...listFuelPriceNotices(wizard),
    ...listUnreadMeterNotices(wizard, lastMeterShiftId),
  ]);
}

export function listHandoverNotices(
  wizard: Wizard,
  shiftId: string,
  unsavedInput: readonly UnsavedInput[],
): ReviewNotice[] {
  const { detail } = wizard;
  const unsavedSales = unsavedInput.filter(
    (input) => input.shiftId === shiftId,
  );
  // Only the shift's own payments can block it, because a clerk cannot correct those of another shift.
  const payments = hasMeterReadings(detail, shiftId)
    ? listShiftPayments(detail, shiftId)
    : [];
  return selectNotices([
    ...listUnsavedInputNotices(wizard, unsavedSales),
    ...listInvalidFuelNotices(wizard, shiftId, payments),
    ...listPaymentsWithoutReadingsNotices(wizard, shiftId),
    ...(isReadingExpected(detail, shiftId)
      ? listUnreadMeterNotices(wizard, shiftId)
      : []),
  ]);
}
