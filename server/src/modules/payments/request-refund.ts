import type { RefundReason } from '../../database/generated/tables.ts';
import type { TransactionScope } from '../../database/transaction.ts';
import { formatRupees } from '../../formats/money.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import { notifyAdmins, notifyUser } from '../notifications/create-notification.ts';
import type { Payment } from './payments.ts';

const REASON_TEXTS: Record<RefundReason, string> = {
  seat_unavailable: 'The payment arrived when the seat was no longer available.',
  excess_payment: 'The payment was more than the amount due.',
  purchase_unavailable: 'The payment arrived when the purchase could no longer be made.',
  cancellation: 'The booking was cancelled.',
};

/** Queues `amount` of `payment` for an admin to pay back, and tells both sides. */
export async function requestRefund(
  transaction: TransactionScope,
  payment: Payment,
  { amount, reason }: { amount: number; reason: RefundReason },
): Promise<void> {
  const refund = await transaction.database
    .insertInto('refunds')
    .values({ paymentId: payment.id, amount, reason, createdAt: transaction.clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  await notifyUser(transaction, payment.userId, {
    topic: 'general',
    title: `We will refund ${formatRupees(amount)}`,
    body: `${payment.description}. ${REASON_TEXTS[reason]}`,
    link: `/payments/${payment.id}`,
  });
  await notifyAdmins(transaction, {
    title: `Refund of ${formatRupees(amount)} to pay`,
    body: `${payment.description}. ${REASON_TEXTS[reason]}`,
    link: '/admin/refunds',
  });
  await recordAuditEvent(transaction, {
    actorId: null,
    subjectUserId: payment.userId,
    action: 'refund.requested',
    entityId: refund.id,
    summary: `Marked ${formatRupees(amount)} for refund. ${REASON_TEXTS[reason]}`,
  });
}
