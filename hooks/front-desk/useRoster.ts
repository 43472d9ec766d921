import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { cancelBatch, type Roster } from '@/services/api/generated';
import { getRosterOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { useScreenQuery } from '../useScreenQuery';

export function useRoster(batchId: string): UseQueryResult<Roster> {
  return useScreenQuery(getRosterOptions({ path: { batchId } }));
}

export function useCancelBatch(batchId: string): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => cancelBatch({ path: { batchId } }) });
}
