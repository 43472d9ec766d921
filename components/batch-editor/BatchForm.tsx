import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { BatchSummaryRow } from '@/components/catalogue/BatchSummaryRow';
import { CourseSelectField } from '@/components/course-editor/CourseSelectField';
import { ChecklistField } from '@/components/form/ChecklistField';
import { DateField } from '@/components/form/DateField';
import { FormBody } from '@/components/form/FormBody';
import { RupeeField, TextField } from '@/components/form/TextField';
import { goBack } from '@/components/navigation/goBack';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useSaveBatch, useTeachingStaff } from '@/hooks/admin/useManagedCatalogue';
import { useApiForm } from '@/hooks/useApiForm';
import type { ManagedBatch } from '@/services/api/generated';
import { showToast } from '@/store/toastStore';
import { formatDate } from '@/utils/dates';
import { batchSchema, toBatchFields } from './batchSchema';

interface BatchFormProps {
  /** The batch to edit. Without it, the form creates one. */
  batch?: ManagedBatch;
  /** A batch whose details, apart from its dates, fill the new one. */
  template?: ManagedBatch;
}

export function BatchForm({ batch, template }: BatchFormProps): ReactNode {
  const save = useSaveBatch(batch?.id);
  const staffQuery = useTeachingStaff();
  const form = useApiForm({
    schema: batchSchema,
    defaultValues: toBatchFields(template ? { ...template, startDate: '', endDate: '' } : batch),
    async onSubmit(values) {
      await save.mutateAsync(values);
      showToast(`Batch of ${formatDate(values.startDate)} saved`);
      goBack();
    },
  });
  const { control } = form;
  const startDate = useWatch({ control, name: 'startDate' });
  const hasStudents = batch !== undefined && batch.seatsTaken + batch.seatsHeld > 0;

  return (
    <FormBody form={form} submitLabel="Save batch">
      {batch ? (
        <BatchSummaryRow batch={batch} />
      ) : (
        <CourseSelectField
          control={control}
          name="courseId"
          label="Course"
          hint="Its followers are told about the new batch."
        />
      )}
      {hasStudents && (
        <Notice
          tone="info"
          message="Booked students keep their fee, and are told of a new date, time or venue."
        />
      )}
      <DateField control={control} name="startDate" label="Start date" />
      <DateField
        control={control}
        name="endDate"
        label="End date"
        minDate={startDate || undefined}
      />
      <RupeeField control={control} name="fee" label="Fee" />
      <RupeeField
        control={control}
        name="minPayment"
        label="Minimum payment"
        hint="What a student must pay to confirm a seat."
      />
      <TextField control={control} name="capacity" label="Seats" inputMode="numeric" />

      <Text variant="cardTitle" role="heading">
        Details (optional)
      </Text>
      <ChecklistField
        control={control}
        name="facultyIds"
        label="Faculty"
        hint="They can set tests for this batch."
        query={staffQuery}
        options={(staffQuery.data ?? []).map(({ id, fullName }) => ({
          value: id,
          label: fullName,
        }))}
      />
      <DateField
        control={control}
        name="reportingTime"
        label="Reporting time"
        mode="time"
        isClearable
      />
      <TextField control={control} name="venue" label="Venue" />
      <TextField
        control={control}
        name="joiningInstructions"
        label="Joining instructions"
        multiline
      />
    </FormBody>
  );
}
