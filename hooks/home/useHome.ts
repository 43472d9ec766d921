import type { UseQueryResult } from '@tanstack/react-query';
import type { Home } from '@/services/api/generated';
import { getHomeOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { SEAT_REFRESH_INTERVAL_MS, useScreenQuery } from '../useScreenQuery';

export function useHome(): UseQueryResult<Home> {
  return useScreenQuery({ ...getHomeOptions(), refetchInterval: SEAT_REFRESH_INTERVAL_MS });
}
