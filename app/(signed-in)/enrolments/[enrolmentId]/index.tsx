import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EnrolmentDetails } from '@/components/enrolments/EnrolmentDetails';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { QueryView } from '@/components/query/QueryView';
import { useEnrolment } from '@/hooks/booking/useEnrolments';

export default function EnrolmentScreen(): ReactNode {
  const { enrolmentId } = useLocalSearchParams<{ enrolmentId: string }>();
  const query = useEnrolment(enrolmentId);
  return (
    <FlowScreen overline="Booking" title="Your enrolment">
      <QueryView query={query}>
        {(enrolment) => (
          <ScrollBody onRefresh={query.refetch}>
            <EnrolmentDetails enrolment={enrolment} fetchedAt={query.dataUpdatedAt} />
          </ScrollBody>
        )}
      </QueryView>
    </FlowScreen>
  );
}
