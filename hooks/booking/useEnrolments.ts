import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { releaseHold, type Enrolment } from '@/services/api/generated';
import {
  getEnrolmentOptions,
  listEnrolmentsInfiniteOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { useIsSignedIn } from '../account/useCurrentUser';
import {
  SEAT_REFRESH_INTERVAL_MS,
  usePagedQuery,
  useScreenQuery,
  type PagedQuery,
} from '../useScreenQuery';

export function useEnrolments(): PagedQuery<Enrolment> {
  return usePagedQuery(listEnrolmentsInfiniteOptions(), { enabled: useIsSignedIn() });
}

export function useEnrolment(enrolmentId: string): UseQueryResult<Enrolment> {
  return useScreenQuery({
    ...getEnrolmentOptions({ path: { enrolmentId } }),
    refetchInterval: (query) => query.state.data?.status === 'held' && SEAT_REFRESH_INTERVAL_MS,
  });
}

export function useReleaseHold(
  enrolmentId: string,
  onSuccess: () => void,
): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => releaseHold({ path: { enrolmentId } }), onSuccess });
}
