import { setImmediate as waitForNextIteration } from 'node:timers/promises';
import type { DatabaseScope } from './transaction.ts';

type Read<Result> = (scope: DatabaseScope) => Promise<Result>;

/**
 * Gives the calls of one event-loop iteration one shared result, which they must not mutate. `read`
 * starts after the last of them, so no caller receives data from before its own call.
 */
export function coalesceReads<Result>(read: Read<Result>): Read<Result> {
  const pendingReads = new Map<DatabaseScope, Promise<Result>>();

  async function scheduleRead(scope: DatabaseScope): Promise<Result> {
    await waitForNextIteration();
    pendingReads.delete(scope);
    return read(scope);
  }

  return (scope) => {
    const pendingRead = pendingReads.get(scope) ?? scheduleRead(scope);
    pendingReads.set(scope, pendingRead);
    return pendingRead;
  };
}
