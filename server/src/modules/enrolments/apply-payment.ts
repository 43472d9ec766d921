import type { EnrolmentStatus } from '../../database/generated/tables.ts';
import type { TransactionScope } from '../../database/transaction.ts';
import { formatRupees, PAISE_PER_RUPEE } from '../../formats/money.ts';
import { formatBatchName, getBatch, isOpenForBooking, type Batch } from '../catalogue/batches.ts';
import { changeCoinBalance } from '../coins/coins.ts';
import { grantReferralReward } from '../coins/referral-reward.ts';
import { notifyUser } from '../notifications/create-notification.ts';
import type { PaymentApplication } from '../payments/payment-application.ts';
import type { User } from '../users/users.ts';
import {
  findActiveEnrolment,
  getEnrolment,
  updateEnrolment,
  type Enrolment,
} from './enrolments.ts';
import { claimSeat, confirmHeldSeat } from './seats.ts';

/** Applies as much of `amount` as the enrolment owes. Needs `lockUserAndReferrer`. */
export async function applyEnrolmentPayment(
  transaction: TransactionScope,
  student: User,
  { enrolmentId, amount }: { enrolmentId: string; amount: number },
): Promise<PaymentApplication> {
  const enrolment = await secureSeat(
    transaction,
    student,
    await getEnrolment(transaction, enrolmentId),
  );
  if (!enrolment) {
    return { appliedAmount: 0, refundReason: 'seat_unavailable' };
  }
  const appliedAmount = calculateAppliedAmount(amount, enrolment.balance);
  const { balance, paid } = await setPaidAmount(
    transaction,
    enrolment,
    enrolment.paid + appliedAmount,
  );
  if (balance === 0 && paid > 0) {
    await grantReferralReward(transaction, student, enrolment.id);
  }
  return { appliedAmount, refundReason: 'excess_payment', balanceAfter: balance };
}

// Two orders that were open together can leave under ₹1, which no gateway could collect.
function calculateAppliedAmount(amount: number, balance: number): number {
  return amount >= balance ? balance : Math.min(amount, balance - PAISE_PER_RUPEE);
}

/** Sets `paid` on an enrolment whose seat is taken, with the status that follows from it. */
export async function setPaidAmount(
  transaction: TransactionScope,
  enrolment: Enrolment,
  paid: number,
): Promise<Enrolment> {
  const batch = await getBatch(transaction, enrolment.batchId);
  const status = deriveStatus(paid, enrolment.netFee, batch);
  return updateEnrolment(transaction, enrolment.id, { paid, status, holdExpiresAt: null });
}

function deriveStatus(paid: number, netFee: number, batch: Batch): EnrolmentStatus {
  if (paid < netFee) {
    return paid === 0 ? 'confirmed' : 'part_paid';
  }
  return batch.status === 'completed' ? 'completed' : 'paid';
}

/** Makes the enrolment's seat count as taken. Returns undefined when it cannot have one. */
async function secureSeat(
  transaction: TransactionScope,
  student: User,
  enrolment: Enrolment,
): Promise<Enrolment | undefined> {
  if (enrolment.status === 'cancelled') {
    return reviveEnrolment(transaction, student, enrolment);
  }
  if (enrolment.status === 'held') {
    await confirmHeldSeat(transaction, enrolment.batchId);
  }
  return enrolment;
}

async function reviveEnrolment(
  transaction: TransactionScope,
  student: User,
  enrolment: Enrolment,
): Promise<Enrolment | undefined> {
  const batch = await getBatch(transaction, enrolment.batchId);
  const isRevivable =
    enrolment.cancelReason === 'hold_expired' &&
    student.erasedAt === null &&
    isOpenForBooking(transaction, batch) &&
    !(await findActiveEnrolment(transaction, student.id, batch.id));
  if (!isRevivable || !(await claimSeat(transaction, enrolment, 'taken'))) {
    return undefined;
  }

  // The coins went back when the hold expired, and some may have been spent since.
  const coinsUsed = Math.min(enrolment.coinsUsed, student.coinBalance);
  await changeCoinBalance(transaction, {
    userId: student.id,
    delta: -coinsUsed,
    reason: 'redeem',
    refId: enrolment.id,
  });
  const revived = await updateEnrolment(transaction, enrolment.id, {
    status: 'confirmed',
    cancelReason: null,
    coinsUsed,
  });
  if (coinsUsed < enrolment.coinsUsed) {
    await notifyUser(transaction, student.id, {
      topic: 'general',
      title: 'Your fee has changed',
      body: `Only ${coinsUsed} of your ${enrolment.coinsUsed} coins were left when your payment arrived, so the fee for the ${formatBatchName(batch)} is now ${formatRupees(revived.netFee)}.`,
      link: `/enrolments/${enrolment.id}`,
    });
  }
  return revived;
}
