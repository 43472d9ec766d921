import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { IssuedReceipt } from '@/components/front-desk/IssuedReceipt';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { QueryView } from '@/components/query/QueryView';
import { usePaymentResult } from '@/hooks/booking/usePayments';

export default function IssuedReceiptScreen(): ReactNode {
  const { paymentId } = useLocalSearchParams<{ paymentId: string }>();
  return (
    <FlowScreen overline="Front desk" title="Receipt issued">
      <QueryView query={usePaymentResult(paymentId)}>
        {(payment) => <IssuedReceipt payment={payment} />}
      </QueryView>
    </FlowScreen>
  );
}
