import type { ReactNode } from 'react';
import { BatchForm } from '@/components/batch-editor/BatchForm';
import { FlowScreen } from '@/components/navigation/FlowScreen';

export default function NewBatchScreen(): ReactNode {
  return (
    <FlowScreen overline="Admin" title="New batch">
      <BatchForm />
    </FlowScreen>
  );
}
