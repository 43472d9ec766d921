import type { Context } from '../../context.ts';
import { getBatch } from '../catalogue/batches.ts';
import { createEnrolmentPayment } from '../enrolments/enrolment-payments.ts';
import { getOwnEnrolment } from '../enrolments/enrolments.ts';
import { expireHolds } from '../enrolments/release-holds.ts';
import { startOnlinePayment, type PaymentRequest } from '../payments/gateway-orders.ts';
import { buildPaymentView } from '../payments/payment-views.ts';
import type { PaymentView } from '../payments/schemas.ts';
import { lockUser } from '../users/users.ts';

interface PayEnrolmentInput {
  userId: string;
  enrolmentId: string;
  amount: number;
}

/** Starts a retry on a hold, which it does not extend, or a payment towards a balance. */
export async function payEnrolment(
  context: Context,
  { userId, enrolmentId, amount }: PayEnrolmentInput,
  paymentRequest: PaymentRequest,
): Promise<PaymentView> {
  await expireHolds(context, { userId });
  const payment = await startOnlinePayment(context, paymentRequest, async (transaction, id) => {
    await lockUser(transaction, userId);
    const enrolment = await getOwnEnrolment(transaction, userId, enrolmentId);
    const batch = await getBatch(transaction, enrolment.batchId);
    return createEnrolmentPayment(transaction, { enrolment, batch }, { id, amount });
  });
  return buildPaymentView(context, payment);
}
