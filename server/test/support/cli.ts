import { execFile } from 'node:child_process';
import { databaseUrl } from './test-server.ts';

/** Runs `src/cli/<name>.ts` against the test database. */
export function runCli(name, args = []) {
  const options = { env: { ...process.env, DATABASE_URL: databaseUrl } };
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      ['--import=tsx', `src/cli/${name}.ts`, ...args],
      options,
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}
