import type { SelectQueryBuilder } from 'kysely';
import type { DB } from '../../database/generated/tables.ts';
import type { DatabaseScope, TransactionScope } from '../../database/transaction.ts';
import { formatDate, formatDateRange } from '../../formats/calendar.ts';
import { formatRupees } from '../../formats/money.ts';
import { notifyUsers } from '../notifications/create-notification.ts';
import { isOpenForBooking, type Batch } from './batches.ts';

interface Follower {
  courseId: string;
  userId: string;
}

export function selectFollowers(
  scope: DatabaseScope,
  courseId: string,
): SelectQueryBuilder<DB, 'courseFollowers', { userId: string }> {
  return scope.database
    .selectFrom('courseFollowers')
    .select('userId')
    .where('courseId', '=', courseId);
}

export async function isFollowingCourse(
  scope: DatabaseScope,
  { courseId, userId }: Follower,
): Promise<boolean> {
  const follower = await selectFollowers(scope, courseId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return follower !== undefined;
}

export async function followCourse(scope: DatabaseScope, follower: Follower): Promise<void> {
  await scope.database
    .insertInto('courseFollowers')
    .values(follower)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function unfollowCourse(scope: DatabaseScope, follower: Follower): Promise<void> {
  await scope.database
    .deleteFrom('courseFollowers')
    .where((eb) => eb.and(follower))
    .execute();
}

/** Sends each course's followers one notice about its bookable `newBatches`, given in date order. */
export async function announceNewBatches(
  transaction: TransactionScope,
  newBatches: Batch[],
): Promise<void> {
  const bookableBatches = newBatches.filter((batch) => isOpenForBooking(transaction, batch));
  const announcedCourseIds = new Set<string>();
  for (const batch of bookableBatches) {
    if (announcedCourseIds.has(batch.courseId)) {
      continue;
    }
    announcedCourseIds.add(batch.courseId);
    const batchCount = bookableBatches.filter(({ courseId }) => courseId === batch.courseId).length;
    const followers = await selectFollowers(transaction, batch.courseId).execute();
    const userIds = followers.map((follower) => follower.userId);
    await notifyUsers(transaction, userIds, {
      ...describeNewBatches(batch, batchCount),
      topic: 'batch',
      link: `/courses/${batch.courseId}`,
    });
  }
}

function describeNewBatches(
  firstBatch: Batch,
  batchCount: number,
): { title: string; body: string } {
  const { courseCode, courseName, startDate, endDate, fee } = firstBatch;
  return batchCount === 1
    ? {
        title: `New ${courseCode} batch`,
        body: `${courseName}, ${formatDateRange(startDate, endDate)}, ${formatRupees(fee)}.`,
      }
    : {
        title: `${batchCount} new ${courseCode} batches`,
        body: `${courseName}. The first starts on ${formatDate(startDate)}.`,
      };
}
