import type { TransactionScope } from '../../database/transaction.ts';
import { getBatch } from '../catalogue/batches.ts';
import { createEnrolmentPayment } from '../enrolments/enrolment-payments.ts';
import { getOwnEnrolment } from '../enrolments/enrolments.ts';
import { createMembershipPayment } from '../memberships/purchase-membership.ts';
import { createOlympiadPayment } from '../olympiads/entries.ts';
import type { NewPayment, Payment } from '../payments/payments.ts';
import { settlePayment } from '../settlement/settle-payment.ts';
import { lockUserAndReferrer } from '../users/users.ts';
import type { OfficePaymentInput } from './schemas.ts';

/** Settles money taken at the counter by the same path, and in the same receipt series, as online. */
export async function recordOfficePayment(
  transaction: TransactionScope,
  actorId: string,
  { id, userId, purchase, payment: received }: OfficePaymentInput & { id?: string },
): Promise<void> {
  await lockUserAndReferrer(transaction, userId);
  const payment = await createPurchasePayment(transaction, purchase, {
    ...received,
    id,
    userId,
    recordedBy: actorId,
  });
  await settlePayment(transaction, payment, { paidAt: transaction.clock.now(), actorId });
}

async function createPurchasePayment(
  transaction: TransactionScope,
  purchase: OfficePaymentInput['purchase'],
  details: Omit<NewPayment, 'purpose' | 'description'>,
): Promise<Payment> {
  switch (purchase.kind) {
    case 'enrolment': {
      const enrolment = await getOwnEnrolment(transaction, details.userId, purchase.id);
      const batch = await getBatch(transaction, enrolment.batchId);
      return createEnrolmentPayment(transaction, { enrolment, batch }, details);
    }
    case 'membership':
      return createMembershipPayment(transaction, details);
    case 'olympiad':
      return createOlympiadPayment(transaction, { ...details, olympiadId: purchase.id });
  }
}
