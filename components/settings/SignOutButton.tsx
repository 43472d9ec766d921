import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useSignOut } from '@/hooks/account/useSignOut';

export function SignOutButton(): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useSignOut();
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
          isBusy={signOut.isPending}
          error={signOut.error}
          onConfirm={() => signOut.mutate()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
