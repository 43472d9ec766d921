import type { DatabaseScope } from '../../database/transaction.ts';
import { formatBatchName, selectBatches } from '../catalogue/batches.ts';
import { listUserCertificates } from '../certificates/certificates.ts';
import { getDocumentChecklist } from '../documents/checklist.ts';
import { listEnrolments } from '../enrolments/enrolment-views.ts';
import { expireHolds } from '../enrolments/release-holds.ts';
import { listReceipts } from '../payments/payment-views.ts';
import { isMember } from '../users/member-discount.ts';
import { getUser, type User } from '../users/users.ts';
import type { StudentRecord, StudentView } from './schemas.ts';

// More than a whole career's courses.
const ALL_RECORDS = { limit: 1000 };

export function toStudentView(scope: DatabaseScope, user: User): StudentView {
  return { ...user, isMember: isMember(scope, user), isErased: user.erasedAt !== null };
}

export async function getStudentRecord(
  scope: DatabaseScope,
  userId: string,
): Promise<StudentRecord> {
  await expireHolds(scope, { userId });
  const [user, enrolments, payments, documentChecklist, certificates, officeNotes] =
    await Promise.all([
      getUser(scope, userId),
      listEnrolments(scope, userId, ALL_RECORDS),
      listReceipts(scope, userId, ALL_RECORDS),
      getDocumentChecklist(scope, userId),
      listUserCertificates(scope, userId),
      listOfficeNotes(scope, userId),
    ]);
  return {
    student: toStudentView(scope, user),
    enrolments: enrolments.items,
    payments: payments.items,
    documentChecklist,
    certificates,
    officeNotes,
  };
}

async function listOfficeNotes(scope: DatabaseScope, userId: string): Promise<string[]> {
  const bookings = await selectBatches(scope)
    .innerJoin('enrolments', 'enrolments.batchId', 'batches.id')
    .select(['concessionReason', 'waiverReason'])
    .where('userId', '=', userId)
    .execute();
  const voids = await scope.database
    .selectFrom('paymentVoids')
    .innerJoin('payments', 'payments.id', 'paymentVoids.paymentId')
    .innerJoin('receipts', 'receipts.paymentId', 'payments.id')
    .select(['receiptNo', 'voidReason'])
    .where('userId', '=', userId)
    .execute();

  const notes = [
    ...bookings.map((booking) => [
      `Concession on the ${formatBatchName(booking)}`,
      booking.concessionReason,
    ]),
    ...bookings.map((booking) => [
      `Charge waived on the ${formatBatchName(booking)}`,
      booking.waiverReason,
    ]),
    ...voids.map((voided) => [`${voided.receiptNo} voided`, voided.voidReason]),
  ];
  return notes.filter(([, reason]) => reason).map((note) => note.join(': '));
}
