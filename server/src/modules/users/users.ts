import type { Selectable } from 'kysely';
import type { Users } from '../../database/generated/tables.ts';
import type { DatabaseScope, TransactionScope } from '../../database/transaction.ts';
import { NotFoundError } from '../../errors.ts';
import type { Contact } from './contacts.ts';
import { isMember } from './member-discount.ts';
import type { UserView } from './schemas.ts';

export type User = Selectable<Users>;

export function getUser(scope: DatabaseScope, userId: string): Promise<User> {
  return scope.database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => new NotFoundError('User'));
}

export function lockUser(transaction: TransactionScope, userId: string): Promise<User> {
  // FOR UPDATE would also block every insert that references this user.
  return transaction.database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new NotFoundError('User'));
}

/** For a write of personal data, which must not follow an erasure that committed meanwhile. */
export async function lockActiveUser(transaction: TransactionScope, userId: string): Promise<User> {
  const user = await lockUser(transaction, userId);
  if (user.erasedAt) {
    throw new NotFoundError('User');
  }
  return user;
}

/** For a transaction that may grant or take back a referral reward. */
export async function lockUserAndReferrer(
  transaction: TransactionScope,
  userId: string,
): Promise<User> {
  const user = await lockUser(transaction, userId);
  if (user.referredBy) {
    await lockUser(transaction, user.referredBy);
  }
  return user;
}

/** Finds the account that `contact` signs in to. An unverified contact matches none. */
export function findUserByContact(
  scope: DatabaseScope,
  contact: Contact,
): Promise<User | undefined> {
  return scope.database
    .selectFrom('users')
    .selectAll()
    .where(contact.kind, '=', contact.value)
    .where(`${contact.kind}Status`, '<>', 'unverified')
    .executeTakeFirst();
}

export function toUserView(scope: DatabaseScope, user: User): UserView {
  return {
    ...user,
    isMobileVerified: user.mobileStatus === 'verified',
    isEmailVerified: user.emailStatus === 'verified',
    isMember: isMember(scope, user),
  };
}
