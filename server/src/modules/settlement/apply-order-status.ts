import type { OrderStatus } from '../../adapters/payment-gateway.ts';
import type { Context } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { formatRupees } from '../../formats/money.ts';
import { getEnrolment } from '../enrolments/enrolments.ts';
import { freeExpiredSeats } from '../enrolments/release-holds.ts';
import { notifyAdmins } from '../notifications/create-notification.ts';
import { markPaymentFailed, type Payment } from '../payments/payments.ts';
import { settlePayment } from './settle-payment.ts';

/** The one idempotent path for the webhook, the status poll and the reconciliation sweep. */
export async function applyOrderStatus(context: Context, order: OrderStatus): Promise<void> {
  const payment = await context.database
    .selectFrom('payments')
    .selectAll()
    .where('gatewayRef', '=', order.gatewayRef)
    .executeTakeFirst();
  if (!payment || payment.amount !== order.amount) {
    await reportMismatch(context, order, payment);
    return;
  }

  if (order.state === 'failed') {
    await markPaymentFailed(context, payment.id);
  }
  if (order.state === 'captured') {
    await freeSeatsForLatePayment(context, payment);
    await runInTransaction(context, (transaction) =>
      settlePayment(transaction, payment, { paidAt: order.paidAt, actorId: null }),
    );
  }
}

// Another student's expired hold must not cost a late payer the seat.
async function freeSeatsForLatePayment(context: Context, payment: Payment): Promise<void> {
  const enrolment = payment.enrolmentId ? await getEnrolment(context, payment.enrolmentId) : null;
  if (enrolment?.cancelReason === 'hold_expired') {
    await freeExpiredSeats(context, enrolment);
  }
}

async function reportMismatch(
  context: Context,
  order: OrderStatus,
  payment: Payment | undefined,
): Promise<void> {
  context.logger.error(
    { order, paymentId: payment?.id, expectedAmount: payment?.amount },
    'Gateway order matches no payment',
  );
  const problem = payment ? `we expected ${formatRupees(payment.amount)}` : 'we have no such order';
  await runInTransaction(context, (transaction) =>
    notifyAdmins(transaction, {
      title: 'Check a payment with the gateway',
      body: `The gateway reported ${formatRupees(order.amount)} as ${order.state} for order ${order.gatewayRef}, but ${problem}. Nothing was applied.`,
      link: '/admin',
      deduplicationKey: `order-mismatch:${order.gatewayRef}:${order.state}`,
    }),
  );
}
