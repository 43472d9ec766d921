import type { DatabaseScope } from '../../database/transaction.ts';
import { BusinessRuleError } from '../../errors.ts';

/** An issued certificate fixes its enrolment's batch and payments. */
export async function assertCertificateNotIssued(
  scope: DatabaseScope,
  enrolmentId: string,
): Promise<void> {
  const certificate = await scope.database
    .selectFrom('certificates')
    .select('issuedAt')
    .where('enrolmentId', '=', enrolmentId)
    .executeTakeFirst();
  if (certificate?.issuedAt) {
    throw new BusinessRuleError(
      'certificate_issued',
      'This cannot be done, because the certificate has been issued',
    );
  }
}
