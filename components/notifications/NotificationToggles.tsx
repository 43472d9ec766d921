import type { ReactNode } from 'react';
import { QueryView } from '@/components/query/QueryView';
import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { TOPIC_LABELS } from '@/constants/newsLabels';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useUpdateNotificationSettings } from '@/hooks/notifications/useNotifications';
import { usePushPrompt } from '@/hooks/notifications/usePush';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { NotificationTopic, User } from '@/services/api/generated';
import { toOptions } from '@/utils/options';
import { PushPermissionNotice } from './PushPermissionNotice';

const TOPIC_DESCRIPTIONS: Record<NotificationTopic, string> = {
  batch: 'New batches, and changes of date or venue',
  result: 'Test and Olympiad results',
  general: 'Payments, balances and office notices',
  offer: 'Discounts and special offers',
};

export function NotificationToggles(): ReactNode {
  const query = useCurrentUser();
  const { permission } = usePushPrompt();
  return (
    <QueryView query={query}>
      {(user) => <Toggles user={user} canPush={permission !== undefined} />}
    </QueryView>
  );
}

function Toggles({ user, canPush }: { user: User; canPush: boolean }): ReactNode {
  const update = useUpdateNotificationSettings();
  const isDisabled = !useIsOnline() || update.isPending;
  const { notifyTopics, acceptsOffers } = { ...user, ...(update.isPending && update.variables) };
  const topics = toOptions(TOPIC_LABELS).map((option) => option.value);
  const enabledTopics = topics.filter((topic) => notifyTopics.includes(topic));

  function setTopicEnabled(topic: NotificationTopic, isEnabled: boolean): void {
    const otherTopics = enabledTopics.filter((other) => other !== topic);
    update.mutate({ notifyTopics: isEnabled ? [...otherTopics, topic] : otherTopics });
  }

  return (
    <>
      <ErrorNotice error={update.error} />
      <Section title="Offers">
        <Card className="py-3">
          <SwitchRow
            label="Send me offers"
            description="For ages 18 and over"
            value={acceptsOffers}
            isDisabled={isDisabled}
            onChange={(value) => update.mutate({ acceptsOffers: value })}
          />
        </Card>
      </Section>
      {canPush && (
        <Section title="Phone alerts">
          <PushPermissionNotice />
          <Card className="gap-3 py-3">
            {topics
              .filter((topic) => topic !== 'offer' || acceptsOffers)
              .map((topic) => (
                <SwitchRow
                  key={topic}
                  label={TOPIC_LABELS[topic]}
                  description={TOPIC_DESCRIPTIONS[topic]}
                  value={enabledTopics.includes(topic)}
                  isDisabled={isDisabled}
                  onChange={(value) => setTopicEnabled(topic, value)}
                />
              ))}
          </Card>
          <Text variant="caption">A topic that you turn off still reaches your inbox.</Text>
        </Section>
      )}
    </>
  );
}
