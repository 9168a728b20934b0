import {
  buildCount,
  buildExpense,
  buildProduct,
  buildSale,
  MONDAY,
} from '@forecount/domain/test/stationFixture';
import { expect, it } from 'vitest';

import { buildClosedDay } from '../../test/stationStore';
import {
  createSyncFixture,
  failConnection,
  setUpDevice,
} from '../../test/syncFixture';

it('leaves no trace of a rejected close', async () => {
  const { fixture, device } = await setUpDevice();
  await device.saveEdits(...buildClosedDay(MONDAY, buildSale(MONDAY)));
  await fixture.pushEdits(...buildClosedDay(MONDAY, buildCount(MONDAY, '95')));

  await device.engine.syncNow();

  expect(await device.listRecords('product')).toMatchObject([
    { currentStock: '95' },
  ]);
  await device.expectServerRecords();
});

it('undoes a rejected op before the next pull', async () => {
  const { fixture, device } = await setUpDevice();
  await device.saveEdits(buildExpense(MONDAY));
  await fixture.pushEdits(...buildClosedDay(MONDAY));
  device.interceptors.set('/sync/pull', failConnection);

  await device.engine.syncNow();

  expect(await device.listRecords('expense')).toEqual([]);
});

it('replays an op saved during a pull over the pulled rows', async () => {
  const { fixture, device } = await setUpDevice();
  await fixture.pushEdits(buildProduct({ name: 'Gasoil' }));
  device.interceptors.set('/sync/pull', async (forward) => {
    await device.saveEdits(...buildClosedDay(MONDAY, buildCount(MONDAY, '95')));
    return forward();
  });

  await device.engine.syncNow();

  expect(await device.listRecords('product')).toMatchObject([
    { name: 'Gasoil', currentStock: '95' },
  ]);
});

it('keeps an acknowledged op visible until a pull completes', async () => {
  const fixture = await createSyncFixture({ pageChangeCount: 2 });
  const device = await fixture.openSyncedDevice();
  await fixture.pushEdits(buildExpense(MONDAY), buildExpense(MONDAY));
  await device.saveEdits(buildExpense(MONDAY, { note: 'Local' }));
  let pageCount = 0;
  device.interceptors.set('/sync/pull', (forward) =>
    ++pageCount === 1 ? forward() : failConnection(),
  );

  await device.engine.syncNow();

  expect(await device.listRecords('expense')).toMatchObject([
    { note: '' },
    { note: 'Local' },
  ]);
});

it('replaces a superseded edit with the later one', async () => {
  const { fixture, device } = await setUpDevice();
  await device.saveEdits(buildProduct({ name: 'Earlier' }));
  await fixture.pushEdits(buildProduct({ name: 'Later' }));

  await device.engine.syncNow();

  expect(await device.listRecords('product')).toMatchObject([
    { name: 'Later' },
  ]);
});
