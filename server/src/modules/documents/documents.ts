import type { Selectable } from 'kysely';
import type { Documents } from '../../database/generated/tables.ts';
import { runInTransaction, type DatabaseScope } from '../../database/transaction.ts';
import { BusinessRuleError, NotFoundError } from '../../errors.ts';
import { removeFilesTask } from '../../files/remove-files.ts';
import { getToday } from '../../formats/calendar.ts';
import { enqueueJob } from '../../jobs/task.ts';
import { getDocumentLabel } from '../catalogue/document-types.ts';
import { lockUser } from '../users/users.ts';
import type { DocumentView } from './schemas.ts';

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
