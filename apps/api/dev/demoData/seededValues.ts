import { createHash } from 'node:crypto';

import { v7 as createUuidV7 } from 'uuid';

const ID_EPOCH_MS = Date.UTC(2025, 0, 1);

// A value depends only on its key, so a new kind of entry changes no other figure.
function hashKey(key: string): Buffer {
  return createHash('sha256').update(key).digest();
}

/** Returns an integer from min to max, both inclusive. */
export function getSeededInteger(
  key: string,
  min: number,
  max: number,
): number {
  return min + (hashKey(key).readUInt32BE() % (max - min + 1));
}

/** Returns an integer within spreadPct percent of mean. */
export function varyValue(
  key: string,
  mean: number,
  spreadPct: number,
): number {
  const spread = Math.round((mean * spreadPct) / 100);
  return Math.round(mean) + getSeededInteger(key, -spread, spread);
}

/** Screens list records by id, so sortIndex sets their order. */
export function createSeededId(key: string, sortIndex = 0): string {
  return createUuidV7({ msecs: ID_EPOCH_MS + sortIndex, random: hashKey(key) });
}
