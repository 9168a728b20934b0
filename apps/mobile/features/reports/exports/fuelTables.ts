import { sortByKey } from '@forecount/domain';

import { createAmountCell, createNumberCell } from '@/documents/csv';

import {
  getShiftLabel,
  translateColumns,
  type ExportTable,
} from './exportTable';

export const metersTable: ExportTable = {
  entities: ['meterReading', 'shift'],
  buildHeader: (locale) =>
    translateColumns(locale, [
      'nozzle',
      'product',
      'type',
      'shift',
      'openingReading',
      'closingReading',
      'testReturn',
      'sold',
      'unit',
      'unitPrice',
      'amount',
      'rollover',
      'replacedMeterReading',
      'newMeterReading',
    ]),
  buildRows(day, context) {
    const { getLabel, getName, getUnit, station } = context;
    const segments = sortByKey(day.meterSegments, ({ nozzleId }) => nozzleId);
    return segments.map((segment) => [
      getName(segment.nozzleId),
      getName(segment.productId),
      getLabel(`common:meterBoundaries.${segment.boundary}`),
      getShiftLabel(day, segment.shiftId, context),
      createNumberCell(segment.openingReading),
      createNumberCell(segment.reading),
      createNumberCell(segment.testReturnVolume),
      createNumberCell(segment.volume),
      getUnit(segment.productId),
      createAmountCell(segment.unitPrice, station.currency),
      createAmountCell(segment.amount, station.currency),
      getLabel(segment.meterModulus === null ? 'export.no' : 'export.yes'),
      createNumberCell(segment.replacedMeterReading),
      createNumberCell(segment.newMeterReading),
    ]);
  },
};

export const dipsTable: ExportTable = {
  entities: ['stockLine'],
  buildHeader: (locale) =>
    translateColumns(locale, ['tank', 'product', 'height', 'volume', 'unit']),
  buildRows: (day, { getName, getUnit }) =>
    day.stockLines.flatMap(({ productId, dips }) =>
      (dips ?? []).map((dip) => [
        getName(dip.tankId),
        getName(productId),
        createNumberCell(dip.height),
        createNumberCell(dip.volume),
        getUnit(productId),
      ]),
    ),
};
