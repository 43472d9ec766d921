import { setImmediate as waitForNextIteration } from 'node:timers/promises';
import { describe, expect, it, vi } from 'vitest';
import { coalesceReads } from '../../src/database/coalesce-reads.ts';
import { runInBatchQueue } from '../../src/modules/checkout/batch-queue.ts';

function waitForever() {
  return new Promise(() => undefined);
}

describe('coalesceReads', () => {
  const scope = {};

  it('reads once for simultaneous calls', async () => {
    const read = coalesceReads(vi.fn().mockResolvedValueOnce('first').mockResolvedValue('second'));

    expect(await Promise.all([read(scope), read(scope)])).toEqual(['first', 'first']);
  });

  it('never shares a read that started before the call', async () => {
    const read = coalesceReads(
      vi.fn().mockImplementationOnce(waitForever).mockResolvedValue('new'),
    );
    read(scope);
    await waitForNextIteration();

    expect(await read(scope)).toBe('new');
  });
});

describe('runInBatchQueue', () => {
  function queueTenBookings(batchId, book) {
    return Array.from({ length: 10 }, () => runInBatchQueue(batchId, book));
  }

  it('starts four bookings of one batch at a time', async () => {
    const book = vi.fn(waitForever);

    queueTenBookings('contended', book);
    await waitForNextIteration();

    expect(book).toHaveBeenCalledTimes(4);
  });

  it('does not delay a booking of another batch', async () => {
    queueTenBookings('blocked', waitForever);

    expect(await runInBatchQueue('other', async () => 'held')).toBe('held');
  });

  it('continues after bookings fail', async () => {
    await Promise.allSettled(queueTenBookings('full', () => Promise.reject(new Error('No seats'))));

    expect(await runInBatchQueue('full', async () => 'held')).toBe('held');
  });
});
