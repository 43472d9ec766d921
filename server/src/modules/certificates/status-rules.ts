import type { CertificateStatus } from '../../database/generated/tables.ts';
import { BusinessRuleError } from '../../errors.ts';
import { formatDate, toDate } from '../../formats/calendar.ts';
import type { Certificate } from './certificates.ts';
import { calculateExpiryDate, findNextReminderDate } from './expiry.ts';
import { certificateStatusSchema } from './schemas.ts';

type DateColumns = Pick<
  Certificate,
  'preparedAt' | 'issuedAt' | 'collectedAt' | 'expiresOn' | 'nextReminderOn'
>;

export function hasReachedStatus(status: CertificateStatus, threshold: CertificateStatus): boolean {
  const statuses = certificateStatusSchema.options;
  return statuses.indexOf(status) >= statuses.indexOf(threshold);
}

export function formatStatus(status: CertificateStatus): string {
  return status.replace('_', ' ');
}

export function assertStatusAllowed(certificate: Certificate, status: CertificateStatus): void {
  if (!hasReachedStatus(status, 'issued')) {
    return;
  }
  if (certificate.balance > 0) {
    throw new BusinessRuleError('balance_outstanding', 'Fee balance outstanding');
  }
  if (!certificate.hasCourseEnded) {
    throw new BusinessRuleError(
      'course_not_ended',
      `The course does not end until ${formatDate(certificate.endDate)}`,
    );
  }
  if (status === 'collected' && !certificate.issuedAt) {
    throw new BusinessRuleError('certificate_not_issued', 'The certificate is not issued yet');
  }
}

/** A step keeps the date on which it was first reached, until the status moves back past it. */
export function calculateDateColumns(
  certificate: Certificate,
  status: CertificateStatus,
  now: Date,
): DateColumns {
  const stepDates = {
    preparedAt: hasReachedStatus(status, 'in_preparation') ? (certificate.preparedAt ?? now) : null,
    issuedAt: hasReachedStatus(status, 'issued') ? (certificate.issuedAt ?? now) : null,
    collectedAt: status === 'collected' ? (certificate.collectedAt ?? now) : null,
  };
  if (!stepDates.issuedAt) {
    return { ...stepDates, expiresOn: null, nextReminderOn: null };
  }
  if (certificate.issuedAt) {
    const { expiresOn, nextReminderOn } = certificate;
    return { ...stepDates, expiresOn, nextReminderOn };
  }
  const expiresOn = calculateExpiryDate(certificate.endDate, certificate.validityYears);
  const nextReminderOn = expiresOn && findNextReminderDate(expiresOn, toDate(now));
  return { ...stepDates, expiresOn, nextReminderOn };
}
