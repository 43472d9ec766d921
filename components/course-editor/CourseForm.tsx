import type { ReactNode } from 'react';
import { toCourseOptions } from '@/components/catalogue/courseOptions';
import { ChecklistField } from '@/components/form/ChecklistField';
import { SwitchField } from '@/components/form/ChoiceFields';
import { FormBody } from '@/components/form/FormBody';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { goBack } from '@/components/navigation/goBack';
import { Text } from '@/components/ui/Text';
import { CATEGORY_LABELS } from '@/constants/catalogueLabels';
import {
  useManagedCourses,
  useSaveCourse,
  useStandardDocumentLabels,
} from '@/hooks/admin/useManagedCatalogue';
import { useApiForm } from '@/hooks/useApiForm';
import type { CourseDetail } from '@/services/api/generated';
import { showToast } from '@/store/toastStore';
import { toOptions } from '@/utils/options';
import { courseSchema, toCourseFields } from './courseSchema';

export function CourseForm({ course }: { course?: CourseDetail }): ReactNode {
  const save = useSaveCourse(course?.id);
  const coursesQuery = useManagedCourses();
  const documentsQuery = useStandardDocumentLabels();
  const form = useApiForm({
    schema: courseSchema,
    defaultValues: toCourseFields(course),
    async onSubmit(values) {
      await save.mutateAsync(values);
      showToast('Course saved');
      goBack();
    },
  });
  const { control } = form;

  const courses = coursesQuery.data ?? [];
  const courseOptions = toCourseOptions(courses);
  const documentLabels = new Set([
    ...(documentsQuery.data ?? []),
    ...(course?.requiredDocumentLabels ?? []),
    ...courses.map(({ code }) => `${code} certificate`),
  ]);

  return (
    <FormBody form={form} submitLabel="Save course">
      <TextField
        control={control}
        name="code"
        label="Code"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField control={control} name="name" label="Name" autoCapitalize="words" />
      <SelectField
        control={control}
        name="category"
        label="Category"
        options={toOptions(CATEGORY_LABELS)}
      />
      <TextField
        control={control}
        name="durationDays"
        label="Duration in days"
        inputMode="numeric"
      />
      <SwitchField
        control={control}
        name="active"
        label="Listed in the catalogue"
        hint="A hidden course takes no new bookings."
      />

      <Text variant="cardTitle" role="heading">
        Details (optional)
      </Text>
      <TextField control={control} name="description" label="Description" multiline />
      <TextField control={control} name="eligibility" label="Eligibility" multiline />
      <TextField control={control} name="stcwReference" label="STCW reference" />
      <ChecklistField
        control={control}
        name="prerequisiteIds"
        label="Prerequisites"
        hint="A student without them is warned, but can still book."
        query={coursesQuery}
        options={courseOptions.filter(({ value }) => value !== course?.id)}
      />
      <ChecklistField
        control={control}
        name="requiredDocTypes"
        label="Required documents"
        query={documentsQuery}
        options={[...documentLabels].map((label) => ({ value: label, label }))}
      />
      <TextField
        control={control}
        name="otherDocuments"
        label="Other documents"
        hint="Any that the list lacks, separated by commas."
      />
      <TextField
        control={control}
        name="validityYears"
        label="Certificate validity in years"
        hint="Leave empty if it never expires."
        inputMode="numeric"
      />
      <ChecklistField
        control={control}
        name="refresherIds"
        label="Refresher courses"
        hint="The courses that renew this certificate."
        query={coursesQuery}
        options={courseOptions}
      />
    </FormBody>
  );
}
