import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BatchForm } from '@/components/batch-editor/BatchForm';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { FreshQueryView } from '@/components/query/QueryView';
import { useManagedBatch } from '@/hooks/admin/useManagedCatalogue';

export default function DuplicateBatchScreen(): ReactNode {
  const { batchId } = useLocalSearchParams<{ batchId: string }>();
  const query = useManagedBatch(batchId);
  return (
    <FlowScreen overline="Admin" title="Duplicate batch">
      <FreshQueryView query={query}>{(batch) => <BatchForm template={batch} />}</FreshQueryView>
    </FlowScreen>
  );
}
