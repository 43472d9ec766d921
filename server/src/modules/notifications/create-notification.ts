import type { NotificationTopic } from '../../database/generated/tables.ts';
import type { TransactionScope } from '../../database/transaction.ts';

export interface NotificationContent {
  topic: NotificationTopic;
  title: string;
  body: string;
  /** An in-app route. */
  link: `/${string}`;
  /** A user receives at most one notification with this key, however often it is sent. */
  deduplicationKey?: string;
}

export async function notifyUsers(
  transaction: TransactionScope,
  userIds: string[],
  content: NotificationContent,
): Promise<void> {
  if (userIds.length === 0) {
    return;
  }
  const sentAt = transaction.clock.now();
  await transaction.database
    .insertInto('notifications')
    .values(userIds.map((userId) => ({ ...content, userId, sentAt })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function notifyUser(
  transaction: TransactionScope,
  userId: string,
  content: NotificationContent,
): Promise<void> {
  return notifyUsers(transaction, [userId], content);
}

/** `content` must name no student, because erasure does not reach the admins' inboxes. */
export async function notifyAdmins(
  transaction: TransactionScope,
  content: Omit<NotificationContent, 'topic'>,
): Promise<void> {
  const admins = await transaction.database
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'admin')
    .execute();
  const adminIds = admins.map((admin) => admin.id);
  await notifyUsers(transaction, adminIds, { ...content, topic: 'general' });
}
