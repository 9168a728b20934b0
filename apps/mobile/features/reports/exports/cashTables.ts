import {
  calculateCashShortage,
  CASH_MOVEMENT_TYPES,
  getBusinessDate,
  getLocalTime,
} from '@forecount/domain';

import { createAmountCell, createNumberCell } from '@/documents/csv';

import {
  getShiftLabel,
  translateColumns,
  type ExportTable,
} from './exportTable';

export const movementsTable: ExportTable = {
  entities: ['cashMovement', 'customerPayment'],
  buildHeader: (locale) =>
    translateColumns(locale, [
      'type',
      'paymentMethod',
      'amountIn',
      'amountOut',
      'customer',
      'reference',
      'shift',
      'enteredBy',
    ]),
  buildRows(day, context) {
    const { getLabel, getName, getUserName, station } = context;
    const movements = CASH_MOVEMENT_TYPES.flatMap((type) =>
      day.cashMovements.filter((movement) => movement.type === type),
    );
    const entries = [
      ...movements.map((movement) => ({
        ...movement,
        label: getLabel(`common:cashMovementTypes.${movement.type}`),
        isOutflow:
          movement.type === 'bank_deposit' ||
          movement.type === 'owner_withdrawal',
        paymentMethod: 'cash' as const,
        customerId: null,
      })),
      ...day.customerPayments.map((payment) => ({
        ...payment,
        label: getLabel('export.customerPayment'),
        isOutflow: false,
      })),
    ];
    return entries.map((entry) => [
      entry.label,
      getLabel(`common:paymentMethods.${entry.paymentMethod}`),
      createAmountCell(entry.isOutflow ? null : entry.amount, station.currency),
      createAmountCell(entry.isOutflow ? entry.amount : null, station.currency),
      getName(entry.customerId),
      entry.reference,
      getShiftLabel(day, entry.shiftId, context),
      getUserName(entry.createdBy),
    ]);
  },
};

function formatLocalInstant(
  instant: string | null | undefined,
  timezone: string,
): string | null {
  if (!instant) {
    return null;
  }
  const time = new Date(instant);
  return `${getBusinessDate(time, timezone)} ${getLocalTime(time, timezone)}`;
}

export const shiftsTable: ExportTable = {
  entities: ['shift'],
  buildHeader: (locale) =>
    translateColumns(locale, [
      'shift',
      'person',
      'openedAt',
      'handedOverAt',
      'cashExpected',
      'cashCounted',
      'cashShortage',
    ]),
  buildRows: (day, { getUserName, station: { currency, timezone } }) =>
    day.summary.shifts.map(
      ({ shiftId, userId, cashExpected, cashCounted }, index) => {
        const shift = day.shifts.find(({ id }) => id === shiftId);
        const shortage =
          cashCounted === null
            ? null
            : calculateCashShortage(cashExpected, cashCounted);
        return [
          createNumberCell(index + 1),
          getUserName(userId),
          formatLocalInstant(shift?.openedAt, timezone),
          formatLocalInstant(shift?.handedOverAt, timezone),
          createAmountCell(cashExpected, currency),
          createAmountCell(cashCounted, currency),
          createAmountCell(shortage, currency),
        ];
      },
    ),
};
