import { router } from 'expo-router';
import FileImage from 'lucide-react-native/icons/file-image';
import FileText from 'lucide-react-native/icons/file-text';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ErrorNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { DOCUMENT_STATUS_LABELS } from '@/constants/documentLabels';
import { useDeleteDocument } from '@/hooks/documents/useDocuments';
import type { UploadedDocument } from '@/services/api/generated';
import { showToast } from '@/store/toastStore';
import { formatDate, formatInstantDate } from '@/utils/dates';
import { formatFileSize, isPdf } from '@/utils/files';

export function DocumentFileRow({ document }: { document: UploadedDocument }): ReactNode {
  const { id: documentId, label, mediaType } = document;
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteDocument(documentId, () => {
    setIsConfirming(false);
    showToast('File deleted');
  });

  function openFile(): void {
    router.push({
      pathname: '/documents/files/[documentId]',
      params: { documentId, label, mediaType },
    });
  }

  return (
    <View>
      <View className="flex-row items-center border border-border bg-surface pr-2">
        <ListRow
          leading={<IconTile icon={isPdf(mediaType) ? FileText : FileImage} />}
          title={isPdf(mediaType) ? 'PDF' : 'Photo'}
          caption={`${formatInstantDate(document.uploadedAt)} · ${formatFileSize(document.size)}`}
          className="flex-1 border-0 pr-2"
          onPress={openFile}
        >
          {document.expiresOn !== null && (
            <Text variant="caption">Valid until {formatDate(document.expiresOn)}</Text>
          )}
          <Badge {...DOCUMENT_STATUS_LABELS[document.isExpired ? 'expired' : document.status]} />
        </ListRow>
        {document.canDelete && (
          <IconButton
            icon={Trash2}
            label={`Delete ${document.status} file`}
            color="error"
            onPress={() => setIsConfirming(true)}
          />
        )}
      </View>
      <ErrorNotice error={document.rejectReason} />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title="Delete this file?"
          message="You can upload another in its place."
          confirmLabel="Delete"
          isBusy={deletion.isPending}
          error={deletion.error}
          onConfirm={() => deletion.mutate()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}
