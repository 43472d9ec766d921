import type { Selectable } from 'kysely';
import type { Context } from '../../context.ts';
import type { Documents } from '../../database/generated/tables.ts';
import { runInTransaction, type DatabaseScope } from '../../database/transaction.ts';
import { BusinessRuleError, FieldRuleError, NotFoundError } from '../../errors.ts';
import { removeFilesTask } from '../../files/remove-files.ts';
import { storeUpload } from '../../files/store-upload.ts';
import { getToday } from '../../formats/calendar.ts';
import type { UploadedFile } from '../../http/upload.ts';
import { enqueueJob } from '../../jobs/task.ts';
import { getDocumentLabel } from '../catalogue/document-types.ts';
import { lockActiveUser, lockUser } from '../users/users.ts';
import type { DocumentInput, DocumentView } from './schemas.ts';

const MAX_UNAPPROVED_FILES = 40;

export type Document = Selectable<Documents>;

function isDeletable(document: Document): boolean {
  return document.status !== 'approved';
}

export function toDocumentView(scope: DatabaseScope, document: Document): DocumentView {
  return {
    ...document,
    label: getDocumentLabel(document.type),
    filePath: `/documents/${document.id}/file`,
    isExpired: document.expiresOn !== null && document.expiresOn < getToday(scope.clock),
    canDelete: isDeletable(document),
  };
}

export function getDocument(scope: DatabaseScope, documentId: string): Promise<Document> {
  return scope.database
    .selectFrom('documents')
    .selectAll()
    .where('id', '=', documentId)
    .executeTakeFirstOrThrow(() => new NotFoundError('Document'));
}

export async function uploadDocument(
  context: Context,
  userId: string,
  { file, type, expiresOn }: DocumentInput & { file: UploadedFile },
): Promise<Document> {
  if (expiresOn && expiresOn < getToday(context.clock)) {
    throw new FieldRuleError('document_expired', 'expiresOn', 'This document has already expired');
  }
  return storeUpload(context, { file, accept: 'imageOrPdf' }, async (transaction, storedFile) => {
    await lockActiveUser(transaction, userId);
    await assertBelowFileLimit(transaction, userId);
    const { key: fileKey, mediaType, size } = storedFile;
    return transaction.database
      .insertInto('documents')
      .values({
        userId,
        type,
        expiresOn,
        fileKey,
        mediaType,
        size,
        uploadedAt: context.clock.now(),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
  });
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

export function deleteDocument(
  scope: DatabaseScope,
  userId: string,
  documentId: string,
): Promise<void> {
  return runInTransaction(scope, async (transaction) => {
    await lockUser(transaction, userId);
    const document = await getDocument(transaction, documentId);
    if (document.userId !== userId) {
      throw new NotFoundError('Document');
    }
    if (!isDeletable(document)) {
      throw new BusinessRuleError('document_approved', 'An approved document cannot be deleted');
    }
    await transaction.database.deleteFrom('documents').where('id', '=', documentId).execute();
    await enqueueJob(transaction, removeFilesTask, { keys: [document.fileKey] });
  });
}
