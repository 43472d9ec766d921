import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '@/components/form/FieldFrame';
import { SelectField } from '@/components/form/SelectField';
import { QueryFallback } from '@/components/query/QueryView';
import { useManagedCourses } from '@/hooks/admin/useManagedCatalogue';
import type { CourseReference } from '@/services/api/generated';
import type { Option } from '@/utils/options';

export function toCourseOption({ id, code, name }: CourseReference): Option {
  return { value: id, label: `${code} · ${name}` };
}

/** Holds the id of any course, listed or hidden, or the empty string. */
export function CourseSelectField<Fields extends FieldValues, Values>({
  emptyLabel = 'Choose a course',
  ...fieldProps
}: FieldProps<Fields, Values> & { emptyLabel?: string }): ReactNode {
  const query = useManagedCourses();
  if (query.isLoadingError) {
    return <QueryFallback query={query} />;
  }
  const options = (query.data ?? [])
    .map(toCourseOption)
    .sort((first, second) => first.label.localeCompare(second.label));
  return <SelectField {...fieldProps} emptyLabel={emptyLabel} options={options} />;
}
