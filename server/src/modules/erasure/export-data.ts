import type { DatabaseScope } from '../../database/transaction.ts';
import type { FileResponse } from '../../http/route.ts';
import { listUserCertificates } from '../certificates/certificates.ts';

type ReadSection = (scope: DatabaseScope, userId: string) => Promise<unknown>;

/** Secrets and storage addresses, which are left out wherever they occur. */
const INTERNAL_COLUMNS = new Set([
  'fileKey',
  'contentHash',
  'tokenHash',
  'verificationToken',
  'checkoutUrl',
]);

/** Tables with a `userId` column whose rows are exported as they are. */
const EXPORTED_TABLES = [
  'documents',
  'credentials',
  'coinTransactions',
  'notifications',
  'sessions',
  'batchFaculty',
  'courseFollowers',
  'waitlistEntries',
  'attempts',
  'olympiadEntries',
] as const;

/** The sections that need a query of their own. */
const EXPORTED_SECTIONS: Record<string, ReadSection> = {
  profile: ({ database }, userId) =>
    database.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst(),

  enrolments: ({ database }, userId) =>
    database
      .selectFrom('enrolments')
      .innerJoin('batches', 'batches.id', 'enrolments.batchId')
      .innerJoin('courses', 'courses.id', 'batches.courseId')
      .selectAll('enrolments')
      .select(['courses.name as courseName', 'batches.startDate', 'batches.endDate'])
      .where('enrolments.userId', '=', userId)
      .execute(),

  payments: ({ database }, userId) =>
    database
      .selectFrom('payments')
      .leftJoin('receipts', 'receipts.paymentId', 'payments.id')
      .selectAll('payments')
      .select(['receipts.receiptNo', 'receipts.payerName'])
      .where('payments.userId', '=', userId)
      .execute(),

  refunds: ({ database }, userId) =>
    database
      .selectFrom('refunds')
      .innerJoin('payments', 'payments.id', 'refunds.paymentId')
      .selectAll('refunds')
      .where('payments.userId', '=', userId)
      .execute(),

  certificates: listUserCertificates,

  referralRewards: ({ database }, userId) =>
    database
      .selectFrom('referralRewards')
      .selectAll()
      .where('referredUserId', '=', userId)
      .execute(),

  accountHistory: ({ database }, userId) =>
    database
      .selectFrom('auditEvents')
      .select(['summary', 'createdAt'])
      .where('subjectUserId', '=', userId)
      .orderBy('createdAt')
      .execute(),
};

export async function exportUserData(scope: DatabaseScope, userId: string): Promise<FileResponse> {
  const data: Record<string, unknown> = {
    exportedAt: scope.clock.now(),
    note: 'Amounts are in paise and times are in UTC. Your files open from Profile in the app.',
  };
  for (const [name, readSection] of Object.entries(EXPORTED_SECTIONS)) {
    data[name] = await readSection(scope, userId);
  }
  for (const table of EXPORTED_TABLES) {
    data[table] = await scope.database
      .selectFrom(table)
      .selectAll()
      .where('userId', '=', userId)
      .execute();
  }
  const content = JSON.stringify(
    data,
    (key, value: unknown) => (INTERNAL_COLUMNS.has(key) ? undefined : value),
    2,
  );
  return { contentType: 'application/json', fileName: 'fairlead-data.json', content };
}
