import type { ReactNode } from 'react';
import { DeletionQueue } from '@/components/privacy/DeletionQueue';
import { FlowScreen } from '@/components/navigation/FlowScreen';

export default function DeletionsScreen(): ReactNode {
  return (
    <FlowScreen overline="Admin" title="Deletion requests">
      <DeletionQueue />
    </FlowScreen>
  );
}
