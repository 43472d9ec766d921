import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/chromium';

// The preview is served on this port, and each worker's API server on one just above it.
const previewPort = Number(process.env.E2E_PORT ?? 4100);

export default defineConfig({
  testDir: 'e2e',
  reporter: 'dot',
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://localhost:${previewPort}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `npx sirv dev/preview/dist --single --quiet --port ${previewPort}`,
    port: previewPort,
    // The configurations that extend this one are in other directories.
    cwd: __dirname,
  },
});
