import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { updateCancellationPolicy, type CancellationPolicy } from '@/services/api/generated';
import { getCancellationPolicyOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { useScreenQuery } from '../useScreenQuery';

export function useCancellationPolicy(): UseQueryResult<CancellationPolicy> {
  return useScreenQuery(getCancellationPolicyOptions());
}

export function useUpdateCancellationPolicy(): UseMutationResult<
  unknown,
  Error,
  CancellationPolicy
> {
  return useMutation({
    mutationFn: (body: CancellationPolicy) => updateCancellationPolicy({ body }),
  });
}
