import type { TransactionScope } from '../../database/transaction.ts';
import { notifyUser } from '../notifications/create-notification.ts';
import { getUser, type User } from '../users/users.ts';
import { changeCoinBalance } from './coins.ts';

const REFERRAL_REWARD_COINS = 100;

/** Rewards the student's referrer, once for each student. Needs `lockUserAndReferrer`. */
export async function grantReferralReward(
  transaction: TransactionScope,
  student: User,
  enrolmentId: string,
): Promise<void> {
  const referrer = student.referredBy ? await getUser(transaction, student.referredBy) : undefined;
  if (!referrer || referrer.erasedAt) {
    return;
  }
  const reward = await transaction.database
    .insertInto('referralRewards')
    .values({ referredUserId: student.id, enrolmentId })
    .onConflict((conflict) => conflict.doNothing())
    .returning('enrolmentId')
    .executeTakeFirst();
  if (!reward) {
    return;
  }
  await changeCoinBalance(transaction, {
    userId: referrer.id,
    delta: REFERRAL_REWARD_COINS,
    reason: 'referral',
    refId: enrolmentId,
  });
  await notifyUser(transaction, referrer.id, {
    topic: 'general',
    title: `You earned ${REFERRAL_REWARD_COINS} coins`,
    body: 'A friend who used your code has paid for a course.',
    link: '/referrals',
  });
}

/** Takes back the reward that `enrolmentId` earned, up to the referrer's balance. */
export async function takeBackReferralReward(
  transaction: TransactionScope,
  student: User,
  enrolmentId: string,
): Promise<void> {
  const reward = await transaction.database
    .updateTable('referralRewards')
    .set({ isTakenBack: true })
    .where('enrolmentId', '=', enrolmentId)
    .where('isTakenBack', '=', false)
    .returning('enrolmentId')
    .executeTakeFirst();
  if (!reward || !student.referredBy) {
    return;
  }
  const referrer = await getUser(transaction, student.referredBy);
  await changeCoinBalance(transaction, {
    userId: referrer.id,
    delta: -Math.min(REFERRAL_REWARD_COINS, referrer.coinBalance),
    reason: 'referral_reversal',
    refId: enrolmentId,
  });
}
