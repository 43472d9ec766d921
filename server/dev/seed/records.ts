import { subDays } from 'date-fns/subDays';
import { Readable } from 'node:stream';
import type { Context } from '../../src/context.ts';
import { runInTransaction } from '../../src/database/transaction.ts';
import { hashStream } from '../../src/hashing.ts';
import { getDocumentLabel } from '../../src/modules/catalogue/document-types.ts';
import { advanceBatchCertificates } from '../../src/modules/certificates/change-status.ts';
import { reviewDocument } from '../../src/modules/documents/review.ts';
import { requestDeletion } from '../../src/modules/erasure/deletion-requests.ts';
import type { User } from '../../src/modules/users/users.ts';
import { getSeedBatch } from './batches.ts';
import { renderSpecimenImage, renderSpecimenPdf } from './specimen-documents.ts';
import type { SeedUsers } from './users.ts';

const CERTIFICATE_CHANGES = [
  { courseCode: 'BST', status: 'in_preparation', daysAgo: 44 },
  { courseCode: 'BST', status: 'issued', daysAgo: 40 },
  { courseCode: 'MFA', status: 'in_preparation', daysAgo: 5 },
] as const;

function backdateContext(context: Context, daysAgo: number): Context {
  const time = subDays(context.clock.now(), daysAgo);
  return { ...context, clock: { now: () => time } };
}

async function seedDocument(context: Context, user: User, type: string): Promise<string> {
  const renderSpecimen = type.endsWith('_certificate') ? renderSpecimenPdf : renderSpecimenImage;
  const { content, mediaType } = await renderSpecimen(getDocumentLabel(type), user);
  const { id } = await context.database
    .insertInto('documents')
    .values({
      userId: user.id,
      type,
      mediaType,
      fileKey: await context.fileStorage.save(content),
      contentHash: await hashStream(Readable.from(content)),
      size: content.length,
      uploadedAt: context.clock.now(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

async function seedDocuments(
  context: Context,
  { student, admin, classmates }: SeedUsers,
): Promise<void> {
  const adminId = admin.id;
  for (const type of ['passport', 'photo', 'indos_certificate', 'medical_certificate']) {
    const documentId = await seedDocument(backdateContext(context, 63), student, type);
    await reviewDocument(
      backdateContext(context, 62),
      { documentId, adminId },
      { status: 'approved' },
    );
  }
  await reviewDocument(
    backdateContext(context, 2),
    { documentId: await seedDocument(backdateContext(context, 3), student, 'cdc'), adminId },
    { status: 'rejected', rejectReason: 'The page with your photo is cut off.' },
  );
  await seedDocument(backdateContext(context, 1), student, 'sid');

  for (const [index, classmate] of classmates.slice(0, 5).entries()) {
    const type = index % 2 === 0 ? 'passport' : 'medical_certificate';
    await seedDocument(backdateContext(context, 4 - index), classmate, type);
  }
}

export async function seedRecords(context: Context, users: SeedUsers): Promise<void> {
  await seedDocuments(context, users);

  for (const { courseCode, status, daysAgo } of CERTIFICATE_CHANGES) {
    const batch = await runInTransaction(context, (transaction) =>
      getSeedBatch(transaction, courseCode, 0),
    );
    await advanceBatchCertificates(backdateContext(context, daysAgo), batch.id, {
      status,
      adminId: users.admin.id,
    });
  }

  // The first of these two has an open booking; the second has nothing to settle.
  for (const [index, classmate] of users.classmates.slice(21, 23).entries()) {
    await requestDeletion(backdateContext(context, 21 - index * 17), classmate.id);
  }
}
