import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import {
  buyMembership,
  updateMembershipPlan,
  type MembershipPlan,
  type Payment,
} from '@/services/api/generated';
import { getMembershipPlanOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { useOpenPayment } from '../booking/usePayments';
import { useIdempotentMutation } from '../useIdempotentMutation';
import { useScreenQuery } from '../useScreenQuery';

export function useMembershipPlan(): UseQueryResult<MembershipPlan> {
  return useScreenQuery(getMembershipPlanOptions());
}

/** The mutation's variable is the price that the student was shown. */
export function useBuyMembership(): UseMutationResult<Payment, Error, number> {
  return useIdempotentMutation({
    send: (expectedPrice: number, headers) => buyMembership({ body: { expectedPrice }, headers }),
    onSuccess: useOpenPayment(),
  });
}

export function useUpdateMembershipPlan(): UseMutationResult<unknown, Error, MembershipPlan> {
  return useMutation({ mutationFn: (body: MembershipPlan) => updateMembershipPlan({ body }) });
}
