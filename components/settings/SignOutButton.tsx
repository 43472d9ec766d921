import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useHasUnsentAnswers } from '@/hooks/assessments/useLocalAttempts';

export function SignOutButton(): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useSignOut();
  const hasUnsentAnswers = useHasUnsentAnswers();
  return (
    <>
      <Button
        label="Sign out"
        icon={LogOut}
        variant="secondary"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Sign out?"
          message="Your saved profile, receipts and notes are removed from this phone. You need a connection to sign in again."
          confirmLabel="Yes, sign out"
          isDestructive={hasUnsentAnswers}
          isBusy={signOut.isPending}
          error={signOut.error}
          onConfirm={() => signOut.mutate()}
          onCancel={() => setIsConfirming(false)}
        >
          {hasUnsentAnswers && (
            <Notice
              tone="warning"
              message="Some test answers have not been sent. They count only if you sign in again on this phone while the test still accepts answers."
            />
          )}
        </ConfirmDialog>
      )}
    </>
  );
}
