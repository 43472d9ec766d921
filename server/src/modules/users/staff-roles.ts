import { acquireAdvisoryLock } from '../../database/advisory-lock.ts';
import type { UserRole } from '../../database/generated/tables.ts';
import type { TransactionScope } from '../../database/transaction.ts';
import { BusinessRuleError } from '../../errors.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import { createUser } from './create-user.ts';
import { findUserByContact, lockActiveUser } from './users.ts';

interface RoleChange {
  actorId: string | null;
  userId: string;
  role: UserRole;
}

export async function setUserRole(
  transaction: TransactionScope,
  { actorId, userId, role }: RoleChange,
): Promise<void> {
  // Without this lock, the last two admins could remove each other at the same time.
  await acquireAdvisoryLock(transaction, 'user_roles');
  const user = await lockActiveUser(transaction, userId);
  if (user.role === role) {
    return;
  }
  if (user.role === 'admin') {
    await assertAnotherAdminExists(transaction, userId);
  }

  await transaction.database.updateTable('users').set({ role }).where('id', '=', userId).execute();
  if (role === 'student') {
    await transaction.database.deleteFrom('batchFaculty').where('userId', '=', userId).execute();
  }
  await recordAuditEvent(transaction, {
    actorId,
    subjectUserId: userId,
    action: 'user.role_changed',
    summary: `Changed the role from ${user.role} to ${role}`,
  });
}

async function assertAnotherAdminExists(
  transaction: TransactionScope,
  userId: string,
): Promise<void> {
  await transaction.database
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'admin')
    .where('erasedAt', 'is', null)
    .where('id', '<>', userId)
    .executeTakeFirstOrThrow(
      () =>
        new BusinessRuleError(
          'last_admin',
          'This is the only admin. Make someone else an admin first.',
        ),
    );
}

/** Promotes the account that `email` signs in to, creating it if there is none. */
export async function createAdmin(
  transaction: TransactionScope,
  { email, fullName }: { email: string; fullName: string },
): Promise<void> {
  // `office_entered` would make the first sign-in ask for a date of birth, which is not known here.
  const user =
    (await findUserByContact(transaction, { kind: 'email', value: email })) ??
    (await createUser(transaction, { fullName, email, emailStatus: 'verified' }));
  await setUserRole(transaction, { actorId: null, userId: user.id, role: 'admin' });
}
