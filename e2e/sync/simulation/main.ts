import { randomInt } from 'node:crypto';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { startVitest } from 'vitest/node';

const { values } = parseArgs({
  options: {
    runs: { type: 'string', default: '200' },
    seed: { type: 'string', default: String(randomInt(1, 1_000_000_000)) },
    workers: { type: 'string', default: '4' },
  },
});
for (const [name, value] of Object.entries(values)) {
  if (!/^[1-9]\d*$/.test(value)) {
    throw new Error(`--${name} must be a positive integer, not "${value}"`);
  }
}

const runCount = Number(values.runs);
const workerRunCount = Math.ceil(runCount / Number(values.workers));
console.log(`Simulating ${runCount} runs from seed ${values.seed}`);

/** Runs one range of seeds in its own process, with its own server and database. */
function startWorker(workerIndex: number) {
  const offset = workerIndex * workerRunCount;
  return startVitest('test', ['simulation.test.ts'], {
    root: resolve(import.meta.dirname, '..'),
    watch: false,
    reporters: 'dot',
    env: {
      SIMULATION_RUNS: String(Math.min(workerRunCount, runCount - offset)),
      SIMULATION_SEED: String(Number(values.seed) + offset),
      PGOPTIONS: '-c synchronous_commit=off',
    },
  });
}

await Promise.all(
  Array.from({ length: Math.ceil(runCount / workerRunCount) }, (_, index) =>
    startWorker(index),
  ),
);
