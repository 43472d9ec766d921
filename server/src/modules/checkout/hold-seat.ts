import { sql } from 'kysely';
import {
  runIdempotently,
  type IdempotencyKey,
  type IdempotentResult,
} from '../../database/idempotency.ts';
import { type DatabaseScope, type TransactionScope } from '../../database/transaction.ts';
import { BusinessRuleError, NoSeatsError, NotFoundError } from '../../errors.ts';
import { assertOpenForBooking, getBatch, selectBatches, type Batch } from '../catalogue/batches.ts';
import { createEnrolment } from '../enrolments/create-enrolment.ts';
import { createEnrolmentPayment } from '../enrolments/enrolment-payments.ts';
import { type Enrolment } from '../enrolments/enrolments.ts';
import { calculateNextMinPayment } from '../enrolments/pricing.ts';
import { freeExpiredSeats, hasExpiredSeats } from '../enrolments/release-holds.ts';
import { claimFreeSeat, claimSeat } from '../enrolments/seats.ts';
import type { Payment } from '../payments/payments.ts';
import { lockUser } from '../users/users.ts';
import { isActiveEntryOf, type UserBatch } from '../waitlist/waitlist-entries.ts';
import type { BookingInput } from './schemas.ts';

const MAX_HOLD_COUNT = 5;

type HoldInput = BookingInput & { userId: string };

interface Hold {
  enrolment: Enrolment;
  batch: Batch;
  /** Null when the fee is zero. */
  payment: Payment | null;
}

/** Ends the transaction, because releasing other users' holds needs their locks first. */
class ExpiredSeatsError extends Error {}

export async function holdSeat(
  scope: DatabaseScope,
  input: HoldInput,
  idempotencyKey: IdempotencyKey,
): Promise<IdempotentResult<Hold>> {
  try {
    return await runIdempotently(scope, idempotencyKey, (transaction, id) =>
      insertHold(transaction, id, input),
    );
  } catch (error) {
    if (!(error instanceof ExpiredSeatsError)) {
      throw error;
    }
    await freeExpiredSeats(scope, input);
    return holdSeat(scope, input, idempotencyKey);
  }
}

async function insertHold(
  transaction: TransactionScope,
  enrolmentId: string,
  { userId, batchId, paymentOption, ...price }: HoldInput,
): Promise<Hold> {
  const student = await lockUser(transaction, userId);
  const batch = await getBatchForUser(transaction, { userId, batchId });
  assertOpenForBooking(transaction, batch);
  if (batch.hasExpiredSeats) {
    throw new ExpiredSeatsError();
  }
  assertBelowHoldLimit(batch.userHoldCount);

  const enrolment = await createEnrolment(transaction, {
    id: enrolmentId,
    student,
    batch,
    ...price,
  });
  const amount = paymentOption === 'full' ? enrolment.netFee : calculateNextMinPayment(enrolment);
  const payment =
    amount > 0 ? await createEnrolmentPayment(transaction, { enrolment, batch }, { amount }) : null;

  // Last, so that the contended batch row is locked only for the commit.
  const seatKind = payment ? 'held' : 'taken';
  const isClaimed = batch.isUserWaitlisted
    ? await claimSeat(transaction, enrolment, seatKind)
    : await claimFreeSeat(transaction, batchId, seatKind);
  if (!isClaimed) {
    assertOpenForBooking(transaction, await getBatch(transaction, batchId));
    throw new NoSeatsError();
  }
  return { enrolment, batch, payment };
}

/** One statement for everything that a hold checks. Needs the user's lock. */
function getBatchForUser(
  transaction: TransactionScope,
  userBatch: UserBatch,
): Promise<Batch & { userHoldCount: number; isUserWaitlisted: boolean; hasExpiredSeats: boolean }> {
  // With the status in WHERE, statistics from before a rush favour a scan of every user's holds.
  const holdCount = sql<number>`(
    select count(*) filter (where status = 'held') from enrolments
    where user_id = ${userBatch.userId})`;
  const isWaitlisted = sql<boolean>`exists (
    select from waitlist_entries where ${isActiveEntryOf(userBatch)})`;
  return selectBatches(transaction)
    .select([
      holdCount.as('userHoldCount'),
      isWaitlisted.as('isUserWaitlisted'),
      hasExpiredSeats(transaction.clock.now(), userBatch).as('hasExpiredSeats'),
    ])
    .where('batches.id', '=', userBatch.batchId)
    .executeTakeFirstOrThrow(() => new NotFoundError('Batch'));
}

function assertBelowHoldLimit(holdCount: number): void {
  if (holdCount >= MAX_HOLD_COUNT) {
    throw new BusinessRuleError(
      'too_many_holds',
      `You are already holding ${MAX_HOLD_COUNT} seats. Pay for one or release it first.`,
    );
  }
}
