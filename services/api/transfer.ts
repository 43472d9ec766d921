import { createTimeoutError } from '../errors';

const STALL_TIMEOUT_MS = 60_000;

export interface TransferOptions {
  signal?: AbortSignal;
  /** Receives the completed share, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Runs an upload or download that times out only when it stops making progress. */
export async function runTransfer<Result>(
  options: TransferOptions,
  transfer: (options: Required<TransferOptions>) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  let timer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
  options.signal?.addEventListener('abort', abortTransfer);

  function reportProgress(fraction: number): void {
    clearTimeout(timer);
    timer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
    options.onProgress?.(fraction);
  }

  try {
    return await transfer({ signal: controller.signal, onProgress: reportProgress });
  } catch (error) {
    const hasStalled = controller.signal.aborted && !options.signal?.aborted;
    throw hasStalled ? createTimeoutError() : error;
  } finally {
    clearTimeout(timer);
    options.signal?.removeEventListener('abort', abortTransfer);
  }
}
