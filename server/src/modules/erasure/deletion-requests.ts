import type { NotNull, SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { DB } from '../../database/generated/tables.ts';
import { fetchPage, mapPage, type Page, type PageQuery } from '../../database/paging.ts';
import {
  runInTransaction,
  type DatabaseScope,
  type TransactionScope,
} from '../../database/transaction.ts';
import { countDaysBetween, getToday, toDate } from '../../formats/calendar.ts';
import { idSchema, instantSchema } from '../../http/schemas.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import { notifyAdmins } from '../notifications/create-notification.ts';
import { lockActiveUser } from '../users/users.ts';
import { blockerSchema, listBlockers } from './blockers.ts';

const DELETION_DEADLINE_DAYS = 30;

export const deletionRequestSchema = z
  .object({
    userId: idSchema,
    fullName: z.string(),
    email: z.string().nullable(),
    mobile: z.string().nullable(),
    requestedAt: instantSchema,
    daysLeft: z.int().meta({ description: 'Negative once the request is overdue.' }),
    blockers: z.array(blockerSchema),
  })
  .meta({ id: 'DeletionRequest' });

type DeletionRequest = z.infer<typeof deletionRequestSchema>;

export function countDaysLeft(scope: DatabaseScope, requestedAt: Date): number {
  return DELETION_DEADLINE_DAYS - countDaysBetween(toDate(requestedAt), getToday(scope.clock));
}

export function selectDeletionRequests(
  scope: DatabaseScope,
): SelectQueryBuilder<DB, 'users', Omit<DeletionRequest, 'daysLeft' | 'blockers'>> {
  return scope.database
    .selectFrom('users')
    .select(['id as userId', 'fullName', 'email', 'mobile', 'deletionRequestedAt as requestedAt'])
    .where('deletionRequestedAt', 'is not', null)
    .where('erasedAt', 'is', null)
    .$narrowType<{ requestedAt: NotNull }>();
}

/** Oldest first. */
export async function listDeletionRequests(
  scope: DatabaseScope,
  pageQuery: PageQuery,
): Promise<Page<DeletionRequest>> {
  const page = await fetchPage(
    selectDeletionRequests(scope),
    { columns: ['deletionRequestedAt', 'id'], direction: 'asc' },
    pageQuery,
  );
  const userIds = page.items.map((request) => request.userId);
  const blockers = await listBlockers(scope, userIds);
  return mapPage(page, (request) => ({
    ...request,
    daysLeft: countDaysLeft(scope, request.requestedAt),
    blockers: blockers.filter((blocker) => blocker.userId === request.userId),
  }));
}

async function saveRequestTime(
  transaction: TransactionScope,
  userId: string,
  deletionRequestedAt: Date | null,
): Promise<void> {
  await transaction.database
    .updateTable('users')
    .set({ deletionRequestedAt })
    .where('id', '=', userId)
    .execute();
  await recordAuditEvent(transaction, {
    actorId: userId,
    subjectUserId: userId,
    action: deletionRequestedAt ? 'user.deletion_requested' : 'user.deletion_withdrawn',
    summary: deletionRequestedAt ? 'Asked to delete their account' : 'Withdrew a deletion request',
  });
}

/** A repeated request keeps the first deadline. */
export function requestDeletion(scope: DatabaseScope, userId: string): Promise<void> {
  return runInTransaction(scope, async (transaction) => {
    const user = await lockActiveUser(transaction, userId);
    if (user.deletionRequestedAt) {
      return;
    }
    await saveRequestTime(transaction, userId, transaction.clock.now());
    await notifyAdmins(transaction, {
      title: 'New account deletion request',
      body: `Complete it within ${DELETION_DEADLINE_DAYS} days.`,
      link: '/admin/deletions',
      deduplicationKey: `deletion-requested:${userId}:${getToday(transaction.clock)}`,
    });
  });
}

export function withdrawDeletionRequest(scope: DatabaseScope, userId: string): Promise<void> {
  return runInTransaction(scope, async (transaction) => {
    const user = await lockActiveUser(transaction, userId);
    if (user.deletionRequestedAt) {
      await saveRequestTime(transaction, userId, null);
    }
  });
}
