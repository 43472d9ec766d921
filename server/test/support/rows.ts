import { database } from './test-server.ts';

export function getRow(table, id) {
  return database.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

export function listRows(table, filter = {}) {
  return database
    .selectFrom(table)
    .selectAll()
    .where((eb) => eb.and(filter))
    .execute();
}

export async function listNotificationTitles(user) {
  const notifications = await database
    .selectFrom('notifications')
    .select('title')
    .where('userId', '=', user.id)
    .orderBy('id')
    .execute();
  return notifications.map((notification) => notification.title);
}
