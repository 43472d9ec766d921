import { sql } from 'kysely';
import { buildAnyOf } from '../../database/any-of.ts';
import type { TransactionScope } from '../../database/transaction.ts';
import { removeFilesTask } from '../../files/remove-files.ts';
import { enqueueJob } from '../../jobs/task.ts';
import { leaveWaitlist } from '../enrolments/waitlist-changes.ts';

interface ErasureSubject {
  userId: string;
  /** The keyed hashes of the user's email address and mobile number. */
  contactHashes: string[];
}

type ErasureStep = (transaction: TransactionScope, subject: ErasureSubject) => Promise<void>;

/** Tables with a `userId` column whose rows are deleted, in this order. */
const OWNED_TABLES = [
  'documents',
  'credentials',
  'notifications',
  'sessions',
  'idempotencyKeys',
  'batchFaculty',
  'courseFollowers',
  'waitlistEntries',
] as const;

/** Run in this order, in one transaction. A table that holds personal data needs a step. */
export const ERASURE_STEPS: ErasureStep[] = [
  removeStoredFiles,
  clearCertificates,
  clearReceiptNames,
  clearPayoutReferences,
  clearOfficeNotes,
  leaveWaitlists,
  deleteOwnedRows,
  deleteContactHashes,
  clearUser,
];

async function removeStoredFiles(
  transaction: TransactionScope,
  { userId }: ErasureSubject,
): Promise<void> {
  const files = await transaction.database
    .selectFrom('certificates')
    .innerJoin('enrolments', 'enrolments.id', 'certificates.enrolmentId')
    .select('fileKey')
    .where('userId', '=', userId)
    .unionAll((eb) =>
      eb.selectFrom('documents').select('documents.fileKey').where('documents.userId', '=', userId),
    )
    .execute();
  await enqueueJob(transaction, removeFilesTask, {
    keys: files.flatMap((file) => file.fileKey ?? []),
  });
}

async function clearCertificates(
  { database }: TransactionScope,
  { userId }: ErasureSubject,
): Promise<void> {
  await database
    .updateTable('certificates')
    .from('enrolments')
    .set({ certNo: null, fileKey: null, nextReminderOn: null })
    .whereRef('enrolments.id', '=', 'certificates.enrolmentId')
    .where('enrolments.userId', '=', userId)
    .execute();
}

async function clearReceiptNames(
  { database }: TransactionScope,
  { userId }: ErasureSubject,
): Promise<void> {
  await database
    .updateTable('receipts')
    .from('payments')
    .set({ payerName: null })
    .whereRef('payments.id', '=', 'receipts.paymentId')
    .where('payments.userId', '=', userId)
    .execute();
}

// Staff type a manual payout's reference, and a UPI address is often a mobile number.
async function clearPayoutReferences(
  { database }: TransactionScope,
  { userId }: ErasureSubject,
): Promise<void> {
  await database
    .updateTable('refunds')
    .from('payments')
    .set({ reference: null })
    .whereRef('payments.id', '=', 'refunds.paymentId')
    .where('payments.userId', '=', userId)
    .where('refunds.method', '<>', 'gateway')
    .execute();
}

async function clearOfficeNotes(
  { database }: TransactionScope,
  { userId }: ErasureSubject,
): Promise<void> {
  await database
    .updateTable('enrolments')
    .set({ concessionReason: null, waiverReason: null })
    .where('userId', '=', userId)
    .execute();
  await database
    .updateTable('payments')
    .set({ reference: null })
    .where('userId', '=', userId)
    .execute();
  await database
    .updateTable('paymentVoids')
    .set({ voidReason: null })
    .where('paymentId', 'in', (eb) =>
      eb.selectFrom('payments').select('id').where('userId', '=', userId),
    )
    .execute();
}

// Deleting an entry outright would strand the seat that it was offered.
async function leaveWaitlists(
  transaction: TransactionScope,
  { userId }: ErasureSubject,
): Promise<void> {
  const entries = await transaction.database
    .selectFrom('waitlistEntries')
    .select(['userId', 'batchId'])
    .where('userId', '=', userId)
    .orderBy('batchId')
    .execute();
  for (const entry of entries) {
    await leaveWaitlist(transaction, entry);
  }
}

async function deleteOwnedRows(
  { database }: TransactionScope,
  { userId }: ErasureSubject,
): Promise<void> {
  for (const table of OWNED_TABLES) {
    await database.deleteFrom(table).where('userId', '=', userId).execute();
  }
}

async function deleteContactHashes(
  { database }: TransactionScope,
  { contactHashes }: ErasureSubject,
): Promise<void> {
  const anyHash = buildAnyOf(contactHashes);
  await database.deleteFrom('oneTimeCodes').where('contactHash', '=', anyHash).execute();
  // A rate-limit key is `<limit name>:<hash>`.
  await database
    .deleteFrom('rateLimits')
    .where(sql`split_part(key, ':', 2)`, '=', anyHash)
    .execute();
}

async function clearUser(
  { database, clock }: TransactionScope,
  { userId }: ErasureSubject,
): Promise<void> {
  await database
    .updateTable('users')
    .set({
      role: 'student',
      fullName: 'Deleted account',
      mobile: null,
      mobileStatus: 'unverified',
      email: null,
      emailStatus: 'unverified',
      dob: null,
      indosNo: null,
      cdcNo: null,
      memberUntil: null,
      notifyTopics: [],
      acceptsOffers: false,
      erasedAt: clock.now(),
    })
    .where('id', '=', userId)
    .execute();
}
