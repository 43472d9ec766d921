import { sql, type RawBuilder } from 'kysely';
import type { CancelReason } from '../../database/generated/tables.ts';
import {
  runInTransaction,
  type DatabaseScope,
  type TransactionScope,
} from '../../database/transaction.ts';
import { BusinessRuleError } from '../../errors.ts';
import { isExpiredHold, isExpiredOffer } from '../catalogue/batch-views.ts';
import { changeCoinBalance } from '../coins/coins.ts';
import { lockUser } from '../users/users.ts';
import type { UserBatch } from '../waitlist/waitlist-entries.ts';
import { getEnrolment, getOwnEnrolment, updateEnrolment, type Enrolment } from './enrolments.ts';
import { releaseSeat } from './seats.ts';
import { expireOffers } from './waitlist-changes.ts';

/** Cancels an active enrolment, returns its coins and frees its seat. Needs the user's lock. */
export async function markEnrolmentCancelled(
  transaction: TransactionScope,
  enrolment: Enrolment,
  cancelReason: CancelReason,
): Promise<void> {
  await updateEnrolment(transaction, enrolment.id, {
    status: 'cancelled',
    holdExpiresAt: null,
    cancelReason,
  });
  await changeCoinBalance(transaction, {
    userId: enrolment.userId,
    delta: enrolment.coinsUsed,
    reason: 'refund',
    refId: enrolment.id,
  });
  await releaseSeat(transaction, enrolment.batchId, enrolment.status === 'held' ? 'held' : 'taken');
}

export function releaseHold(
  scope: DatabaseScope,
  userId: string,
  enrolmentId: string,
): Promise<void> {
  return runInTransaction(scope, async (transaction) => {
    await lockUser(transaction, userId);
    const enrolment = await getOwnEnrolment(transaction, userId, enrolmentId);
    if (enrolment.status === 'cancelled') {
      return;
    }
    if (enrolment.status !== 'held') {
      throw new BusinessRuleError(
        'seat_confirmed',
        'Your payment has arrived, so this seat is confirmed',
      );
    }
    await markEnrolmentCancelled(transaction, enrolment, 'hold_released');
  });
}

/**
 * Cancels expired holds: all of them, or those of one user or batch. Requests call this for the
 * holds that concern them, so that no booking depends on the job runner.
 */
export async function expireHolds(
  scope: DatabaseScope,
  filter?: Partial<UserBatch>,
): Promise<void> {
  let query = scope.database
    .selectFrom('enrolments')
    .select(['id', 'userId'])
    .where(isExpiredHold(scope.clock.now()));
  if (filter) {
    query = query.where((eb) => eb.or(filter));
  }

  await cancelHolds(scope, await query.execute(), 'hold_expired');
}

/** Releases whatever has expired and could stand between this user and a seat in this batch. */
export async function freeExpiredSeats(
  scope: DatabaseScope,
  { userId, batchId }: UserBatch,
): Promise<void> {
  await expireHolds(scope, { userId, batchId });
  await expireOffers(scope, batchId);
}

/** Whether `freeExpiredSeats` has anything to release, for a caller that has a query to add it to. */
export function hasExpiredSeats(now: Date, { userId, batchId }: UserBatch): RawBuilder<boolean> {
  return sql`(
    exists (select from enrolments
      where ${isExpiredHold(now)} and (user_id = ${userId} or batch_id = ${batchId}))
    or exists (select from waitlist_entries where ${isExpiredOffer(now)} and batch_id = ${batchId}))`;
}

/** Cancels each hold in a transaction of its own, unless it has been paid meanwhile. */
export async function cancelHolds(
  scope: DatabaseScope,
  holds: Pick<Enrolment, 'id' | 'userId'>[],
  cancelReason: CancelReason,
): Promise<void> {
  for (const hold of holds) {
    await runInTransaction(scope, async (transaction) => {
      await lockUser(transaction, hold.userId);
      const enrolment = await getEnrolment(transaction, hold.id);
      if (enrolment.status === 'held') {
        await markEnrolmentCancelled(transaction, enrolment, cancelReason);
      }
    });
  }
}
