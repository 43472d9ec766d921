import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { DB, PostKind, UserRole } from '../../database/generated/tables.ts';
import { fetchPage, type Page, type PageQuery } from '../../database/paging.ts';
import type { DatabaseScope } from '../../database/transaction.ts';
import { NotFoundError } from '../../errors.ts';
import { getToday } from '../../formats/calendar.ts';
import type { PostSummary, PostView } from './schemas.ts';

interface PostFilter extends PageQuery {
  status?: PostSummary['status'];
  kinds?: PostKind[];
}

export function buildPostStatus(scope: DatabaseScope): RawBuilder<PostSummary['status']> {
  return sql`case
    when published_at > ${scope.clock.now()} then 'scheduled'
    when offer_end_date < ${getToday(scope.clock)} then 'ended'
    else 'published' end`;
}

function selectPosts(scope: DatabaseScope): SelectQueryBuilder<DB, 'posts', PostSummary> {
  return scope.database
    .selectFrom('posts')
    .select(['id', 'kind', 'title', 'summary', 'publishedAt', 'offerEndDate'])
    .select(buildPostStatus(scope).as('status'));
}

export function listPosts(
  scope: DatabaseScope,
  { status, kinds, ...pageQuery }: PostFilter,
): Promise<Page<PostSummary>> {
  let query = selectPosts(scope);
  if (status) {
    query = query.where(buildPostStatus(scope), '=', status);
  }
  if (kinds) {
    query = query.where('kind', 'in', kinds);
  }
  return fetchPage(query, { columns: ['publishedAt', 'id'], direction: 'desc' }, pageQuery);
}

/** Only an admin sees a scheduled post. An ended offer stays readable from its notification. */
export async function getPost(
  scope: DatabaseScope,
  postId: string,
  viewerRole?: UserRole,
): Promise<PostView> {
  const post = await selectPosts(scope)
    .select(['body', 'imageKey'])
    .where('id', '=', postId)
    .executeTakeFirst();
  if (!post || (post.status === 'scheduled' && viewerRole !== 'admin')) {
    throw new NotFoundError('Post');
  }
  return { ...post, imagePath: post.imageKey && `/posts/${post.id}/images/${post.imageKey}` };
}
