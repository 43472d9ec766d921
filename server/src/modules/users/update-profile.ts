import { runInTransaction, type DatabaseScope } from '../../database/transaction.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import { assertDobIsPast } from './create-user.ts';
import type { ProfileInput } from './schemas.ts';
import { lockActiveUser, type User } from './users.ts';

const PROFILE_FIELDS = [
  { name: 'fullName', label: 'name' },
  { name: 'dob', label: 'date of birth' },
  { name: 'indosNo', label: 'INDoS number' },
  { name: 'cdcNo', label: 'CDC number' },
] as const;

/** Replaces the profile, so an optional number that is left out is removed. */
export function updateProfile(
  scope: DatabaseScope,
  userId: string,
  input: ProfileInput,
): Promise<User> {
  const profile = { ...input, indosNo: input.indosNo ?? null, cdcNo: input.cdcNo ?? null };
  return runInTransaction(scope, async (transaction) => {
    assertDobIsPast(transaction, profile.dob);
    const user = await lockActiveUser(transaction, userId);
    const changedFields = PROFILE_FIELDS.filter(({ name }) => user[name] !== profile[name]);
    if (changedFields.length === 0) {
      return user;
    }
    await transaction.database.updateTable('users').set(profile).where('id', '=', userId).execute();
    await recordAuditEvent(transaction, {
      actorId: userId,
      subjectUserId: userId,
      action: 'user.profile_updated',
      summary: `Changed their ${changedFields.map(({ label }) => label).join(', ')}`,
    });
    return { ...user, ...profile };
  });
}
