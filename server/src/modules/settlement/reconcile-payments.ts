import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { callGateway } from '../payments/gateway-orders.ts';
import { markPaymentFailed, type Payment } from '../payments/payments.ts';
import { applyOrderStatus } from './apply-order-status.ts';

const ORDER_LIFETIME_MINUTES = 15;
// Banks can authorise a payment this long after it was reported as failed.
const LATE_CAPTURE_DAYS = 3;
const LATE_CHECK_INTERVAL_MINUTES = 30;
const CHUNK_SIZE = 10;

/** Asks the gateway about an unsettled payment. A failure is logged, and a later sweep retries. */
export async function reconcilePayment(context: Context, payment: Payment): Promise<void> {
  const { id: paymentId, gatewayRef, createdAt } = payment;
  const now = context.clock.now();
  try {
    if (gatewayRef) {
      const order = await callGateway(context, (gateway) => gateway.getOrderStatus(gatewayRef));
      await applyOrderStatus(context, order);
    }
  } catch (error) {
    context.logger.error({ error, paymentId }, 'Payment reconciliation failed');
    return;
  }

  if (now >= addMinutes(createdAt, ORDER_LIFETIME_MINUTES)) {
    await markPaymentFailed(context, paymentId);
  }
  if (now > addDays(createdAt, LATE_CAPTURE_DAYS)) {
    await context.database
      .updateTable('payments')
      .set({ nextCheckAt: null })
      .where('id', '=', paymentId)
      .execute();
  }
}

export async function reconcileDuePayments(context: Context): Promise<void> {
  const startTime = context.clock.now();
  let payments: Payment[];
  do {
    payments = await claimDuePayments(context, startTime);
    await Promise.all(payments.map((payment) => reconcilePayment(context, payment)));
  } while (payments.length > 0);
}

// Scheduling the next check first keeps overlapping sweeps from asking about the same payment.
function claimDuePayments(context: Context, now: Date): Promise<Payment[]> {
  const dueIds = context.database
    .selectFrom('payments')
    .select('id')
    .where('nextCheckAt', '<=', now)
    .orderBy('nextCheckAt')
    .limit(CHUNK_SIZE)
    .forNoKeyUpdate()
    .skipLocked();
  return context.database
    .updateTable('payments')
    .set({
      nextCheckAt: sql`case status
        when 'created' then ${addMinutes(now, 1)}::timestamptz
        else ${addMinutes(now, LATE_CHECK_INTERVAL_MINUTES)}::timestamptz end`,
    })
    .where('id', 'in', dueIds)
    .returningAll()
    .execute();
}
