import type { TransactionScope } from '../../database/transaction.ts';
import { BusinessRuleError } from '../../errors.ts';
import { formatDateRange } from '../../formats/calendar.ts';
import type { Batch } from '../catalogue/batches.ts';
import { createPayment, type NewPayment, type Payment } from '../payments/payments.ts';
import type { Enrolment } from './enrolments.ts';
import { assertPayableAmount } from './pricing.ts';

type PaymentDetails = Omit<NewPayment, 'userId' | 'enrolmentId' | 'purpose' | 'description'>;

/** Checks `details.amount` against the enrolment and inserts the payment. Needs the user's lock. */
export function createEnrolmentPayment(
  transaction: TransactionScope,
  { enrolment, batch }: { enrolment: Enrolment; batch: Batch },
  details: PaymentDetails,
): Promise<Payment> {
  if (enrolment.status === 'cancelled') {
    throw new BusinessRuleError('enrolment_cancelled', 'This seat is no longer held. Book again.');
  }
  if (batch.status === 'cancelled') {
    throw new BusinessRuleError(
      'batch_cancelled',
      'This batch is cancelled. Choose a transfer or a refund.',
    );
  }
  if (enrolment.balance === 0) {
    throw new BusinessRuleError('nothing_due', 'This fee is already paid in full');
  }
  assertPayableAmount(enrolment, details.amount);
  return createPayment(transaction, {
    ...details,
    userId: enrolment.userId,
    enrolmentId: enrolment.id,
    purpose: enrolment.paid === 0 ? 'course' : 'balance',
    description: `${batch.courseCode}: ${batch.courseName}, ${formatDateRange(batch.startDate, batch.endDate)}`,
  });
}
