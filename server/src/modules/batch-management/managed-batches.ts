import { fetchPage, mapPage, type Page } from '../../database/paging.ts';
import type { DatabaseScope } from '../../database/transaction.ts';
import { NotFoundError } from '../../errors.ts';
import { getToday } from '../../formats/calendar.ts';
import { selectLiveBatches, toBatchView } from '../catalogue/batch-views.ts';
import { FINAL_BATCH_STATUSES } from '../catalogue/batches.ts';
import type { BatchView } from '../catalogue/schemas.ts';
import { listBatchFaculty } from './batch-faculty.ts';
import { listAllowedActions } from './batch-state.ts';
import type { BatchFilter, ManagedBatch } from './schemas.ts';

/** Upcoming batches are listed soonest first, and all others latest first. */
export async function listManagedBatches(
  scope: DatabaseScope,
  { stage, courseId, ...pageQuery }: BatchFilter,
): Promise<Page<BatchView>> {
  let query = selectLiveBatches(scope);
  if (courseId) {
    query = query.where('courseId', '=', courseId);
  }
  if (stage === 'finished') {
    query = query.where('status', 'in', FINAL_BATCH_STATUSES);
  } else if (stage) {
    query = query
      .where('status', 'not in', FINAL_BATCH_STATUSES)
      .where('startDate', stage === 'upcoming' ? '>' : '<=', getToday(scope.clock));
  }
  const page = await fetchPage(
    query,
    { columns: ['startDate', 'batches.id'], direction: stage === 'upcoming' ? 'asc' : 'desc' },
    pageQuery,
  );
  return mapPage(page, (batch) => toBatchView(scope, batch));
}

export async function getManagedBatch(
  scope: DatabaseScope,
  batchId: string,
): Promise<ManagedBatch> {
  const batch = await selectLiveBatches(scope)
    .where('batches.id', '=', batchId)
    .executeTakeFirstOrThrow(() => new NotFoundError('Batch'));
  return {
    ...batch,
    ...toBatchView(scope, batch),
    faculty: await listBatchFaculty(scope, batchId),
    isEditable: !FINAL_BATCH_STATUSES.includes(batch.status),
    allowedActions: listAllowedActions(scope, batch),
  };
}
