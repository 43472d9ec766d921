import type { Insertable } from 'kysely';
import type { Broadcasts } from '../../database/generated/tables.ts';
import { runIdempotently, type IdempotencyKey } from '../../database/idempotency.ts';
import { fetchPage, type Page, type PageQuery } from '../../database/paging.ts';
import type { DatabaseScope, TransactionScope } from '../../database/transaction.ts';
import { BusinessRuleError } from '../../errors.ts';
import { enqueueJob } from '../../jobs/task.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import { getBatch } from '../catalogue/batches.ts';
import { assertCoursesExist } from '../catalogue/courses.ts';
import { getPost } from '../posts/post-views.ts';
import { countAudience } from './audience.ts';
import { deliverBroadcastTask } from './deliver-broadcast.ts';
import type { BroadcastInput, BroadcastView } from './schemas.ts';

export async function enqueueBroadcast(
  transaction: TransactionScope,
  broadcast: Omit<Insertable<Broadcasts>, 'createdAt'>,
): Promise<void> {
  const { id } = await transaction.database
    .insertInto('broadcasts')
    .values({ ...broadcast, createdAt: transaction.clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  await enqueueJob(transaction, deliverBroadcastTask, { broadcastId: id });
}

/** Checks the chosen link. Without one, a message about a course or batch opens that course. */
async function resolveLink(
  scope: DatabaseScope,
  { linkPostId, linkCourseId, courseId, batchId }: BroadcastInput,
): Promise<Pick<BroadcastInput, 'linkCourseId' | 'linkPostId'>> {
  if (linkPostId) {
    return { linkPostId: (await getPost(scope, linkPostId)).id };
  }
  if (linkCourseId) {
    await assertCoursesExist(scope, 'linkCourseId', [linkCourseId]);
    return { linkCourseId };
  }
  return { linkCourseId: batchId ? (await getBatch(scope, batchId)).courseId : courseId };
}

export async function sendBroadcast(
  scope: DatabaseScope,
  { actorId, idempotencyKey }: { actorId: string; idempotencyKey: IdempotencyKey },
  input: BroadcastInput,
): Promise<void> {
  await runIdempotently(scope, idempotencyKey, async (transaction, id) => {
    const recipientCount = await countAudience(transaction, input);
    if (recipientCount === 0) {
      throw new BusinessRuleError('no_recipients', 'Nobody would receive this message');
    }
    await enqueueBroadcast(transaction, {
      ...input,
      ...(await resolveLink(transaction, input)),
      id,
    });
    await recordAuditEvent(transaction, {
      actorId,
      action: 'broadcast.sent',
      entityId: id,
      summary: `Sent a broadcast to an audience of ${recipientCount}`,
    });
  });
}

export function listBroadcasts(
  scope: DatabaseScope,
  pageQuery: PageQuery,
): Promise<Page<BroadcastView>> {
  return fetchPage(
    scope.database.selectFrom('broadcasts').selectAll(),
    { columns: ['id'], direction: 'desc' },
    pageQuery,
  );
}
