import type { Transaction } from 'kysely';
import type { Clock } from '../adapters/clock.ts';
import type { Database } from './connection.ts';
import type { DB } from './generated/tables.ts';

/** Satisfied by both the context and a transaction. */
export interface DatabaseScope {
  database: Database;
  clock: Clock;
}

/** Has no adapters, because no network call belongs inside a transaction. */
export interface TransactionScope extends DatabaseScope {
  database: Transaction<DB>;
}

/**
 * Every transaction takes its row locks in this order, skipping those it does not need:
 *
 * 1. The user, whose lock guards that user's enrolments, payments, refunds and coins.
 * 2. That user's referrer.
 * 3. Batches, by ascending id. A batch's lock guards its seat counters and its waitlist.
 * 4. The receipt counter.
 * 5. The month's collection.
 *
 * Work on several users' enrolments runs as one transaction per user.
 */
export function runInTransaction<Result>(
  scope: DatabaseScope,
  callback: (transaction: TransactionScope) => Promise<Result>,
): Promise<Result> {
  return scope.database
    .transaction()
    .execute((database) => callback({ database, clock: scope.clock }));
}
