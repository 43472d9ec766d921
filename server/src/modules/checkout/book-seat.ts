import type { Context } from '../../context.ts';
import { runIdempotently } from '../../database/idempotency.ts';
import type { TransactionScope } from '../../database/transaction.ts';
import { BusinessRuleError, NoSeatsError } from '../../errors.ts';
import { assertOpenForBooking, getBatch, type Batch } from '../catalogue/batches.ts';
import { createEnrolment } from '../enrolments/create-enrolment.ts';
import { createEnrolmentPayment } from '../enrolments/enrolment-payments.ts';
import { buildEnrolmentView, toEnrolmentView } from '../enrolments/enrolment-views.ts';
import { getEnrolment, type Enrolment } from '../enrolments/enrolments.ts';
import { calculateNextMinPayment } from '../enrolments/pricing.ts';
import { freeExpiredSeats } from '../enrolments/release-holds.ts';
import { claimSeat } from '../enrolments/seats.ts';
import {
  assertGatewayExists,
  createOrder,
  waitForOrder,
  type PaymentRequest,
} from '../payments/gateway-orders.ts';
import { buildPaymentView } from '../payments/payment-views.ts';
import type { Payment } from '../payments/payments.ts';
import { lockUser } from '../users/users.ts';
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
  await freeExpiredSeats(context, input);
  const { resourceId, created: hold } = await runIdempotently(
    context,
    idempotencyKey,
    (transaction, id) => holdSeat(transaction, id, input),
  );
  if (!hold) {
    return getStoredBooking(context, resourceId);
  }

  const payment = hold.payment && (await createOrder(context, hold.payment, publicUrl));
  return {
    enrolment: toEnrolmentView(context, hold, { payments: payment ? [payment] : [], refunds: [] }),
    payment: payment && (await buildPaymentView(context, payment)),
  };
}

async function holdSeat(
  transaction: TransactionScope,
  enrolmentId: string,
  { userId, batchId, paymentOption, ...price }: BookingInput & { userId: string },
): Promise<Hold> {
  const student = await lockUser(transaction, userId);
  const batch = await getBatch(transaction, batchId);
  assertOpenForBooking(transaction, batch);
  await assertBelowHoldLimit(transaction, userId);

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
  if (!(await claimSeat(transaction, enrolment, payment ? 'held' : 'taken'))) {
    assertOpenForBooking(transaction, await getBatch(transaction, batchId));
    throw new NoSeatsError();
  }
  return { enrolment, batch, payment };
}

async function assertBelowHoldLimit(transaction: TransactionScope, userId: string): Promise<void> {
  const holds = await transaction.database
    .selectFrom('enrolments')
    .select('id')
    .where('userId', '=', userId)
    .where('status', '=', 'held')
    .execute();
  if (holds.length >= MAX_HOLD_COUNT) {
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
