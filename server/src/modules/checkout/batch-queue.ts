import pLimit, { type LimitFunction } from 'p-limit';

export const MAX_CONCURRENT_BOOKINGS = 4;

const queuesByBatchId = new Map<string, { limit: LimitFunction; size: number }>();

/**
 * Limits this process's concurrent bookings of one batch. More would only wait for the batch's row,
 * where each commit wakes all of them, and would take every pool connection from other requests.
 * No invariant depends on this.
 */
export async function runInBatchQueue<Result>(
  batchId: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  const queue = queuesByBatchId.get(batchId) ?? { limit: pLimit(MAX_CONCURRENT_BOOKINGS), size: 0 };
  queuesByBatchId.set(batchId, queue);
  queue.size += 1;
  try {
    return await queue.limit(operation);
  } finally {
    queue.size -= 1;
    if (queue.size === 0) {
      queuesByBatchId.delete(batchId);
    }
  }
}
