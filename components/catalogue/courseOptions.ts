import type { CourseReference } from '@/services/api/generated';
import type { Option } from '@/utils/options';

/** Sorted by course code. */
export function toCourseOptions(courses: CourseReference[]): Option[] {
  return courses
    .map(({ id, code, name }) => ({ value: id, label: `${code} · ${name}` }))
    .sort((first, second) => first.label.localeCompare(second.label));
}
