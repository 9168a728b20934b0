import { defineConfig } from 'vitest/config';

import domainPackage from '../../packages/domain/package.json' with { type: 'json' };

export default defineConfig({
  // The linked domain package must use this package's copies of its dependencies.
  resolve: { dedupe: Object.keys(domainPackage.dependencies) },
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/globalSetup.ts',
    // Each worker holds a pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
