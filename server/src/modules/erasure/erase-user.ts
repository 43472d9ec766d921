import type { Context } from '../../context.ts';
import { acquireAdvisoryLock } from '../../database/advisory-lock.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { BusinessRuleError } from '../../errors.ts';
import { hashWithKey } from '../../hashing.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import { expireHolds } from '../enrolments/release-holds.ts';
import { setUserRole } from '../users/staff-roles.ts';
import { lockUser } from '../users/users.ts';
import { listBlockers } from './blockers.ts';
import { ERASURE_STEPS } from './erasure-steps.ts';

/** Completes a deletion request. Repeating it changes nothing. */
export async function eraseUser(context: Context, userId: string, adminId: string): Promise<void> {
  // Otherwise the only admin could leave the institute without one.
  if (userId === adminId) {
    throw new BusinessRuleError('own_account', 'Another admin must delete your account');
  }
  await expireHolds(context, { userId });

  await runInTransaction(context, async (transaction) => {
    // setUserRole needs this lock, and it comes before any row lock.
    await acquireAdvisoryLock(transaction, 'user_roles');
    const user = await lockUser(transaction, userId);
    if (user.erasedAt) {
      return;
    }
    if (!user.deletionRequestedAt) {
      throw new BusinessRuleError(
        'deletion_not_requested',
        'This account has no deletion request. It may have been withdrawn.',
      );
    }
    const [blocker] = await listBlockers(transaction, [userId]);
    if (blocker) {
      throw new BusinessRuleError('deletion_blocked', `Settle this first: ${blocker.description}`);
    }

    await setUserRole(transaction, { actorId: adminId, userId, role: 'student' });
    const contactHashes = [user.email, user.mobile]
      .filter((contact) => contact !== null)
      .map((contact) => hashWithKey(context.config.secretKey, contact));
    for (const runStep of ERASURE_STEPS) {
      await runStep(transaction, { userId, contactHashes });
    }
    await recordAuditEvent(transaction, {
      actorId: adminId,
      subjectUserId: userId,
      action: 'user.erased',
      summary: 'Deleted an account at its request',
    });
  });
}
