import { sortByKey } from '@forecount/domain';

import { createNumberCell } from '@/documents/csv';

import { translateColumns, type ExportTable } from './exportTable';

export const stockTable: ExportTable = {
  entities: ['stockLine'],
  buildHeader: (locale) =>
    translateColumns(locale, [
      'product',
      'unit',
      'opening',
      'received',
      'sold',
      'expected',
      'counted',
      'stockShortage',
      'flagged',
    ]),
  buildRows: (day, { getLabel, getName, getUnit }) =>
    sortByKey(day.stock, (line) => line.productId).map((line) => [
      getName(line.productId),
      getUnit(line.productId),
      createNumberCell(line.opening),
      createNumberCell(line.received),
      createNumberCell(line.sold),
      createNumberCell(line.expectedQuantity),
      createNumberCell(line.closingCounted),
      createNumberCell(line.variance),
      getLabel(line.isFlagged ? 'export.yes' : 'export.no'),
    ]),
};
