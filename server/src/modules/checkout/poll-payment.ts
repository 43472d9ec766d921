import type { Context } from '../../context.ts';
import type { SessionUser } from '../auth/sessions.ts';
import { buildEnrolmentView } from '../enrolments/enrolment-views.ts';
import { getEnrolment } from '../enrolments/enrolments.ts';
import { expireHolds } from '../enrolments/release-holds.ts';
import { buildPaymentView } from '../payments/payment-views.ts';
import { getPayment, getVisiblePayment } from '../payments/payments.ts';
import { reconcilePayment } from '../settlement/reconcile-payments.ts';
import type { PaymentResult } from './schemas.ts';

/** Reads a payment, first asking the gateway about it if its outcome can still change. */
export async function pollPayment(
  context: Context,
  viewer: SessionUser,
  paymentId: string,
): Promise<PaymentResult> {
  let payment = await getVisiblePayment(context, viewer, paymentId);
  if (payment.nextCheckAt) {
    await reconcilePayment(context, payment);
    await expireHolds(context, { userId: payment.userId });
    payment = await getPayment(context, paymentId);
  }
  const enrolment = payment.enrolmentId ? await getEnrolment(context, payment.enrolmentId) : null;
  return {
    ...(await buildPaymentView(context, payment)),
    enrolment: enrolment && (await buildEnrolmentView(context, enrolment)),
  };
}
