import type { UseQueryResult } from '@tanstack/react-query';
import type { CourseDetail, CourseSummary } from '@/services/api/generated';
import {
  getCourseOptions,
  listCoursesOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { SEAT_REFRESH_INTERVAL_MS, useScreenQuery } from '../useScreenQuery';

export type AshoreDates = { ashoreFrom: string; ashoreUntil: string };

export function useCourses(ashoreDates?: AshoreDates): UseQueryResult<CourseSummary[]> {
  return useScreenQuery({
    ...listCoursesOptions({ query: ashoreDates }),
    select: (page) => page.items,
  });
}

export function useCourse(courseId: string): UseQueryResult<CourseDetail> {
  return useScreenQuery({
    ...getCourseOptions({ path: { courseId } }),
    refetchInterval: SEAT_REFRESH_INTERVAL_MS,
  });
}
