import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { TestEditor } from '@/components/faculty/editor/TestEditor';
import { FlowScreen } from '@/components/navigation/FlowScreen';

export default function NewTestScreen(): ReactNode {
  const { batchId, olympiadId } = useLocalSearchParams<{ batchId?: string; olympiadId?: string }>();
  return (
    <FlowScreen overline={olympiadId ? 'Olympiad' : 'Faculty'} title="New test">
      <TestEditor batchId={batchId} olympiadId={olympiadId} />
    </FlowScreen>
  );
}
