import { expect, it } from 'vitest';

import {
  buildCount,
  buildDeletion,
  buildDraft,
  buildSale,
  MANAGER,
  MONDAY,
  OWNER,
  StationFixture,
} from '../../test/stationFixture';

const [EARLIER, STORED, LATER] = ['09', '10', '11'].map(
  (hour) => `2027-01-09T${hour}:00:00.000Z`,
);
const storedSale = buildSale(MONDAY, { quantity: '10' });
const concurrentSale = {
  ...buildSale(MONDAY, { quantity: '20' }, storedSale.recordId),
  baseOpId: null,
};

async function createFixture(storedEdit = storedSale) {
  const fixture = await StationFixture.create(buildDraft(MONDAY));
  await fixture.saveEdits([storedEdit], { createdAt: STORED });
  return fixture;
}

it.each([
  [LATER, 'applied'],
  [STORED, 'superseded'],
  [EARLIER, 'superseded'],
])(
  'settles a concurrent edit made at %s as %s',
  async (createdAt, expected) => {
    const fixture = await createFixture();

    expect(await fixture.pushEdits([concurrentSale], { createdAt })).toEqual([
      expected,
    ]);
  },
);

it('keeps both values and both authors in a conflict event', async () => {
  const fixture = await createFixture();

  await fixture.pushEdits([concurrentSale], {
    createdAt: EARLIER,
    member: MANAGER,
  });

  expect(
    fixture.listEvents('conflict').map((event) => event.conflict),
  ).toMatchObject([
    {
      winner: { userId: OWNER.userId, payload: { quantity: '10' } },
      loser: { userId: MANAGER.userId, payload: { quantity: '20' } },
    },
  ]);
});

it('keeps the edit that a later deletion replaced', async () => {
  const fixture = await createFixture();

  await fixture.pushEdits([{ ...buildDeletion(storedSale), baseOpId: null }], {
    createdAt: LATER,
  });

  expect(fixture.listEvents('conflict')[0]?.conflict).toMatchObject({
    winner: { payload: null },
    loser: { payload: { quantity: '10' } },
  });
});

it('logs no conflict for equal values', async () => {
  const fixture = await createFixture();

  await fixture.pushEdits([{ ...storedSale, baseOpId: null }]);

  expect(fixture.listEvents('conflict')).toEqual([]);
});

it('gives no priority to a clock that is a year ahead', async () => {
  const fixture = await createFixture();

  const outcomes = await fixture.pushEdits([concurrentSale], {
    createdAt: '2028-01-09T09:00:00.000Z',
    sentAt: new Date('2028-01-09T12:00:00.000Z'),
  });

  expect(outcomes).toEqual(['superseded']);
});

it('lets an op created after sentAt lose', async () => {
  const fixture = await createFixture();

  expect(
    await fixture.pushEdits([concurrentSale], {
      createdAt: '2028-01-09T09:00:00.000Z',
    }),
  ).toEqual(['superseded']);
});

it.each([
  ['55', null, LATER],
  [null, '55', EARLIER],
])(
  'keeps the count when %s meets a concurrent %s',
  async (storedCount, concurrentCount, createdAt) => {
    const fixture = await createFixture(buildCount(MONDAY, storedCount));

    await fixture.pushEdits(
      [{ ...buildCount(MONDAY, concurrentCount), baseOpId: null }],
      { createdAt },
    );

    expect(fixture.getStockLine(MONDAY)?.closingCounted).toBe('55');
  },
);
