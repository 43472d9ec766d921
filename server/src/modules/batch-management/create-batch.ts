import type { TransactionScope } from '../../database/transaction.ts';
import { formatRupees } from '../../formats/money.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import { getBatchView } from '../catalogue/batch-views.ts';
import { formatBatchName, getBatch } from '../catalogue/batches.ts';
import { assertCoursesExist } from '../catalogue/courses.ts';
import { announceNewBatches } from '../catalogue/followers.ts';
import type { BatchInput, BatchView } from '../catalogue/schemas.ts';
import { replaceBatchFaculty } from './batch-faculty.ts';

export async function createBatch(
  transaction: TransactionScope,
  actorId: string,
  { facultyIds, ...values }: BatchInput,
): Promise<BatchView> {
  await assertCoursesExist(transaction, 'courseId', [values.courseId]);
  const { id } = await transaction.database
    .insertInto('batches')
    .values(values)
    .returning('id')
    .executeTakeFirstOrThrow();
  await replaceBatchFaculty(transaction, id, facultyIds);

  const batch = await getBatch(transaction, id);
  await announceNewBatches(transaction, [batch]);
  await recordAuditEvent(transaction, {
    actorId,
    action: 'batch.created',
    entityId: id,
    summary: `Created the ${formatBatchName(batch)}: ${batch.capacity} seats at ${formatRupees(batch.fee)}`,
  });
  return getBatchView(transaction, id);
}
