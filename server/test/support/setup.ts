import { beforeEach } from 'vitest';
import { logLines, resetServer } from './test-server.ts';

beforeEach(async ({ onTestFailed }) => {
  await resetServer();
  onTestFailed(() =>
    console.error(logLines.filter((line) => line.includes('"level":50')).join('')),
  );
});
