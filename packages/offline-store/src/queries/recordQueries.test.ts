import { createId } from '@forecount/domain';
import {
  buildDeletion,
  buildDraft,
  buildExpense,
  buildSale,
  buildStation,
  buildUpsert,
  MONDAY,
  PRODUCT_ID,
  STATION_ID,
  TUESDAY,
  WEDNESDAY,
} from '@forecount/domain/test/stationFixture';
import { expect, it } from 'vitest';

import {
  getBalanceDetail,
  getBalanceWorksheet,
  getOrganisation,
  getOwnMembership,
  getRecord,
  listStations,
  listUserProfiles,
} from '..';
import { buildClosedDay, openStationStore } from '../../test/stationStore';
import { createSyncFixture, setUpDevice } from '../../test/syncFixture';

it('lists stations by name', async () => {
  const { store } = await openStationStore(
    buildStation({ name: 'Airport' }, createId()),
  );

  expect(await store.read(listStations)).toMatchObject([
    { name: 'Airport' },
    { name: 'North' },
  ]);
});

it('has an organisation only after the first download', async () => {
  const { store, engine } = await (await createSyncFixture()).openDevice();
  expect(await store.read(getOrganisation)).toBeNull();

  await engine.syncNow();

  expect(await store.read(getOrganisation)).toMatchObject({ name: 'Atlas' });
});

it("finds the user's own membership among the others", async () => {
  const { store } = (await setUpDevice('manager')).device;

  expect(await store.read(getOwnMembership)).toMatchObject({ role: 'manager' });
});

it("lists every member's profile for a clerk", async () => {
  const { store } = (await setUpDevice('clerk')).device;

  expect(await store.read(listUserProfiles)).toHaveLength(3);
});

it('returns null for a deleted record', async () => {
  const expense = buildExpense(MONDAY);
  const { store } = await openStationStore(expense, buildDeletion(expense));

  expect(await store.read(getRecord, 'expense', expense.recordId)).toBeNull();
});

it('leaves superseded price changes out of a worksheet', async () => {
  const fields = {
    stationId: STATION_ID,
    productId: PRODUCT_ID,
    currency: 'MAD',
    unitPrice: '1',
    effectiveTime: null,
  };
  const edits = [WEDNESDAY, TUESDAY, MONDAY].map((effectiveDate) =>
    buildUpsert('priceChange', { ...fields, effectiveDate }),
  );
  const { store } = await openStationStore(...edits);

  const worksheet = await store.read(
    getBalanceWorksheet,
    STATION_ID,
    WEDNESDAY,
  );

  expect(worksheet?.priceChanges).toMatchObject([
    { effectiveDate: TUESDAY },
    { effectiveDate: WEDNESDAY },
  ]);
});

it("opens a draft's detail with the previous closing quantity", async () => {
  const { store } = await openStationStore(
    ...buildClosedDay(MONDAY, buildSale(MONDAY)),
    buildDraft(TUESDAY),
  );

  expect(await store.read(getBalanceDetail, STATION_ID, TUESDAY)).toMatchObject(
    { stock: [{ opening: '60' }] },
  );
});
