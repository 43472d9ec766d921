import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { CourseSelectField } from '@/components/course-editor/CourseSelectField';
import { RadioField } from '@/components/form/ChoiceFields';
import { DeleteRecordButton } from '@/components/form/DeleteRecordButton';
import { FormBody } from '@/components/form/FormBody';
import { PdfField } from '@/components/form/PdfField';
import { TextField } from '@/components/form/TextField';
import { goBack } from '@/components/navigation/goBack';
import { Chips } from '@/components/ui/Chips';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { STUDY_KIND_LABELS } from '@/constants/studyLabels';
import {
  useDeleteStudyItem,
  useStudyUpload,
  useUpdateStudyItem,
} from '@/hooks/study/useStudyItems';
import { useApiForm, type ApiForm } from '@/hooks/useApiForm';
import type { StudyItem } from '@/services/api/generated';
import type { PickedFile } from '@/services/device/filePicker';
import { showToast } from '@/store/toastStore';
import { createRequiredSchema, optionalTextSchema } from '@/utils/fieldSchemas';
import { toOptions } from '@/utils/options';
import { listDistinctValues } from '@/utils/studyItems';

const schema = z.object({
  file: z.custom<PickedFile | null>(),
  title: createRequiredSchema('Enter a title'),
  subject: createRequiredSchema('Enter a subject'),
  topic: createRequiredSchema('Enter a topic'),
  kind: z.enum(['note', 'paper']),
  enrolledOnlyCourseId: optionalTextSchema,
});
const newItemSchema = schema.refine(({ file }) => file !== null, {
  path: ['file'],
  error: 'Choose a PDF',
});

interface StudyItemFormProps {
  /** Undefined for a new item. */
  item: StudyItem | undefined;
  allItems: StudyItem[];
}

export function StudyItemForm({ item, allItems }: StudyItemFormProps): ReactNode {
  const update = useUpdateStudyItem();
  const upload = useStudyUpload(item?.id);
  const { title = '', subject = '', topic = '', kind = 'note' } = item ?? {};
  const form = useApiForm({
    schema: item ? schema : newItemSchema,
    defaultValues: {
      file: null,
      title,
      subject,
      topic,
      kind,
      enrolledOnlyCourseId: item?.enrolledOnlyCourseId ?? '',
    },
    async onSubmit({ file, ...input }) {
      if (item) {
        await update.mutateAsync({ ...input, itemId: item.id });
      }
      if (file) {
        await upload.startAsync({ ...input, file });
      }
      showToast('Item saved');
      goBack();
    },
  });
  const { control } = form;
  const currentSubject = useWatch({ control, name: 'subject' });

  return (
    <FormBody
      form={form}
      submitLabel="Save item"
      summary={upload.isUploading && <ProgressBar label="Uploading" fraction={upload.progress} />}
    >
      <PdfField
        control={control}
        name="file"
        label={item ? 'Replacement PDF (optional)' : 'PDF'}
        hint="Up to 10 MB"
      />
      <TextField control={control} name="title" label="Title" />
      <SuggestedField form={form} name="subject" label="Subject" items={allItems} />
      <SuggestedField
        form={form}
        name="topic"
        label="Topic"
        items={allItems.filter((other) => other.subject === currentSubject)}
      />
      <RadioField
        control={control}
        name="kind"
        label="Kind"
        options={toOptions(STUDY_KIND_LABELS)}
      />
      <CourseSelectField
        control={control}
        name="enrolledOnlyCourseId"
        label="Who can read it"
        emptyLabel="Every student"
        hint="Choose a course to lock the item for students who are not enrolled in it."
      />
      {item && <DeleteItemButton itemId={item.id} />}
    </FormBody>
  );
}

interface SuggestedFieldProps {
  form: ApiForm<z.input<typeof schema>, z.output<typeof schema>>;
  name: 'subject' | 'topic';
  label: string;
  /** Their values of `name` are offered as chips. */
  items: StudyItem[];
}

function SuggestedField({ form: { control }, name, label, items }: SuggestedFieldProps): ReactNode {
  const { field } = useController({ control, name });
  const options = listDistinctValues(items, name).map((value) => ({ value, label: value }));
  return (
    <View>
      <TextField control={control} name={name} label={label} />
      {options.length > 0 && (
        <View className="-mx-4 mt-2">
          <Chips options={options} value={field.value} onChange={field.onChange} />
        </View>
      )}
    </View>
  );
}

function DeleteItemButton({ itemId }: { itemId: string }): ReactNode {
  return (
    <DeleteRecordButton
      recordName="item"
      message="Students will no longer be able to open it."
      deletion={useDeleteStudyItem(itemId)}
    />
  );
}
