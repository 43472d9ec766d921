import type { Selectable } from 'kysely';
import { z } from 'zod';
import type { Broadcasts } from '../../database/generated/tables.ts';
import { runInTransaction, type TransactionScope } from '../../database/transaction.ts';
import { enqueueJob, type Task } from '../../jobs/task.ts';
import { notifyUsers, type NotificationContent } from '../notifications/create-notification.ts';
import { selectAudience } from './audience.ts';

const DELIVERY_CHUNK_SIZE = 2000;

export const deliverBroadcastTask: Task<{ broadcastId: string }> = {
  name: 'deliver_broadcast',
  payloadSchema: z.object({ broadcastId: z.string() }),
  run: (context, { broadcastId }) =>
    runInTransaction(context, (transaction) => deliverNextChunk(transaction, broadcastId)),
};

function buildLink({
  linkPostId,
  linkCourseId,
}: Selectable<Broadcasts>): NotificationContent['link'] {
  if (linkPostId) {
    return `/news/${linkPostId}`;
  }
  return linkCourseId ? `/courses/${linkCourseId}` : '/notifications';
}

/** The inbox rows, the cursor and the next job commit together, so a retry repeats nothing. */
async function deliverNextChunk(transaction: TransactionScope, broadcastId: string): Promise<void> {
  const broadcast = await transaction.database
    .selectFrom('broadcasts')
    .selectAll()
    .where('id', '=', broadcastId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  if (broadcast.completedAt) {
    return;
  }

  let audience = selectAudience(transaction, broadcast);
  if (broadcast.cursorUserId) {
    audience = audience.where('id', '>', broadcast.cursorUserId);
  }
  const users = await audience.select('id').orderBy('id').limit(DELIVERY_CHUNK_SIZE).execute();
  const userIds = users.map((user) => user.id);
  const { topic, title, body } = broadcast;
  await notifyUsers(transaction, userIds, { topic, title, body, link: buildLink(broadcast) });

  const isComplete = userIds.length < DELIVERY_CHUNK_SIZE;
  await transaction.database
    .updateTable('broadcasts')
    .set({
      deliveredCount: broadcast.deliveredCount + userIds.length,
      cursorUserId: isComplete ? null : userIds.at(-1),
      completedAt: isComplete ? transaction.clock.now() : null,
    })
    .where('id', '=', broadcastId)
    .execute();
  if (!isComplete) {
    await enqueueJob(transaction, deliverBroadcastTask, { broadcastId });
  }
}
