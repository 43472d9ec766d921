import type {
  BroadcastAudience,
  NotificationTopic,
  PostKind,
  PostSummary,
} from '@/services/api/generated';
import type { StatusLabel } from './theme';

export const POST_KIND_LABELS: Record<PostKind, string> = {
  news: 'News',
  blog: 'Blog',
  offer: 'Offer',
};

export const POST_STATUS_LABELS: Record<PostSummary['status'], StatusLabel> = {
  scheduled: { label: 'Scheduled', tone: 'info' },
  published: { label: 'Published', tone: 'success' },
  ended: { label: 'Offer ended', tone: 'neutral' },
};

export const TOPIC_LABELS: Record<NotificationTopic, string> = {
  batch: 'Batches',
  result: 'Results',
  general: 'General',
  offer: 'Offers',
};

export const AUDIENCE_LABELS: Record<BroadcastAudience, string> = {
  all: 'All users',
  course: 'A course’s followers',
  batch: 'A batch’s students',
};
