import type { FileCache } from '../device/fileCache';
import { AppError } from '../errors';
import { getApiUrl, getAuthHeaders } from './client';
import { runTransfer, type TransferOptions } from './transfer';

// Every temporary file uses this one cache entry, which start-up also removes in case of a crash.
const TEMPORARY_PATH = '/temporary-document';

export interface RemoteFile {
  /** The API path, with its query. It also identifies the copy on the phone. */
  path: string;
  /** The name under which the file is shared, with its extension. */
  fileName: string;
  mimeType: string;
  /** Set when `path` changes whenever the content does, so a stored copy is never stale. */
  isImmutable?: boolean;
  /** Set for a file that must not stay on the phone. The next such file replaces it. */
  isTemporary?: boolean;
}

export function removeTemporaryFile(fileCache: FileCache): Promise<void> {
  return fileCache.remove(TEMPORARY_PATH);
}

/** Returns the local URI of a fresh copy. */
export async function downloadFile(
  fileCache: FileCache,
  file: RemoteFile,
  options: TransferOptions = {},
): Promise<string> {
  const entry = file.isTemporary ? { ...file, path: TEMPORARY_PATH } : file;
  const uri = await runTransfer(options, (transferOptions) =>
    fileCache
      .download(entry, { url: getApiUrl(file.path), headers: getAuthHeaders(), ...transferOptions })
      .catch(() => {
        throw new AppError('download_failed', 'We could not download this file. Try again.');
      }),
  );
  // The viewer may have closed too late to stop the download.
  if (file.isTemporary && options.signal?.aborted) {
    await removeTemporaryFile(fileCache);
  }
  return uri;
}

/** Returns a local URI: a fresh copy if one is needed and can be had, or else the stored one. */
export async function loadFile(
  fileCache: FileCache,
  file: RemoteFile,
  { isOnline, ...options }: TransferOptions & { isOnline: boolean },
): Promise<string> {
  const storedUri = await fileCache.find(file);
  if (storedUri && (file.isImmutable || !isOnline)) {
    return storedUri;
  }
  const download = downloadFile(fileCache, file, options);
  return storedUri ? download.catch(() => storedUri) : download;
}
