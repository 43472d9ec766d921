import type { Context } from '../../context.ts';
import type { SessionUser } from '../auth/sessions.ts';
import { countUnreadNotifications } from '../notifications/inbox.ts';
import { listPosts } from '../posts/post-views.ts';
import { listDocumentActions } from './document-actions.ts';
import { listPaymentActions } from './payment-actions.ts';
import type { ActionItem, Home } from './schemas.ts';
import { listCancelledBatchActions, listOfferActions } from './seat-actions.ts';
import { listTestActions } from './test-actions.ts';
import { listUpcomingBatches } from './upcoming-batches.ts';

const LATEST_POST_COUNT = 2;

// In display order.
const ACTION_SOURCES = [
  listOfferActions,
  listTestActions,
  listCancelledBatchActions,
  listPaymentActions,
  listDocumentActions,
];

async function listActionItems(context: Context, userId: string): Promise<ActionItem[]> {
  const itemLists = await Promise.all(
    ACTION_SOURCES.map((listItems) => listItems(context, userId)),
  );
  return itemLists.flat();
}

export async function getHome(context: Context, viewer: SessionUser | undefined): Promise<Home> {
  const [upcomingBatches, posts, offers, actionItems, unreadCount] = await Promise.all([
    listUpcomingBatches(context, viewer),
    listPosts(context, { status: 'published', kinds: ['news', 'blog'], limit: LATEST_POST_COUNT }),
    listPosts(context, { status: 'published', kinds: ['offer'], limit: 1 }),
    viewer ? listActionItems(context, viewer.id) : [],
    viewer ? countUnreadNotifications(context, viewer.id) : 0,
  ]);
  return {
    upcomingBatches,
    latestPosts: posts.items,
    offers: offers.items,
    actionItems,
    unreadCount,
  };
}
