import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';

export interface FileStorage {
  /** Stores all of `content` or nothing, and returns its random key. */
  save(content: Buffer | Readable): Promise<string>;
  openStream(key: string): Promise<Readable>;
  /** Succeeds when `key` is already absent. */
  remove(key: string): Promise<void>;
}

export function createDiskFileStorage(directory: string): FileStorage {
  return {
    async save(content) {
      const key = randomUUID();
      const temporaryPath = path.join(directory, `${key}.partial`);
      await mkdir(directory, { recursive: true, mode: 0o700 });
      try {
        await writeFile(temporaryPath, content, { mode: 0o600, flush: true });
        await rename(temporaryPath, path.join(directory, key));
      } finally {
        await rm(temporaryPath, { force: true });
      }
      return key;
    },

    async openStream(key) {
      const file = await open(path.join(directory, key));
      return file.createReadStream();
    },

    async remove(key) {
      await rm(path.join(directory, key), { force: true });
    },
  };
}
