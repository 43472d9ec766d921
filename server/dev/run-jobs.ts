import { runOnce } from 'graphile-worker';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../src/context.ts';
import { sweeps } from '../src/jobs/registry.ts';
import { buildRunnerOptions } from '../src/jobs/runner.ts';

// Ignores jobs that wait for a retry, and locks left behind by a killed process.
async function countUnfinishedJobs(context: Context): Promise<number> {
  const { rowCount } = await context.pool.query(`
    select from graphile_worker.jobs
    where locked_at > now() - interval '30 seconds'
      or (locked_at is null and run_at <= now() and attempts < max_attempts)`);
  return rowCount ?? 0;
}

/** Runs the queued jobs, and those that they enqueue, until none is left to run. */
async function runQueuedJobs(context: Context): Promise<void> {
  // runOnce resolves before it has deleted its last job, so the queue itself is checked.
  while ((await countUnfinishedJobs(context)) > 0) {
    await runOnce(buildRunnerOptions(context));
    await sleep(10);
  }
}

/** Runs every sweep against the current Clock time, and then the queued jobs. */
export async function runDueJobs(context: Context): Promise<void> {
  for (const sweep of sweeps) {
    await sweep.run(context);
  }
  await runQueuedJobs(context);
}
