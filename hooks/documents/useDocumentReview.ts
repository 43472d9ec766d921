import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { approveDocument, rejectDocument, type DocumentReview } from '@/services/api/generated';
import {
  getDocumentReviewOptions,
  listPendingDocumentsInfiniteOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { usePagedQuery, useScreenQuery, type PagedQuery } from '../useScreenQuery';

export function usePendingDocuments(): PagedQuery<DocumentReview> {
  return usePagedQuery(listPendingDocumentsInfiniteOptions());
}

export function useDocumentReview(documentId: string): UseQueryResult<DocumentReview> {
  return useScreenQuery(getDocumentReviewOptions({ path: { documentId } }));
}

export function useApproveDocument(documentId: string): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => approveDocument({ path: { documentId } }) });
}

export function useRejectDocument(
  documentId: string,
): UseMutationResult<unknown, Error, { reason: string }> {
  return useMutation({ mutationFn: (body) => rejectDocument({ path: { documentId }, body }) });
}
