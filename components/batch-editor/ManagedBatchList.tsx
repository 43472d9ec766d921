import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { BatchSummaryRow } from '@/components/catalogue/BatchSummaryRow';
import { SeatsBadge } from '@/components/catalogue/SeatsBadge';
import { CourseSelectField } from '@/components/course-editor/CourseSelectField';
import { QueryList } from '@/components/query/QueryList';
import { Text } from '@/components/ui/Text';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import { useManagedBatches } from '@/hooks/admin/useManagedCatalogue';
import type { BatchStage } from '@/services/api/generated';
import { formatDate } from '@/utils/dates';
import { toOptions } from '@/utils/options';

const STAGE_OPTIONS = toOptions<BatchStage>({
  upcoming: 'Upcoming',
  started: 'Started',
  finished: 'Finished',
});

export function ManagedBatchList(): ReactNode {
  const [stage, setStage] = useState<BatchStage>('upcoming');
  const { control } = useForm({ defaultValues: { courseId: '' } });
  const query = useManagedBatches({
    stage,
    courseId: useWatch({ control, name: 'courseId' }) || undefined,
  });
  return (
    <>
      <UnderlineTabs options={STAGE_OPTIONS} value={stage} onChange={setStage} />
      <QueryList
        query={query}
        header={
          <View className="px-4 pt-4">
            <CourseSelectField
              control={control}
              name="courseId"
              label="Course"
              emptyLabel="All courses"
            />
          </View>
        }
        getKey={(batch) => batch.id}
        getSectionTitle={(batch) => formatDate(batch.startDate, 'MMMM yyyy')}
        renderItem={(batch) => (
          <BatchSummaryRow batch={batch} onPress={() => router.push(`/admin/batches/${batch.id}`)}>
            <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
              <SeatsBadge batch={batch} />
              <Text variant="caption">{batch.seatsTaken} booked</Text>
            </View>
          </BatchSummaryRow>
        )}
        empty={{
          icon: CalendarDays,
          title: `No ${stage} batches`,
          description: 'Add a batch below, or import a schedule from a spreadsheet.',
          action: {
            label: 'Import batches',
            onPress: () => router.push('/admin/import?kind=batches'),
          },
        }}
      />
    </>
  );
}
