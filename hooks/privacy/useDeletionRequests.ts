import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  completeDeletion,
  requestDeletion,
  withdrawDeletionRequest,
  type DeletionRequest,
} from '@/services/api/generated';
import { listDeletionRequestsInfiniteOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { usePagedQuery, type PagedQuery } from '../useScreenQuery';

type DeletionMutation = UseMutationResult<unknown, Error, void>;

export function useRequestDeletion(onSuccess: () => void): DeletionMutation {
  return useMutation({ mutationFn: () => requestDeletion(), onSuccess });
}

export function useWithdrawDeletionRequest(onSuccess: () => void): DeletionMutation {
  return useMutation({ mutationFn: () => withdrawDeletionRequest(), onSuccess });
}

export function useDeletionRequests(): PagedQuery<DeletionRequest> {
  return usePagedQuery(listDeletionRequestsInfiniteOptions());
}

export function useCompleteDeletion(userId: string, onSuccess: () => void): DeletionMutation {
  return useMutation({ mutationFn: () => completeDeletion({ path: { userId } }), onSuccess });
}
