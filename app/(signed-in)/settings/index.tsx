import type { ReactNode } from 'react';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { NotificationToggles } from '@/components/notifications/NotificationToggles';
import { AccountSettings } from '@/components/settings/AccountSettings';

export default function SettingsScreen(): ReactNode {
  return (
    <FlowScreen overline="Account" title="Settings">
      <ScrollBody>
        <NotificationToggles />
        <AccountSettings />
      </ScrollBody>
    </FlowScreen>
  );
}
