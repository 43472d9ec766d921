import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { DOCUMENT_STATUS_LABELS } from '@/constants/documentLabels';
import type { StudentRecord } from '@/services/api/generated';
import { formatInstantDate } from '@/utils/dates';

export function StudentDocuments({ record }: { record: StudentRecord }): ReactNode {
  if (record.documentChecklist.length === 0) {
    return <Text variant="bodySmall">No documents are needed yet.</Text>;
  }
  return record.documentChecklist.map(({ type, label, status, documents }) =>
    documents.length === 0 ? (
      <ListRow key={type} title={label}>
        <Badge {...DOCUMENT_STATUS_LABELS[status]} />
      </ListRow>
    ) : (
      documents.map((document) => (
        <ListRow
          key={document.id}
          title={label}
          caption={`Uploaded ${formatInstantDate(document.uploadedAt)}`}
          onPress={() => router.push(`/admin/documents/${document.id}`)}
        >
          <Badge {...DOCUMENT_STATUS_LABELS[document.isExpired ? 'expired' : document.status]} />
        </ListRow>
      ))
    ),
  );
}
