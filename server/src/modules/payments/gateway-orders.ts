import { setTimeout as sleep } from 'node:timers/promises';
import pTimeout from 'p-timeout';
import type { Order, PaymentGateway } from '../../adapters/payment-gateway.ts';
import type { Context } from '../../context.ts';
import { runIdempotently, type IdempotencyKey } from '../../database/idempotency.ts';
import type { TransactionScope } from '../../database/transaction.ts';
import { BusinessRuleError } from '../../errors.ts';
import { getPayment, markPaymentFailed, type Payment } from './payments.ts';

// Below the app's 15-second request timeout.
const GATEWAY_TIMEOUT_MS = 10_000;
const ORDER_POLL_INTERVAL_MS = 100;

export function getGateway(context: Context): PaymentGateway {
  if (!context.paymentGateway) {
    throw new BusinessRuleError(
      'online_payment_unavailable',
      'Online payment is not available. Contact the office to pay.',
    );
  }
  return context.paymentGateway;
}

export function assertGatewayExists(context: Context): void {
  getGateway(context);
}

export function callGateway<Result>(
  context: Context,
  call: (gateway: PaymentGateway) => Promise<Result>,
): Promise<Result> {
  return pTimeout(call(getGateway(context)), { milliseconds: GATEWAY_TIMEOUT_MS });
}

/** What a route knows about a request that starts an online payment. */
export interface PaymentRequest {
  idempotencyKey: IdempotencyKey;
  publicUrl: string;
}

/**
 * Starts an online payment at most once for the request's key. `insertPayment` checks the
 * purchase and calls `createPayment` with the id that it is given.
 */
export async function startOnlinePayment(
  context: Context,
  { idempotencyKey, publicUrl }: PaymentRequest,
  insertPayment: (transaction: TransactionScope, paymentId: string) => Promise<Payment>,
): Promise<Payment> {
  assertGatewayExists(context);
  const { resourceId, created } = await runIdempotently(context, idempotencyKey, insertPayment);
  return created ? createOrder(context, created, publicUrl) : waitForOrder(context, resourceId);
}

/** Opens the gateway's order for a committed payment. If the gateway fails, so does the payment. */
export async function createOrder(
  context: Context,
  payment: Payment,
  publicUrl: string,
): Promise<Payment> {
  const { id: paymentId, amount, description } = payment;
  const returnUrl = `${publicUrl}/payments/${paymentId}/return`;
  let order: Order;
  try {
    order = await callGateway(context, (gateway) =>
      gateway.createOrder({ paymentId, amount, description, returnUrl }),
    );
  } catch (error) {
    context.logger.error({ error, paymentId }, 'createOrder failed');
    await markPaymentFailed(context, paymentId);
    return { ...payment, status: 'failed' };
  }
  const { gatewayRef, checkoutUrl } = order;
  await context.database
    .updateTable('payments')
    .set({ gatewayRef, checkoutUrl })
    .where('id', '=', paymentId)
    .execute();
  return { ...payment, gatewayRef, checkoutUrl };
}

/** For a repeated request: the first one may still be waiting for the gateway, in any process. */
export async function waitForOrder(context: Context, paymentId: string): Promise<Payment> {
  let payment = await getPayment(context, paymentId);
  // Counting from the payment's creation keeps each interrupted repeat from waiting in full again.
  let ageMs = context.clock.now().getTime() - payment.createdAt.getTime();
  while (!payment.gatewayRef && payment.status === 'created') {
    if (ageMs > GATEWAY_TIMEOUT_MS) {
      // The first request's process ended before it stored an order, so nobody can pay this one.
      await markPaymentFailed(context, paymentId);
    } else {
      await sleep(ORDER_POLL_INTERVAL_MS);
      ageMs += ORDER_POLL_INTERVAL_MS;
    }
    payment = await getPayment(context, paymentId);
  }
  return payment;
}
