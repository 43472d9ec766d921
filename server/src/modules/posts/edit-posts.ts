import { runInTransaction, type DatabaseScope } from '../../database/transaction.ts';
import { FieldRuleError } from '../../errors.ts';
import { formatInstant, toDate } from '../../formats/calendar.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import { replacePostImage } from './post-images.ts';
import type { PostInput } from './schemas.ts';

interface PostChange {
  actorId: string;
  postId: string;
}

/** Creates or replaces a post. The caller chooses the id, so a repeated request adds no copy. */
export function savePost(
  scope: DatabaseScope,
  { actorId, postId }: PostChange,
  input: PostInput,
): Promise<void> {
  return runInTransaction(scope, async (transaction) => {
    const publishedAt = input.publishedAt ?? scope.clock.now();
    const offerEndDate = input.kind === 'offer' ? (input.offerEndDate ?? null) : null;
    if (offerEndDate && offerEndDate < toDate(publishedAt)) {
      throw new FieldRuleError(
        'offer_ends_early',
        'offerEndDate',
        'The offer cannot end before it is published',
      );
    }
    const values = { ...input, publishedAt, offerEndDate };
    await transaction.database
      .insertInto('posts')
      .values({ ...values, id: postId })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(values))
      .execute();
    await recordAuditEvent(transaction, {
      actorId,
      action: 'post.saved',
      entityId: postId,
      summary: `Saved the ${input.kind} post of ${formatInstant(publishedAt)}`,
    });
  });
}

export function deletePost(scope: DatabaseScope, { actorId, postId }: PostChange): Promise<void> {
  return runInTransaction(scope, async (transaction) => {
    await replacePostImage(transaction, postId, null);
    const post = await transaction.database
      .deleteFrom('posts')
      .where('id', '=', postId)
      .returning(['kind', 'publishedAt'])
      .executeTakeFirstOrThrow();
    await recordAuditEvent(transaction, {
      actorId,
      action: 'post.deleted',
      entityId: postId,
      summary: `Deleted the ${post.kind} post of ${formatInstant(post.publishedAt)}`,
    });
  });
}
