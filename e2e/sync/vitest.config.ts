import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    root: import.meta.dirname,
    globalSetup: '../../apps/api/test/support/globalSetup.ts',
    // Each worker holds a pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    testTimeout: 120_000,
    hookTimeout: 60_000,
  },
});
