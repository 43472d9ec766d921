import type { ChecklistItem, DocumentView } from './schemas.ts';

type TypeStatus = Pick<ChecklistItem, 'status' | 'rejectReason'>;

// A rejection stands until a file is uploaded after it, even if another page was approved.
function findOpenRejection(documents: DocumentView[]): DocumentView | undefined {
  return documents.find(
    ({ status, reviewedAt }, index) =>
      status === 'rejected' &&
      reviewedAt !== null &&
      documents.slice(0, index).every((newerDocument) => newerDocument.uploadedAt < reviewedAt),
  );
}

/** `documents` are one user's files of one type, newest first. */
export function getTypeStatus(documents: DocumentView[]): TypeStatus {
  const rejection = findOpenRejection(documents);
  if (rejection) {
    return { status: 'rejected', rejectReason: rejection.rejectReason };
  }
  const validStatuses = documents.filter(({ isExpired }) => !isExpired).map(({ status }) => status);
  if (validStatuses.includes('pending')) {
    return { status: 'pending', rejectReason: null };
  }
  if (validStatuses.includes('approved')) {
    return { status: 'approved', rejectReason: null };
  }
  return { status: documents.length > 0 ? 'expired' : 'missing', rejectReason: null };
}
