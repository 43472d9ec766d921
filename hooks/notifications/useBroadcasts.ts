import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  previewBroadcast,
  sendBroadcast,
  type Broadcast,
  type BroadcastInput,
} from '@/services/api/generated';
import { listBroadcastsInfiniteOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { useIdempotentMutation } from '../useIdempotentMutation';
import { usePagedQuery, type PagedQuery } from '../useScreenQuery';

export function useBroadcasts(): PagedQuery<Broadcast> {
  return usePagedQuery(listBroadcastsInfiniteOptions());
}

/** Validates a broadcast and yields its recipient count. Nothing is sent. */
export function useBroadcastPreview(): UseMutationResult<number, Error, BroadcastInput> {
  return useMutation({
    mutationFn: async (body: BroadcastInput) =>
      (await previewBroadcast({ body })).data.recipientCount,
    meta: { skipInvalidation: true },
  });
}

export function useSendBroadcast(
  onSuccess: () => void,
): UseMutationResult<void, Error, BroadcastInput> {
  return useIdempotentMutation({
    send: (body: BroadcastInput, headers) => sendBroadcast({ body, headers }),
    onSuccess,
  });
}
