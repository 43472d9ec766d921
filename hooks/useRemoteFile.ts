import {
  onlineManager,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { downloadFile, loadFile, type RemoteFile } from '@/services/api/download';
import { getErrorMessage } from '@/services/errors';
import { showToast } from '@/store/toastStore';
import { useDevice } from './useDevice';

/** Loads a file for viewing. `query.data` is its local URI, available offline once opened. */
export function useRemoteFile(file: RemoteFile): {
  query: UseQueryResult<string>;
  progress: number;
} {
  const { fileCache } = useDevice();
  const [progress, setProgress] = useState(0);
  const query = useQuery({
    queryKey: ['file', file.path],
    queryFn: ({ signal }) =>
      loadFile(fileCache, file, {
        signal,
        onProgress: setProgress,
        isOnline: onlineManager.isOnline(),
      }),
    networkMode: 'always',
    // Loaded once for each opening: a second download would replace the file under its viewer.
    staleTime: 'static',
    gcTime: 0,
  });
  return { query, progress };
}

/** Downloads a fresh copy of a file, such as an export, and opens the share sheet. */
export function useShareRemoteFile(): UseMutationResult<void, Error, RemoteFile> {
  const { fileCache, sharing } = useDevice();
  return useMutation({
    mutationFn: async (file: RemoteFile) =>
      sharing.shareFile(await downloadFile(fileCache, file), file.mimeType),
    onError: (error) => showToast(getErrorMessage(error)),
    meta: { skipInvalidation: true },
  });
}
