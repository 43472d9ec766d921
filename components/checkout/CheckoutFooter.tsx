import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { OnlineButton } from '@/components/form/OnlineButton';
import { PayAtOffice } from '@/components/institute/PayAtOffice';
import { Footer } from '@/components/ui/Footer';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import type { BookSeatMutation } from '@/hooks/booking/useCheckout';
import { useCheckoutTotals } from '@/hooks/booking/useCheckoutForm';
import type { Quote } from '@/services/api/generated';
import type { CheckoutChoices } from '@/utils/checkoutTotals';
import { formatRupees } from '@/utils/money';

export function CheckoutFooter({
  quote,
  booking,
}: {
  quote: Quote;
  booking: BookSeatMutation;
}): ReactNode {
  const { coinsUsed, paymentOption, netFee, amountDue } = useCheckoutTotals(quote);
  const { handleSubmit } = useFormContext<CheckoutChoices>();
  const { id: batchId, status } = quote.batch;
  const submitBooking = handleSubmit(() =>
    booking.mutate({ batchId, coinsUsed, paymentOption, expectedNetFee: netFee }),
  );
  const hasOffer = status === 'full' && quote.offerExpiresAt !== null;

  if (status !== 'open' && !hasOffer) {
    return (
      <Footer>
        <Notice
          tone="error"
          message={
            status === 'full' ? 'No seats left in this batch' : 'Booking for this batch has closed'
          }
        />
      </Footer>
    );
  }
  if (!quote.canPayOnline && amountDue > 0) {
    return (
      <Footer>
        <PayAtOffice />
      </Footer>
    );
  }
  return (
    <Footer>
      <ValueRow label="Amount due" value={formatRupees(amountDue)} />
      <OnlineButton
        label={amountDue > 0 ? `Pay ${formatRupees(amountDue)}` : 'Confirm seat'}
        busyLabel="Holding your seat"
        isBusy={booking.isPending}
        error={booking.error}
        onPress={() => void submitBooking()}
      />
      {amountDue > 0 && (
        <Text variant="caption" className="text-center">
          We hold your seat for 15 minutes while you pay.
        </Text>
      )}
    </Footer>
  );
}
