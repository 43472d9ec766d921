import { randomUUID } from 'node:crypto';
import type { Context } from '../../context.ts';
import { runIdempotently, type IdempotencyKey } from '../../database/idempotency.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { BusinessRuleError } from '../../errors.ts';
import { assertGatewayExists, callGateway } from './gateway-orders.ts';
import {
  getRefund,
  lockRefund,
  markRefunded,
  markRefundFailed,
  startPayout,
  type Refund,
} from './refund-status.ts';
import type { ManualPayout } from './schemas.ts';

interface PayoutRequest {
  refundId: string;
  adminId: string;
  idempotencyKey: IdempotencyKey;
}

export async function recordManualPayout(
  context: Context,
  { refundId, adminId, idempotencyKey }: PayoutRequest,
  payout: ManualPayout,
): Promise<Refund> {
  await runIdempotently(context, idempotencyKey, async (transaction) => {
    const refund = await startPayout(transaction, refundId, { ...payout, handledBy: adminId });
    await markRefunded(transaction, refund);
  });
  return getRefund(context, refundId);
}

export async function sendGatewayRefund(
  context: Context,
  { refundId, adminId, idempotencyKey }: PayoutRequest,
): Promise<Refund> {
  assertGatewayExists(context);
  await runIdempotently(context, idempotencyKey, async (transaction) => {
    const payout = { method: 'gateway', reference: randomUUID(), handledBy: adminId } as const;
    const refund = await startPayout(transaction, refundId, payout);
    if (!refund.gatewayRef) {
      throw new BusinessRuleError(
        'not_paid_online',
        'This was paid at the office. Record a manual payout.',
      );
    }
  });
  await syncGatewayRefund(context, refundId);
  return getRefund(context, refundId);
}

export async function syncProcessingRefunds(context: Context): Promise<void> {
  const refunds = await context.database
    .selectFrom('refunds')
    .select('id')
    .where('status', '=', 'processing')
    .execute();
  for (const refund of refunds) {
    await syncGatewayRefund(context, refund.id);
  }
}

async function syncGatewayRefund(context: Context, refundId: string): Promise<void> {
  const { status, reference: refundKey, gatewayRef, amount } = await getRefund(context, refundId);
  if (status !== 'processing' || !refundKey || !gatewayRef) {
    return;
  }
  // After a timeout the money may have left, so the refund stays `processing` for the next sweep.
  const state = await callGateway(
    context,
    async (gateway) =>
      (await gateway.getRefundStatus(refundKey)) ??
      gateway.createRefund({ refundKey, gatewayRef, amount }),
  ).catch((error: unknown) => {
    context.logger.error({ error, refundId }, 'Gateway refund call failed');
    return 'pending' as const;
  });
  if (state === 'pending') {
    return;
  }

  await runInTransaction(context, async (transaction) => {
    const refund = await lockRefund(transaction, refundId);
    if (refund.status !== 'processing' || refund.reference !== refundKey) {
      return;
    }
    if (state === 'refunded') {
      await markRefunded(transaction, refund);
    } else {
      await markRefundFailed(transaction, refund);
    }
  });
}
