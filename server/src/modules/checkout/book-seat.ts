import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { runIdempotently } from '../../database/idempotency.ts';
import type { TransactionScope } from '../../database/transaction.ts';
import { BusinessRuleError, NoSeatsError, NotFoundError } from '../../errors.ts';
import { assertOpenForBooking, getBatch, selectBatches, type Batch } from '../catalogue/batches.ts';
import { createEnrolment } from '../enrolments/create-enrolment.ts';
import { createEnrolmentPayment } from '../enrolments/enrolment-payments.ts';
import { buildEnrolmentView, toEnrolmentView } from '../enrolments/enrolment-views.ts';
import { getEnrolment, type Enrolment } from '../enrolments/enrolments.ts';
import { calculateNextMinPayment } from '../enrolments/pricing.ts';
import { freeExpiredSeats, hasExpiredSeats } from '../enrolments/release-holds.ts';
import { claimFreeSeat, claimSeat } from '../enrolments/seats.ts';
import {
  assertGatewayExists,
  createOrder,
  waitForOrder,
  type PaymentRequest,
} from '../payments/gateway-orders.ts';
import { buildPaymentView } from '../payments/payment-views.ts';
import type { Payment } from '../payments/payments.ts';
import { lockUser } from '../users/users.ts';
import { isActiveEntryOf, type UserBatch } from '../waitlist/waitlist-entries.ts';
import { runInBatchQueue } from './batch-queue.ts';
import type { Booking, BookingInput } from './schemas.ts';

const MAX_HOLD_COUNT = 5;

interface Hold {
  enrolment: Enrolment;
  batch: Batch;
  /** Null when the fee is zero. */
  payment: Payment | null;
}

export async function bookSeat(
  context: Context,
  input: BookingInput & { userId: string },
  { idempotencyKey, publicUrl }: PaymentRequest,
): Promise<Booking> {
  if (input.expectedNetFee > 0) {
    assertGatewayExists(context);
  }
  const { resourceId, created: hold } = await runInBatchQueue(input.batchId, async () => {
    const batch = await prepareBatch(context, input);
    return runIdempotently(context, idempotencyKey, (transaction, id) =>
      holdSeat(transaction, id, batch, input),
    );
  });
  if (!hold) {
    return getStoredBooking(context, resourceId);
  }

  const payment = hold.payment && (await createOrder(context, hold.payment, publicUrl));
  return {
    enrolment: toEnrolmentView(context, hold, { payments: payment ? [payment] : [], refunds: [] }),
    payment: payment && (await buildPaymentView(context, payment)),
  };
}

/** Reads the batch, and releases the expired holds and offers that could block this booking. */
async function prepareBatch(context: Context, userBatch: UserBatch): Promise<Batch> {
  const batch = await selectBatches(context)
    .select(hasExpiredSeats(context.clock.now(), userBatch).as('hasExpiredSeats'))
    .where('batches.id', '=', userBatch.batchId)
    .executeTakeFirstOrThrow(() => new NotFoundError('Batch'));
  if (batch.hasExpiredSeats) {
    await freeExpiredSeats(context, userBatch);
  }
  return batch;
}

async function holdSeat(
  transaction: TransactionScope,
  enrolmentId: string,
  batch: Batch,
  { userId, batchId, paymentOption, ...price }: BookingInput & { userId: string },
): Promise<Hold> {
  const student = await lockUser(transaction, userId);
  assertOpenForBooking(transaction, batch);
  const { holdCount, isWaitlisted } = await getStudentClaims(transaction, { userId, batchId });
  assertBelowHoldLimit(holdCount);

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
  const isClaimed = isWaitlisted
    ? await claimSeat(transaction, enrolment, seatKind)
    : await claimFreeSeat(transaction, batchId, seatKind);
  if (!isClaimed) {
    assertOpenForBooking(transaction, await getBatch(transaction, batchId));
    throw new NoSeatsError();
  }
  return { enrolment, batch, payment };
}

/** Needs the user's lock, without which they can neither hold a seat nor join a waitlist. */
function getStudentClaims(
  transaction: TransactionScope,
  userBatch: UserBatch,
): Promise<{ holdCount: number; isWaitlisted: boolean }> {
  const activeEntries = sql`select from waitlist_entries where ${isActiveEntryOf(userBatch)}`;
  // With the status in WHERE, statistics from before a rush favour a scan of every user's holds.
  return transaction.database
    .selectFrom('enrolments')
    .select([
      sql<number>`count(*) filter (where status = 'held')`.as('holdCount'),
      sql<boolean>`exists (${activeEntries})`.as('isWaitlisted'),
    ])
    .where('userId', '=', userBatch.userId)
    .executeTakeFirstOrThrow();
}

function assertBelowHoldLimit(holdCount: number): void {
  if (holdCount >= MAX_HOLD_COUNT) {
    throw new BusinessRuleError(
      'too_many_holds',
      `You are already holding ${MAX_HOLD_COUNT} seats. Pay for one or release it first.`,
    );
  }
}

async function getStoredBooking(context: Context, enrolmentId: string): Promise<Booking> {
  const firstPayment = await context.database
    .selectFrom('payments')
    .select('id')
    .where('enrolmentId', '=', enrolmentId)
    .orderBy('id')
    .executeTakeFirst();
  const payment = firstPayment && (await waitForOrder(context, firstPayment.id));
  return {
    enrolment: await buildEnrolmentView(context, await getEnrolment(context, enrolmentId)),
    payment: payment ? await buildPaymentView(context, payment) : null,
  };
}
