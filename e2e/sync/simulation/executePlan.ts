import { deepStrictEqual } from 'node:assert';

import { REJECTION_CODES } from '@forecount/domain';

import { expectDeviceToMatch } from '../support/convergence';
import type { Device } from '../support/Device';
import { expectConsistentFigures } from '../support/figures';
import { readSnapshot, type Snapshot } from '../support/Organisation';
import { deliverDelayedRequest } from './faultActions';
import type { Plan } from './plan';
import type { Run } from './Run';

const STEP_DURATION_MS = 10_000;
const EXPECTED_FAILURE_CODES = new Set([...REJECTION_CODES, 'unreachable']);

async function restoreNetwork(run: Run) {
  run.trace.push('restoreNetwork');
  while (run.delayedRequests.length > 0) {
    await deliverDelayedRequest(run);
  }
  // The last device of the first pass has already pulled everyone's ops.
  for (const device of [...run.devices, ...run.devices.slice(0, -1)]) {
    await device.sync();
  }
}

async function resendSettledOps({ server, organisation }: Run, device: Device) {
  await server.createClient(device.user).pushOps({
    organisationId: organisation.id,
    sentAt: new Date(device.store.clock.getDeviceTime()).toISOString(),
    ops: (await device.listOps()).filter(({ state }) => state === 'settled'),
  });
}

/** Names the situations that run reached, to show what the generator covers. */
function listCoverageLabels(run: Run, snapshot: Snapshot) {
  const { ops, discardedOpIds } = run.savedOpLog;
  const flags = {
    retry: run.retryCount > 0,
    restore: run.restoreCount > 0,
    discarded_op: discardedOpIds.size > 0,
    discarded_draft: snapshot.balance.some(({ deletedAt }) => deletedAt),
    deletion: ops.some(
      ({ entity, op }) => entity !== 'balance' && op === 'delete',
    ),
  };
  return new Set([
    ...ops
      .map(({ entity }) => entity)
      .filter((entity) => snapshot[entity].length > 0),
    ...snapshot.balanceEvent.map(({ type }) => type),
    ...run.devices.flatMap(({ failureCodes }) => failureCodes),
    ...Object.entries(flags).flatMap(([label, isSet]) => (isSet ? label : [])),
  ]);
}

/** Runs steps, restores the network and checks the invariants. Returns the coverage labels. */
export async function executePlan(run: Run, { steps }: Plan) {
  for (const step of steps) {
    const deviceIndex = step.deviceIndex % run.devices.length;
    run.server.time.now += STEP_DURATION_MS;
    run.trace.push(`device ${deviceIndex}: ${step.action.name}`);
    await step.action(run, run.devices[deviceIndex]!);
  }
  await restoreNetwork(run);

  const snapshot = await readSnapshot(run.organisation);
  expectConsistentFigures(snapshot);
  for (const [index, device] of run.devices.entries()) {
    run.trace.push(`checking device ${index}`);
    await expectDeviceToMatch(device, snapshot);
    deepStrictEqual(
      {
        lostOps: await run.savedOpLog.listLostOps(device, snapshot),
        errorStatuses: device.responseStatuses.filter(
          (status) => status !== 200,
        ),
        failureCodes: device.failureCodes.filter(
          (code) => !EXPECTED_FAILURE_CODES.has(code),
        ),
      },
      { lostOps: [], errorStatuses: [], failureCodes: [] },
    );
    await resendSettledOps(run, device);
  }
  run.trace.push('checking that the resent ops changed nothing');
  deepStrictEqual(await readSnapshot(run.organisation), snapshot);
  return listCoverageLabels(run, snapshot);
}
