import { useLocalSearchParams } from 'expo-router';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { OfficePaymentForm } from '@/components/front-desk/OfficePaymentForm';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { FreshQueryView } from '@/components/query/QueryView';
import { EmptyState } from '@/components/ui/EmptyState';
import { usePayables } from '@/hooks/front-desk/usePayables';
import { useStudentRecord } from '@/hooks/front-desk/useStudents';

export default function OfficePaymentScreen(): ReactNode {
  const { userId, enrolmentId } = useLocalSearchParams<{ userId: string; enrolmentId?: string }>();
  const query = useStudentRecord(userId);
  const payables = usePayables(query.data?.enrolments ?? []);
  return (
    <FlowScreen overline={query.data?.student.fullName ?? 'Front desk'} title="Office payment">
      <FreshQueryView query={query}>
        {() =>
          payables.length > 0 ? (
            <OfficePaymentForm userId={userId} payables={payables} initialKey={enrolmentId} />
          ) : (
            <EmptyState
              icon={Wallet}
              title="Nothing to pay"
              description="For a new course, go back and book a seat."
            />
          )
        }
      </FreshQueryView>
    </FlowScreen>
  );
}
