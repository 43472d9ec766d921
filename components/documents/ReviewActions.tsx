import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { goBack } from '@/components/navigation/goBack';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { useApproveDocument } from '@/hooks/documents/useDocumentReview';
import { useIsOnline } from '@/hooks/useIsOnline';
import { showToast } from '@/store/toastStore';
import { RejectionSheet } from './RejectionSheet';

export function ReviewActions({ documentId }: { documentId: string }): ReactNode {
  const [isRejecting, setIsRejecting] = useState(false);
  const isOnline = useIsOnline();
  const approval = useApproveDocument(documentId);

  function finishReview(message: string): void {
    setIsRejecting(false);
    showToast(message);
    goBack();
  }

  return (
    <>
      <ErrorNotice error={approval.error} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Reject"
          variant="destructive"
          className="min-w-[45%] grow"
          isDisabled={!isOnline || approval.isPending}
          onPress={() => setIsRejecting(true)}
        />
        <Button
          label="Approve"
          className="min-w-[45%] grow"
          isDisabled={!isOnline}
          isBusy={approval.isPending}
          onPress={() =>
            approval.mutate(undefined, { onSuccess: () => finishReview('Document approved') })
          }
        />
      </View>
      {isRejecting && (
        <RejectionSheet
          documentId={documentId}
          onRejected={() => finishReview('Document rejected')}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </>
  );
}
