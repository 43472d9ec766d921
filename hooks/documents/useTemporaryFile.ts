import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { downloadFile, type RemoteFile } from '@/services/api/download';
import type { FileCache } from '@/services/device/fileCache';
import { useDevice } from '../useDevice';

// Every document uses this one cache entry, which start-up also removes in case of a crash.
export const TEMPORARY_PATH = '/temporary-document';

async function downloadTemporaryFile(
  fileCache: FileCache,
  file: RemoteFile,
  signal: AbortSignal,
): Promise<string> {
  const temporaryCache: FileCache = {
    ...fileCache,
    download: (entry, request) => fileCache.download({ ...entry, path: TEMPORARY_PATH }, request),
  };
  const uri = await downloadFile(temporaryCache, file, { signal });
  // The viewer may have closed too late to stop the download.
  if (signal.aborted) {
    await fileCache.remove(TEMPORARY_PATH);
  }
  return uri;
}

/** Yields the local URI of a file that stays on the phone only while the caller is mounted. */
export function useTemporaryFile(file: RemoteFile): UseQueryResult<string> {
  const { fileCache } = useDevice();
  useEffect(() => () => void fileCache.remove(TEMPORARY_PATH), [fileCache]);
  return useQuery({
    queryKey: ['temporary-file', file.path],
    queryFn: ({ signal }) => downloadTemporaryFile(fileCache, file, signal),
    staleTime: 'static',
    gcTime: 0,
  });
}
