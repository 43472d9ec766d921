import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { TOPIC_ICONS } from '@/components/notifications/topicIcons';
import { QueryList } from '@/components/query/QueryList';
import { MessageRow } from '@/components/ui/MessageRow';
import { AUDIENCE_LABELS } from '@/constants/newsLabels';
import { useBroadcasts } from '@/hooks/notifications/useBroadcasts';
import { formatInstant } from '@/utils/dates';
import { formatNumber } from '@/utils/money';

export function BroadcastList(): ReactNode {
  return (
    <QueryList
      query={useBroadcasts()}
      getKey={(broadcast) => broadcast.id}
      renderItem={(broadcast) => (
        <MessageRow
          timestamp={formatInstant(broadcast.createdAt)}
          title={broadcast.title}
          body={broadcast.body}
          icon={TOPIC_ICONS[broadcast.topic]}
          label={AUDIENCE_LABELS[broadcast.audience]}
          badge={
            broadcast.completedAt
              ? { label: `Sent to ${formatNumber(broadcast.deliveredCount)}`, tone: 'success' }
              : { label: 'Sending', tone: 'info' }
          }
        />
      )}
      empty={{
        icon: Megaphone,
        title: 'No broadcasts yet',
        description: 'Write to all users, a course’s followers or a batch.',
      }}
    />
  );
}
