import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import type { TransactionScope } from '../../database/transaction.ts';
import { NotFoundError } from '../../errors.ts';
import { removeFilesTask } from '../../files/remove-files.ts';
import { formatDateRange, getFinancialYear, getToday } from '../../formats/calendar.ts';
import type { FileResponse } from '../../http/route.ts';
import { enqueueJob } from '../../jobs/task.ts';
import { PDF_MEDIA_TYPE } from '../../pdf/document.ts';
import { renderCredentialPdf } from '../credentials/credential-pdf.ts';
import { getCredential, issueCredential } from '../credentials/credentials.ts';
import type { Certificate } from './certificates.ts';

export interface Attachment {
  certNo: string;
  fileKey: string;
}

/** The columns that say where a certificate's PDF comes from. */
export type PdfColumns = Partial<Pick<Certificate, 'certNo' | 'fileKey' | 'credentialId'>>;

export async function generatePdf(
  transaction: TransactionScope,
  certificate: Certificate,
): Promise<PdfColumns> {
  const { sequenceNumber } = await transaction.database
    .selectNoFrom(sql<number>`nextval('certificate_numbers')`.as('sequenceNumber'))
    .executeTakeFirstOrThrow();
  const financialYear = getFinancialYear(getToday(transaction.clock));
  const credential = await issueCredential(transaction, {
    userId: certificate.userId,
    number: `${certificate.courseCode}/${financialYear}/${String(sequenceNumber).padStart(6, '0')}`,
    heading: 'Certificate of completion',
    holderName: certificate.studentName,
    statement: 'has completed the course',
    title: certificate.courseName,
    period: formatDateRange(certificate.startDate, certificate.endDate),
  });
  return { certNo: credential.number, credentialId: credential.id };
}

export async function removeAttachment(
  transaction: TransactionScope,
  { fileKey }: Certificate,
): Promise<void> {
  if (fileKey) {
    await enqueueJob(transaction, removeFilesTask, { keys: [fileKey] });
  }
}

/** After this, the QR code on a generated copy no longer verifies. */
export async function revokePdf(
  transaction: TransactionScope,
  certificate: Certificate,
): Promise<PdfColumns> {
  await removeAttachment(transaction, certificate);
  if (certificate.credentialId) {
    await transaction.database
      .deleteFrom('credentials')
      .where('id', '=', certificate.credentialId)
      .execute();
  }
  return { certNo: null, fileKey: null, credentialId: null };
}

export async function getCertificatePdf(
  context: Context,
  { certNo, fileKey, credentialId }: Certificate,
  publicUrl: string,
): Promise<FileResponse> {
  if (fileKey) {
    const content = await context.fileStorage.openStream(fileKey);
    return { contentType: PDF_MEDIA_TYPE, fileName: `${certNo}.pdf`, content };
  }
  if (!credentialId) {
    throw new NotFoundError('Certificate');
  }
  return renderCredentialPdf(await getCredential(context, credentialId), publicUrl);
}
