import {
  runInTransaction,
  type DatabaseScope,
  type TransactionScope,
} from '../../database/transaction.ts';
import { BusinessRuleError, FieldRuleError } from '../../errors.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import type { Contact } from '../users/contacts.ts';
import { assertDobIsPast, createUser } from '../users/create-user.ts';
import { findUserByContact, getUser, lockUser, type User } from '../users/users.ts';
import type { StudentInput } from './schemas.ts';

export function createWalkInStudent(
  scope: DatabaseScope,
  actorId: string,
  input: StudentInput,
): Promise<User> {
  return runInTransaction(scope, async (transaction) => {
    const { mobile, email, ...details } = input;
    const student = await createUser(transaction, details);
    await saveOfficeContact(transaction, student, 'mobile', mobile);
    await saveOfficeContact(transaction, student, 'email', email ?? null);
    await recordAuditEvent(transaction, {
      actorId,
      subjectUserId: student.id,
      action: 'user.created',
      summary: 'Opened an account at the front desk',
    });
    return getUser(transaction, student.id);
  });
}

export function updateStudent(
  scope: DatabaseScope,
  actorId: string,
  userId: string,
  input: StudentInput,
): Promise<User> {
  return runInTransaction(scope, async (transaction) => {
    const { fullName, dob, mobile, email = null, indosNo = null, cdcNo = null } = input;
    const student = await lockUser(transaction, userId);
    if (student.role !== 'student' || student.erasedAt) {
      throw new BusinessRuleError(
        'not_editable',
        "Only a current student's details can be edited here",
      );
    }
    assertDobIsPast(transaction, dob);
    await transaction.database
      .updateTable('users')
      .set({ fullName, dob, indosNo, cdcNo })
      .where('id', '=', userId)
      .execute();
    await saveOfficeContact(transaction, student, 'mobile', mobile);
    await saveOfficeContact(transaction, student, 'email', email);
    await recordAuditEvent(transaction, {
      actorId,
      subjectUserId: userId,
      action: 'user.updated',
      summary: 'Edited the personal details at the front desk',
    });
    return getUser(transaction, userId);
  });
}

async function saveOfficeContact(
  transaction: TransactionScope,
  student: User,
  kind: Contact['kind'],
  value: string | null,
): Promise<void> {
  if (student[kind] === value) {
    return;
  }
  if (student[`${kind}Status`] === 'verified') {
    throw new FieldRuleError(
      'contact_verified',
      kind,
      'The student has verified this, so only they can change it',
    );
  }
  const owner = value && (await findUserByContact(transaction, { kind, value }));
  if (owner) {
    throw new FieldRuleError(
      'contact_in_use',
      kind,
      `${owner.fullName} already has an account with this. Search for it.`,
    );
  }
  await transaction.database
    .updateTable('users')
    .set(kind, value)
    .set(`${kind}Status`, value ? 'office_entered' : 'unverified')
    .where('id', '=', student.id)
    .execute();
}
