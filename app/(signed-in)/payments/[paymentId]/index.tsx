import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { PaymentFailed } from '@/components/payments/PaymentFailed';
import { PaymentPending } from '@/components/payments/PaymentPending';
import { PaymentSucceeded } from '@/components/payments/PaymentSucceeded';
import { QueryView } from '@/components/query/QueryView';
import { usePaymentResult } from '@/hooks/booking/usePayments';

const RESULT_VIEWS = {
  created: PaymentPending,
  failed: PaymentFailed,
  succeeded: PaymentSucceeded,
};

export default function PaymentResultScreen(): ReactNode {
  const { paymentId } = useLocalSearchParams<{ paymentId: string }>();
  const query = usePaymentResult(paymentId);
  return (
    <FlowScreen overline="Payment" title="Result">
      <QueryView query={query}>
        {(payment) => {
          const ResultView = RESULT_VIEWS[payment.status];
          return <ResultView payment={payment} fetchedAt={query.dataUpdatedAt} />;
        }}
      </QueryView>
    </FlowScreen>
  );
}
