import type { ReactNode } from 'react';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { RefundQueue } from '@/components/refunds/RefundQueue';

export default function RefundsScreen(): ReactNode {
  return (
    <FlowScreen overline="Admin" title="Refunds">
      <RefundQueue />
    </FlowScreen>
  );
}
