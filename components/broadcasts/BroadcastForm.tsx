import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { FormBody } from '@/components/form/FormBody';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { TOPIC_LABELS } from '@/constants/newsLabels';
import { useBroadcastPreview } from '@/hooks/notifications/useBroadcasts';
import { useApiForm } from '@/hooks/useApiForm';
import { toOptions } from '@/utils/options';
import { BroadcastPreview } from './BroadcastPreview';
import { broadcastSchema } from './broadcastSchema';
import { AudienceFields, LinkFields } from './BroadcastTargetFields';

export function BroadcastForm(): ReactNode {
  const { courseId = '', batchId = '' } = useLocalSearchParams<{
    courseId?: string;
    batchId?: string;
  }>();
  const preview = useBroadcastPreview();
  const form = useApiForm({
    schema: broadcastSchema,
    defaultValues: {
      topic: batchId ? 'batch' : 'general',
      audience: batchId ? 'batch' : 'all',
      courseId,
      batchId,
      title: '',
      body: '',
      linkKind: 'default',
      linkCourseId: '',
      linkPostId: '',
    },
    onSubmit: (broadcast) => preview.mutateAsync(broadcast),
  });
  const { control, subscribe, setValue } = form;

  // A batch of the previously chosen course must not stay selected out of sight.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name }) => name === 'courseId' && setValue('batchId', ''),
      }),
    [subscribe, setValue],
  );

  function resumeEditing(): void {
    preview.reset();
    // Clears the submitted state, so that leaving asks before discarding the text.
    form.reset(undefined, { keepValues: true, keepDirty: true });
  }

  return (
    <FormBody form={form} submitLabel="Preview" busyLabel="Counting">
      <AudienceFields control={control} />
      <SelectField
        control={control}
        name="topic"
        label="Topic"
        hint="Offers reach only adults who asked for them."
        options={toOptions(TOPIC_LABELS)}
      />
      <TextField control={control} name="title" label="Title" />
      <TextField
        control={control}
        name="body"
        label="Message"
        hint="Do not name a student: it stays in every inbox."
        multiline
      />
      <LinkFields control={control} />
      {preview.isSuccess && (
        <BroadcastPreview
          broadcast={preview.variables}
          recipientCount={preview.data}
          onClose={resumeEditing}
        />
      )}
    </FormBody>
  );
}
