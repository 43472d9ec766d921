import type { Workbook } from '@borgar/xlsx-convert';
import { zipSync } from 'fflate';
import { once } from 'node:events';
import { buffer as readStream } from 'node:stream/consumers';
import { Worker } from 'node:worker_threads';
import { fromBufferPromise } from 'yauzl';
import { PayloadTooLargeError, UnsupportedFileError } from '../errors.ts';
import { replaceScriptRuns } from './script-runs.ts';

const WORKER_URL = new URL('./convert-worker.js', import.meta.url);
const MAX_UNPACKED_BYTES = 10 * 1024 * 1024;
const MAX_HEAP_MEGABYTES = 256;
const TIMEOUT_MS = 10_000;
const WORKER_LIMIT_CODES: unknown[] = ['ABORT_ERR', 'ERR_WORKER_OUT_OF_MEMORY'];

export const TOO_LARGE_MESSAGE =
  'This workbook is too large to read. Copy the rows to import into a new workbook.';

/** Parses an .xlsx file within limits on its unpacked size, memory and time. */
export async function convertWorkbook(bytes: Buffer, timeoutMs = TIMEOUT_MS): Promise<Workbook> {
  try {
    const archive = zipSync(await unpackEntries(bytes), { level: 0 });
    return await runConverter(archive, timeoutMs);
  } catch (error) {
    if (error instanceof PayloadTooLargeError || isWorkerLimitError(error)) {
      throw new PayloadTooLargeError(TOO_LARGE_MESSAGE);
    }
    throw new UnsupportedFileError('This file is not a readable .xlsx workbook. Save it again.');
  }
}

function isWorkerLimitError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && WORKER_LIMIT_CODES.includes(error.code);
}

async function unpackEntries(bytes: Buffer): Promise<Record<string, Buffer>> {
  const archive = await fromBufferPromise(bytes);
  const entries: Record<string, Buffer> = {};
  let unpackedBytes = 0;
  for await (const entry of archive.eachEntry()) {
    unpackedBytes += entry.uncompressedSize;
    if (unpackedBytes > MAX_UNPACKED_BYTES) {
      throw new PayloadTooLargeError(TOO_LARGE_MESSAGE);
    }
    // The stream fails as soon as the entry exceeds its declared size.
    const content = await readStream(await archive.openReadStreamPromise(entry));
    entries[entry.fileName] = entry.fileName.endsWith('.xml')
      ? Buffer.from(replaceScriptRuns(content.toString()))
      : content;
  }
  return entries;
}

// A small file can still be slow: the converter visits every cell in an array formula's range.
async function runConverter(archive: Uint8Array, timeoutMs: number): Promise<Workbook> {
  const worker = new Worker(WORKER_URL, {
    workerData: archive,
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES },
  });
  try {
    const [workbook] = await once(worker, 'message', { signal: AbortSignal.timeout(timeoutMs) });
    return workbook;
  } finally {
    await worker.terminate();
  }
}
