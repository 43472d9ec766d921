import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { useLeaveWaitlist } from '@/hooks/booking/useWaitlist';
import type { WaitlistEntry } from '@/services/api/generated';
import { formatInstant } from '@/utils/dates';

export function WaitlistStatus({ entry }: { entry: WaitlistEntry }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const leaving = useLeaveWaitlist(entry.batchId);
  const { offerExpiresAt } = entry;
  return (
    <>
      <Notice
        tone={offerExpiresAt ? 'success' : 'info'}
        message={
          offerExpiresAt
            ? `A seat is kept for you until ${formatInstant(offerExpiresAt)}`
            : `You are number ${entry.position} on the waitlist`
        }
      >
        <Button
          label="Leave"
          variant="plain"
          isCompact
          className="px-1"
          onPress={() => setIsConfirming(true)}
        />
      </Notice>
      {offerExpiresAt !== null && (
        <Button
          label="Accept offer"
          isCompact
          onPress={() => router.push(`/checkout/${entry.batchId}`)}
        />
      )}
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title="Leave the waitlist?"
          message="If you join again, you start at the back."
          confirmLabel="Leave waitlist"
          cancelLabel="Stay"
          isBusy={leaving.isPending}
          error={leaving.error}
          onConfirm={() => leaving.mutate(undefined, { onSuccess: () => setIsConfirming(false) })}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
