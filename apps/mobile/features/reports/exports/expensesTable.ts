import { createAmountCell } from '@/documents/csv';

import {
  getShiftLabel,
  translateColumns,
  type ExportTable,
} from './exportTable';

export const expensesTable: ExportTable = {
  entities: ['expense'],
  buildHeader: (locale) =>
    translateColumns(locale, [
      'category',
      'amount',
      'note',
      'paidFromDrawer',
      'shift',
      'enteredBy',
    ]),
  buildRows(day, context) {
    const { getLabel, getUserName, station } = context;
    return day.expenses.map((expense) => [
      getLabel(`common:expenseCategories.${expense.category}`),
      createAmountCell(expense.amount, station.currency),
      expense.note,
      getLabel(expense.paidFromDrawer ? 'export.yes' : 'export.no'),
      getShiftLabel(day, expense.shiftId, context),
      getUserName(expense.createdBy),
    ]);
  },
};
