import { once } from 'node:events';
import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import {
  deleteFailedSweeps,
  recordHeartbeat,
  recoverAbandonedJobs,
} from '../../src/jobs/heartbeat.ts';
import { JobSupervisor } from '../../src/jobs/supervisor.ts';
import { createProxiedServer } from '../support/proxied-server.ts';
import { context, logLines, pool } from '../support/test-server.ts';

const POLL_OPTIONS = { timeout: 30_000 };

// graphile-worker reports each failed fetch with console.trace, and not to its logger.
beforeEach(() => {
  const trace = vi.spyOn(console, 'trace').mockReturnValue();
  return () => trace.mockRestore();
});

async function addRemovalJob(key) {
  await pool.query("select graphile_worker.add_job('remove_files', $1)", [{ keys: [key] }]);
}

// graphile-worker has no public function that leaves a job in the state of a crashed worker's.
async function updateJobs(assignments) {
  await pool.query(`update graphile_worker._private_jobs set ${assignments}`);
}

async function addJobLockedBy(poolId) {
  await addRemovalJob('abandoned');
  await updateJobs(
    `attempts = 1, locked_by = '${poolId}', locked_at = now() - interval '1 minute'`,
  );
  onTestFinished(() => updateJobs('locked_by = null, locked_at = null'));
}

async function listJobs() {
  return (await pool.query('select locked_by from graphile_worker.jobs')).rows;
}

async function startSupervisor(supervisedContext, remove) {
  const supervisor = new JobSupervisor({ ...supervisedContext, fileStorage: { remove } }, 50);
  await supervisor.start();
  onTestFinished(() => supervisor.stop());
  return supervisor;
}

it('runs the job of a crashed process', async () => {
  await addJobLockedBy('crashed-pool');
  const remove = vi.fn();

  await startSupervisor(context, remove);

  await expect.poll(() => remove.mock.calls, POLL_OPTIONS).toEqual([['abandoned']]);
});

it('unlocks the job of a pool whose heartbeat has stopped', async () => {
  await addJobLockedBy('silent-pool');
  await pool.query("insert into job_runners values ('silent-pool', now() - interval '1 minute')");

  await recoverAbandonedJobs(context);

  expect(await listJobs()).toEqual([{ locked_by: null }]);
});

it('keeps the lock of a long job whose pool has a heartbeat', async () => {
  await addJobLockedBy('live-pool');
  await recordHeartbeat(context, 'live-pool');

  await recoverAbandonedJobs(context);

  expect(await listJobs()).toEqual([{ locked_by: 'live-pool' }]);
});

it('runs a job whose fetch was lost in a database outage', async () => {
  const server = await createProxiedServer();
  const remove = vi.fn();
  await addRemovalJob('fetched');
  await updateJobs("attempts = 1, locked_by = 'new-pool', locked_at = now()");
  const supervisor = await startSupervisor(server.context, remove);
  await updateJobs('locked_by = (select pool_id from job_runners)');
  server.proxy.stop();
  await once(supervisor.events, 'worker:getJob:error');

  await server.proxy.resume();

  await expect.poll(() => remove.mock.calls, POLL_OPTIONS).toContainEqual(['fetched']);
});

it.each([
  ['succeeds', () => Promise.resolve()],
  ['fails', () => Promise.reject(new Error('EIO'))],
])('runs later jobs after one %s during a database outage', async (_outcome, finishJob) => {
  const server = await createProxiedServer();
  const remove = vi.fn().mockImplementationOnce(() => {
    server.proxy.stop();
    return finishJob();
  });
  onTestFinished(() => updateJobs('locked_by = null, locked_at = null'));
  await startSupervisor(server.context, remove);
  await addRemovalJob('first');
  await vi.waitUntil(() => logLines.join('').includes('The job runner stopped'), POLL_OPTIONS);

  await server.proxy.resume();
  await addRemovalJob('second');

  await expect.poll(() => remove.mock.calls, POLL_OPTIONS).toEqual([['first'], ['second']]);
});

it.each([
  { maxAttempts: 1, expectedCount: 0 },
  { maxAttempts: 25, expectedCount: 1 },
])(
  'keeps $expectedCount failed jobs of $maxAttempts attempts',
  async ({ maxAttempts, expectedCount }) => {
    await addRemovalJob('failed');
    await updateJobs(`attempts = ${maxAttempts}, max_attempts = ${maxAttempts}`);

    await deleteFailedSweeps(context);

    expect(await listJobs()).toHaveLength(expectedCount);
  },
);
