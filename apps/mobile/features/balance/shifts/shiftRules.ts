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

/** Returns the member's latest shift; for a manager without an open one, the day's latest. */
export function findDefaultShift(
  shifts: readonly Shift[],
  member: Member,
): Shift | undefined {
  const ownShifts = shifts.filter((shift) => shift.userId === member.userId);
  const candidates = hasPermission(member, 'edit_all_entries')
    ? shifts
    : ownShifts;
  return ownShifts.find(isShiftOpen) ?? candidates.at(-1);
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
