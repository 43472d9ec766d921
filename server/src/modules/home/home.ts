import type { DatabaseScope } from '../../database/transaction.ts';
import type { SessionUser } from '../auth/sessions.ts';
import { countUnreadNotifications } from '../notifications/inbox.ts';
import { listPosts } from '../posts/post-views.ts';
import { listPaymentActions } from './payment-actions.ts';
import type { ActionItem, Home } from './schemas.ts';
import { listUpcomingBatches } from './upcoming-batches.ts';
import { listDocumentActions } from './document-actions.ts';
import { listCancelledBatchActions, listOfferActions } from './seat-actions.ts';
import { listTestActions } from './test-actions.ts';

const LATEST_POST_COUNT = 2;

// In display order.
const ACTION_SOURCES = [
  listOfferActions,
  listTestActions,
  listCancelledBatchActions,
  listPaymentActions,
  listDocumentActions,
];

async function listActionItems(scope: DatabaseScope, userId: string): Promise<ActionItem[]> {
  const itemLists = await Promise.all(ACTION_SOURCES.map((listItems) => listItems(scope, userId)));
  return itemLists.flat();
}

export async function getHome(
  scope: DatabaseScope,
  viewer: SessionUser | undefined,
): Promise<Home> {
  const [upcomingBatches, posts, offers, actionItems, unreadCount] = await Promise.all([
    listUpcomingBatches(scope, viewer),
    listPosts(scope, { status: 'published', kinds: ['news', 'blog'], limit: LATEST_POST_COUNT }),
    listPosts(scope, { status: 'published', kinds: ['offer'], limit: 1 }),
    viewer ? listActionItems(scope, viewer.id) : [],
    viewer ? countUnreadNotifications(scope, viewer.id) : 0,
  ]);
  return {
    upcomingBatches,
    latestPosts: posts.items,
    offers: offers.items,
    actionItems,
    unreadCount,
  };
}
