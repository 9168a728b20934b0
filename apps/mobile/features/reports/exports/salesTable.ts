import {
  findMeterShiftId,
  sortByKey,
  type PaymentMethod,
} from '@forecount/domain';
import type { ExportDay } from '@forecount/offline-store';

import { createAmountCell, createNumberCell } from '@/documents/csv';

import {
  getShiftLabel,
  translateColumns,
  type ExportTable,
} from './exportTable';

interface Sale {
  type: 'line' | 'metered' | 'transfer';
  amount: number;
  paymentMethod: PaymentMethod;
  shiftId: string | null;
  productId?: string;
  nozzleId?: string;
  quantity?: string;
  unitPrice?: string;
  customerId?: string | null;
  reference?: string;
}

/**
 * A fuel payment names no product. So metered sales are listed as cash, and each
 * payment as two rows that move its amount from cash to its method. The amounts
 * then add up both by product and by payment method.
 */
function listSales(day: ExportDay): Sale[] {
  const { saleLines, meterSegments, fuelPayments } = day;
  return [
    ...saleLines.map((line): Sale => ({ ...line, type: 'line' })),
    ...sortByKey(meterSegments, (segment) => segment.nozzleId).map(
      (segment): Sale => ({
        ...segment,
        type: 'metered',
        quantity: segment.volume,
        paymentMethod: 'cash',
      }),
    ),
    ...sortByKey(fuelPayments, (payment) => payment.paymentMethod).flatMap(
      (payment): Sale[] => [
        { ...payment, type: 'transfer' },
        {
          type: 'transfer',
          amount: -payment.amount,
          paymentMethod: 'cash',
          shiftId: findMeterShiftId(day, payment.shiftId),
        },
      ],
    ),
  ];
}

export const salesTable: ExportTable = {
  entities: ['saleLine', 'meterReading', 'fuelPayment', 'shift'],
  buildHeader: (locale) =>
    translateColumns(locale, [
      'type',
      'product',
      'nozzle',
      'quantity',
      'unit',
      'unitPrice',
      'amount',
      'paymentMethod',
      'customer',
      'reference',
      'shift',
    ]),
  buildRows(day, context) {
    const { getLabel, getName, getUnit, station } = context;
    return listSales(day).map((sale) => [
      getLabel(`export.saleTypes.${sale.type}`),
      getName(sale.productId ?? null),
      getName(sale.nozzleId ?? null),
      createNumberCell(sale.quantity ?? null),
      getUnit(sale.productId ?? null),
      createAmountCell(sale.unitPrice ?? null, station.currency),
      createAmountCell(sale.amount, station.currency),
      getLabel(`common:paymentMethods.${sale.paymentMethod}`),
      getName(sale.customerId ?? null),
      sale.reference ?? null,
      getShiftLabel(day, sale.shiftId, context),
    ]);
  },
};
