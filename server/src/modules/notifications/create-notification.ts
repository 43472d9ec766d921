import { sql } from 'kysely';
import { buildAnyOf } from '../../database/any-of.ts';
import type { NotificationTopic } from '../../database/generated/tables.ts';
import type { TransactionScope } from '../../database/transaction.ts';
import { enqueuePushJobs } from './push.ts';
import { selectRecipients } from './recipients.ts';

export interface NotificationContent {
  topic: NotificationTopic;
  title: string;
  body: string;
  /** An in-app route. */
  link: `/${string}`;
  /** A user receives at most one notification with this key, however often it is sent. */
  deduplicationKey?: string;
}

/** Writes the inbox rows of the users who may receive `content`, and enqueues their pushes. */
export async function notifyUsers(
  transaction: TransactionScope,
  userIds: string[],
  content: NotificationContent,
): Promise<void> {
  if (userIds.length === 0) {
    return;
  }
  const rows = selectRecipients(transaction, content.topic)
    .where('id', '=', buildAnyOf(userIds))
    .select((eb) => [
      'id',
      eb.val(content.topic).as('topic'),
      eb.val(content.title).as('title'),
      eb.val(content.body).as('body'),
      eb.val(content.link).as('link'),
      eb.val(content.deduplicationKey ?? null).as('deduplicationKey'),
      eb.val(transaction.clock.now()).as('sentAt'),
    ]);
  const hasPushToken = sql<boolean>`exists (
    select from sessions join push_tokens on session_id = sessions.id
    where sessions.user_id = notifications.user_id)`;
  const inserted = await transaction.database
    .insertInto('notifications')
    .columns(['userId', 'topic', 'title', 'body', 'link', 'deduplicationKey', 'sentAt'])
    .expression(rows)
    .onConflict((conflict) => conflict.doNothing())
    .returning(['id', hasPushToken.as('hasPushToken')])
    .execute();
  const pushableIds = inserted.filter((row) => row.hasPushToken).map((row) => row.id);
  await enqueuePushJobs(transaction, pushableIds);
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
