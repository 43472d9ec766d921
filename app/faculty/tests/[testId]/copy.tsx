import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CopyTestPicker } from '@/components/faculty/CopyTestPicker';
import { FlowScreen } from '@/components/navigation/FlowScreen';

export default function CopyTestScreen(): ReactNode {
  const { testId } = useLocalSearchParams<{ testId: string }>();
  return (
    <FlowScreen overline="Copy test" title="Choose a batch">
      <CopyTestPicker testId={testId} />
    </FlowScreen>
  );
}
