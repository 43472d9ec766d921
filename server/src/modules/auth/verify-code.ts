import type { Context } from '../../context.ts';
import { runInTransaction, type TransactionScope } from '../../database/transaction.ts';
import { BusinessRuleError, FieldRuleError } from '../../errors.ts';
import type { Contact } from '../users/contacts.ts';
import { createUser } from '../users/create-user.ts';
import { findUserByContact, toUserView, type User } from '../users/users.ts';
import { saveVerifiedContact } from './link-contact.ts';
import { checkCode, consumeCode, hashCode, recordCodeFailure } from './one-time-codes.ts';
import type { SessionView, SignUpProfile, VerifyCodeInput } from './schemas.ts';
import { createSession } from './sessions.ts';

/** Signs in, or signs up when the contact is new. A refused profile leaves the code valid. */
export async function verifyCode(context: Context, input: VerifyCodeInput): Promise<SessionView> {
  const { contact, profile } = input;
  const hashedCode = hashCode(context, contact, input.code);
  await checkCode(context, hashedCode);

  const existingUser = await findUserByContact(context, contact);
  if (existingUser?.[`${contact.kind}Status`] === 'office_entered') {
    await checkDob(context, existingUser, input);
  }

  return runInTransaction(context, async (transaction) => {
    await consumeCode(transaction, hashedCode);
    const { id: userId } = existingUser ?? (await createStudent(transaction, contact, profile));
    const user = await saveVerifiedContact(transaction, userId, contact);
    return { token: await createSession(transaction, userId), user: toUserView(transaction, user) };
  });
}

// The office may have mistyped the contact, so receiving the code does not prove ownership.
async function checkDob(context: Context, user: User, input: VerifyCodeInput): Promise<void> {
  if (!input.dob) {
    throw new BusinessRuleError('dob_required', 'Confirm your date of birth');
  }
  // Counted before the comparison, so that concurrent guesses cannot exceed the limit.
  await recordCodeFailure(context, hashCode(context, input.contact, input.code));
  if (input.dob !== user.dob) {
    throw new FieldRuleError(
      'dob_mismatch',
      'dob',
      'This date does not match our records. Check it, or contact the office.',
    );
  }
}

async function createStudent(
  transaction: TransactionScope,
  contact: Contact,
  profile: SignUpProfile | undefined,
): Promise<User> {
  if (!profile) {
    throw new BusinessRuleError('profile_required', 'Tell us about yourself to finish signing up');
  }
  const { fullName, dob, mobile, indosNo, cdcNo, acceptsOffers, referralCode } = profile;
  return createUser(transaction, {
    fullName,
    dob,
    mobile: contact.kind === 'mobile' ? contact.value : mobile,
    indosNo,
    cdcNo,
    acceptsOffers,
    referredBy: referralCode ? await getReferrerId(transaction, referralCode) : null,
    privacyAcceptedAt: transaction.clock.now(),
  });
}

async function getReferrerId(transaction: TransactionScope, referralCode: string): Promise<string> {
  const referrer = await transaction.database
    .selectFrom('users')
    .select('id')
    .where('referralCode', '=', referralCode)
    .where('erasedAt', 'is', null)
    .executeTakeFirst();
  if (!referrer) {
    throw new FieldRuleError(
      'unknown_referral_code',
      'referralCode',
      'We do not know this referral code',
    );
  }
  return referrer.id;
}
