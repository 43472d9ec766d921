import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useCopyTest } from '@/hooks/faculty/useManagedTests';
import type { FacultyBatch, ManagedTest } from '@/services/api/generated';
import { showToast } from '@/store/toastStore';
import { formatDate } from '@/utils/dates';
import { FacultyBatchList } from './FacultyBatchList';

export function CopyTestPicker({ testId }: { testId: string }): ReactNode {
  const [batch, setBatch] = useState<FacultyBatch>();
  const copy = useCopyTest(testId);

  function openCopy({ data }: { data: ManagedTest }): void {
    setBatch(undefined);
    showToast('Copied. Now set its dates.');
    router.replace(`/faculty/tests/${data.id}/edit`);
  }

  return (
    <>
      <FacultyBatchList period="current" onSelect={setBatch} />
      {batch && (
        <ConfirmDialog
          title="Copy this test?"
          message={`The ${batch.courseCode} batch of ${formatDate(batch.startDate)} gets the saved test as a draft.`}
          confirmLabel="Copy"
          isBusy={copy.isPending}
          error={copy.error}
          onConfirm={() => copy.mutate(batch.id, { onSuccess: openCopy })}
          onCancel={() => setBatch(undefined)}
        />
      )}
    </>
  );
}
