import { z } from 'zod';
import type { Task } from '../jobs/task.ts';

/** Enqueued in the transaction that deletes the last reference to each key. */
export const removeFilesTask: Task<{ keys: string[] }> = {
  name: 'remove_files',
  payloadSchema: z.object({ keys: z.array(z.string()) }),
  async run(context, { keys }) {
    await Promise.all(keys.map((key) => context.fileStorage.remove(key)));
  },
};
