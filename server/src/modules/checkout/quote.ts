import type { Context } from '../../context.ts';
import { getBatchView } from '../catalogue/batch-views.ts';
import { calculateMaxCoins } from '../coins/coins.ts';
import { getBalanceDueDate } from '../enrolments/balances.ts';
import { buildEnrolmentView } from '../enrolments/enrolment-views.ts';
import { findActiveEnrolment } from '../enrolments/enrolments.ts';
import { calculateMinPayment } from '../enrolments/pricing.ts';
import { freeExpiredSeats } from '../enrolments/release-holds.ts';
import { getCancellationPolicy } from '../institute/cancellation-policy.ts';
import { calculateDiscount, getDiscountPercent } from '../users/member-discount.ts';
import { getUser } from '../users/users.ts';
import { findActiveEntry, type UserBatch } from '../waitlist/waitlist-entries.ts';
import type { Quote } from './schemas.ts';
import { listBookingWarnings } from './warnings.ts';

export async function getQuote(
  context: Context,
  { userId, batchId }: UserBatch,
  concession = 0,
): Promise<Quote> {
  await freeExpiredSeats(context, { userId, batchId });
  const [student, batch, activeEnrolment, waitlistEntry, cancellationPolicy] = await Promise.all([
    getUser(context, userId),
    getBatchView(context, batchId),
    findActiveEnrolment(context, userId, batchId),
    findActiveEntry(context, { userId, batchId }),
    getCancellationPolicy(context),
  ]);
  const discountPercent = await getDiscountPercent(context, student);
  const discount = calculateDiscount(batch.fee, discountPercent, concession);
  return {
    batch,
    grossFee: batch.fee,
    discount,
    discountPercent,
    coinBalance: student.coinBalance,
    maxCoins: calculateMaxCoins(batch.fee - discount, student.coinBalance),
    minPayment: calculateMinPayment(batch.minPayment, batch.fee - discount),
    balanceDueDate: getBalanceDueDate(batch.startDate),
    warnings: await listBookingWarnings(context, userId, batch),
    cancellationPolicy,
    offerExpiresAt: waitlistEntry?.offerExpiresAt ?? null,
    canPayOnline: context.paymentGateway !== undefined,
    activeEnrolment: activeEnrolment ? await buildEnrolmentView(context, activeEnrolment) : null,
  };
}
