import { expect, it } from 'vitest';

import {
  buildDraft,
  buildUpsert,
  CLERK,
  getBalanceId,
  MONDAY,
  StationFixture,
} from '../../../test/stationFixture';

const fields = {
  balanceId: getBalanceId(MONDAY),
  userId: CLERK.userId,
  cashCounted: null,
  currency: 'MAD',
};
const attendantShift = buildUpsert('shift', fields);
const meterShiftId = attendantShift.recordId;
const cashierShift = buildUpsert('shift', { ...fields, meterShiftId });

it.each([
  ['keeps meterShiftId when the op omits it', {}, meterShiftId],
  ['clears meterShiftId when the op has null', { meterShiftId: null }, null],
])('%s', async (_description, changes, expectedId) => {
  const fixture = await StationFixture.create(
    buildDraft(MONDAY),
    attendantShift,
    cashierShift,
  );

  await fixture.saveEdits([
    buildUpsert(
      'shift',
      { ...fields, ...changes, cashCounted: 0 },
      cashierShift.recordId,
    ),
  ]);

  expect(fixture.getRecord('shift', cashierShift.recordId)).toMatchObject({
    cashCounted: 0,
    meterShiftId: expectedId,
  });
});
