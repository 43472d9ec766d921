import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import {
  createStudent,
  updateStudent,
  type Student,
  type StudentInput,
  type StudentRecord,
} from '@/services/api/generated';
import {
  getStudentRecordOptions,
  searchStudentsInfiniteOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { usePagedQuery, useScreenQuery, type PagedQuery } from '../useScreenQuery';

export function useStudentSearch(search: string): PagedQuery<Student> {
  return usePagedQuery(searchStudentsInfiniteOptions({ query: { search } }), {
    enabled: search !== '',
  });
}

export function useStudentRecord(userId: string): UseQueryResult<StudentRecord> {
  return useScreenQuery(getStudentRecordOptions({ path: { userId } }));
}

/** Creates a student when `userId` is undefined. */
export function useSaveStudent(
  userId: string | undefined,
): UseMutationResult<{ data: Student }, Error, StudentInput> {
  return useMutation({
    mutationFn: (body: StudentInput) =>
      userId ? updateStudent({ path: { userId }, body }) : createStudent({ body }),
  });
}
