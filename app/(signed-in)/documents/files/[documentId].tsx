import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { DocumentViewer } from '@/components/documents/DocumentViewer';
import { FlowScreen } from '@/components/navigation/FlowScreen';

export default function DocumentFileScreen(): ReactNode {
  const {
    documentId,
    label = 'Your file',
    mediaType = 'application/pdf',
  } = useLocalSearchParams<{ documentId: string; label?: string; mediaType?: string }>();
  return (
    <FlowScreen overline="Documents" title={label}>
      <DocumentViewer documentId={documentId} mediaType={mediaType} />
    </FlowScreen>
  );
}
