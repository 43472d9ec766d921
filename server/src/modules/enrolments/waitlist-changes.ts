import {
  runInTransaction,
  type DatabaseScope,
  type TransactionScope,
} from '../../database/transaction.ts';
import { BusinessRuleError } from '../../errors.ts';
import { isExpiredOffer } from '../catalogue/batch-views.ts';
import { assertOpenForBooking, lockBatch } from '../catalogue/batches.ts';
import { lockUser } from '../users/users.ts';
import {
  markEntryClosed,
  type ClosedWaitlistStatus,
  type UserBatch,
  type WaitlistEntry,
} from '../waitlist/waitlist-entries.ts';
import { findActiveEnrolment } from './enrolments.ts';
import { lockActiveEntry, releaseSeat } from './seats.ts';

/** Joining twice keeps the first position. */
export function joinWaitlist(scope: DatabaseScope, { userId, batchId }: UserBatch): Promise<void> {
  return runInTransaction(scope, async (transaction) => {
    await lockUser(transaction, userId);
    const batch = await lockBatch(transaction, batchId);
    assertOpenForBooking(transaction, batch);
    if (batch.status !== 'full') {
      throw new BusinessRuleError('seat_available', 'A seat is free, so you can book it now');
    }
    if (await findActiveEnrolment(transaction, userId, batchId)) {
      throw new BusinessRuleError('already_enrolled', 'You already have a seat in this batch');
    }
    await transaction.database
      .insertInto('waitlistEntries')
      .values({ userId, batchId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

/** Ends an entry and passes on the seat that it was offered, if any. Needs the batch's lock. */
export async function closeWaitlistEntry(
  transaction: TransactionScope,
  entry: WaitlistEntry,
  status: ClosedWaitlistStatus,
): Promise<void> {
  await markEntryClosed(transaction, entry.id, status);
  if (entry.status === 'offered') {
    await releaseSeat(transaction, entry.batchId, 'held');
  }
}

export async function leaveWaitlist(
  transaction: TransactionScope,
  userBatch: UserBatch,
): Promise<void> {
  const entry = await lockActiveEntry(transaction, userBatch);
  if (entry) {
    await closeWaitlistEntry(transaction, entry, 'withdrawn');
  }
}

/** Passes on the expired offers of one batch, or of all batches. */
export async function expireOffers(scope: DatabaseScope, batchId?: string): Promise<void> {
  let query = scope.database
    .selectFrom('waitlistEntries')
    .selectAll()
    .where(isExpiredOffer(scope.clock.now()));
  if (batchId) {
    query = query.where('batchId', '=', batchId);
  }

  for (const offer of await query.execute()) {
    await runInTransaction(scope, async (transaction) => {
      const entry = await lockActiveEntry(transaction, offer);
      if (entry?.id === offer.id) {
        await closeWaitlistEntry(transaction, entry, 'expired');
      }
    });
  }
}
