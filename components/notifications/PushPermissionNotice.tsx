import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { usePushPrompt } from '@/hooks/notifications/usePush';
import { useDevice } from '@/hooks/useDevice';

/** Shown only while the server can push and the phone does not allow it. */
export function PushPermissionNotice(): ReactNode {
  const { push } = useDevice();
  const { permission, requestPermission } = usePushPrompt();
  if (permission === undefined || permission === 'granted') {
    return null;
  }
  const action =
    permission === 'blocked'
      ? { label: 'Open settings', onPress: () => void push.openSettings() }
      : { label: 'Turn on', onPress: requestPermission };
  return (
    <Notice
      tone="info"
      icon={BellOff}
      message="Alerts are off on this phone. Your inbox still works."
    >
      <Button {...action} variant="primary" isCompact />
    </Notice>
  );
}
