import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CheckoutEstimate } from '@/components/checkout/CheckoutEstimate';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { QueryView } from '@/components/query/QueryView';
import { useBookSeat, useQuote } from '@/hooks/booking/useCheckout';

export default function CheckoutScreen(): ReactNode {
  const { batchId } = useLocalSearchParams<{ batchId: string }>();
  const query = useQuote(batchId);
  const booking = useBookSeat();
  return (
    <FlowScreen overline="Booking" title="Checkout">
      <QueryView query={query}>
        {(quote) => <CheckoutEstimate quote={quote} booking={booking} />}
      </QueryView>
    </FlowScreen>
  );
}
