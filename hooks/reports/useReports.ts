import type { UseQueryResult } from '@tanstack/react-query';
import type {
  BalanceLine,
  Batch,
  CollectionReport,
  MonthlyCollection,
} from '@/services/api/generated';
import {
  getCollectionReportOptions,
  listBalancesInfiniteOptions,
  listMonthlyCollectionOptions,
  listOccupancyOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { usePagedQuery, useScreenQuery, type PagedQuery } from '../useScreenQuery';

export function useCollectionReport(date: string): UseQueryResult<CollectionReport> {
  return useScreenQuery(getCollectionReportOptions({ query: { date } }));
}

export function useBalances(): PagedQuery<BalanceLine> {
  return usePagedQuery(listBalancesInfiniteOptions());
}

export function useMonthlyCollection(): UseQueryResult<MonthlyCollection[]> {
  return useScreenQuery({ ...listMonthlyCollectionOptions(), select: (page) => page.items });
}

export function useOccupancy(month: string): UseQueryResult<Batch[]> {
  return useScreenQuery({
    ...listOccupancyOptions({ query: { month } }),
    select: (page) => page.items,
  });
}
