import type { Context } from '../../context.ts';
import { buildEnrolmentView, toEnrolmentView } from '../enrolments/enrolment-views.ts';
import { getEnrolment } from '../enrolments/enrolments.ts';
import {
  assertGatewayExists,
  createOrder,
  waitForOrder,
  type PaymentRequest,
} from '../payments/gateway-orders.ts';
import { buildPaymentView } from '../payments/payment-views.ts';
import { runInBatchQueue } from './batch-queue.ts';
import { holdSeat } from './hold-seat.ts';
import type { Booking, BookingInput } from './schemas.ts';

export async function bookSeat(
  context: Context,
  input: BookingInput & { userId: string },
  { idempotencyKey, publicUrl }: PaymentRequest,
): Promise<Booking> {
  if (input.expectedNetFee > 0) {
    assertGatewayExists(context);
  }
  const { resourceId, created: hold } = await runInBatchQueue(input.batchId, () =>
    holdSeat(context, input, idempotencyKey),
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
