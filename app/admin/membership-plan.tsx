import type { ReactNode } from 'react';
import { MembershipPlanForm } from '@/components/membership/MembershipPlanForm';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { FreshQueryView } from '@/components/query/QueryView';
import { useMembershipPlan } from '@/hooks/membership/useMembership';

export default function MembershipPlanScreen(): ReactNode {
  const query = useMembershipPlan();
  return (
    <FlowScreen overline="Admin" title="Membership plan">
      <FreshQueryView query={query}>{(plan) => <MembershipPlanForm plan={plan} />}</FreshQueryView>
    </FlowScreen>
  );
}
