import { onTestFinished } from 'vitest';

import type { TestServer } from './testServer';

/** Moves the server's clock forward until the test ends. */
export function advanceDays({ clock }: TestServer, dayCount: number) {
  clock.offsetMs += dayCount * 24 * 60 * 60 * 1000;
  onTestFinished(() => {
    clock.offsetMs = 0;
  });
}
