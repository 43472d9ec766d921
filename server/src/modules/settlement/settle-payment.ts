import type { TransactionScope } from '../../database/transaction.ts';
import { formatRupees } from '../../formats/money.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import { notifyUser } from '../notifications/create-notification.ts';
import { issueReceipt } from '../payments/issue-receipt.ts';
import { METHOD_LABELS } from '../payments/method-labels.ts';
import { getPayment, markPaymentSucceeded, type Payment } from '../payments/payments.ts';
import { requestRefund } from '../payments/request-refund.ts';
import { lockUserAndReferrer } from '../users/users.ts';
import { applyPurchase } from './apply-purchase.ts';

interface Capture {
  paidAt: Date;
  /** The admin who took the money, or null for the gateway. */
  actorId: string | null;
}

/**
 * Records that a payment's money has arrived. Every paisa is either applied to the purchase or
 * queued for refund. Calling it again for the same payment changes nothing.
 */
export async function settlePayment(
  transaction: TransactionScope,
  { id: paymentId, userId }: Payment,
  { paidAt, actorId }: Capture,
): Promise<void> {
  const student = await lockUserAndReferrer(transaction, userId);
  const payment = await getPayment(transaction, paymentId);
  if (payment.status === 'succeeded') {
    return;
  }

  const { appliedAmount, refundReason, balanceAfter } = await applyPurchase(transaction, student, {
    ...payment,
    paidAt,
  });
  await markPaymentSucceeded(transaction, paymentId, { paidAt, appliedAmount });
  await recordAuditEvent(transaction, {
    actorId,
    subjectUserId: userId,
    action: 'payment.succeeded',
    entityId: paymentId,
    summary: `Received ${formatRupees(payment.amount)} (${METHOD_LABELS[payment.method]}) for ${payment.description}`,
  });
  if (appliedAmount > 0) {
    await notifyUser(transaction, userId, {
      topic: 'general',
      title: 'Payment received',
      body: `${formatRupees(payment.amount)} for ${payment.description}.`,
      link: `/payments/${paymentId}`,
    });
  }
  if (appliedAmount < payment.amount) {
    await requestRefund(transaction, payment, {
      amount: payment.amount - appliedAmount,
      reason: refundReason,
    });
  }
  await issueReceipt(transaction, {
    paymentId,
    payerName: student.erasedAt ? null : student.fullName,
    balanceAfter: balanceAfter ?? null,
  });
}
