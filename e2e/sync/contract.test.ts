import { createId, MAX_PUSH_OP_COUNT } from '@forecount/domain';
import {
  buildExpense,
  buildSale,
  buildUpsert,
  getBalanceId,
  MONDAY,
  STATION_ID,
} from '@forecount/domain/test/stationFixture';
import { buildClosedDay } from '@forecount/offline-store/test/stationStore';
import { beforeEach, describe, expect, it } from 'vitest';

import { createImage } from '../../apps/api/test/support/images';
import {
  buildOp,
  setUpContract,
  startContractTargets,
  type Contract,
} from './support/contract';

const targets = await startContractTargets();

describe.each(targets)('$name', (target) => {
  let contract: Contract;
  beforeEach(async () => {
    contract = await setUpContract(target);
  });

  const expense = buildExpense(MONDAY, { amount: 1 });
  const buildAmountOp = (amount: number, ageMs = 0) =>
    buildOp(buildExpense(MONDAY, { amount }, expense.recordId), ageMs);

  it('returns only the changes after a cursor', async () => {
    const { owner } = contract;
    const { cursor } = await owner.pullPage();
    await owner.pushEdits(expense);

    const page = await owner.pullPage(cursor);

    expect(page).toMatchObject({
      changes: { expense: [{ amount: 1, createdBy: owner.userId }] },
      hasMore: false,
    });
    expect(page.changes.product).toBeUndefined();
    expect((await owner.pullPage(page.cursor)).changes).toEqual({});
  });

  it('supersedes the earlier of two edits, and replays both results', async () => {
    const { owner } = contract;
    const ops = [buildAmountOp(1), buildAmountOp(2, 1000)];
    expect(await owner.pushOps(ops)).toEqual(['applied', 'superseded']);
    await owner.pushOps([{ ...buildAmountOp(3), baseOpId: ops[0]!.id }]);
    const { cursor } = await owner.pullPage();

    expect(await owner.pushOps(ops)).toEqual(['applied', 'superseded']);
    expect((await owner.pullPage(cursor)).changes).toEqual({});
  });

  it('responds to each op of a batch with its own result', async () => {
    expect(
      await contract.owner.pushEdits(
        buildExpense(MONDAY, { amount: -1 }),
        buildSale(MONDAY),
        buildExpense(MONDAY, { currency: 'EUR' }),
        expense,
      ),
    ).toEqual(['invalid_payload', 'not_found', 'currency_mismatch', 'applied']);
  });

  it('keeps the latest values of a late entry when an earlier op is repeated', async () => {
    const { owner } = contract;
    await owner.pushEdits(...buildClosedDay(MONDAY));
    const { cursor } = await owner.pullPage();
    const ops = [1, 2, 3].map((amount) => buildAmountOp(amount));
    await owner.pushOps(ops);

    expect(await owner.pushOps([ops[1]!])).toEqual(['balance_closed']);
    expect((await owner.pullPage(cursor)).changes.balanceEvent).toMatchObject([
      { lateEntry: { payload: { amount: 3 } } },
    ]);
  });

  it('gives a clerk only a stub of a day that closed without them', async () => {
    const clerk = await contract.addMember('clerk');
    await contract.owner.pushEdits(...buildClosedDay(MONDAY, expense));

    const { changes, revokedIds } = await clerk.pullPage();

    expect(changes.balance).toEqual([
      {
        id: getBalanceId(MONDAY),
        stationId: STATION_ID,
        businessDate: MONDAY,
        status: 'closed',
        version: expect.any(Number),
      },
    ]);
    expect(changes.expense).toBeUndefined();
    expect(revokedIds?.expense).toEqual([expense.recordId]);
  });

  it('restarts the download after a change of role', async () => {
    const member = await contract.addMember('clerk');
    const { cursor } = await member.pullPage();
    await contract.owner.client.updateMembership(member.membershipId, {
      role: 'manager',
    });

    expect(await member.pullPage(cursor)).toMatchObject({
      resetReason: 'access_changed',
      changes: { station: [{ id: STATION_ID }] },
    });
  });

  it('reports a restore that lost the commit of a cursor or of a push', async () => {
    const { owner } = contract;
    const { cursor } = await owner.pullPage();
    const restoreBackup = await contract.createBackup();
    const { cursorSuffix } = await owner.requestPush([buildOp(expense)]);
    const lostPage = await owner.pullPage(cursor + cursorSuffix);
    expect(lostPage.resetReason).toBeUndefined();

    await restoreBackup();

    const pages = await Promise.all(
      [cursor, cursor + cursorSuffix, lostPage.cursor].map(owner.pullPage),
    );
    expect(pages.map((page) => page.resetReason)).toEqual([
      undefined,
      'server_restored',
      'server_restored',
    ]);
  });

  it.each(['clerk', 'owner'] as const)(
    "keeps a removed %s's line of an unstarted day, and returns 403",
    async (role) => {
      const member = await contract.addMember(role);
      await contract.owner.client.removeMembership(member.membershipId);
      const deposit = buildUpsert('cashMovement', {
        balanceId: getBalanceId(MONDAY),
        type: 'bank_deposit',
        amount: 100,
        currency: 'MAD',
      });
      const removal = { status: 403, code: 'membership_removed' };

      await expect(member.pushEdits(deposit)).rejects.toMatchObject(removal);

      await expect(member.pullPage()).rejects.toMatchObject(removal);
      expect(
        (await contract.owner.pullPage()).changes.balanceEvent,
      ).toMatchObject([
        { date: MONDAY, lateEntry: { cause: 'membership_removed' } },
      ]);
    },
  );

  it('responds to a non-member with a 403 that wipes no device', async () => {
    const nonMember = await contract.signIn();

    await expect(nonMember.pullPage()).rejects.toMatchObject({
      status: 403,
      code: 'not_a_member',
    });
  });

  it('returns 401 after a sign-out', async () => {
    await contract.owner.client.deleteSession();

    await expect(contract.owner.pullPage()).rejects.toMatchObject({
      status: 401,
      code: 'unauthorized',
    });
  });

  it('returns account_deleted for the token of a deleted account', async () => {
    const user = await contract.signIn();
    await user.client.deleteAccount();

    await expect(user.pullPage()).rejects.toMatchObject({
      status: 401,
      code: 'account_deleted',
    });
  });

  it('returns 400 for a cursor that it did not issue', async () => {
    await expect(contract.owner.pullPage('yesterday')).rejects.toMatchObject({
      status: 400,
      code: 'invalid_cursor',
    });
  });

  it('returns 400 for an invalid op envelope', async () => {
    await expect(
      contract.owner.pushOps([{ ...buildOp(expense), id: '1' }]),
    ).rejects.toMatchObject({ status: 400, code: 'invalid_request' });
  });

  it('returns 413 above MAX_PUSH_OP_COUNT', async () => {
    const ops = Array.from({ length: MAX_PUSH_OP_COUNT + 1 }, () =>
      buildOp(expense),
    );

    await expect(contract.owner.pushOps(ops)).rejects.toMatchObject({
      status: 413,
      code: 'payload_too_large',
    });
  });

  it('accepts an invite once', async () => {
    const { code } = await contract.addMember('clerk');
    const { client } = await contract.signIn();

    await expect(client.acceptInvite(code)).rejects.toMatchObject({
      status: 410,
    });
  });

  it('accepts a repeated upload, and serves the photo to readers of its expense', async () => {
    const { owner, organisationId } = contract;
    const manager = await contract.addMember('manager');
    const clerk = await contract.addMember('clerk');
    const key = { organisationId, id: createId() };
    const bytes = new Uint8Array(await createImage().jpeg().toBuffer());
    const upload = {
      ...key,
      stationId: STATION_ID,
      file: new Blob([bytes], { type: 'image/jpeg' }),
    };
    await owner.pushEdits(buildExpense(MONDAY, { receiptPhotoId: key.id }));

    await owner.client.uploadReceipt(upload);
    await owner.client.uploadReceipt(upload);

    expect(await manager.client.downloadReceipt(key)).not.toHaveLength(0);
    await expect(clerk.client.downloadReceipt(key)).rejects.toMatchObject({
      status: 404,
    });
  });
});
