import type { Device } from '../support/Device';
import {
  dropRequest,
  dropResponse,
  interceptOnce,
  repeatRequest,
  type Interceptor,
} from '../support/network';
import { HOUR_MS, YEAR_MS } from '../support/server';
import type { Run } from './Run';
import { editEntry } from './userActions';

export const CLOCK_ERRORS_MS = [0, HOUR_MS, -HOUR_MS, YEAR_MS, -YEAR_MS];

export function syncDevice(_run: Run, device: Device) {
  return device.sync();
}

/** The order in which the server takes the pushes is the one thing that the seed does not fix. */
export async function syncConcurrently(
  { choices, devices }: Run,
  device: Device,
) {
  const otherDevice = choices.pickItem(
    devices.filter((other) => other !== device),
  )!;
  await Promise.all([device.sync(), otherDevice.sync()]);
}

export async function syncWithFault(run: Run, device: Device) {
  const delayRequest: Interceptor = (forward) => {
    run.delayedRequests.push(forward);
    return dropRequest();
  };
  const delayDuplicate: Interceptor = (forward) => {
    run.delayedRequests.push(forward);
    return forward();
  };
  const editDuringRequest: Interceptor = async (forward) => {
    await editEntry(run, device);
    return forward();
  };
  const faults: Parameters<typeof interceptOnce>[] = [
    ['/sync/push', dropRequest],
    ['/sync/push', dropResponse],
    ['/sync/push', repeatRequest],
    ['/sync/push', delayRequest],
    ['/sync/push', delayDuplicate],
    ['/sync/push', editDuringRequest],
    ['/sync/pull', dropRequest],
    ['/sync/pull', dropResponse, 1],
    ['/sync/pull', editDuringRequest],
  ];
  const [pathname, interceptor, skipCount] = run.choices.pickItem(faults)!;
  run.trace.push(`  ${pathname}: ${interceptor.name}`);
  await device.sync(interceptOnce(pathname, interceptor, skipCount));
}

export async function deliverDelayedRequest({ choices, delayedRequests }: Run) {
  const forward = choices.pickItem(delayedRequests);
  if (forward) {
    delayedRequests.splice(delayedRequests.indexOf(forward), 1);
    await (await forward()).arrayBuffer();
  }
}

export function restartDevice(_run: Run, device: Device) {
  return device.restartApp();
}

export async function changeClock({ choices }: Run, device: Device) {
  device.clockErrorMs = choices.pickItem(CLOCK_ERRORS_MS)!;
}

export function insertPageBreak({ organisation, choices }: Run) {
  return organisation.insertPageBreak(choices.pickInteger(0, 8));
}

export async function changeAccess(run: Run, { user }: Device) {
  if (user !== run.devices[0]!.user) {
    await run.organisation.updateMember(user, {
      role: run.choices.pickBoolean() ? 'manager' : 'clerk',
      stationIds: run.pickStationIds(),
    });
  }
}

/** Takes a backup at the first call of a run, and restores it at each later call. */
export async function backUpOrRestoreServer(run: Run) {
  if (!run.restoreBackup) {
    run.restoreBackup = await run.organisation.createBackup();
    return;
  }
  const events = await run.organisation.listRecords('balanceEvent');
  run.savedOpLog.resolvedLateEntries.push(
    ...events.filter(({ resolvedAt }) => resolvedAt !== null),
  );
  await run.restoreBackup();
  run.restoreCount += 1;
}
