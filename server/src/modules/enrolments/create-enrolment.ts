import { addMinutes } from 'date-fns/addMinutes';
import type { TransactionScope } from '../../database/transaction.ts';
import { BusinessRuleError, FieldRuleError, NotFoundError } from '../../errors.ts';
import type { Batch } from '../catalogue/batches.ts';
import { calculateMaxCoins, changeCoinBalance, PAISE_PER_COIN } from '../coins/coins.ts';
import { assertPriceUnchanged } from '../payments/expected-price.ts';
import { calculateDiscount, getDiscountPercent } from '../users/member-discount.ts';
import type { User } from '../users/users.ts';
import type { Enrolment } from './enrolments.ts';

const HOLD_MINUTES = 15;

interface NewEnrolment {
  id: string;
  /** Locked by the caller. */
  student: User;
  batch: Batch;
  /** An office discount, taken after the member discount and before coins. */
  concession?: number;
  concessionReason?: string;
  coinsUsed: number;
  expectedNetFee: number;
}

/**
 * Fixes the price, inserts the enrolment and debits its coins. It is a hold, or `paid` when the
 * fee is zero. The caller must then claim the seat, as late in the transaction as it can.
 */
export async function createEnrolment(
  transaction: TransactionScope,
  newEnrolment: NewEnrolment,
): Promise<Enrolment> {
  const { id, student, batch, coinsUsed, concession, concessionReason } = newEnrolment;
  if (student.erasedAt) {
    throw new NotFoundError('User');
  }
  if (concession && concession > batch.fee) {
    throw new FieldRuleError('concession_too_large', 'concession', 'That is more than the fee');
  }
  const discount = calculateDiscount(
    batch.fee,
    await getDiscountPercent(transaction, student),
    concession,
  );
  assertExpectedPrice(newEnrolment, batch.fee - discount);

  const now = transaction.clock.now();
  const isFree = discount === batch.fee;
  const enrolment = await transaction.database
    .insertInto('enrolments')
    .values({
      id,
      userId: student.id,
      batchId: batch.id,
      grossFee: batch.fee,
      discount,
      coinsUsed,
      minPayment: batch.minPayment,
      concessionReason,
      status: isFree ? 'paid' : 'held',
      holdExpiresAt: isFree ? null : addMinutes(now, HOLD_MINUTES),
      createdAt: now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(
      () =>
        new BusinessRuleError('already_enrolled', 'A seat in this batch is already booked or held'),
    );
  await changeCoinBalance(transaction, {
    userId: student.id,
    delta: -coinsUsed,
    reason: 'redeem',
    refId: id,
  });
  return enrolment;
}

function assertExpectedPrice(newEnrolment: NewEnrolment, discountedFee: number): void {
  const { student, coinsUsed, expectedNetFee } = newEnrolment;
  const maxCoins = calculateMaxCoins(discountedFee, student.coinBalance);
  if (coinsUsed > maxCoins) {
    throw new FieldRuleError(
      'too_many_coins',
      'coinsUsed',
      `At most ${maxCoins} coins can be used on this fee`,
    );
  }
  const netFee = discountedFee - coinsUsed * PAISE_PER_COIN;
  assertPriceUnchanged(netFee, expectedNetFee);
}
