import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { TestEditor } from '@/components/faculty/editor/TestEditor';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { FreshQueryView } from '@/components/query/QueryView';
import { useManagedTest } from '@/hooks/faculty/useManagedTests';

export default function EditTestScreen(): ReactNode {
  const { testId } = useLocalSearchParams<{ testId: string }>();
  const query = useManagedTest(testId);
  return (
    <FlowScreen
      overline={query.data?.isDraft ? 'Edit draft' : 'Edit test'}
      title={query.data?.title ?? 'Test'}
    >
      <FreshQueryView query={query}>
        {(test) => <TestEditor test={test} batchId={test.batchId} olympiadId={test.olympiadId} />}
      </FreshQueryView>
    </FlowScreen>
  );
}
