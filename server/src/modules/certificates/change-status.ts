import type { Context } from '../../context.ts';
import type { CertificateStatus } from '../../database/generated/tables.ts';
import {
  runInTransaction,
  type DatabaseScope,
  type TransactionScope,
} from '../../database/transaction.ts';
import { BusinessRuleError, DomainError } from '../../errors.ts';
import { storeUpload } from '../../files/store-upload.ts';
import type { UploadedFile } from '../../http/upload.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import { formatBatchName, getBatch } from '../catalogue/batches.ts';
import { getEnrolment } from '../enrolments/enrolments.ts';
import { notifyUser } from '../notifications/create-notification.ts';
import { lockUser } from '../users/users.ts';
import {
  generatePdf,
  removeAttachment,
  revokePdf,
  type Attachment,
  type PdfColumns,
} from './certificate-pdf.ts';
import { getCertificate, selectCertificates, type Certificate } from './certificates.ts';
import type { BatchChange } from './schemas.ts';
import {
  assertStatusAllowed,
  calculateDateColumns,
  formatStatus,
  hasReachedStatus,
} from './status-rules.ts';

interface StatusChange {
  adminId: string;
  status: CertificateStatus;
  attachment?: Attachment;
}

async function lockCertificate(
  transaction: TransactionScope,
  enrolmentId: string,
): Promise<Certificate> {
  const { userId } = await getEnrolment(transaction, enrolmentId);
  await lockUser(transaction, userId);
  return getCertificate(transaction, enrolmentId);
}

async function updatePdf(
  transaction: TransactionScope,
  certificate: Certificate,
  { status, attachment }: StatusChange,
): Promise<PdfColumns> {
  if (!hasReachedStatus(status, 'issued')) {
    return revokePdf(transaction, certificate);
  }
  if (attachment) {
    await removeAttachment(transaction, certificate);
    return attachment;
  }
  return certificate.issuedAt ? {} : generatePdf(transaction, certificate);
}

/** The only writer of a certificate's status. Needs the student's lock. */
async function applyStatusChange(
  transaction: TransactionScope,
  certificate: Certificate,
  change: StatusChange,
): Promise<void> {
  const { enrolmentId, userId } = certificate;
  const { status, attachment } = change;
  assertStatusAllowed(certificate, status);

  const now = transaction.clock.now();
  const columns = {
    status,
    updatedAt: now,
    ...calculateDateColumns(certificate, status, now),
    ...(await updatePdf(transaction, certificate, change)),
  };
  await transaction.database
    .insertInto('certificates')
    .values({ enrolmentId, ...columns })
    .onConflict((conflict) => conflict.column('enrolmentId').doUpdateSet(columns))
    .execute();

  await notifyStudent(transaction, certificate, change);
  await recordAuditEvent(transaction, {
    actorId: change.adminId,
    subjectUserId: userId,
    entityId: enrolmentId,
    action: attachment ? 'certificate.attached' : 'certificate.status_changed',
    summary: attachment
      ? `Attached a certificate for the ${formatBatchName(certificate)}`
      : `Marked a certificate for the ${formatBatchName(certificate)} as ${formatStatus(status)}`,
  });
}

async function notifyStudent(
  transaction: TransactionScope,
  certificate: Certificate,
  { status, attachment }: StatusChange,
): Promise<void> {
  const wasIssued = certificate.issuedAt !== null;
  const isIssued = hasReachedStatus(status, 'issued');
  if (wasIssued === isIssued && !attachment) {
    return;
  }
  await notifyUser(transaction, certificate.userId, {
    topic: 'result',
    title: `Your ${certificate.courseCode} certificate ${isIssued ? 'is ready' : 'was withdrawn'}`,
    body: isIssued
      ? 'Open it once, and it stays on your phone for when you are at sea.'
      : 'Contact the office if you did not expect this.',
    link: '/profile?section=certificates',
  });
}

export function changeCertificateStatus(
  scope: DatabaseScope,
  enrolmentId: string,
  change: StatusChange,
): Promise<void> {
  return runInTransaction(scope, async (transaction) => {
    const certificate = await lockCertificate(transaction, enrolmentId);
    if (certificate.status !== change.status) {
      await applyStatusChange(transaction, certificate, change);
    }
  });
}

/** Issues the certificate with the regulator's PDF, or replaces the PDF of an issued one. */
export function attachCertificate(
  context: Context,
  enrolmentId: string,
  { adminId, certNo, file }: { adminId: string; certNo: string; file: UploadedFile },
): Promise<void> {
  return storeUpload(context, { file, accept: 'pdf' }, async (transaction, { key }) => {
    const certificate = await lockCertificate(transaction, enrolmentId);
    await applyStatusChange(transaction, certificate, {
      adminId,
      status: certificate.status === 'collected' ? 'collected' : 'issued',
      attachment: { certNo, fileKey: key },
    });
  });
}

/** Moves certificates forward only, so that one tap cannot withdraw those of a whole batch. */
export async function advanceBatchCertificates(
  scope: DatabaseScope,
  batchId: string,
  change: StatusChange,
): Promise<BatchChange> {
  const batch = await getBatch(scope, batchId);
  const certificates = await selectCertificates(scope)
    .where('batchId', '=', batch.id)
    .orderBy('studentName')
    .execute();

  const skipped: BatchChange['skipped'] = [];
  for (const { enrolmentId, studentName } of certificates) {
    try {
      await runInTransaction(scope, async (transaction) => {
        const certificate = await lockCertificate(transaction, enrolmentId);
        assertCanAdvance(certificate, batchId, change.status);
        await applyStatusChange(transaction, certificate, change);
      });
    } catch (error) {
      if (!(error instanceof DomainError)) {
        throw error;
      }
      skipped.push({ enrolmentId, studentName, reason: error.message });
    }
  }
  return { changedCount: certificates.length - skipped.length, skipped };
}

function assertCanAdvance(
  certificate: Certificate,
  batchId: string,
  status: CertificateStatus,
): void {
  if (certificate.batchId !== batchId) {
    throw new BusinessRuleError('enrolment_transferred', 'Moved to another batch');
  }
  if (hasReachedStatus(certificate.status, status)) {
    throw new BusinessRuleError('status_reached', `Already ${formatStatus(certificate.status)}`);
  }
}
