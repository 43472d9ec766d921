import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ReviewPanel } from '@/components/documents/ReviewPanel';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { QueryView } from '@/components/query/QueryView';
import { useDocumentReview } from '@/hooks/documents/useDocumentReview';

export default function DocumentReviewScreen(): ReactNode {
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  const query = useDocumentReview(documentId);
  return (
    <FlowScreen overline="Review" title={query.data?.label ?? 'Document'}>
      <QueryView query={query}>{(document) => <ReviewPanel document={document} />}</QueryView>
    </FlowScreen>
  );
}
