import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';
import { SMALL_VIEWPORT } from './viewports';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.audit.ts',
  timeout: 1_200_000,
  use: { ...baseConfig.use, viewport: SMALL_VIEWPORT },
});
