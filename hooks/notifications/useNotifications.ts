import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import {
  followCourse,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
  unfollowCourse,
  updateNotificationSettings,
  type InboxNotification,
  type NotificationSettings,
} from '@/services/api/generated';
import {
  getMeQueryKey,
  listNotificationsInfiniteOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { getErrorMessage } from '@/services/errors';
import { showToast } from '@/store/toastStore';
import { usePagedQuery, type PagedQuery } from '../useScreenQuery';

export function useNotifications(): PagedQuery<InboxNotification> {
  return usePagedQuery(listNotificationsInfiniteOptions());
}

export function useMarkRead(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (notificationId: string) => markNotificationRead({ path: { notificationId } }),
  });
}

// A push has a link but no notification id, so unread rows that share a link all stay unread.
async function markReadByLink(link: string): Promise<void> {
  const { data } = await listNotifications();
  const [match, ...otherMatches] = data.items.filter((item) => !item.readAt && item.link === link);
  if (match && otherMatches.length === 0) {
    await markNotificationRead({ path: { notificationId: match.id } });
  }
}

export function useMarkReadByLink(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: markReadByLink });
}

export function useMarkAllRead(): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => markAllNotificationsRead() });
}

export function useUpdateNotificationSettings(): UseMutationResult<
  unknown,
  Error,
  NotificationSettings
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: NotificationSettings) => updateNotificationSettings({ body }),
    onSuccess: ({ data: user }) => queryClient.setQueryData(getMeQueryKey(), user),
  });
}

/** The mutation's variable is whether to follow. */
export function useFollowCourse(courseId: string): UseMutationResult<unknown, Error, boolean> {
  const options = { path: { courseId } };
  return useMutation({
    mutationFn: (shouldFollow: boolean) =>
      shouldFollow ? followCourse(options) : unfollowCourse(options),
    onError: (error) => showToast(getErrorMessage(error)),
  });
}
