import {
  onlineManager,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import {
  downloadFile,
  loadFile,
  removeTemporaryFile,
  type RemoteFile,
} from '@/services/api/download';
import { getErrorMessage } from '@/services/errors';
import { showToast } from '@/store/toastStore';
import { useDevice } from './useDevice';

/**
 * Loads a file for viewing, and `query.data` is its local URI. A temporary file is removed when the
 * caller unmounts. Any other is available offline once opened.
 */
export function useRemoteFile(file: RemoteFile): {
  query: UseQueryResult<string>;
  progress: number;
} {
  const { fileCache } = useDevice();
  const [progress, setProgress] = useState(0);
  useEffect(
    () => (file.isTemporary ? () => void removeTemporaryFile(fileCache) : undefined),
    [file.isTemporary, fileCache],
  );
  const query = useQuery({
    queryKey: ['file', file.path],
    queryFn: ({ signal }) =>
      loadFile(fileCache, file, {
        signal,
        onProgress: setProgress,
        isOnline: onlineManager.isOnline(),
      }),
    networkMode: file.isTemporary ? 'online' : 'always',
    // Loaded once for each opening: a second download would replace the file under its viewer.
    staleTime: 'static',
    gcTime: 0,
  });
  return { query, progress };
}

/**
 * Downloads an export and opens the share sheet. The receiving app may read the file after the sheet
 * has closed, so it stays until the next temporary file or the next start.
 */
export function useShareRemoteFile(): UseMutationResult<void, Error, RemoteFile> {
  const { fileCache, sharing } = useDevice();
  return useMutation({
    async mutationFn(file: RemoteFile) {
      const uri = await downloadFile(fileCache, { ...file, isTemporary: true });
      await sharing.shareFile(uri, file.mimeType);
    },
    onError: (error) => showToast(getErrorMessage(error)),
    meta: { skipInvalidation: true },
  });
}
