import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/global-setup.ts',
    setupFiles: 'test/support/setup.ts',
    // Loading the server again for every file would take as long as the tests.
    isolate: false,
    // Each worker has its own pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: Math.min(availableParallelism(), 4),
    reporters: 'dot',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // A zone far from India exposes any calendar rule that uses the process's zone.
    env: { TZ: 'America/Los_Angeles' },
  },
});
