import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { QueryView } from '@/components/query/QueryView';
import { EmptyState } from '@/components/ui/EmptyState';
import { Section } from '@/components/ui/Section';
import { useDocumentChecklist } from '@/hooks/documents/useDocuments';
import { DocumentFileRow } from './DocumentFileRow';
import { DocumentUpload } from './DocumentUpload';

// A screen and not a sheet, because iOS cannot present a system picker while a modal is closing.
export function DocumentFiles({ type }: { type: string }): ReactNode {
  const query = useDocumentChecklist();
  const item = query.data?.find((candidate) => candidate.type === type);
  return (
    <FlowScreen overline="Documents" title={item?.label ?? 'Document'}>
      <QueryView query={query}>
        {() =>
          item ? (
            <ScrollBody onRefresh={query.refetch}>
              {item.documents.length > 0 && (
                <Section title="Your files">
                  {item.documents.map((document) => (
                    <DocumentFileRow key={document.id} document={document} />
                  ))}
                </Section>
              )}
              <DocumentUpload type={type} />
            </ScrollBody>
          ) : (
            <EmptyState
              icon={FileText}
              title="Not needed"
              description="None of your courses asks for this document."
            />
          )
        }
      </QueryView>
    </FlowScreen>
  );
}
