import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import {
  changeBatchStatus,
  createBatch,
  createCourse,
  updateBatch,
  updateCourse,
  type Batch,
  type BatchAction,
  type BatchInput,
  type CourseInput,
  type ListManagedBatchesData,
  type ManagedBatch,
  type ManagedCourse,
  type RoleHolder,
} from '@/services/api/generated';
import {
  getManagedBatchOptions,
  listManagedBatchesInfiniteOptions,
  listManagedCoursesOptions,
  listRoleHoldersOptions,
  listStandardDocumentTypesOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { usePagedQuery, useScreenQuery, type PagedQuery } from '../useScreenQuery';

export function useManagedCourses(): UseQueryResult<ManagedCourse[]> {
  return useScreenQuery({ ...listManagedCoursesOptions(), select: (page) => page.items });
}

export function useStandardDocumentLabels(): UseQueryResult<string[]> {
  return useScreenQuery({
    ...listStandardDocumentTypesOptions(),
    select: (page) => page.items.map((item) => item.label),
  });
}

/** Creates a course, or replaces the one with `courseId`. */
export function useSaveCourse(
  courseId: string | undefined,
): UseMutationResult<unknown, Error, CourseInput> {
  return useMutation({
    mutationFn: (body: CourseInput) =>
      courseId ? updateCourse({ path: { courseId }, body }) : createCourse({ body }),
  });
}

export function useManagedBatches(query: ListManagedBatchesData['query']): PagedQuery<Batch> {
  return usePagedQuery(listManagedBatchesInfiniteOptions({ query }));
}

export function useManagedBatch(batchId: string): UseQueryResult<ManagedBatch> {
  return useScreenQuery(getManagedBatchOptions({ path: { batchId } }));
}

export function useTeachingStaff(): UseQueryResult<RoleHolder[]> {
  return useScreenQuery({
    ...listRoleHoldersOptions({ query: { limit: 200 } }),
    select: (page) => page.items,
  });
}

/** Creates a batch, or replaces the one with `batchId`. */
export function useSaveBatch(
  batchId: string | undefined,
): UseMutationResult<unknown, Error, BatchInput> {
  return useMutation({
    mutationFn: async (body: BatchInput) =>
      batchId ? updateBatch({ path: { batchId }, body }) : createBatch({ body }),
  });
}

export function useBatchAction(batchId: string): UseMutationResult<unknown, Error, BatchAction> {
  return useMutation({
    mutationFn: (action: BatchAction) => changeBatchStatus({ path: { batchId }, body: { action } }),
  });
}
