import { runInTransaction, type DatabaseScope } from '../../database/transaction.ts';
import { BusinessRuleError } from '../../errors.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import { lockUser, type User } from '../users/users.ts';
import { getLatestAdultDob } from './recipients.ts';
import type { NotificationSettings } from './schemas.ts';

export function updateNotificationSettings(
  scope: DatabaseScope,
  userId: string,
  changes: NotificationSettings,
): Promise<User> {
  return runInTransaction(scope, async (transaction) => {
    const user = await lockUser(transaction, userId);
    const isAdult = user.dob !== null && user.dob <= getLatestAdultDob(transaction);
    if (changes.acceptsOffers && !isAdult) {
      throw new BusinessRuleError(
        'offers_need_adult',
        'We send offers only if your date of birth shows that you are 18 or older',
      );
    }
    const { notifyTopics = user.notifyTopics, acceptsOffers = user.acceptsOffers } = changes;
    if (acceptsOffers !== user.acceptsOffers) {
      await recordAuditEvent(transaction, {
        actorId: userId,
        subjectUserId: userId,
        action: 'user.offer_consent_changed',
        summary: acceptsOffers ? 'Opted in to offers' : 'Opted out of offers',
      });
    }
    return transaction.database
      .updateTable('users')
      .set({ notifyTopics, acceptsOffers })
      .where('id', '=', userId)
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}
