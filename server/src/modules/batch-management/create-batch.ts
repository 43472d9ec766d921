import type { TransactionScope } from '../../database/transaction.ts';
import { FieldRuleError } from '../../errors.ts';
import { formatRupees } from '../../formats/money.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import { getBatchView } from '../catalogue/batch-views.ts';
import { formatBatchName } from '../catalogue/batches.ts';
import type { BatchInput, BatchView } from '../catalogue/schemas.ts';

export async function createBatch(
  transaction: TransactionScope,
  actorId: string,
  { facultyIds, ...values }: BatchInput,
): Promise<BatchView> {
  await assertCourseExists(transaction, values.courseId);
  const { id } = await transaction.database
    .insertInto('batches')
    .values(values)
    .returning('id')
    .executeTakeFirstOrThrow();
  await assignFaculty(transaction, id, facultyIds);

  const batch = await getBatchView(transaction, id);
  await recordAuditEvent(transaction, {
    actorId,
    action: 'batch.created',
    entityId: id,
    summary: `Created the ${formatBatchName(batch)}: ${batch.capacity} seats at ${formatRupees(batch.fee)}`,
  });
  return batch;
}

async function assertCourseExists(transaction: TransactionScope, courseId: string): Promise<void> {
  await transaction.database
    .selectFrom('courses')
    .select('id')
    .where('id', '=', courseId)
    .executeTakeFirstOrThrow(
      () => new FieldRuleError('unknown_course', 'courseId', 'Choose a course'),
    );
}

async function assignFaculty(
  transaction: TransactionScope,
  batchId: string,
  facultyIds: string[],
): Promise<void> {
  if (facultyIds.length === 0) {
    return;
  }
  const staff = await transaction.database
    .selectFrom('users')
    .select('id')
    .where('id', 'in', facultyIds)
    .where('role', '<>', 'student')
    .execute();
  if (staff.length < new Set(facultyIds).size) {
    throw new FieldRuleError('unknown_faculty', 'facultyIds', 'Choose members of the faculty');
  }
  await transaction.database
    .insertInto('batchFaculty')
    .values(staff.map(({ id }) => ({ batchId, userId: id })))
    .execute();
}
