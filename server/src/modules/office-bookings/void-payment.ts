import {
  runInTransaction,
  type DatabaseScope,
  type TransactionScope,
} from '../../database/transaction.ts';
import { BusinessRuleError } from '../../errors.ts';
import { formatRupees } from '../../formats/money.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import { assertCertificateNotIssued } from '../certificates/issued-guard.ts';
import { takeBackReferralReward } from '../coins/referral-reward.ts';
import { setPaidAmount } from '../enrolments/apply-payment.ts';
import { getEnrolment, updateEnrolment } from '../enrolments/enrolments.ts';
import { reverseMembershipPayment } from '../memberships/purchase-membership.ts';
import { notifyUser } from '../notifications/create-notification.ts';
import { removeOlympiadEntry } from '../olympiads/entries.ts';
import { updateMonthlyCollection } from '../payments/monthly-collections.ts';
import { getPayment, type Payment } from '../payments/payments.ts';
import { lockUserAndReferrer, type User } from '../users/users.ts';

interface VoidRequest {
  actorId: string;
  paymentId: string;
  reason: string;
}

/** Undoes an office payment that was entered by mistake. The payment and its receipt remain. */
export function voidPayment(
  scope: DatabaseScope,
  { actorId, paymentId, reason }: VoidRequest,
): Promise<void> {
  return runInTransaction(scope, async (transaction) => {
    const payment = await getPayment(transaction, paymentId);
    if (payment.method === 'gateway') {
      throw new BusinessRuleError(
        'paid_online',
        'An online payment cannot be voided. Cancel the booking to refund it.',
      );
    }
    const student = await lockUserAndReferrer(transaction, payment.userId);
    await assertNoRefund(transaction, payment);

    await transaction.database
      .insertInto('paymentVoids')
      .values({
        paymentId,
        voidReason: reason,
        voidedBy: actorId,
        voidedAt: transaction.clock.now(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('paymentId')
      .executeTakeFirstOrThrow(
        () => new BusinessRuleError('already_void', 'This payment is already void'),
      );
    await reversePurchase(transaction, student, payment);

    const subject = `${formatRupees(payment.amount)} for ${payment.description}`;
    await notifyUser(transaction, student.id, {
      topic: 'general',
      title: 'A receipt was voided',
      body: `The office entered ${subject} by mistake. Contact us if you did pay it.`,
      link: '/profile?section=receipts',
    });
    await recordAuditEvent(transaction, {
      actorId,
      subjectUserId: student.id,
      action: 'payment.voided',
      entityId: paymentId,
      summary: `Voided ${subject}`,
    });
    await updateMonthlyCollection(transaction, paymentId, 'voided');
  });
}

// A refund on any of an enrolment's payments was calculated from all of them.
async function assertNoRefund(transaction: TransactionScope, payment: Payment): Promise<void> {
  const refund = await transaction.database
    .selectFrom('refunds')
    .innerJoin('payments', 'payments.id', 'refunds.paymentId')
    .select('refunds.id')
    .where((eb) => eb('payments.id', '=', payment.id).or('enrolmentId', '=', payment.enrolmentId))
    .executeTakeFirst();
  if (refund) {
    throw new BusinessRuleError(
      'has_refund',
      'This cannot be voided, because a refund has been raised',
    );
  }
}

async function reversePurchase(
  transaction: TransactionScope,
  student: User,
  payment: Payment,
): Promise<void> {
  if (payment.enrolmentId) {
    await reverseEnrolmentPayment(transaction, payment.enrolmentId, payment.appliedAmount);
    await takeBackReferralReward(transaction, student, payment.enrolmentId);
  } else if (payment.olympiadId) {
    await removeOlympiadEntry(transaction, payment.id);
  } else {
    await reverseMembershipPayment(transaction, student, payment);
  }
}

async function reverseEnrolmentPayment(
  transaction: TransactionScope,
  enrolmentId: string,
  amount: number,
): Promise<void> {
  await assertCertificateNotIssued(transaction, enrolmentId);
  const enrolment = await getEnrolment(transaction, enrolmentId);
  const paid = enrolment.paid - amount;
  if (enrolment.status === 'cancelled') {
    await updateEnrolment(transaction, enrolmentId, { paid });
  } else {
    await setPaidAmount(transaction, enrolment, paid);
  }
}
