import { useState, type ReactNode } from 'react';
import { OnlineButton } from '@/components/form/OnlineButton';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { usePublishResults } from '@/hooks/faculty/useTestResults';
import type { ManagedTest } from '@/services/api/generated';
import { showToast } from '@/store/toastStore';

export function PublishResultsButton({ test }: { test: ManagedTest }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const publication = usePublishResults(test);

  function reportSuccess(): void {
    setIsConfirming(false);
    showToast('Results published');
  }

  return (
    <>
      <OnlineButton label="Publish results" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title="Publish the results?"
          message={
            test.olympiadId
              ? 'Entrants are notified, and get their ranks and e-certificates. The answer key cannot be corrected afterwards.'
              : 'Every student of the batch is notified.'
          }
          confirmLabel="Yes, publish"
          isBusy={publication.isPending}
          error={publication.error}
          onConfirm={() => publication.mutate(undefined, { onSuccess: reportSuccess })}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
