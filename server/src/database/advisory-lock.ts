import { sql } from 'kysely';
import type { TransactionScope } from './transaction.ts';

/** Serialises the transactions that use `lockName`. Take it before any row lock. */
export async function acquireAdvisoryLock(
  transaction: TransactionScope,
  lockName: string,
): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext(${lockName}))`.execute(transaction.database);
}
