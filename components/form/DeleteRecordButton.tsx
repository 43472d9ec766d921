import type { UseMutationResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { goBack } from '@/components/navigation/goBack';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { showToast } from '@/store/toastStore';

interface DeleteRecordButtonProps {
  /** In lower case: "test". */
  recordName: string;
  message: string;
  deletion: UseMutationResult<unknown, Error, void>;
}

/** Deletes the record that an editor is showing, after confirmation, and leaves the editor. */
export function DeleteRecordButton({
  recordName,
  message,
  deletion,
}: DeleteRecordButtonProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);

  function leaveEditor(): void {
    setIsConfirming(false);
    showToast('Deleted');
    goBack();
  }

  return (
    <>
      <Button
        label={`Delete ${recordName}`}
        variant="destructive"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={`Delete this ${recordName}?`}
          message={message}
          confirmLabel="Yes, delete"
          isBusy={deletion.isPending}
          error={deletion.error}
          onConfirm={() => deletion.mutate(undefined, { onSuccess: leaveEditor })}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
