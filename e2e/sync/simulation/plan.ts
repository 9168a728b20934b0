import { ROLES, type Role } from '@forecount/domain';
import fc from 'fast-check';

import type { Device } from '../support/Device';
import * as faults from './faultActions';
import type { DevicePlan, Run } from './Run';
import * as users from './userActions';

export const MAX_DEVICE_COUNT = 5;
const OWNER_INDEX = 0;
const MANAGER_INDEX = 1;

type Action = (run: Run, device: Device) => Promise<void>;

export interface Plan {
  devices: DevicePlan[];
  /** deviceIndex wraps around the number of devices. */
  steps: { action: Action; deviceIndex: number }[];
}

/** maxDeviceIndex gives an action to the devices whose initial role allows it. */
const WEIGHTED_ACTIONS: [
  action: Action,
  weight: number,
  maxDeviceIndex?: number,
][] = [
  [users.addEntry, 22],
  [users.editEntry, 12],
  [users.deleteEntry, 4],
  [users.closeDay, 8, MANAGER_INDEX],
  [users.reopenDay, 4, MANAGER_INDEX],
  [users.approveDay, 2, OWNER_INDEX],
  [users.discardDraft, 2, MANAGER_INDEX],
  [users.decideLateEntry, 8, MANAGER_INDEX],
  [users.decideFailedOp, 8],
  [faults.syncDevice, 10],
  [faults.syncConcurrently, 3],
  [faults.syncWithFault, 12],
  [faults.deliverDelayedRequest, 2],
  [faults.restartDevice, 3],
  [faults.changeClock, 1],
  [faults.insertPageBreak, 1],
  [faults.changeAccess, 1],
  [faults.backUpOrRestoreServer, 2],
];

const stepArbitrary = fc.oneof(
  ...WEIGHTED_ACTIONS.map(([action, weight, max]) => ({
    weight,
    arbitrary: fc.nat({ max }).map((deviceIndex) => ({ action, deviceIndex })),
  })),
);

function buildDeviceArbitrary(...roles: Role[]) {
  return fc.record({
    role: fc.constantFrom(...roles),
    clockErrorMs: fc.constantFrom(...faults.CLOCK_ERRORS_MS),
  });
}

export const planArbitrary: fc.Arbitrary<Plan> = fc.record({
  devices: fc
    .tuple(
      buildDeviceArbitrary('owner'),
      buildDeviceArbitrary('manager'),
      buildDeviceArbitrary('clerk'),
      fc.array(buildDeviceArbitrary(...ROLES), {
        maxLength: MAX_DEVICE_COUNT - ROLES.length,
      }),
    )
    .map((devices) => devices.flat()),
  steps: fc.array(stepArbitrary, { minLength: 25, maxLength: 65, size: 'max' }),
});
