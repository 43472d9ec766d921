import type { TransactionScope } from '../../database/transaction.ts';
import { applyEnrolmentPayment } from '../enrolments/apply-payment.ts';
import { applyMembershipPayment } from '../memberships/purchase-membership.ts';
import { applyOlympiadPayment } from '../olympiads/entries.ts';
import type { PaymentApplication } from '../payments/payment-application.ts';
import type { Payment } from '../payments/payments.ts';
import type { User } from '../users/users.ts';

export function applyPurchase(
  transaction: TransactionScope,
  student: User,
  payment: Payment & { paidAt: Date },
): Promise<PaymentApplication> {
  const { enrolmentId, amount } = payment;
  switch (payment.purpose) {
    case 'course':
    case 'balance':
      if (!enrolmentId) {
        throw new Error(`Payment ${payment.id} has purpose ${payment.purpose} but no enrolmentId`);
      }
      return applyEnrolmentPayment(transaction, student, { enrolmentId, amount });
    case 'membership':
      return applyMembershipPayment(transaction, student, payment);
    case 'olympiad':
      return applyOlympiadPayment(transaction, student, payment);
  }
}
