import { expect, it } from 'vitest';

import { openStationStore } from '../../test/stationStore';
import { listLocalKeys } from './listLocalKeys';

it('lists only the keys that start with the prefix', async () => {
  const { store } = await openStationStore();
  for (const key of ['draft/1/sales', 'draft/10/sales', 'other']) {
    await store.setLocalValue(key, {});
  }

  expect(await store.read(listLocalKeys, 'draft/1/')).toEqual([
    'draft/1/sales',
  ]);
});
