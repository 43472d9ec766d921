import { router } from 'expo-router';
import FileCheck from 'lucide-react-native/icons/file-check';
import type { ReactNode } from 'react';
import { QueryList } from '@/components/query/QueryList';
import { ListRow } from '@/components/ui/ListRow';
import { Metric } from '@/components/ui/Metric';
import { usePendingDocuments } from '@/hooks/documents/useDocumentReview';

export function ReviewQueue(): ReactNode {
  return (
    <QueryList
      query={usePendingDocuments()}
      getKey={(document) => document.id}
      getSectionTitle={() => 'Waiting longest first'}
      renderItem={(document) => (
        <ListRow
          leading={<Metric value={document.daysWaiting} unit="day" />}
          title={document.student.fullName}
          caption={document.label}
          onPress={() => router.push(`/admin/documents/${document.id}`)}
        />
      )}
      empty={{
        icon: FileCheck,
        title: 'No documents to review',
        description: 'New uploads from students appear here.',
      }}
    />
  );
}
