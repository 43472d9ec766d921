import type { TransactionScope } from '../../database/transaction.ts';
import { BusinessRuleError, NoSeatsError } from '../../errors.ts';
import { formatRupees } from '../../formats/money.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import { formatBatchName, getBatch } from '../catalogue/batches.ts';
import { setPaidAmount } from '../enrolments/apply-payment.ts';
import { createEnrolment } from '../enrolments/create-enrolment.ts';
import { claimSeat, OFFICE_BOOKABLE_STATUSES } from '../enrolments/seats.ts';
import { notifyUser } from '../notifications/create-notification.ts';
import { lockUserAndReferrer } from '../users/users.ts';
import { recordOfficePayment } from './record-payment.ts';
import type { OfficeBookingInput } from './schemas.ts';

export async function bookAtOffice(
  transaction: TransactionScope,
  actorId: string,
  { userId, batchId, payment, ...terms }: OfficeBookingInput & { id: string },
): Promise<void> {
  const student = await lockUserAndReferrer(transaction, userId);
  const batch = await getBatch(transaction, batchId);
  if (!OFFICE_BOOKABLE_STATUSES.includes(batch.status)) {
    throw new BusinessRuleError('batch_ended', `This batch is ${batch.status}`);
  }

  const enrolment = await createEnrolment(transaction, { ...terms, student, batch });
  if (!(await claimSeat(transaction, enrolment, 'taken', OFFICE_BOOKABLE_STATUSES))) {
    throw new NoSeatsError();
  }
  await setPaidAmount(transaction, enrolment, 0);

  const concessionText =
    terms.concession > 0 ? `, after a concession of ${formatRupees(terms.concession)}` : '';
  await recordAuditEvent(transaction, {
    actorId,
    subjectUserId: userId,
    action: 'enrolment.booked_at_office',
    entityId: enrolment.id,
    summary: `Booked a seat in the ${formatBatchName(batch)} at ${formatRupees(enrolment.netFee)}${concessionText}`,
  });
  await notifyUser(transaction, userId, {
    topic: 'batch',
    title: 'Your seat is confirmed',
    body: `The office has booked you into the ${formatBatchName(batch)}.`,
    link: `/enrolments/${enrolment.id}`,
  });
  if (payment) {
    await recordOfficePayment(transaction, actorId, {
      userId,
      purchase: { kind: 'enrolment', id: enrolment.id },
      payment,
    });
  }
}
