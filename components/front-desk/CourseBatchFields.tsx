import { useEffect, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { BatchField } from '@/components/catalogue/BatchField';
import { toCourseOptions } from '@/components/catalogue/courseOptions';
import { SelectField } from '@/components/form/SelectField';
import { QueryView } from '@/components/query/QueryView';
import { useManagedBatches } from '@/hooks/admin/useManagedCatalogue';
import { useCourses } from '@/hooks/catalogue/useCourses';
import type { Batch } from '@/services/api/generated';
import { getToday } from '@/utils/dates';

interface CourseBatchInput {
  courseId: string;
  batchId: string;
}

/** Needs a `FormProvider` whose form has `courseId` and `batchId`. */
export function CourseBatchFields(): ReactNode {
  const { control, setValue } = useFormContext<CourseBatchInput>();
  const courseId = useWatch({ control, name: 'courseId' });
  const query = useCourses();

  // Otherwise a batch of the previous course would stay selected, unseen.
  useEffect(() => setValue('batchId', ''), [courseId, setValue]);

  return (
    <>
      <QueryView query={query}>
        {(courses) => (
          <SelectField
            control={control}
            name="courseId"
            label="Course"
            emptyLabel="Choose a course"
            options={toCourseOptions(courses)}
          />
        )}
      </QueryView>
      {courseId !== '' && <BatchChoice courseId={courseId} />}
    </>
  );
}

function isBookableAtOffice({ status, endDate }: Batch): boolean {
  return status !== 'cancelled' && status !== 'completed' && endDate >= getToday();
}

function BatchChoice({ courseId }: { courseId: string }): ReactNode {
  const { control } = useFormContext<CourseBatchInput>();
  // The latest start date comes first.
  const query = useManagedBatches({ courseId, limit: 200 });
  return (
    <QueryView query={query}>
      {(batches) => (
        <BatchField
          control={control}
          name="batchId"
          label="Batch"
          batches={batches.filter(isBookableAtOffice).reverse()}
        />
      )}
    </QueryView>
  );
}
