import type { ReactNode } from 'react';
import { BroadcastForm } from '@/components/broadcasts/BroadcastForm';
import { FlowScreen } from '@/components/navigation/FlowScreen';

export default function NewBroadcastScreen(): ReactNode {
  return (
    <FlowScreen overline="Admin" title="New broadcast">
      <BroadcastForm />
    </FlowScreen>
  );
}
