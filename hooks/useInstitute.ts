import type { UseQueryResult } from '@tanstack/react-query';
import type { Institute } from '@/services/api/generated';
import { getInstituteOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { useScreenQuery } from './useScreenQuery';

const STALE_TIME_MS = 5 * 60 * 1000;

/** The root layout refreshes this. Most callers mount after their screen's data, too late to ask. */
export function useInstitute(): UseQueryResult<Institute> {
  return useScreenQuery({
    ...getInstituteOptions(),
    staleTime: STALE_TIME_MS,
    refetchOnMount: false,
  });
}

/** What the server can do. Until it has said, payment is offered; it refuses what it cannot do. */
export function useCapabilities(): Institute['capabilities'] {
  return useInstitute().data?.capabilities ?? { onlinePayment: true, sms: false, push: false };
}
