import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { useIsOnline } from '@/hooks/useIsOnline';
import { OFFLINE_MESSAGE } from '@/services/errors';

/** A button that sends a request. Above it stands the last failure, or why it is disabled. */
export function OnlineButton({
  error,
  isDisabled,
  ...buttonProps
}: ButtonProps & { error?: unknown }): ReactNode {
  const isOnline = useIsOnline();
  return (
    <>
      {isOnline ? (
        <ErrorNotice error={error} />
      ) : (
        <Notice tone="warning" icon={WifiOff} message={OFFLINE_MESSAGE} />
      )}
      <Button {...buttonProps} isDisabled={isDisabled || !isOnline} />
    </>
  );
}
