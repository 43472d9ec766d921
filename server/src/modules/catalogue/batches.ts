import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { Batches, BatchStatus, DB } from '../../database/generated/tables.ts';
import type { DatabaseScope, TransactionScope } from '../../database/transaction.ts';
import { BusinessRuleError, NotFoundError } from '../../errors.ts';
import { formatDate, getToday } from '../../formats/calendar.ts';

export const FINAL_BATCH_STATUSES: BatchStatus[] = ['completed', 'cancelled'];

export type Batch = Selectable<Batches> & {
  courseCode: string;
  courseName: string;
  isCourseActive: boolean;
};

export function selectBatches(
  scope: DatabaseScope,
): SelectQueryBuilder<DB, 'batches' | 'courses', Batch> {
  return scope.database
    .selectFrom('batches')
    .innerJoin('courses', 'courses.id', 'batches.courseId')
    .selectAll('batches')
    .select([
      'courses.code as courseCode',
      'courses.name as courseName',
      'courses.active as isCourseActive',
    ]);
}

export function getBatch(scope: DatabaseScope, batchId: string): Promise<Batch> {
  return selectBatches(scope)
    .where('batches.id', '=', batchId)
    .executeTakeFirstOrThrow(() => new NotFoundError('Batch'));
}

export function lockBatch(transaction: TransactionScope, batchId: string): Promise<Batch> {
  // FOR UPDATE would deadlock with the foreign-key lock of an enrolment insert.
  return selectBatches(transaction)
    .where('batches.id', '=', batchId)
    .forNoKeyUpdate('batches')
    .executeTakeFirstOrThrow(() => new NotFoundError('Batch'));
}

/** Whether students can book online, leaving aside whether a seat is free. */
export function isOpenForBooking(scope: DatabaseScope, batch: Batch): boolean {
  const isListed = batch.status === 'open' || batch.status === 'full';
  return isListed && batch.isCourseActive && batch.startDate > getToday(scope.clock);
}

/** For example, `BST batch of 1 Mar 2027`. */
export function formatBatchName(batch: Pick<Batch, 'courseCode' | 'startDate'>): string {
  return `${batch.courseCode} batch of ${formatDate(batch.startDate)}`;
}

export function assertOpenForBooking(scope: DatabaseScope, batch: Batch): void {
  if (!isOpenForBooking(scope, batch)) {
    throw new BusinessRuleError('batch_closed', 'Booking for this batch has closed');
  }
}
