import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { toCourseOptions } from '@/components/catalogue/courseOptions';
import type { FieldProps } from '@/components/form/FieldFrame';
import { SelectField } from '@/components/form/SelectField';
import { QueryFallback } from '@/components/query/QueryView';
import { useManagedCourses } from '@/hooks/admin/useManagedCatalogue';

/** Holds the id of any course, listed or hidden, or the empty string. */
export function CourseSelectField<Fields extends FieldValues, Values>({
  emptyLabel = 'Choose a course',
  ...fieldProps
}: FieldProps<Fields, Values> & { emptyLabel?: string }): ReactNode {
  const query = useManagedCourses();
  if (query.isLoadingError) {
    return <QueryFallback query={query} />;
  }
  return (
    <SelectField
      {...fieldProps}
      emptyLabel={emptyLabel}
      options={toCourseOptions(query.data ?? [])}
    />
  );
}
