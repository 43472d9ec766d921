import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { QueryList } from '@/components/query/QueryList';
import { IconButton } from '@/components/ui/IconButton';
import { MessageRow } from '@/components/ui/MessageRow';
import { ErrorNotice } from '@/components/ui/Notice';
import { TOPIC_LABELS } from '@/constants/newsLabels';
import {
  useMarkAllRead,
  useMarkRead,
  useNotifications,
} from '@/hooks/notifications/useNotifications';
import type { InboxNotification } from '@/services/api/generated';
import { formatInstant } from '@/utils/dates';
import { isInAppRoute } from '@/utils/routes';
import { PushPermissionNotice } from './PushPermissionNotice';
import { TOPIC_ICONS } from './topicIcons';

export function Inbox(): ReactNode {
  const query = useNotifications();
  const markRead = useMarkRead();
  const markAllRead = useMarkAllRead();
  const hasUnread = query.data?.some((notification) => !notification.readAt);

  function openNotification({ id, link, readAt }: InboxNotification): void {
    if (!readAt) {
      markRead.mutate(id);
    }
    if (isInAppRoute(link) && link !== '/notifications') {
      router.push(link);
    }
  }

  return (
    <FlowScreen
      overline="Inbox"
      title="Notifications"
      action={
        hasUnread && (
          <IconButton
            icon={CheckCheck}
            label="Mark all read"
            onPress={() => markAllRead.mutate()}
          />
        )
      }
    >
      <ErrorNotice error={markAllRead.error} />
      <QueryList
        query={query}
        header={<PushPermissionNotice />}
        getKey={(notification) => `${notification.id}:${notification.readAt}`}
        getSectionTitle={(notification) => (notification.readAt ? 'Read' : 'Unread')}
        renderItem={(notification) => (
          <MessageRow
            timestamp={formatInstant(notification.sentAt)}
            title={notification.title}
            body={notification.body}
            icon={TOPIC_ICONS[notification.topic]}
            label={TOPIC_LABELS[notification.topic]}
            readState={notification.readAt ? 'read' : 'unread'}
            onPress={() => openNotification(notification)}
          />
        )}
        empty={{
          icon: Bell,
          title: 'No notifications yet',
          description: 'Follow a course to hear about its new batches.',
          action: { label: 'Browse courses', onPress: () => router.dismissTo('/courses') },
        }}
      />
    </FlowScreen>
  );
}
