import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { CourseSelectField } from '@/components/course-editor/CourseSelectField';
import { RadioField } from '@/components/form/ChoiceFields';
import { SelectField } from '@/components/form/SelectField';
import { QueryView } from '@/components/query/QueryView';
import { AUDIENCE_LABELS } from '@/constants/newsLabels';
import { useManagedBatches } from '@/hooks/admin/useManagedCatalogue';
import { usePosts } from '@/hooks/news/usePosts';
import { formatDateRange } from '@/utils/dates';
import { toOptions } from '@/utils/options';
import type { BroadcastControl } from './broadcastSchema';

interface FieldsProps {
  control: BroadcastControl;
}

export function AudienceFields({ control }: FieldsProps): ReactNode {
  const [audience, courseId] = useWatch({ control, name: ['audience', 'courseId'] });
  return (
    <>
      <RadioField
        control={control}
        name="audience"
        label="Send to"
        options={toOptions(AUDIENCE_LABELS)}
      />
      {audience !== 'all' && <CourseSelectField control={control} name="courseId" label="Course" />}
      {audience === 'batch' && courseId !== '' && (
        <AudienceBatchField control={control} courseId={courseId} />
      )}
    </>
  );
}

function AudienceBatchField({ control, courseId }: FieldsProps & { courseId: string }): ReactNode {
  const query = useManagedBatches({ courseId, limit: 200 });
  return (
    <QueryView query={query}>
      {(batches) => (
        <SelectField
          control={control}
          name="batchId"
          label="Batch"
          emptyLabel="Choose a batch"
          options={batches.map(({ id, startDate, endDate, seatsTaken }) => ({
            value: id,
            label: `${formatDateRange(startDate, endDate)} (${seatsTaken} booked)`,
          }))}
        />
      )}
    </QueryView>
  );
}

export function LinkFields({ control }: FieldsProps): ReactNode {
  const [audience, linkKind] = useWatch({ control, name: ['audience', 'linkKind'] });
  const options = toOptions({
    default: audience === 'all' ? 'The inbox' : 'Their course',
    course: 'A chosen course',
    post: 'A post',
  });
  return (
    <>
      <RadioField control={control} name="linkKind" label="A tap opens" options={options} />
      {linkKind === 'course' && (
        <CourseSelectField control={control} name="linkCourseId" label="Linked course" />
      )}
      {linkKind === 'post' && <PostField control={control} />}
    </>
  );
}

function PostField({ control }: FieldsProps): ReactNode {
  const query = usePosts();
  return (
    <QueryView query={query}>
      {(posts) => (
        <SelectField
          control={control}
          name="linkPostId"
          label="Linked post"
          emptyLabel="Choose a post"
          options={posts.map((post) => ({ value: post.id, label: post.title }))}
        />
      )}
    </QueryView>
  );
}
