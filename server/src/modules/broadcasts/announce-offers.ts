import { runInTransaction } from '../../database/transaction.ts';
import type { Sweep } from '../../jobs/task.ts';
import { buildPostStatus } from '../posts/post-views.ts';
import { enqueueBroadcast } from './broadcasts.ts';

/** Broadcasts each offer once, when its publish time has come. */
export const announceOffersSweep: Sweep = {
  name: 'announce_offers',
  schedule: 'everyMinute',
  run: (context) =>
    runInTransaction(context, async (transaction) => {
      const offers = await transaction.database
        .updateTable('posts')
        .set({ announcedAt: transaction.clock.now() })
        .where('kind', '=', 'offer')
        .where('announcedAt', 'is', null)
        .where(buildPostStatus(transaction), '=', 'published')
        .returning(['id as linkPostId', 'title', 'summary as body'])
        .execute();
      for (const offer of offers) {
        await enqueueBroadcast(transaction, { ...offer, topic: 'offer', audience: 'all' });
      }
    }),
};
