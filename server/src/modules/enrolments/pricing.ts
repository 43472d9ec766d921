import { FieldRuleError } from '../../errors.ts';
import { formatRupees, PAISE_PER_RUPEE } from '../../formats/money.ts';
import type { Enrolment } from './enrolments.ts';

// Gateways refuse less, so no payment and no remaining balance may be smaller.
const MIN_PAYABLE_AMOUNT = PAISE_PER_RUPEE;

export function calculateMinPayment(batchMinPayment: number, netFee: number): number {
  const minPayment = Math.max(batchMinPayment, MIN_PAYABLE_AMOUNT);
  return netFee - minPayment < MIN_PAYABLE_AMOUNT ? netFee : minPayment;
}

/** The smallest amount that the enrolment's next payment can be. */
export function calculateNextMinPayment(enrolment: Enrolment): number {
  return calculateMinPayment(enrolment.paid === 0 ? enrolment.minPayment : 0, enrolment.balance);
}

export function assertPayableAmount(enrolment: Enrolment, amount: number): void {
  const minPayment = calculateNextMinPayment(enrolment);
  const remainder = enrolment.balance - amount;
  if (remainder < 0) {
    const message = `That is more than the balance of ${formatRupees(enrolment.balance)}`;
    throw new FieldRuleError('amount_above_balance', 'amount', message);
  }
  if (amount < minPayment) {
    const message = `Pay at least ${formatRupees(minPayment)}`;
    throw new FieldRuleError('amount_below_minimum', 'amount', message);
  }
  if (remainder > 0 && remainder < MIN_PAYABLE_AMOUNT) {
    const message = 'That would leave less than ₹1. Pay the whole balance instead.';
    throw new FieldRuleError('remainder_too_small', 'amount', message);
  }
}
