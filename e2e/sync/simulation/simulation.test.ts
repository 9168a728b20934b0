import { BALANCE_EVENT_TYPES, PUSH_ENTITIES } from '@forecount/domain';
import { SERVER_TIME } from '@forecount/domain/test/stationFixture';
import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';

import { Organisation } from '../support/Organisation';
import { startServer } from '../support/server';
import { Choices } from './Choices';
import { executePlan } from './executePlan';
import { MAX_DEVICE_COUNT, planArbitrary, type Plan } from './plan';
import { Run } from './Run';

const DEFAULT_RUN_COUNT = 40;
const LONG_RUN_COUNT = 400;
const REQUIRED_LABELS = [...PUSH_ENTITIES, 'closed', 'conflict', 'late_entry'];
const LONG_RUN_LABELS = [
  ...REQUIRED_LABELS,
  ...BALANCE_EVENT_TYPES,
  'deletion',
  'discarded_op',
  'restore',
  'retry',
];

const runCount = Number(process.env.SIMULATION_RUNS ?? DEFAULT_RUN_COUNT);
const firstSeed = Number(process.env.SIMULATION_SEED ?? 1);
const seeds = Array.from({ length: runCount }, (_, index) => firstSeed + index);

const server = await startServer();
const users = await Promise.all(
  Array.from({ length: MAX_DEVICE_COUNT }, () => server.signIn()),
);
const runCountsByLabel: Record<string, number> = {};

async function simulateOrganisation(
  plan: Plan,
  generateValue: fc.GeneratorValue,
) {
  server.time.now = SERVER_TIME.getTime();
  const organisation = await Organisation.create(server, users[0]!);
  const run = new Run(server, organisation, new Choices(generateValue));
  try {
    await run.openDevices(plan.devices, users);
    for (const label of await executePlan(run, plan)) {
      runCountsByLabel[label] = (runCountsByLabel[label] ?? 0) + 1;
    }
  } catch (error) {
    console.error(
      [JSON.stringify(plan.devices), ...run.trace, error].join('\n'),
    );
    throw error;
  } finally {
    await run.closeDevices();
  }
}

// Each run has its own seed, so that a replay skips the runs before it.
it.each(seeds)('converges and loses nothing with seed %i', async (seed) => {
  const { failed, errorInstance } = await fc.check(
    fc.asyncProperty(planArbitrary, fc.gen(), simulateOrganisation),
    { seed, numRuns: 1, unbiased: true, endOnFailure: true },
  );
  if (failed) {
    throw new Error(
      `seed ${seed} failed; replay it with: npm run test:simulation -- --seed ${seed} --runs 1`,
      { cause: errorInstance },
    );
  }
});

afterAll(() => {
  console.log(`Runs of ${runCount} that reached each case:`, runCountsByLabel);
  if (runCount >= DEFAULT_RUN_COUNT) {
    const labels =
      runCount < LONG_RUN_COUNT ? REQUIRED_LABELS : LONG_RUN_LABELS;
    expect(
      labels.filter((label) => !runCountsByLabel[label]),
      'cases that no run reached',
    ).toEqual([]);
  }
});
