import type { ReactNode } from 'react';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { DeletionQueue } from '@/components/privacy/DeletionQueue';

export default function DeletionsScreen(): ReactNode {
  return (
    <FlowScreen overline="Admin" title="Deletion requests">
      <DeletionQueue />
    </FlowScreen>
  );
}
