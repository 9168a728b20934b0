import { expect, it } from 'vitest';

import {
  buildDeletion,
  buildDraft,
  buildSale,
  buildUpsert,
  CLERK,
  getBalanceId,
  MONDAY,
  OWNER,
  StationFixture,
} from '../../test/stationFixture';

it('logs the deletion of a shift that an entry restores', async () => {
  const shift = buildUpsert('shift', {
    balanceId: getBalanceId(MONDAY),
    userId: CLERK.userId,
    cashCounted: null,
    currency: 'MAD',
  });
  const fixture = await StationFixture.create(
    buildDraft(MONDAY),
    shift,
    buildDeletion(shift),
  );

  await fixture.saveEdits([buildSale(MONDAY, { shiftId: shift.recordId })], {
    member: CLERK,
  });

  expect(fixture.listEvents('conflict')).toMatchObject([
    {
      targetRecordId: shift.recordId,
      conflict: {
        winner: { userId: CLERK.userId },
        loser: { userId: OWNER.userId, payload: null },
      },
    },
  ]);
});
