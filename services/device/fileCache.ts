import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { deleteIfExists } from './deleteIfExists';

interface CacheEntry {
  path: string;
  fileName: string;
}

interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** Downloaded files, keyed by API path. `find` and `download` return local URIs. */
export interface FileCache {
  find(entry: CacheEntry): Promise<string | undefined>;
  download(entry: CacheEntry, request: DownloadRequest): Promise<string>;
  remove(path: string): Promise<void>;
  clear(): Promise<void>;
}

// Not Paths.cache, which the system may empty while the user is at sea.
function getRootDirectory(): Directory {
  return new Directory(Paths.document, 'downloads');
}

// A directory for each entry lets its file keep a readable name in the share sheet.
async function getEntryDirectory(path: string): Promise<Directory> {
  return new Directory(
    getRootDirectory(),
    await digestStringAsync(CryptoDigestAlgorithm.SHA256, path),
  );
}

export const fileCache: FileCache = {
  async find({ path }) {
    const directory = await getEntryDirectory(path);
    return directory.exists ? directory.list()[0]?.uri : undefined;
  },

  async download({ path, fileName }, { url, headers, signal, onProgress }) {
    // Android leaves a partial file after a failure, so only a complete one is moved into place.
    const temporaryFile = new File(Paths.cache, randomUUID());
    try {
      await File.downloadFileAsync(url, temporaryFile, {
        headers,
        signal,
        onProgress: ({ bytesWritten, totalBytes }) =>
          onProgress(totalBytes > 0 ? bytesWritten / totalBytes : 0),
      });
    } catch (error) {
      deleteIfExists(temporaryFile);
      throw error;
    }

    const directory = await getEntryDirectory(path);
    deleteIfExists(directory);
    directory.create({ intermediates: true });
    const file = new File(directory, fileName.replace(/[^\w.-]+/g, '-').slice(-120));
    temporaryFile.moveSync(file);
    return file.uri;
  },

  async remove(path) {
    deleteIfExists(await getEntryDirectory(path));
  },

  async clear() {
    deleteIfExists(getRootDirectory());
  },
};
