import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import {
  deleteDocument,
  uploadDocument,
  type ChecklistItem,
  type UploadedDocument,
} from '@/services/api/generated';
import { getDocumentChecklistOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import type { PickedFile } from '@/services/device/filePicker';
import { useScreenQuery } from '../useScreenQuery';
import { useUpload, type Upload } from '../useUpload';

export const MAX_DOCUMENT_MEGABYTES = 10;

interface NewDocument {
  file: PickedFile;
  expiresOn: string | undefined;
}

export function useDocumentChecklist(): UseQueryResult<ChecklistItem[]> {
  return useScreenQuery({ ...getDocumentChecklistOptions(), select: (page) => page.items });
}

export function useUploadDocument(
  type: string,
  onSuccess: () => void,
): Upload<NewDocument, UploadedDocument> {
  return useUpload({
    maxMegabytes: MAX_DOCUMENT_MEGABYTES,
    send: ({ file, expiresOn }: NewDocument, requestOptions) =>
      uploadDocument({ ...requestOptions, body: { type, expiresOn, file: file.formPart } }),
    onSuccess,
  });
}

export function useDeleteDocument(
  documentId: string,
  onSuccess: () => void,
): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => deleteDocument({ path: { documentId } }), onSuccess });
}
