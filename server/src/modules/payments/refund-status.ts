import type { Selectable } from 'kysely';
import type { PaymentMethod, Refunds } from '../../database/generated/tables.ts';
import type { DatabaseScope, TransactionScope } from '../../database/transaction.ts';
import { BusinessRuleError, NotFoundError } from '../../errors.ts';
import { formatRupees } from '../../formats/money.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import { notifyAdmins, notifyUser } from '../notifications/create-notification.ts';
import { lockUser } from '../users/users.ts';
import { METHOD_LABELS } from './method-labels.ts';
import type { Payment } from './payments.ts';

export type Refund = Selectable<Refunds> & Pick<Payment, 'userId' | 'gatewayRef' | 'description'>;

interface Payout {
  method: PaymentMethod;
  reference: string;
  handledBy: string;
}

export function getRefund(scope: DatabaseScope, refundId: string): Promise<Refund> {
  return scope.database
    .selectFrom('refunds')
    .innerJoin('payments', 'payments.id', 'refunds.paymentId')
    .selectAll('refunds')
    .select(['userId', 'gatewayRef', 'description'])
    .where('refunds.id', '=', refundId)
    .executeTakeFirstOrThrow(() => new NotFoundError('Refund'));
}

export async function lockRefund(transaction: TransactionScope, refundId: string): Promise<Refund> {
  const { userId } = await getRefund(transaction, refundId);
  await lockUser(transaction, userId);
  return getRefund(transaction, refundId);
}

/** Moves a refund to `processing`. Only one payout can do so, which is why none is paid twice. */
export async function startPayout(
  transaction: TransactionScope,
  refundId: string,
  payout: Payout,
): Promise<Refund> {
  const refund = await lockRefund(transaction, refundId);
  if (refund.status === 'processing' || refund.status === 'refunded') {
    throw new BusinessRuleError('refund_already_sent', 'This refund has already been sent');
  }
  const changes = { ...payout, status: 'processing' } as const;
  await transaction.database
    .updateTable('refunds')
    .set(changes)
    .where('id', '=', refundId)
    .execute();
  return { ...refund, ...changes };
}

export async function markRefunded(transaction: TransactionScope, refund: Refund): Promise<void> {
  await transaction.database
    .updateTable('refunds')
    .set({ status: 'refunded', refundedAt: transaction.clock.now() })
    .where('id', '=', refund.id)
    .execute();
  const method = refund.method ?? 'gateway';
  await notifyUser(transaction, refund.userId, {
    topic: 'general',
    title: `${formatRupees(refund.amount)} refunded`,
    body:
      method === 'gateway'
        ? 'It is on its way to the account you paid from. Banks can take up to 7 working days.'
        : `The office has paid it back (${METHOD_LABELS[method]}).`,
    link: `/payments/${refund.paymentId}`,
  });
  await recordAuditEvent(transaction, {
    actorId: refund.handledBy,
    subjectUserId: refund.userId,
    action: 'refund.paid',
    entityId: refund.id,
    summary: `Refunded ${formatRupees(refund.amount)} (${METHOD_LABELS[method]})`,
  });
}

export async function markRefundFailed(
  transaction: TransactionScope,
  refund: Refund,
): Promise<void> {
  await transaction.database
    .updateTable('refunds')
    .set({ status: 'failed' })
    .where('id', '=', refund.id)
    .execute();
  await notifyAdmins(transaction, {
    title: `Refund of ${formatRupees(refund.amount)} failed`,
    body: 'The gateway could not pay it. Send it again, or pay it another way.',
    link: '/admin/refunds',
  });
}
