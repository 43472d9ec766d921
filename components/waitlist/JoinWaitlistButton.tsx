import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { useIsSignedIn } from '@/hooks/account/useCurrentUser';
import { useJoinWaitlist } from '@/hooks/booking/useWaitlist';
import { useIsOnline } from '@/hooks/useIsOnline';

export function JoinWaitlistButton({ batchId }: { batchId: string }): ReactNode {
  const isSignedIn = useIsSignedIn();
  const isOnline = useIsOnline();
  const joining = useJoinWaitlist(batchId);
  return (
    <>
      <ErrorNotice error={joining.error} />
      <Button
        label="Join waitlist"
        variant="secondary"
        isCompact
        isDisabled={!isOnline}
        isBusy={joining.isPending}
        onPress={() => (isSignedIn ? joining.mutate() : router.push('/sign-in'))}
      />
    </>
  );
}
