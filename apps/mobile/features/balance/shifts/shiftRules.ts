import {
  hasPermission,
  type BalanceDetail,
  type Member,
  type Shift,
} from '@forecount/domain';

export function usesShifts({ station, shifts }: BalanceDetail): boolean {
  return station.enabledFeatures.includes('shifts') || shifts.length > 0;
}

export function isShiftOpen(shift: Pick<Shift, 'cashCounted'>): boolean {
  return shift.cashCounted === null;
}

/**
 * Returns the member's open shift, else their latest; for a manager, the day's
 * latest. Two offline devices can each open one, so a shift in use comes first.
 */
export function findDefaultShift(
  detail: BalanceDetail,
  member: Member,
): Shift | undefined {
  const { shifts } = detail;
  const ownShifts = shifts.filter((shift) => shift.userId === member.userId);
  const openShifts = ownShifts.filter(isShiftOpen);
  const candidates = hasPermission(member, 'edit_all_entries')
    ? shifts
    : ownShifts;
  return (
    openShifts.find(({ id }) => hasShiftSales(detail, id)) ??
    openShifts.find(({ id }) => hasShiftEntries(detail, id)) ??
    openShifts[0] ??
    candidates.at(-1)
  );
}

export function canOpenShift(
  { station, shifts }: BalanceDetail,
  member: Member,
): boolean {
  return (
    station.enabledFeatures.includes('shifts') &&
    !shifts.some(
      (shift) => shift.userId === member.userId && isShiftOpen(shift),
    )
  );
}

/** A null shiftId selects the sales that belong to no shift. */
export function hasShiftSales(
  detail: BalanceDetail,
  shiftId: string | null,
): boolean {
  return [
    ...detail.saleLines,
    ...detail.meterReadings,
    ...detail.fuelPayments,
  ].some((entry) => entry.shiftId === shiftId);
}

export function hasShiftEntries(
  detail: BalanceDetail,
  shiftId: string,
): boolean {
  return (
    hasShiftSales(detail, shiftId) ||
    [
      ...detail.expenses,
      ...detail.cashMovements,
      ...detail.customerPayments,
    ].some((entry) => entry.shiftId === shiftId)
  );
}
