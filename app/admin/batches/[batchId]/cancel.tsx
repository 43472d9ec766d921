import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BatchCancellation } from '@/components/front-desk/BatchCancellation';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { FreshQueryView } from '@/components/query/QueryView';
import { useRoster } from '@/hooks/front-desk/useRoster';

export default function CancelBatchScreen(): ReactNode {
  const { batchId } = useLocalSearchParams<{ batchId: string }>();
  const query = useRoster(batchId);
  return (
    <FlowScreen overline="Batch" title="Cancel batch">
      <FreshQueryView query={query}>
        {(roster) => <BatchCancellation roster={roster} />}
      </FreshQueryView>
    </FlowScreen>
  );
}
