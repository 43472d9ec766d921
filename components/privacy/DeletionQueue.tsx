import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState, type ReactNode } from 'react';
import { QueryList } from '@/components/query/QueryList';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useCompleteDeletion, useDeletionRequests } from '@/hooks/privacy/useDeletionRequests';
import type { DeletionRequest } from '@/services/api/generated';
import { showToast } from '@/store/toastStore';
import { DeletionRequestCard } from './DeletionRequestCard';

export function DeletionQueue(): ReactNode {
  const [selectedRequest, setSelectedRequest] = useState<DeletionRequest>();
  return (
    <>
      <QueryList
        query={useDeletionRequests()}
        getKey={(request) => request.userId}
        renderItem={(request) => (
          <DeletionRequestCard request={request} onErase={() => setSelectedRequest(request)} />
        )}
        empty={{
          icon: UserRoundX,
          title: 'No deletion requests',
          description: 'When a student asks, you have 30 days to complete it here.',
        }}
      />
      {selectedRequest && (
        <ErasureDialog request={selectedRequest} onClose={() => setSelectedRequest(undefined)} />
      )}
    </>
  );
}

interface ErasureDialogProps {
  request: DeletionRequest;
  onClose: () => void;
}

function ErasureDialog({ request, onClose }: ErasureDialogProps): ReactNode {
  const erasure = useCompleteDeletion(request.userId, () => {
    showToast('Account erased');
    onClose();
  });
  return (
    <ConfirmDialog
      isDestructive
      title={`Erase ${request.fullName}?`}
      message="Their details, documents and certificates are removed for good. Amounts, dates and receipt numbers stay. This cannot be undone."
      confirmLabel="Erase for good"
      isBusy={erasure.isPending}
      error={erasure.error}
      onConfirm={() => erasure.mutate()}
      onCancel={onClose}
    />
  );
}
