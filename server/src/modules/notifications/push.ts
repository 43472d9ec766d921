import { sql } from 'kysely';
import { z } from 'zod';
import type { NotificationTopic } from '../../database/generated/tables.ts';
import {
  runInTransaction,
  type DatabaseScope,
  type TransactionScope,
} from '../../database/transaction.ts';
import { enqueueJob, type Task } from '../../jobs/task.ts';

const PUSH_CHUNK_SIZE = 500;

/** A session has one token, and a token that registers again moves to its new session. */
export function registerPushToken(
  scope: DatabaseScope,
  sessionId: string,
  token: string,
): Promise<void> {
  return runInTransaction(scope, async ({ database }) => {
    await database.deleteFrom('pushTokens').where('sessionId', '=', sessionId).execute();
    await database
      .insertInto('pushTokens')
      .values({ token, sessionId })
      .onConflict((conflict) => conflict.column('token').doUpdateSet({ sessionId }))
      .execute();
  });
}

async function listSubscribedTokens(
  scope: DatabaseScope,
  userIds: string[],
  topic: NotificationTopic,
): Promise<string[]> {
  const devices = await scope.database
    .selectFrom('pushTokens')
    .innerJoin('sessions', 'sessions.id', 'pushTokens.sessionId')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select('token')
    .where('users.id', 'in', userIds)
    .where(sql<boolean>`${topic} = any(notify_topics)`)
    .execute();
  return devices.map((device) => device.token);
}

/** Pushes notifications that share one content. Claiming the rows first prevents a second push. */
export const sendPushTask: Task<{ notificationIds: string[] }> = {
  name: 'send_push',
  payloadSchema: z.object({ notificationIds: z.array(z.string()) }),
  async run(context, { notificationIds }) {
    if (!context.pushSender) {
      return;
    }
    const update = context.database.updateTable('notifications').where('id', 'in', notificationIds);
    const claimed = await update
      .set({ pushedAt: context.clock.now() })
      .where('pushedAt', 'is', null)
      .returning(['userId', 'topic', 'title', 'body', 'link'])
      .execute();
    const [content] = claimed;
    if (!content) {
      return;
    }
    try {
      const userIds = claimed.map((notification) => notification.userId);
      const tokens = await listSubscribedTokens(context, userIds, content.topic);
      if (tokens.length > 0) {
        await context.pushSender.send(tokens, content.title, content.body, content.link);
      }
    } catch (error) {
      await update.set({ pushedAt: null }).execute();
      throw error;
    }
  },
};

export async function enqueuePushJobs(
  transaction: TransactionScope,
  notificationIds: string[],
): Promise<void> {
  for (let start = 0; start < notificationIds.length; start += PUSH_CHUNK_SIZE) {
    await enqueueJob(transaction, sendPushTask, {
      notificationIds: notificationIds.slice(start, start + PUSH_CHUNK_SIZE),
    });
  }
}
