import {
  addDays,
  BALANCE_STEPS,
  buildBalanceEdit,
  createId,
  deriveBalanceId,
  deriveMeterReadingId,
  deriveStockLineId,
  EXTRA_PAYMENT_METHODS,
  getBusinessDate,
  STATION_FEATURES,
} from '@forecount/domain';
import {
  buildExpense,
  buildProduct,
  buildSale,
  buildStation,
  buildUpsert,
} from '@forecount/domain/test/stationFixture';

import { getDaytimeTimezone } from '../../browser/support/timezone';

const NAME_LENGTH = 80;
const currency = 'XOF';

export function buildLongName(prefix: string) {
  return `${prefix} de la Compagnie sénégalaise de distribution des hydrocarbures du Cap-Vert`
    .padEnd(NAME_LENGTH, 'e')
    .slice(0, NAME_LENGTH);
}

/** Builds the edits of a station with every feature, the longest names and ten-digit amounts. */
export class StressRecords {
  readonly timezone = getDaytimeTimezone();
  readonly today = getBusinessDate(new Date(), this.timezone);
  readonly yesterday = addDays(this.today, -1);
  readonly stationId = createId();
  readonly fuelId = createId();
  readonly goodsId = createId();
  readonly nozzleId = createId();
  readonly customerId = createId();

  buildSetup() {
    const { stationId, timezone, fuelId } = this;
    const equipment = { stationId, productId: fuelId, archived: false };
    return [
      buildStation(
        {
          name: buildLongName('Station Dakar'),
          currency,
          timezone,
          enabledFeatures: [...STATION_FEATURES],
          extraPaymentMethods: [...EXTRA_PAYMENT_METHODS],
        },
        stationId,
      ),
      buildProduct(
        {
          stationId,
          currency,
          name: buildLongName('Gasoil'),
          unitPrice: '755',
          initialStock: '9000000',
        },
        fuelId,
      ),
      buildProduct(
        {
          stationId,
          currency,
          name: buildLongName('Groupe électrogène'),
          category: 'shop',
          unit: 'pièce',
          unitPrice: '1234567890',
          lowStockThreshold: '200',
        },
        this.goodsId,
      ),
      buildUpsert(
        'nozzle',
        { ...equipment, name: buildLongName('Pistolet'), initialReading: '0' },
        this.nozzleId,
      ),
      buildUpsert('tank', {
        ...equipment,
        name: buildLongName('Cuve'),
        capacity: '9999999',
        calibrationTable: [],
      }),
      buildUpsert('team', { stationId, name: buildLongName('Équipe') }),
      buildUpsert(
        'customer',
        {
          stationId,
          currency,
          name: buildLongName('Transports'),
          note: buildLongName('Camions'),
          creditLimit: 1_000_000_000,
          openingDebt: { amount: 1_234_567_890, date: this.today },
          archived: false,
        },
        this.customerId,
      ),
    ];
  }

  buildExpense(date: string, amount = 1_098_765_432, recordId?: string) {
    const { stationId } = this;
    const note = buildLongName('Facture');
    return buildExpense(date, { stationId, currency, amount, note }, recordId);
  }

  /** Builds a draft that is ready to close. */
  buildDraft(date: string, reading: string) {
    const { stationId, fuelId, goodsId, customerId } = this;
    const balanceId = deriveBalanceId(stationId, date);
    const sale = {
      balanceId,
      currency,
      productId: goodsId,
      unitPrice: '1234567890',
    };
    const transfer = { balanceId, currency, amount: 1_000_000_000 };
    const meter = {
      balanceId,
      nozzleId: this.nozzleId,
      boundary: 'day_end' as const,
      priceChangeId: null,
      shiftId: null,
    };
    const { sales, stock, expenses } = BALANCE_STEPS;
    return [
      ...[sales, stock, expenses].map((savedStep) =>
        buildBalanceEdit(stationId, date, { savedStep }),
      ),
      buildSale(date, { ...sale, quantity: '2' }),
      buildSale(date, {
        ...sale,
        quantity: '3',
        paymentMethod: 'credit',
        customerId,
      }),
      buildSale(date, { ...sale, quantity: '1', paymentMethod: 'credit' }),
      buildUpsert(
        'meterReading',
        { ...meter, currency, reading, unitPrice: '755' },
        deriveMeterReadingId(meter),
      ),
      buildUpsert(
        'stockLine',
        { balanceId, productId: fuelId, closingCounted: '5432109.5' },
        deriveStockLineId(balanceId, fuelId),
      ),
      buildUpsert(
        'stockLine',
        { balanceId, productId: goodsId, closingCounted: '88' },
        deriveStockLineId(balanceId, goodsId),
      ),
      this.buildExpense(date),
      buildUpsert('cashMovement', { ...transfer, type: 'bank_deposit' }),
      buildUpsert('customerPayment', {
        ...transfer,
        customerId,
        paymentMethod: 'cash',
      }),
    ];
  }

  buildShift(date: string, userId: string, cashCounted: number | null) {
    const balanceId = deriveBalanceId(this.stationId, date);
    return buildUpsert('shift', { balanceId, userId, cashCounted, currency });
  }

  buildClose(date: string) {
    return buildUpsert('balanceEvent', {
      type: 'closed',
      balanceId: deriveBalanceId(this.stationId, date),
      cashDeclared: 1_111_111_111,
    });
  }
}
