import type { DatabaseScope, TransactionScope } from '../../database/transaction.ts';
import { FieldRuleError } from '../../errors.ts';
import type { ManagedBatch } from './schemas.ts';

export function listBatchFaculty(
  scope: DatabaseScope,
  batchId: string,
): Promise<ManagedBatch['faculty']> {
  return scope.database
    .selectFrom('batchFaculty')
    .innerJoin('users', 'users.id', 'batchFaculty.userId')
    .select(['id', 'fullName'])
    .where('batchId', '=', batchId)
    .orderBy('fullName')
    .execute();
}

export async function replaceBatchFaculty(
  transaction: TransactionScope,
  batchId: string,
  facultyIds: string[],
): Promise<void> {
  await transaction.database.deleteFrom('batchFaculty').where('batchId', '=', batchId).execute();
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
