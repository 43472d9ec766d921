import type { ReactNode } from 'react';
import { ReviewQueue } from '@/components/documents/ReviewQueue';
import { FlowScreen } from '@/components/navigation/FlowScreen';

export default function DocumentQueueScreen(): ReactNode {
  return (
    <FlowScreen overline="Admin" title="Document review">
      <ReviewQueue />
    </FlowScreen>
  );
}
