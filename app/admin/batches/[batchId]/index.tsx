import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BatchOverview } from '@/components/batch-editor/BatchOverview';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { QueryView } from '@/components/query/QueryView';
import { useManagedBatch } from '@/hooks/admin/useManagedCatalogue';

export default function ManagedBatchScreen(): ReactNode {
  const { batchId } = useLocalSearchParams<{ batchId: string }>();
  const query = useManagedBatch(batchId);
  return (
    <FlowScreen overline="Admin" title="Batch">
      <QueryView query={query}>
        {(batch) => (
          <ScrollBody onRefresh={query.refetch}>
            <BatchOverview batch={batch} />
          </ScrollBody>
        )}
      </QueryView>
    </FlowScreen>
  );
}
