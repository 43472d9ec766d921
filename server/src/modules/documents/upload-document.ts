import { createReadStream } from 'node:fs';
import type { Context } from '../../context.ts';
import { type DatabaseScope, type TransactionScope } from '../../database/transaction.ts';
import { BusinessRuleError, FieldRuleError } from '../../errors.ts';
import { removeFilesTask } from '../../files/remove-files.ts';
import { storeUpload } from '../../files/store-upload.ts';
import { getToday } from '../../formats/calendar.ts';
import { hashStream } from '../../hashing.ts';
import type { UploadedFile } from '../../http/upload.ts';
import { enqueueJob } from '../../jobs/task.ts';
import { lockActiveUser } from '../users/users.ts';
import type { Document } from './documents.ts';
import type { DocumentInput } from './schemas.ts';

const MAX_UNAPPROVED_FILES = 40;

/** Sending a pending file again, as a retry after a lost response does, adds no second document. */
export async function uploadDocument(
  context: Context,
  userId: string,
  { file, type, expiresOn }: DocumentInput & { file: UploadedFile },
): Promise<Document> {
  if (expiresOn && expiresOn < getToday(context.clock)) {
    throw new FieldRuleError('document_expired', 'expiresOn', 'This document has already expired');
  }
  const identity = { userId, type, contentHash: await hashStream(createReadStream(file.path)) };
  return storeUpload(context, { file, accept: 'imageOrPdf' }, async (transaction, storedFile) => {
    const { key: fileKey, mediaType, size } = storedFile;
    await lockActiveUser(transaction, userId);
    const duplicate = await updatePendingDuplicate(transaction, identity, expiresOn ?? null);
    if (duplicate) {
      await enqueueJob(transaction, removeFilesTask, { keys: [fileKey] });
      return duplicate;
    }
    await assertBelowFileLimit(transaction, userId);
    return transaction.database
      .insertInto('documents')
      .values({ ...identity, expiresOn, fileKey, mediaType, size, uploadedAt: context.clock.now() })
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

function updatePendingDuplicate(
  transaction: TransactionScope,
  identity: Pick<Document, 'userId' | 'type' | 'contentHash'>,
  expiresOn: string | null,
): Promise<Document | undefined> {
  return transaction.database
    .updateTable('documents')
    .set({ expiresOn })
    .where((eb) => eb.and({ ...identity, status: 'pending' }))
    .returningAll()
    .executeTakeFirst();
}

async function assertBelowFileLimit(scope: DatabaseScope, userId: string): Promise<void> {
  const { fileCount } = await scope.database
    .selectFrom('documents')
    .select((eb) => eb.fn.countAll<number>().as('fileCount'))
    .where('userId', '=', userId)
    .where('status', '<>', 'approved')
    .executeTakeFirstOrThrow();
  if (fileCount >= MAX_UNAPPROVED_FILES) {
    throw new BusinessRuleError(
      'too_many_documents',
      `You have ${MAX_UNAPPROVED_FILES} pending or rejected files. Delete one to upload another.`,
    );
  }
}
