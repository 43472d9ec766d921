import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { joinWaitlist, leaveWaitlist, type WaitlistEntry } from '@/services/api/generated';
import { listWaitlistEntriesOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { useIsSignedIn } from '../account/useCurrentUser';
import { SEAT_REFRESH_INTERVAL_MS, useScreenQuery } from '../useScreenQuery';

export function useWaitlistEntries(): WaitlistEntry[] {
  const { data } = useScreenQuery({
    ...listWaitlistEntriesOptions(),
    enabled: useIsSignedIn(),
    refetchInterval: (query) => Boolean(query.state.data?.items.length) && SEAT_REFRESH_INTERVAL_MS,
  });
  return data?.items ?? [];
}

export function useJoinWaitlist(batchId: string): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => joinWaitlist({ path: { batchId } }) });
}

export function useLeaveWaitlist(batchId: string): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => leaveWaitlist({ path: { batchId } }) });
}
