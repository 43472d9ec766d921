import type { ReactNode } from 'react';
import { CancellationPolicyForm } from '@/components/front-desk/CancellationPolicyForm';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { FreshQueryView } from '@/components/query/QueryView';
import { useCancellationPolicy } from '@/hooks/front-desk/useCancellationPolicy';

export default function CancellationPolicyScreen(): ReactNode {
  const query = useCancellationPolicy();
  return (
    <FlowScreen overline="Admin" title="Cancellation policy">
      <FreshQueryView query={query}>
        {(policy) => <CancellationPolicyForm policy={policy} />}
      </FreshQueryView>
    </FlowScreen>
  );
}
