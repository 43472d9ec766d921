import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { WaitlistEntries } from '../../database/generated/tables.ts';
import type { DatabaseScope, TransactionScope } from '../../database/transaction.ts';

// Every change to an entry needs the lock of its batch.

export type WaitlistEntry = Selectable<WaitlistEntries>;

export type ClosedWaitlistStatus = 'used' | 'expired' | 'withdrawn';

export interface UserBatch {
  userId: string;
  batchId: string;
}

export function isActiveEntryOf({ userId, batchId }: UserBatch): RawBuilder<boolean> {
  return sql`user_id = ${userId} and batch_id = ${batchId} and status in ('waiting', 'offered')`;
}

export function findActiveEntry(
  scope: DatabaseScope,
  userBatch: UserBatch,
): Promise<WaitlistEntry | undefined> {
  return scope.database
    .selectFrom('waitlistEntries')
    .selectAll()
    .where(isActiveEntryOf(userBatch))
    .executeTakeFirst();
}

export function findFirstWaitingEntry(
  scope: DatabaseScope,
  batchId: string,
): Promise<WaitlistEntry | undefined> {
  return scope.database
    .selectFrom('waitlistEntries')
    .selectAll()
    .where('batchId', '=', batchId)
    .where('status', '=', 'waiting')
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();
}

export async function markEntryOffered(
  transaction: TransactionScope,
  entryId: string,
  offerExpiresAt: Date,
): Promise<void> {
  await transaction.database
    .updateTable('waitlistEntries')
    .set({ status: 'offered', offerExpiresAt })
    .where('id', '=', entryId)
    .execute();
}

export async function markEntryClosed(
  transaction: TransactionScope,
  entryId: string,
  status: ClosedWaitlistStatus,
): Promise<void> {
  await transaction.database
    .updateTable('waitlistEntries')
    .set({ status, offerExpiresAt: null })
    .where('id', '=', entryId)
    .execute();
}
