import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { Metric } from '@/components/ui/Metric';
import { Text } from '@/components/ui/Text';
import type { AshoreDates } from '@/hooks/catalogue/useCourses';
import type { CourseSummary } from '@/services/api/generated';
import { formatDate } from '@/utils/dates';
import { formatRupees } from '@/utils/money';

interface CourseRowProps {
  course: CourseSummary;
  ashoreDates?: AshoreDates;
}

export const CourseRow = memo(function CourseRow({
  course,
  ashoreDates,
}: CourseRowProps): ReactNode {
  return (
    <ListRow
      leading={<Metric value={course.durationDays} unit="day" />}
      overline={course.code}
      title={course.name}
      onPress={() => router.push({ pathname: `/courses/${course.id}`, params: ashoreDates })}
    >
      <View className="flex-row flex-wrap items-center gap-x-3">
        {course.lowestUpcomingFee !== null && (
          <Text variant="label">From {formatRupees(course.lowestUpcomingFee)}</Text>
        )}
        <Text variant="caption">
          {course.nextStartDate
            ? `Next ${formatDate(course.nextStartDate, 'd MMM')}`
            : 'No upcoming batches'}
        </Text>
      </View>
    </ListRow>
  );
});
