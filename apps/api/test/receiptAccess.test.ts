import { randomUUID } from 'node:crypto';

import { deriveBalanceId } from '@forecount/domain';
import { afterAll, beforeEach, expect, it } from 'vitest';

import { advanceDays } from './support/clock';
import { createImage } from './support/images';
import {
  createOrganisationFixture,
  type OrganisationFixture,
} from './support/organisationFixture';
import { getOutcome } from './support/responses';
import { startTestServer, type TestUser } from './support/testServer';

const DATE = '2025-01-15';
const PHOTO_ID = randomUUID();

const server = await startTestServer();
afterAll(server.stop);

let organisation: OrganisationFixture;
beforeEach(async () => {
  organisation = await createOrganisationFixture(server);
});

async function uploadPhoto(user: TestUser, stationId = organisation.stationId) {
  const file = await createImage().jpeg().toBuffer();
  return user.api
    .post('/receipts')
    .query({
      organisationId: organisation.organisationId,
      stationId,
      id: PHOTO_ID,
    })
    .attach('file', file, 'photo.jpg');
}

async function getDownloadOutcome(user: TestUser) {
  return getOutcome(
    await user.api
      .get(`/receipts/${PHOTO_ID}`)
      .query({ organisationId: organisation.organisationId }),
  );
}

function pushExpense(user: TestUser, fields = {}, recordId?: string) {
  const payload = {
    stationId: organisation.stationId,
    date: DATE,
    category: 'supplies',
    amount: 500,
    note: '',
    currency: 'EUR',
    receiptPhotoId: PHOTO_ID,
    ...fields,
  };
  return organisation.pushRecord(user, 'expense', payload, recordId);
}

async function startBalance() {
  const { owner, stationId, pushRecord } = organisation;
  const balanceId = deriveBalanceId(stationId, DATE);
  await pushRecord(
    owner,
    'balance',
    { stationId, businessDate: DATE, currentStep: 4, stepsDone: [1, 2, 3] },
    balanceId,
  );
  return balanceId;
}

async function closeBalance() {
  const { outcome } = await organisation.pushRecord(
    organisation.owner,
    'balanceEvent',
    {
      type: 'closed',
      balanceId: await startBalance(),
      cashDeclared: 0,
    },
  );
  expect(outcome).toBe('applied');
}

it('serves an unattached photo only to its uploader', async () => {
  const clerk = await organisation.addMember('clerk');

  await uploadPhoto(clerk);

  expect(await getDownloadOutcome(clerk)).toBe('200');
  expect(await getDownloadOutcome(organisation.owner)).toBe('404 not_found');
});

it('serves a photo that was uploaded after its expense', async () => {
  const clerk = await organisation.addMember('clerk');
  await pushExpense(clerk);
  await uploadPhoto(clerk);

  expect(await getDownloadOutcome(organisation.owner)).toBe('200');
});

it('serves the photo of a cash movement', async () => {
  const manager = await organisation.addMember('manager');
  await uploadPhoto(manager);
  await organisation.pushRecord(manager, 'cashMovement', {
    balanceId: await startBalance(),
    type: 'bank_deposit',
    amount: 500,
    currency: 'EUR',
    receiptPhotoId: PHOTO_ID,
  });

  expect(await getDownloadOutcome(organisation.owner)).toBe('200');
});

it('serves the photo of a late entry', async () => {
  const clerk = await organisation.addMember('clerk');
  await closeBalance();
  await uploadPhoto(clerk);

  expect((await pushExpense(clerk)).code).toBe('balance_closed');
  expect(await getDownloadOutcome(organisation.owner)).toBe('200');
});

it('hides a photo from a clerk once a balance that they took no part in closes', async () => {
  const clerk = await organisation.addMember('clerk');
  await startBalance();
  await uploadPhoto(organisation.owner);
  await pushExpense(organisation.owner);
  expect(await getDownloadOutcome(clerk)).toBe('200');

  await closeBalance();

  expect(await getDownloadOutcome(clerk)).toBe('404 not_found');
});

it("does not serve another member's photo to a clerk who names its id", async () => {
  const clerk = await organisation.addMember('clerk');
  await uploadPhoto(organisation.owner);
  await pushExpense(organisation.owner);

  expect((await pushExpense(clerk)).outcome).toBe('applied');
  expect(await getDownloadOutcome(clerk)).toBe('404 not_found');
});

it('does not serve such a photo after its uploader edits the expense', async () => {
  const clerk = await organisation.addMember('clerk');
  await uploadPhoto(organisation.owner);
  const { recordId } = await pushExpense(clerk);

  await pushExpense(organisation.owner, { amount: 600 }, recordId);

  expect(await getDownloadOutcome(clerk)).toBe('404 not_found');
});

it('serves a clerk the photo that an owner attached to their expense', async () => {
  const clerk = await organisation.addMember('clerk');
  const { recordId } = await pushExpense(clerk, { receiptPhotoId: null });
  await uploadPhoto(organisation.owner);
  await pushExpense(organisation.owner, {}, recordId);

  await pushExpense(clerk, { amount: 600 }, recordId);

  expect(await getDownloadOutcome(clerk)).toBe('200');
});

it('does not serve a photo through an expense of another station', async () => {
  const manager = await organisation.addMember('manager');
  await uploadPhoto(organisation.owner, organisation.otherStationId);
  await pushExpense(organisation.owner);

  expect(await getDownloadOutcome(manager)).toBe('404 not_found');
});

it('does not serve the photo of a deleted expense', async () => {
  const clerk = await organisation.addMember('clerk');
  const { recordId } = await pushExpense(clerk);
  await uploadPhoto(clerk);

  await organisation.pushRecord(clerk, 'expense', null, recordId);

  expect(await getDownloadOutcome(organisation.owner)).toBe('404 not_found');
});

it.each([
  ['stores', 29, '200'],
  ['drops', 31, '404 not_found'],
])(
  '%s the photo of a member who was removed %d days ago',
  async (_label, dayCount, expected) => {
    const clerk = await organisation.addMember('clerk');
    await pushExpense(clerk);
    await organisation.removeMember(clerk);
    advanceDays(server, dayCount);

    expect(getOutcome(await uploadPhoto(clerk))).toBe('403 membership_removed');
    expect(await getDownloadOutcome(organisation.owner)).toBe(expected);
  },
);
