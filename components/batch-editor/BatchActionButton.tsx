import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useBatchAction } from '@/hooks/admin/useManagedCatalogue';
import type { BatchAction } from '@/services/api/generated';
import { showToast } from '@/store/toastStore';

const ACTION_TEXTS: Record<BatchAction, { label: string; message: string; result: string }> = {
  close: {
    label: 'Close booking',
    message: 'Nobody new can book it. Booked and held seats stay, and you can reopen it.',
    result: 'Booking closed',
  },
  reopen: {
    label: 'Reopen booking',
    message: 'Students can book its free seats again.',
    result: 'Booking reopened',
  },
  complete: {
    label: 'Complete batch',
    message:
      'Paid students complete now, and the others when they clear their balance. This cannot be undone.',
    result: 'Batch completed',
  },
};

export function BatchActionButton({
  batchId,
  action,
}: {
  batchId: string;
  action: BatchAction;
}): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const change = useBatchAction(batchId);
  const { label, message, result } = ACTION_TEXTS[action];

  function reportResult(): void {
    setIsConfirming(false);
    showToast(result);
  }

  return (
    <>
      <Button label={label} variant="secondary" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title={`${label}?`}
          message={message}
          confirmLabel="Confirm"
          cancelLabel="Not now"
          isBusy={change.isPending}
          error={change.error}
          onConfirm={() => change.mutate(action, { onSuccess: reportResult })}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
