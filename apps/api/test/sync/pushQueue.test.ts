import { expect, it } from 'vitest';

import { createDataSource } from '../../src/database/dataSource';
import {
  MAX_WAITING_PUSH_COUNT,
  queuePush,
} from '../../src/features/sync/pushQueue';

it('refuses only the push that finds the queue full', async () => {
  // A pool of 2 runs one push at a time. This one never connects.
  const dataSource = createDataSource('postgres://localhost/unused', 2);
  const runPush = async () => 'applied';
  const acceptedPushes = Array.from(
    { length: 1 + MAX_WAITING_PUSH_COUNT },
    () => queuePush(dataSource, runPush),
  );

  await expect(queuePush(dataSource, runPush)).rejects.toMatchObject({
    code: 'rate_limited',
  });
  expect(new Set(await Promise.all(acceptedPushes))).toEqual(
    new Set(['applied']),
  );
});
