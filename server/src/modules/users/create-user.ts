import type { Insertable } from 'kysely';
import { randomInt } from 'node:crypto';
import type { Users } from '../../database/generated/tables.ts';
import type { DatabaseScope } from '../../database/transaction.ts';
import { FieldRuleError } from '../../errors.ts';
import { getToday } from '../../formats/calendar.ts';
import type { User } from './users.ts';

// Without 0, O, 1 and I, which are easily misread.
const REFERRAL_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const REFERRAL_CODE_LENGTH = 6;

export type NewUser = Omit<Insertable<Users>, 'referralCode' | 'createdAt'>;

function generateReferralCode(): string {
  return Array.from({ length: REFERRAL_CODE_LENGTH }, () =>
    REFERRAL_CODE_ALPHABET.charAt(randomInt(REFERRAL_CODE_ALPHABET.length)),
  ).join('');
}

export function assertDobIsPast(scope: DatabaseScope, dob: string): void {
  if (dob >= getToday(scope.clock)) {
    throw new FieldRuleError('invalid_dob', 'dob', 'The date of birth must be in the past');
  }
}

export async function createUser(scope: DatabaseScope, newUser: NewUser): Promise<User> {
  if (newUser.dob) {
    assertDobIsPast(scope, newUser.dob);
  }
  const user = await scope.database
    .insertInto('users')
    .values({ ...newUser, referralCode: generateReferralCode(), createdAt: scope.clock.now() })
    .onConflict((conflict) => conflict.column('referralCode').doNothing())
    .returningAll()
    .executeTakeFirst();
  // No row means that the referral code was taken.
  return user ?? createUser(scope, newUser);
}
