import type { CancelReason } from '../../database/generated/tables.ts';
import type { DatabaseScope, TransactionScope } from '../../database/transaction.ts';
import { BusinessRuleError } from '../../errors.ts';
import { formatRupees } from '../../formats/money.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import { formatBatchName, type Batch } from '../catalogue/batches.ts';
import { takeBackReferralReward } from '../coins/referral-reward.ts';
import { buildEnrolmentView } from '../enrolments/enrolment-views.ts';
import { updateEnrolment, type Enrolment } from '../enrolments/enrolments.ts';
import { markEnrolmentCancelled } from '../enrolments/release-holds.ts';
import { notifyUser } from '../notifications/create-notification.ts';
import { requestRefund } from '../payments/request-refund.ts';
import { getChangeTerms, lockEnrolmentOwner, type ChangeRequest } from './change-terms.ts';
import type { CancellationInput, CancellationPreview } from './schemas.ts';

function calculateRefund(
  enrolment: Enrolment,
  chargePercent: number,
): { charge: number; refund: number } {
  const charge = Math.round((enrolment.netFee * chargePercent) / 100);
  return { charge, refund: Math.max(0, enrolment.paid - charge) };
}

export async function previewCancellation(
  scope: DatabaseScope,
  request: ChangeRequest,
): Promise<CancellationPreview> {
  const { enrolment, chargePercent } = await getChangeTerms(scope, request, 'canCancel');
  return {
    enrolment: await buildEnrolmentView(scope, enrolment),
    chargePercent,
    ...calculateRefund(enrolment, chargePercent),
  };
}

export async function cancelEnrolment(
  transaction: TransactionScope,
  request: ChangeRequest & CancellationInput,
): Promise<void> {
  const { actor, waiverReason } = request;
  const student = await lockEnrolmentOwner(transaction, request.enrolmentId);
  const { enrolment, batch, chargePercent } = await getChangeTerms(
    transaction,
    request,
    'canCancel',
  );
  const { charge, refund } = calculateRefund(enrolment, waiverReason ? 0 : chargePercent);
  if (refund !== request.expectedRefund) {
    throw new BusinessRuleError(
      'refund_changed',
      `The refund is now ${formatRupees(refund)}. Check it and confirm again.`,
    );
  }

  await updateEnrolment(transaction, enrolment.id, { cancellationCharge: charge, waiverReason });
  await markEnrolmentCancelled(transaction, enrolment, getCancelReason(request, batch));
  if (refund > 0) {
    await refundPayments(transaction, enrolment.id, refund);
    await takeBackReferralReward(transaction, student, enrolment.id);
  }

  const figures = `Charge: ${waiverReason ? 'waived' : formatRupees(charge)}. Refund: ${formatRupees(refund)}.`;
  await notifyUser(transaction, student.id, {
    topic: 'batch',
    title: 'Booking cancelled',
    body: `Your seat in the ${formatBatchName(batch)} is cancelled. ${figures} Nothing more is owed.`,
    link: `/enrolments/${enrolment.id}`,
  });
  await recordAuditEvent(transaction, {
    actorId: actor.id,
    subjectUserId: student.id,
    action: 'enrolment.cancelled',
    entityId: enrolment.id,
    summary: `Cancelled a seat in the ${formatBatchName(batch)}. ${figures}`,
  });
}

function getCancelReason({ actor }: ChangeRequest, batch: Batch): CancelReason {
  if (batch.status === 'cancelled') {
    return 'batch_cancelled';
  }
  return actor.role === 'admin' ? 'by_office' : 'by_student';
}

/** Spreads `total` over the enrolment's payments, newest first. */
async function refundPayments(
  transaction: TransactionScope,
  enrolmentId: string,
  total: number,
): Promise<void> {
  const payments = await transaction.database
    .selectFrom('payments')
    .leftJoin('paymentVoids', 'paymentVoids.paymentId', 'payments.id')
    .selectAll('payments')
    .where('enrolmentId', '=', enrolmentId)
    .where('voidedAt', 'is', null)
    .orderBy('id', 'desc')
    .execute();

  let remainingAmount = total;
  for (const payment of payments) {
    const amount = Math.min(remainingAmount, payment.appliedAmount);
    if (amount > 0) {
      await requestRefund(transaction, payment, { amount, reason: 'cancellation' });
      remainingAmount -= amount;
    }
  }
}
