import { runInTransaction, type DatabaseScope } from '../../database/transaction.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import type { InstituteInput } from './schemas.ts';

export function updateInstitute(
  scope: DatabaseScope,
  actorId: string,
  input: InstituteInput,
): Promise<void> {
  return runInTransaction(scope, async (transaction) => {
    await transaction.database.updateTable('institute').set(input).execute();
    await recordAuditEvent(transaction, {
      actorId,
      action: 'institute.updated',
      summary: 'Edited the institute’s details',
    });
  });
}
