import type { FileCache } from '../device/fileCache';
import { AppError } from '../errors';
import { getApiUrl, getAuthHeaders } from './client';
import { runTransfer, type TransferOptions } from './transfer';

export interface RemoteFile {
  /** The API path, with its query. It also identifies the copy on the phone. */
  path: string;
  /** The name under which the file is shared, with its extension. */
  fileName: string;
  mimeType: string;
  /** Set when `path` changes whenever the content does, so a stored copy is never stale. */
  isImmutable?: boolean;
}

/** Returns the local URI of a fresh copy. */
export function downloadFile(
  fileCache: FileCache,
  file: RemoteFile,
  options: TransferOptions = {},
): Promise<string> {
  return runTransfer(options, (transferOptions) =>
    fileCache
      .download(file, { url: getApiUrl(file.path), headers: getAuthHeaders(), ...transferOptions })
      .catch(() => {
        throw new AppError('download_failed', 'We could not download this file. Try again.');
      }),
  );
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
