import type { Context } from '../../context.ts';
import { runInTransaction, type TransactionScope } from '../../database/transaction.ts';
import { FieldRuleError, NotFoundError } from '../../errors.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import type { Contact } from '../users/contacts.ts';
import { findUserByContact, type User } from '../users/users.ts';
import { checkCode, consumeCode, hashCode } from './one-time-codes.ts';
import type { ContactCode } from './schemas.ts';

export function saveVerifiedContact(
  transaction: TransactionScope,
  userId: string,
  contact: Contact,
): Promise<User> {
  return transaction.database
    .updateTable('users')
    .set(contact.kind, contact.value)
    .set(`${contact.kind}Status`, 'verified')
    .where('id', '=', userId)
    .where('erasedAt', 'is', null)
    .returningAll()
    .executeTakeFirstOrThrow(() => new NotFoundError('User'));
}

/** Makes `contact` the account's email address or mobile number, replacing the previous one. */
export async function linkContact(
  context: Context,
  userId: string,
  { contact, code }: ContactCode,
): Promise<User> {
  const hashedCode = hashCode(context, contact, code);
  await checkCode(context, hashedCode);

  return runInTransaction(context, async (transaction) => {
    await consumeCode(transaction, hashedCode);
    const owner = await findUserByContact(transaction, contact);
    if (owner && owner.id !== userId) {
      throw new FieldRuleError(
        'contact_in_use',
        'contact',
        'This already signs in to another account. Contact the office for help.',
      );
    }
    const user = await saveVerifiedContact(transaction, userId, contact);
    await recordAuditEvent(transaction, {
      actorId: userId,
      subjectUserId: userId,
      action: 'user.contact_verified',
      summary: contact.kind === 'email' ? 'Verified an email address' : 'Verified a mobile number',
    });
    return user;
  });
}
