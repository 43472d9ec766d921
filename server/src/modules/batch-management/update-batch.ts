import {
  runInTransaction,
  type DatabaseScope,
  type TransactionScope,
} from '../../database/transaction.ts';
import { BusinessRuleError, FieldRuleError } from '../../errors.ts';
import { formatDateRange } from '../../formats/calendar.ts';
import { formatRupees } from '../../formats/money.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import {
  FINAL_BATCH_STATUSES,
  formatBatchName,
  getBatch,
  lockBatch,
  type Batch,
} from '../catalogue/batches.ts';
import type { BatchInput } from '../catalogue/schemas.ts';
import { expireHolds } from '../enrolments/release-holds.ts';
import { offerFreeSeats } from '../enrolments/seats.ts';
import { notifyUsers } from '../notifications/create-notification.ts';
import { replaceBatchFaculty } from './batch-faculty.ts';
import { deriveBookingStatus } from './batch-state.ts';

type FieldFormatters = Record<string, (batch: Batch) => string>;

// Students plan their travel around these, so they are told of a change.
const SCHEDULE_FIELDS: FieldFormatters = {
  Dates: (batch) => formatDateRange(batch.startDate, batch.endDate),
  'Reporting time': (batch) => (batch.reportingTime ? `${batch.reportingTime} IST` : 'not set'),
  Venue: (batch) => batch.venue ?? 'not set',
};

const AUDITED_FIELDS: FieldFormatters = {
  ...SCHEDULE_FIELDS,
  Fee: (batch) => formatRupees(batch.fee),
  'Minimum payment': (batch) => formatRupees(batch.minPayment),
  Seats: (batch) => String(batch.capacity),
};

/** Existing enrolments keep the fee at which they were booked. */
export async function updateBatch(
  scope: DatabaseScope,
  { actorId, batchId }: { actorId: string; batchId: string },
  input: BatchInput,
): Promise<void> {
  await expireHolds(scope, { batchId });
  await runInTransaction(scope, async (transaction) => {
    const previous = await lockBatch(transaction, batchId);
    assertEditAllowed(previous, input);

    const {
      facultyIds,
      reportingTime = null,
      venue = null,
      joiningInstructions = null,
      ...values
    } = input;
    const status =
      previous.status === 'closed'
        ? 'closed'
        : deriveBookingStatus({ ...previous, capacity: input.capacity });
    await transaction.database
      .updateTable('batches')
      .set({ ...values, reportingTime, venue, joiningInstructions, status })
      .where('id', '=', batchId)
      .execute();
    await replaceBatchFaculty(transaction, batchId, facultyIds);
    await offerFreeSeats(transaction, batchId);

    const updated = await getBatch(transaction, batchId);
    await announceScheduleChange(transaction, previous, updated);
    const changes = describeChanges(AUDITED_FIELDS, previous, updated);
    await recordAuditEvent(transaction, {
      actorId,
      action: 'batch.updated',
      entityId: batchId,
      summary: [`Edited the ${formatBatchName(previous)}.`, ...changes].join(' '),
    });
  });
}

function assertEditAllowed(batch: Batch, input: BatchInput): void {
  if (FINAL_BATCH_STATUSES.includes(batch.status)) {
    throw new BusinessRuleError('batch_finished', `A ${batch.status} batch cannot be edited`);
  }
  if (input.courseId !== batch.courseId) {
    throw new FieldRuleError('course_changed', 'courseId', 'A batch cannot move to another course');
  }
  const occupiedSeatCount = batch.seatsTaken + batch.seatsHeld;
  if (input.capacity < occupiedSeatCount) {
    throw new FieldRuleError(
      'capacity_too_low',
      'capacity',
      `Enter at least ${occupiedSeatCount}, the number of seats taken or held`,
    );
  }
}

function describeChanges(fields: FieldFormatters, previous: Batch, updated: Batch): string[] {
  return Object.entries(fields)
    .filter(([, formatField]) => formatField(previous) !== formatField(updated))
    .map(
      ([label, formatField]) => `${label}: ${formatField(updated)} (was ${formatField(previous)}).`,
    );
}

async function announceScheduleChange(
  transaction: TransactionScope,
  previous: Batch,
  updated: Batch,
): Promise<void> {
  const changes = describeChanges(SCHEDULE_FIELDS, previous, updated);
  if (changes.length === 0) {
    return;
  }
  const enrolments = await transaction.database
    .selectFrom('enrolments')
    .select('userId')
    .where('batchId', '=', updated.id)
    .where('status', '<>', 'cancelled')
    .execute();
  const userIds = enrolments.map((enrolment) => enrolment.userId);
  await notifyUsers(transaction, userIds, {
    topic: 'batch',
    title: `Your ${updated.courseCode} batch has changed`,
    body: changes.join(' '),
    link: '/profile',
  });
}
