import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/global-setup.ts',
    setupFiles: 'test/support/setup.ts',
    // Loading the server again for every file would take as long as the tests.
    isolate: false,
    reporters: 'dot',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // A zone far from India exposes any calendar rule that uses the process's zone.
    env: { TZ: 'America/Los_Angeles' },
  },
});
