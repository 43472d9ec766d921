import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CourseBatches } from '@/components/catalogue/CourseBatches';
import { CourseBanner, CourseFacts } from '@/components/catalogue/CourseOverview';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { FollowButton } from '@/components/notifications/FollowButton';
import { QueryView } from '@/components/query/QueryView';
import { useEnrolments } from '@/hooks/booking/useEnrolments';
import { useWaitlistEntries } from '@/hooks/booking/useWaitlist';
import { useCourse, type AshoreDates } from '@/hooks/catalogue/useCourses';

export default function CourseDetailScreen(): ReactNode {
  const { courseId, ...ashoreDates } = useLocalSearchParams<
    { courseId: string } & Partial<AshoreDates>
  >();
  const query = useCourse(courseId);
  const { data: enrolments = [] } = useEnrolments();
  const waitlistEntries = useWaitlistEntries();
  return (
    <FlowScreen
      overline="Course"
      title={query.data?.code ?? 'Details'}
      action={<FollowButton courseId={courseId} isFollowing={query.data?.isFollowing} />}
    >
      <QueryView query={query}>
        {(course) => (
          <ScrollBody onRefresh={query.refetch}>
            <CourseBanner course={course} />
            <CourseBatches
              batches={course.batches}
              enrolments={enrolments}
              waitlistEntries={waitlistEntries}
              ashoreDates={ashoreDates}
            />
            <CourseFacts course={course} />
          </ScrollBody>
        )}
      </QueryView>
    </FlowScreen>
  );
}
