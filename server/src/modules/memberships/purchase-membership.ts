import type { TransactionScope } from '../../database/transaction.ts';
import { BusinessRuleError } from '../../errors.ts';
import {
  addDaysToDate,
  addMonthsToDate,
  countDaysBetween,
  getToday,
  toDate,
} from '../../formats/calendar.ts';
import { getMembershipPlan } from '../institute/membership-plan.ts';
import { assertPriceUnchanged } from '../payments/expected-price.ts';
import type { PaymentApplication } from '../payments/payment-application.ts';
import { createPayment, type NewPayment, type Payment } from '../payments/payments.ts';
import type { User } from '../users/users.ts';

/** `details.amount` is the price that the buyer was shown. */
export async function createMembershipPayment(
  transaction: TransactionScope,
  details: Omit<NewPayment, 'purpose' | 'description'>,
): Promise<Payment> {
  const plan = await getMembershipPlan(transaction);
  if (!plan.isOnSale) {
    throw new BusinessRuleError(
      'membership_unavailable',
      'Membership is not on sale at the moment',
    );
  }
  assertPriceUnchanged(plan.price, details.amount);
  return createPayment(transaction, {
    ...details,
    purpose: 'membership',
    membershipMonths: plan.validityMonths,
    description: `${plan.validityMonths}-month membership`,
  });
}

/** Extends the membership from the later of today and its expiry. Needs the user's lock. */
export async function applyMembershipPayment(
  transaction: TransactionScope,
  student: User,
  payment: Payment,
): Promise<PaymentApplication> {
  if (student.erasedAt || payment.membershipMonths === null) {
    return { appliedAmount: 0, refundReason: 'purchase_unavailable' };
  }
  const today = getToday(transaction.clock);
  const startDate =
    student.memberUntil && student.memberUntil > today ? student.memberUntil : today;
  const memberUntil = addMonthsToDate(startDate, payment.membershipMonths);
  await setMemberUntil(transaction, student.id, memberUntil);
  await transaction.database
    .updateTable('payments')
    .set({ membershipDays: countDaysBetween(startDate, memberUntil) })
    .where('id', '=', payment.id)
    .execute();
  return { appliedAmount: payment.amount, refundReason: 'excess_payment' };
}

/** Takes off the days that a voided payment added. Needs the user's lock. */
export async function reverseMembershipPayment(
  transaction: TransactionScope,
  student: User,
  payment: Payment,
): Promise<void> {
  if (!student.memberUntil || payment.membershipDays === null) {
    return;
  }
  const memberUntil = addDaysToDate(student.memberUntil, -payment.membershipDays);
  const hadOtherMembership = memberUntil > toDate(payment.createdAt);
  await setMemberUntil(transaction, student.id, hadOtherMembership ? memberUntil : null);
}

async function setMemberUntil(
  transaction: TransactionScope,
  userId: string,
  memberUntil: string | null,
): Promise<void> {
  await transaction.database
    .updateTable('users')
    .set({ memberUntil })
    .where('id', '=', userId)
    .execute();
}
