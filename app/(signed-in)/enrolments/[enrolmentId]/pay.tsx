import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BalancePaymentForm } from '@/components/enrolments/BalancePaymentForm';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { FreshQueryView } from '@/components/query/QueryView';
import { useEnrolment } from '@/hooks/booking/useEnrolments';

export default function PayBalanceScreen(): ReactNode {
  const { enrolmentId } = useLocalSearchParams<{ enrolmentId: string }>();
  const query = useEnrolment(enrolmentId);
  return (
    <FlowScreen overline="Payment" title="Pay balance">
      <FreshQueryView query={query}>
        {(enrolment) => <BalancePaymentForm enrolment={enrolment} />}
      </FreshQueryView>
    </FlowScreen>
  );
}
