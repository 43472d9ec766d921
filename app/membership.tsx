import type { ReactNode } from 'react';
import { MembershipOffer } from '@/components/membership/MembershipOffer';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { QueryView } from '@/components/query/QueryView';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useMembershipPlan } from '@/hooks/membership/useMembership';

export default function MembershipScreen(): ReactNode {
  const query = useMembershipPlan();
  const { data: user } = useCurrentUser();
  return (
    <FlowScreen overline="Save on every course" title="Membership">
      <QueryView query={query}>{(plan) => <MembershipOffer plan={plan} user={user} />}</QueryView>
    </FlowScreen>
  );
}
