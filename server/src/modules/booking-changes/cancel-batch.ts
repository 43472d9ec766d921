import {
  runInTransaction,
  type DatabaseScope,
  type TransactionScope,
} from '../../database/transaction.ts';
import { BusinessRuleError } from '../../errors.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import {
  FINAL_BATCH_STATUSES,
  formatBatchName,
  lockBatch,
  type Batch,
} from '../catalogue/batches.ts';
import type { Enrolment } from '../enrolments/enrolments.ts';
import { cancelHolds } from '../enrolments/release-holds.ts';
import { closeWaitlistEntry } from '../enrolments/waitlist-changes.ts';
import { notifyUsers } from '../notifications/create-notification.ts';

/** Confirmed seats stay until each student chooses a free transfer or a full refund. */
export async function cancelBatch(
  scope: DatabaseScope,
  actorId: string,
  batchId: string,
): Promise<void> {
  const holds = await runInTransaction(scope, async (transaction) => {
    const batch = await lockBatch(transaction, batchId);
    if (FINAL_BATCH_STATUSES.includes(batch.status)) {
      throw new BusinessRuleError('batch_ended', `This batch is already ${batch.status}`);
    }
    await transaction.database
      .updateTable('batches')
      .set({ status: 'cancelled' })
      .where('id', '=', batchId)
      .execute();
    await recordAuditEvent(transaction, {
      actorId,
      action: 'batch.cancelled',
      entityId: batchId,
      summary: `Cancelled the ${formatBatchName(batch)}`,
    });

    const enrolments = await transaction.database
      .selectFrom('enrolments')
      .selectAll()
      .where('batchId', '=', batchId)
      .where('status', '<>', 'cancelled')
      .execute();
    await announceCancellation(
      transaction,
      batch,
      enrolments,
      await closeWaitlist(transaction, batchId),
    );
    return enrolments.filter((enrolment) => enrolment.status === 'held');
  });
  await cancelHolds(scope, holds, 'hold_released');
}

/** Returns the ids of the users who were on it. */
async function closeWaitlist(transaction: TransactionScope, batchId: string): Promise<string[]> {
  const entries = await transaction.database
    .selectFrom('waitlistEntries')
    .selectAll()
    .where('batchId', '=', batchId)
    .where('status', 'in', ['waiting', 'offered'])
    .execute();
  for (const entry of entries) {
    await closeWaitlistEntry(transaction, entry, 'withdrawn');
  }
  return entries.map((entry) => entry.userId);
}

async function announceCancellation(
  transaction: TransactionScope,
  batch: Batch,
  enrolments: Enrolment[],
  waitingUserIds: string[],
): Promise<void> {
  const holderIds = enrolments
    .filter(({ status }) => status === 'held')
    .map(({ userId }) => userId);
  const studentIds = enrolments
    .filter(({ status }) => status !== 'held')
    .map(({ userId }) => userId);
  const title = `The ${formatBatchName(batch)} is cancelled`;
  await notifyUsers(transaction, studentIds, {
    topic: 'batch',
    title,
    body: 'We are sorry. Choose a free transfer or a full refund in your profile.',
    link: '/profile?section=enrolments',
  });
  await notifyUsers(transaction, [...holderIds, ...waitingUserIds], {
    topic: 'batch',
    title,
    body: 'We are sorry. See the other dates for this course.',
    link: `/courses/${batch.courseId}`,
  });
}
