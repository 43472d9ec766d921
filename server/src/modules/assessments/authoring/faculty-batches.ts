import { fetchPage, type Page, type PageQuery } from '../../../database/paging.ts';
import type { DatabaseScope } from '../../../database/transaction.ts';
import { NotFoundError } from '../../../errors.ts';
import { getToday } from '../../../formats/calendar.ts';
import { selectBatches, type Batch } from '../../catalogue/batches.ts';
import { SEAT_TAKEN_STATUSES } from '../../enrolments/enrolments.ts';
import { isManagedBy, type StaffUser } from '../tests.ts';
import type { FacultyBatchDetail } from './schemas.ts';
import { listBatchTests } from './test-views.ts';

export function listFacultyBatches(
  scope: DatabaseScope,
  user: StaffUser,
  { period, ...pageQuery }: PageQuery & { period: 'current' | 'past' },
): Promise<Page<Batch>> {
  const isCurrent = period === 'current';
  const query = selectBatches(scope)
    .where(isManagedBy(user, 'batches.id'))
    .where('status', '<>', 'cancelled')
    .where('endDate', isCurrent ? '>=' : '<', getToday(scope.clock));
  return fetchPage(
    query,
    { columns: ['startDate', 'batches.id'], direction: isCurrent ? 'asc' : 'desc' },
    pageQuery,
  );
}

export function getFacultyBatch(
  scope: DatabaseScope,
  user: StaffUser,
  batchId: string,
): Promise<Batch> {
  return selectBatches(scope)
    .where('batches.id', '=', batchId)
    .where(isManagedBy(user, 'batches.id'))
    .executeTakeFirstOrThrow(() => new NotFoundError('Batch'));
}

export async function getFacultyBatchDetail(
  scope: DatabaseScope,
  user: StaffUser,
  batchId: string,
): Promise<FacultyBatchDetail> {
  const batch = await getFacultyBatch(scope, user, batchId);
  const students = await scope.database
    .selectFrom('enrolments')
    .innerJoin('users', 'users.id', 'enrolments.userId')
    .select(['users.id', 'fullName', 'indosNo'])
    .where('batchId', '=', batchId)
    .where('status', 'in', SEAT_TAKEN_STATUSES)
    .orderBy('fullName')
    .execute();
  return { ...batch, students, tests: await listBatchTests(scope, batchId) };
}
