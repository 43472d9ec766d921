import type { UseQueryResult } from '@tanstack/react-query';
import type { FacultyBatch, FacultyBatchDetail } from '@/services/api/generated';
import {
  getFacultyBatchOptions,
  listFacultyBatchesInfiniteOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { usePagedQuery, useScreenQuery, type PagedQuery } from '../useScreenQuery';

export type BatchPeriod = 'current' | 'past';

export function useFacultyBatches(period: BatchPeriod): PagedQuery<FacultyBatch> {
  return usePagedQuery(listFacultyBatchesInfiniteOptions({ query: { period } }));
}

export function useFacultyBatch(batchId: string): UseQueryResult<FacultyBatchDetail> {
  return useScreenQuery(getFacultyBatchOptions({ path: { batchId } }));
}
