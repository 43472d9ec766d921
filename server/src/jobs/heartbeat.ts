import { sql } from 'kysely';
import type { DatabaseScope } from '../database/transaction.ts';

export const HEARTBEAT_INTERVAL_MS = 10_000;

// graphile-worker writes `locked_at` from the database's time, not from Clock.
const STALE_BEFORE = sql<Date>`now() - interval '45 seconds'`;

export async function recordHeartbeat({ database }: DatabaseScope, poolId: string): Promise<void> {
  const heartbeatAt = sql<Date>`now()`;
  await database
    .insertInto('jobRunners')
    .values({ poolId, heartbeatAt })
    .onConflict((conflict) => conflict.column('poolId').doUpdateSet({ heartbeatAt }))
    .execute();
}

/** Unlocks the jobs of pools without a heartbeat. graphile-worker alone would wait four hours. */
export async function recoverAbandonedJobs({ database }: DatabaseScope): Promise<void> {
  await database.deleteFrom('jobRunners').where('heartbeatAt', '<', STALE_BEFORE).execute();
  await sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < ${STALE_BEFORE} and locked_by not in (select pool_id from job_runners)
  `.execute(database);
}

/** A job that `poolId` is still running then runs twice, which every task allows. */
export async function unlockPoolJobs({ database }: DatabaseScope, poolId: string): Promise<void> {
  await sql`select graphile_worker.force_unlock_workers(${[poolId]})`.execute(database);
}

/** A sweep that has used its one attempt is never retried, because the next minute repeats it. */
export async function deleteFailedSweeps({ database }: DatabaseScope): Promise<void> {
  await sql`
    select from graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs where max_attempts = 1 and attempts = 1 and locked_at is null))
  `.execute(database);
}
