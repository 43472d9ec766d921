import { z } from 'zod';
import type { BatchStatus } from '../../database/generated/tables.ts';
import { runInTransaction, type DatabaseScope } from '../../database/transaction.ts';
import { BusinessRuleError } from '../../errors.ts';
import { enqueueJob, type Task } from '../../jobs/task.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import { formatBatchName, lockBatch, type Batch } from '../catalogue/batches.ts';
import { setPaidAmount } from '../enrolments/apply-payment.ts';
import { getEnrolment } from '../enrolments/enrolments.ts';
import { offerFreeSeats } from '../enrolments/seats.ts';
import { lockUser } from '../users/users.ts';
import { deriveBookingStatus, listAllowedActions } from './batch-state.ts';
import type { BatchAction } from './schemas.ts';

interface Transition {
  getStatus: (batch: Batch) => BatchStatus;
  auditVerb: string;
  refusalMessage: string;
}

const TRANSITIONS: Record<BatchAction, Transition> = {
  close: {
    getStatus: () => 'closed',
    auditVerb: 'Closed',
    refusalMessage: 'Booking for this batch is already closed',
  },
  reopen: {
    getStatus: deriveBookingStatus,
    auditVerb: 'Reopened',
    refusalMessage: 'Only a closed batch that has not started can be reopened',
  },
  complete: {
    getStatus: () => 'completed',
    auditVerb: 'Completed',
    refusalMessage: 'A batch is completed once, on or after its last day',
  },
};

export const completeEnrolmentsTask: Task<{ batchId: string }> = {
  name: 'complete_enrolments',
  payloadSchema: z.object({ batchId: z.string() }),
  run: (context, { batchId }) => completePaidEnrolments(context, batchId),
};

export async function changeBatchStatus(
  scope: DatabaseScope,
  { actorId, batchId, action }: { actorId: string; batchId: string; action: BatchAction },
): Promise<void> {
  const { getStatus, auditVerb, refusalMessage } = TRANSITIONS[action];
  await runInTransaction(scope, async (transaction) => {
    const batch = await lockBatch(transaction, batchId);
    if (!listAllowedActions(transaction, batch).includes(action)) {
      throw new BusinessRuleError('batch_action_refused', refusalMessage);
    }
    await transaction.database
      .updateTable('batches')
      .set({ status: getStatus(batch) })
      .where('id', '=', batchId)
      .execute();
    await offerFreeSeats(transaction, batchId);
    await recordAuditEvent(transaction, {
      actorId,
      action: `batch.${auditVerb.toLowerCase()}`,
      entityId: batchId,
      summary: `${auditVerb} the ${formatBatchName(batch)}`,
    });
    if (action === 'complete') {
      // The job finishes the work if the process stops before the call below does.
      await enqueueJob(transaction, completeEnrolmentsTask, { batchId });
    }
  });
  if (action === 'complete') {
    await completePaidEnrolments(scope, batchId);
  }
}

// Unpaid enrolments are locked too: a payment in flight may have read the batch's earlier status.
async function completePaidEnrolments(scope: DatabaseScope, batchId: string): Promise<void> {
  const candidates = await scope.database
    .selectFrom('enrolments')
    .select(['id', 'userId'])
    .where('batchId', '=', batchId)
    .where('status', 'not in', ['cancelled', 'completed'])
    .execute();
  for (const { id, userId } of candidates) {
    await runInTransaction(scope, async (transaction) => {
      await lockUser(transaction, userId);
      const enrolment = await getEnrolment(transaction, id);
      if (enrolment.status === 'paid') {
        await setPaidAmount(transaction, enrolment, enrolment.paid);
      }
    });
  }
}
