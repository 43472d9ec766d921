import { useState, type ReactNode } from 'react';
import { OnlineButton } from '@/components/form/OnlineButton';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import {
  useRequestDeletion,
  useWithdrawDeletionRequest,
} from '@/hooks/privacy/useDeletionRequests';
import { showToast } from '@/store/toastStore';
import { formatInstantDate } from '@/utils/dates';

export function DeletionSettings({ requestedAt }: { requestedAt: string | null }): ReactNode {
  return (
    <Section title="Account deletion">
      {requestedAt ? <PendingRequest requestedAt={requestedAt} /> : <RequestButton />}
    </Section>
  );
}

function RequestButton(): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const request = useRequestDeletion(() => setIsConfirming(false));
  return (
    <>
      <OnlineButton
        label="Delete my account"
        variant="destructive"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title="Delete your account?"
          message="Within 30 days the office settles any open booking or refund, then erases your details, documents and certificates. Your coins and membership end, and certificate QR codes stop working. Payment records stay, without your name."
          confirmLabel="Request deletion"
          cancelLabel="Keep my account"
          isBusy={request.isPending}
          error={request.error}
          onConfirm={() => request.mutate()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function PendingRequest({ requestedAt }: { requestedAt: string }): ReactNode {
  const withdrawal = useWithdrawDeletionRequest(() => showToast('Request withdrawn'));
  return (
    <>
      <Notice
        tone="warning"
        message={`You asked us to delete your account on ${formatInstantDate(requestedAt)}. The office will do so within 30 days. Save your certificates before then.`}
      />
      <OnlineButton
        label="Withdraw request"
        variant="secondary"
        isCompact
        isBusy={withdrawal.isPending}
        error={withdrawal.error}
        onPress={() => withdrawal.mutate()}
      />
    </>
  );
}
