import {
  BALANCE_CONTENT_ENTITIES,
  buildBalanceEdit,
  deriveBalanceId,
  extractPayload,
  getStoredTotals,
  sortByKey,
  type Balance,
  type BalanceStatus,
  type EditableEntity,
  type PayloadInputByEntity,
  type RecordEdit,
} from '@forecount/domain';
import { buildUpsert } from '@forecount/domain/test/stationFixture';

import type { Device } from '../support/Device';
import { CURRENCY, DATES, entryBuilders, openForm } from './entries';
import type { Run } from './Run';

/** Daily entries appear three times, because they are more frequent than setup. */
const ENTITY_CHOICES = [
  ...(Object.keys(entryBuilders) as EditableEntity[]),
  ...BALANCE_CONTENT_ENTITIES,
  ...BALANCE_CONTENT_ENTITIES,
];

export async function addEntry(run: Run, device: Device) {
  const { choices } = run;
  const form = openForm(
    device,
    choices,
    run.pickStationId(),
    choices.pickItem(DATES)!,
  );
  const edit = await entryBuilders[choices.pickItem(ENTITY_CHOICES)!](form);
  const isLine = edit.op === 'upsert' && 'balanceId' in edit.payload;
  const parentEdits = isLine
    ? [buildBalanceEdit(form.stationId, form.date)]
    : [];
  await run.saveEdits(device, ...parentEdits, edit);
}

/** Favours recently saved records, so that edits of different devices overlap. */
async function pickEntry({ savedOpLog, choices }: Run, device: Device) {
  for (const { entity, recordId } of savedOpLog.ops.toReversed()) {
    if (
      entity === 'balance' ||
      entity === 'balanceEvent' ||
      choices.pickBoolean(40)
    ) {
      continue;
    }
    const record = (await device.listRecords(entity)).find(
      ({ id }) => id === recordId,
    );
    if (record?.deletedAt === null) {
      return { entity, record };
    }
  }
  return undefined;
}

function changePayload({ choices }: Run, payload: Record<string, unknown>) {
  const number = choices.pickInteger(1, 9999);
  const newValues = Object.entries({
    name: `Name ${number}`,
    amount: number,
    cashCounted: number,
    openingDebt: number % 3 === 0 ? null : { amount: number, date: DATES[0] },
    quantity: String(number / 100),
    unitPrice: String(number / 10),
    unitCost: String(number),
    unit: number % 3 === 0 ? 'kg' : payload.unit,
    closingCounted: choices.pickBoolean(80) ? String(number) : null,
    dips: null,
    reading: String(Number(payload.reading) + (number % 10)),
    archived: choices.pickBoolean(20),
    date: choices.pickBoolean(70) ? payload.date : choices.pickItem(DATES),
  }).filter(([name]) => name in payload);
  return { ...payload, ...Object.fromEntries(newValues) };
}

export async function editEntry(run: Run, device: Device) {
  const entry = await pickEntry(run, device);
  if (!entry) {
    return;
  }
  const { entity, record } = entry;
  do {
    await run.saveEdits(device, {
      entity,
      op: 'upsert',
      recordId: record.id,
      baseOpId: record.lastOpId,
      payload: changePayload(run, extractPayload(entity, record, CURRENCY)),
    } as RecordEdit);
  } while (run.choices.pickBoolean(25));
}

export async function deleteEntry(run: Run, device: Device) {
  const entry = await pickEntry(run, device);
  if (entry) {
    await run.saveEdits(device, {
      entity: entry.entity,
      op: 'delete',
      recordId: entry.record.id,
    });
  }
}

function buildEvent(
  { choices }: Run,
  payload: PayloadInputByEntity['balanceEvent'],
) {
  return buildUpsert('balanceEvent', payload, choices.createId());
}

function buildReopen(run: Run, { id, closeEventId }: Balance) {
  return buildEvent(run, {
    type: 'reopened',
    balanceId: id,
    closeEventId: closeEventId!,
    reason: 'Recount',
  });
}

async function pickBalance(
  run: Run,
  device: Device,
  ...statuses: BalanceStatus[]
) {
  const balances = await device.listRecords('balance');
  return run.choices.pickItem(
    balances.filter(
      ({ status, deletedAt }) =>
        statuses.includes(status) && deletedAt === null,
    ),
  );
}

export async function closeDay(run: Run, device: Device) {
  const balance = await pickBalance(run, device, 'draft', 'reopened');
  const stationId = balance?.stationId ?? run.pickStationId();
  const date = balance?.businessDate ?? run.choices.pickItem(DATES)!;
  await run.saveEdits(
    device,
    ...[1, 2, 3].map((savedStep) =>
      buildBalanceEdit(stationId, date, { savedStep }),
    ),
    buildEvent(run, {
      type: 'closed',
      balanceId: deriveBalanceId(stationId, date),
      cashDeclared: run.choices.pickInteger(0, 99_999),
    }),
  );
}

export async function reopenDay(run: Run, device: Device) {
  const balance = await pickBalance(run, device, 'closed');
  if (balance) {
    await run.saveEdits(device, buildReopen(run, balance));
  }
}

export async function approveDay(run: Run, device: Device) {
  const balance = await pickBalance(run, device, 'closed');
  if (balance) {
    await run.saveEdits(
      device,
      buildEvent(run, {
        type: 'approved',
        balanceId: balance.id,
        closeEventId: balance.closeEventId!,
        reviewedTotals: getStoredTotals(balance),
      }),
    );
  }
}

export async function discardDraft(run: Run, device: Device) {
  const draft = buildBalanceEdit(
    run.pickStationId(),
    run.choices.pickItem(DATES)!,
  );
  await run.saveEdits(device, draft, {
    entity: 'balance',
    op: 'delete',
    recordId: draft.recordId,
  });
}

/** Chooses between "Dismiss" and "Reopen and apply". */
export async function decideLateEntry(run: Run, device: Device) {
  const openEvents = (await device.listRecords('balanceEvent')).filter(
    ({ type, resolvedAt }) => type === 'late_entry' && resolvedAt === null,
  );
  const event = run.choices.pickItem(
    sortByKey(openEvents, ({ targetRecordId }) => targetRecordId!),
  );
  if (!event) {
    return;
  }
  if (run.choices.pickBoolean(40)) {
    await run.saveEdits(
      device,
      buildEvent(run, { type: 'dismissed', lateEntryEventId: event.id }),
    );
    return;
  }
  const reopenEdits = (await device.listRecords('balance'))
    .filter(({ id, status }) => id === event.balanceId && status === 'closed')
    .map((balance) => buildReopen(run, balance));
  const { payload } = event.lateEntry!;
  await run.saveEdits(device, ...reopenEdits, {
    entity: event.targetEntity,
    recordId: event.targetRecordId,
    op: payload ? 'upsert' : 'delete',
    payload,
  } as RecordEdit);
}

/** Chooses between "Retry" and "Discard". */
export async function decideFailedOp(run: Run) {
  const device = run.choices.pickItem(
    run.devices.filter((candidate) => candidate.getStatus().failedCount > 0),
  );
  if (!device) {
    return;
  }
  const failedOp = run.choices.pickItem(await device.listFailedOps())!;
  if (run.choices.pickBoolean(20)) {
    await device.store.discardFailedOp(failedOp.id);
    run.savedOpLog.discardedOpIds.add(failedOp.id);
  } else if (
    await run.trySave(device, () => device.store.retryFailedOp(failedOp.id))
  ) {
    run.retryCount += 1;
  }
}
