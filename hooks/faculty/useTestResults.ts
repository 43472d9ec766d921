import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import {
  correctTestKey,
  publishOlympiadResults,
  publishTestResults,
  type CorrectTestKeyData,
  type ManagedTest,
  type ResultRow,
  type TestStatistics,
} from '@/services/api/generated';
import {
  getTestStatisticsOptions,
  listTestResultsInfiniteOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { usePagedQuery, useScreenQuery, type PagedQuery } from '../useScreenQuery';

export function useTestStatistics(testId: string): UseQueryResult<TestStatistics> {
  return useScreenQuery(getTestStatisticsOptions({ path: { testId } }));
}

export function useResultRows(testId: string): PagedQuery<ResultRow> {
  return usePagedQuery(listTestResultsInfiniteOptions({ path: { testId }, query: { limit: 200 } }));
}

export function useCorrectKey(
  testId: string,
): UseMutationResult<unknown, Error, CorrectTestKeyData['body']> {
  return useMutation({ mutationFn: (body) => correctTestKey({ path: { testId }, body }) });
}

export function usePublishResults({
  id: testId,
  olympiadId,
}: ManagedTest): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () =>
      olympiadId
        ? publishOlympiadResults({ path: { olympiadId } })
        : publishTestResults({ path: { testId } }),
  });
}
