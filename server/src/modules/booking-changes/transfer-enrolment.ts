import type { DatabaseScope, TransactionScope } from '../../database/transaction.ts';
import { BusinessRuleError, NoSeatsError } from '../../errors.ts';
import { getToday } from '../../formats/calendar.ts';
import { formatRupees, PAISE_PER_RUPEE } from '../../formats/money.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import { selectLiveBatches, toBatchView } from '../catalogue/batch-views.ts';
import {
  formatBatchName,
  getBatch,
  isOpenForBooking,
  lockBatch,
  type Batch,
} from '../catalogue/batches.ts';
import { setPaidAmount } from '../enrolments/apply-payment.ts';
import { buildEnrolmentView } from '../enrolments/enrolment-views.ts';
import { findActiveEnrolment, updateEnrolment } from '../enrolments/enrolments.ts';
import { claimSeat, OFFICE_BOOKABLE_STATUSES, releaseSeat } from '../enrolments/seats.ts';
import { notifyUser } from '../notifications/create-notification.ts';
import { assertPriceUnchanged } from '../payments/expected-price.ts';
import { listWaitlistEntries } from '../waitlist/waitlist-views.ts';
import {
  getChangeTerms,
  lockEnrolmentOwner,
  type ChangeRequest,
  type ChangeTerms,
} from './change-terms.ts';
import type { TransferInput, TransferPreview } from './schemas.ts';

function calculateFeeIncrease({ enrolment, batch }: ChangeTerms, target: Batch): number {
  const increase = target.fee - (enrolment.grossFee - enrolment.transferCharges);
  // Under ₹1 could not be collected, and a transfer out of a cancelled batch is free.
  return increase < PAISE_PER_RUPEE || batch.status === 'cancelled' ? 0 : increase;
}

function isValidTarget(
  scope: DatabaseScope,
  { actor }: ChangeRequest,
  source: Batch,
  target: Batch,
): boolean {
  const isBookable =
    actor.role === 'admin'
      ? OFFICE_BOOKABLE_STATUSES.includes(target.status)
      : isOpenForBooking(scope, target);
  return isBookable && target.courseId === source.courseId && target.id !== source.id;
}

/** Lists the batches that have a seat for this student. */
export async function previewTransfer(
  scope: DatabaseScope,
  request: ChangeRequest,
): Promise<TransferPreview> {
  const terms = await getChangeTerms(scope, request, 'canTransfer');
  const [enrolment, waitlistEntries, batches] = await Promise.all([
    buildEnrolmentView(scope, terms.enrolment),
    listWaitlistEntries(scope, terms.enrolment.userId),
    selectLiveBatches(scope)
      .where('courseId', '=', terms.batch.courseId)
      .where('endDate', '>=', getToday(scope.clock))
      .orderBy('startDate')
      .execute(),
  ]);
  const offeredBatchIds = waitlistEntries
    .filter((entry) => entry.offerExpiresAt)
    .map((entry) => entry.batchId);
  const options = batches
    .filter((target) => isValidTarget(scope, request, terms.batch, target))
    .map((target) => ({
      batch: toBatchView(scope, target),
      feeIncrease: calculateFeeIncrease(terms, target),
    }))
    .filter(({ batch }) => batch.seatsLeft > 0 || offeredBatchIds.includes(batch.id));
  return {
    enrolment,
    options,
    transferCharge: terms.transferCharge,
    minChargePercent: terms.chargePercent,
  };
}

export async function transferEnrolment(
  transaction: TransactionScope,
  request: ChangeRequest & TransferInput,
): Promise<void> {
  const student = await lockEnrolmentOwner(transaction, request.enrolmentId);
  const terms = await getChangeTerms(transaction, request, 'canTransfer');
  const { enrolment, batch: source } = terms;
  const target = await moveSeat(transaction, request, terms);

  const transferCharge = request.waiverReason ? 0 : terms.transferCharge;
  const addedFee = transferCharge + calculateFeeIncrease(terms, target);
  assertPriceUnchanged(addedFee, request.expectedAddedFee);
  const transferred = await updateEnrolment(transaction, enrolment.id, {
    batchId: target.id,
    grossFee: enrolment.grossFee + addedFee,
    transferCharges: enrolment.transferCharges + transferCharge,
    minChargePercent: terms.chargePercent,
    waiverReason: request.waiverReason,
  });
  const { balance } = await setPaidAmount(transaction, transferred, transferred.paid);

  await notifyUser(transaction, student.id, {
    topic: 'batch',
    title: 'Your seat has moved',
    body: `You are now in the ${formatBatchName(target)}. Balance: ${formatRupees(balance)}.`,
    link: `/enrolments/${enrolment.id}`,
  });
  await recordAuditEvent(transaction, {
    actorId: request.actor.id,
    subjectUserId: student.id,
    action: 'enrolment.transferred',
    entityId: enrolment.id,
    summary: `Moved a seat from the ${formatBatchName(source)} to the ${formatBatchName(target)}, adding ${formatRupees(addedFee)}${request.waiverReason ? ' (charge waived)' : ''}`,
  });
}

async function moveSeat(
  transaction: TransactionScope,
  request: ChangeRequest & TransferInput,
  { enrolment: { userId }, batch: source }: ChangeTerms,
): Promise<Batch> {
  // In ascending order, so that two opposite transfers do not deadlock.
  for (const batchId of [source.id, request.batchId].sort()) {
    await lockBatch(transaction, batchId);
  }
  const target = await getBatch(transaction, request.batchId);
  if (!isValidTarget(transaction, request, source, target)) {
    throw new BusinessRuleError('invalid_target', 'Choose another open batch of the same course');
  }
  if (await findActiveEnrolment(transaction, userId, target.id)) {
    throw new BusinessRuleError(
      'already_enrolled',
      'A seat in that batch is already booked or held',
    );
  }
  if (
    !(await claimSeat(
      transaction,
      { userId, batchId: target.id },
      'taken',
      OFFICE_BOOKABLE_STATUSES,
    ))
  ) {
    throw new NoSeatsError();
  }
  await releaseSeat(transaction, source.id, 'taken');
  return target;
}
