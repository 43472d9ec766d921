import { sql } from 'kysely';
import type { DatabaseScope } from '../../../database/transaction.ts';

// These expressions are for a query that joins `attempts` and `tests`.

const GRACE_PERIOD_END = sql`attempts.deadline_at + interval '60 seconds'`;

/** The last instant at which answers are accepted. */
export const ACCEPTS_UNTIL = sql<Date>`case
  when tests.olympiad_id is null then tests.closes_at
  else least(${GRACE_PERIOD_END}, tests.closes_at)
end`;

export const IS_SYNCED_LATE = sql<boolean>`coalesce(attempts.synced_at > ${GRACE_PERIOD_END}, false)`;

/** Submits, with the answers that they have, the attempts that no longer accept any. */
export async function closeExpiredAttempts(
  scope: DatabaseScope,
  filter: { testId?: string } = {},
): Promise<void> {
  // Locking in id order keeps concurrent calls from deadlocking.
  const expiredAttemptIds = scope.database
    .selectFrom('attempts')
    .innerJoin('tests', 'tests.id', 'attempts.testId')
    .select('attempts.id')
    .where((eb) => eb.and(filter))
    .where('submittedAt', 'is', null)
    .where(ACCEPTS_UNTIL, '<', scope.clock.now())
    .orderBy('attempts.id')
    .forNoKeyUpdate('attempts');
  await scope.database
    .updateTable('attempts')
    .set((eb) => ({ submittedAt: eb.ref('deadlineAt'), isClosedByServer: true }))
    .where('id', 'in', expiredAttemptIds)
    .execute();
}
