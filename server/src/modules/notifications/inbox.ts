import { fetchPage, type Page, type PageQuery } from '../../database/paging.ts';
import type { DatabaseScope } from '../../database/transaction.ts';
import { NotFoundError } from '../../errors.ts';
import type { NotificationView } from './schemas.ts';

/** Unread before read, and newest first within each. */
export function listNotifications(
  scope: DatabaseScope,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<NotificationView>> {
  return fetchPage(
    scope.database.selectFrom('notifications').selectAll().where('userId', '=', userId),
    { columns: ['isUnread', 'sentAt', 'id'], direction: 'desc' },
    pageQuery,
  );
}

export async function countUnreadNotifications(
  scope: DatabaseScope,
  userId: string,
): Promise<number> {
  const { count } = await scope.database
    .selectFrom('notifications')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('userId', '=', userId)
    .where('isUnread', '=', true)
    .executeTakeFirstOrThrow();
  return count;
}

export async function markNotificationRead(
  scope: DatabaseScope,
  userId: string,
  notificationId: string,
): Promise<void> {
  await scope.database
    .updateTable('notifications')
    .set((eb) => ({ readAt: eb.fn.coalesce('readAt', eb.val(scope.clock.now())) }))
    .where('id', '=', notificationId)
    .where('userId', '=', userId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new NotFoundError('Notification'));
}

export async function markAllNotificationsRead(
  scope: DatabaseScope,
  userId: string,
): Promise<void> {
  await scope.database
    .updateTable('notifications')
    .set({ readAt: scope.clock.now() })
    .where('userId', '=', userId)
    .where('isUnread', '=', true)
    .execute();
}
