import {
  buildBalanceEdit,
  createId,
  deriveBalanceId,
  deriveFuelPaymentId,
  deriveMeterReadingId,
  getBusinessDate,
} from '@forecount/domain';
import {
  buildProduct,
  buildStation,
  buildUpsert,
} from '@forecount/domain/test/stationFixture';

import { createServerUser } from '../../browser/support/serverUser';
import { signInAsUniqueUser } from '../../browser/support/signIn';
import { getDaytimeTimezone } from '../../browser/support/timezone';
import type { Label } from '../support/AppDriver';
import type { Scene, SceneGroup } from '../support/scene';

const currency = 'MAD';

let balanceRoute: string;

function buildSalesScene(...labels: Label[]): Scene {
  return async (app) => {
    await app.openRoute(`${balanceRoute}/sales`);
    await app.pressControls('balance:shifts.name', ...labels);
  };
}

/** Shift 1 reads the meters, and shifts 2 and 3 take card payments. Only shift 2 has chosen shift 1. */
export const cashierGroup: SceneGroup = {
  name: 'cashier',
  async setUp(app) {
    const owner = await createServerUser({
      name: 'Salma Idrissi',
      organisationName: 'Idrissi Carburants',
    });
    const timezone = getDaytimeTimezone();
    const today = getBusinessDate(new Date(), timezone);
    const stationId = createId();
    const balanceId = deriveBalanceId(stationId, today);
    const product = buildProduct(
      { stationId, initialStock: '9000' },
      createId(),
    );
    const nozzle = buildUpsert('nozzle', {
      stationId,
      productId: product.recordId,
      name: 'Pump 1',
      initialReading: '0',
      archived: false,
    });
    const shift = {
      balanceId,
      currency,
      userId: owner.userId,
      cashCounted: null,
    };
    const attendantShift = buildUpsert('shift', shift);
    const cashierShift = buildUpsert('shift', {
      ...shift,
      meterShiftId: attendantShift.recordId,
    });
    const unmatchedShift = buildUpsert('shift', shift);
    const readingKey = {
      balanceId,
      nozzleId: nozzle.recordId,
      boundary: 'shift_end' as const,
      priceChangeId: null,
      shiftId: attendantShift.recordId,
    };
    await owner.saveEdits([
      buildStation({ timezone, enabledFeatures: ['shifts'] }, stationId),
      product,
      nozzle,
      ...[1, 2, 3].map((savedStep) =>
        buildBalanceEdit(stationId, today, { savedStep }),
      ),
      attendantShift,
      buildUpsert(
        'meterReading',
        { ...readingKey, currency, reading: '800', unitPrice: '1000' },
        deriveMeterReadingId(readingKey),
      ),
    ]);
    for (const cardShift of [cashierShift, unmatchedShift]) {
      const paymentKey = {
        balanceId,
        paymentMethod: 'card' as const,
        shiftId: cardShift.recordId,
      };
      await owner.saveEdits([
        cardShift,
        buildUpsert(
          'fuelPayment',
          { ...paymentKey, currency, amount: 300_000 },
          deriveFuelPaymentId(paymentKey),
        ),
      ]);
    }
    balanceRoute = `/balance/${stationId}/${today}`;
    await signInAsUniqueUser(app.page, owner.subject);
    await app.waitForFirstSync();
  },
  scenes: {
    'attendant-sales': buildSalesScene(/^(Shift|Quart)\s1/),
    'cashier-sales': buildSalesScene(/^(Shift|Quart)\s2/),
    'cashier-choice': buildSalesScene(
      /^(Shift|Quart)\s3/,
      'balance:fuelPayments.meterShift.label',
    ),
    'cashier-handover': buildSalesScene(
      /^(Shift|Quart)\s3/,
      'balance:shifts.handOver',
    ),
    'cashier-review': (app) => app.openRoute(`${balanceRoute}/review`),
  },
};
