import { sql } from 'kysely';
import type { DatabaseScope } from '../database/transaction.ts';

/** `failing` leaves out the jobs with one attempt, which are sweeps that the next minute repeats. */
export function countJobs(
  scope: DatabaseScope,
): Promise<Record<'due' | 'running' | 'failing', number>> {
  return scope.database
    .selectFrom(sql`graphile_worker.jobs`.as('jobs'))
    .select([
      sql<number>`count(*) filter (
        where locked_at is null and run_at <= now() and attempts < max_attempts)`.as('due'),
      sql<number>`count(locked_at)`.as('running'),
      sql<number>`count(last_error) filter (where max_attempts > 1)`.as('failing'),
    ])
    .executeTakeFirstOrThrow();
}
