import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';
import { BatchSummaryRow } from '@/components/catalogue/BatchSummaryRow';
import { SeatsBadge } from '@/components/catalogue/SeatsBadge';
import { EnrolmentCard } from '@/components/enrolments/EnrolmentCard';
import { PayAtOffice } from '@/components/institute/PayAtOffice';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { Badge } from '@/components/ui/Badge';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import type { BookSeatMutation } from '@/hooks/booking/useCheckout';
import { useCheckoutForm } from '@/hooks/booking/useCheckoutForm';
import type { Quote } from '@/services/api/generated';
import { CancellationPolicyCard } from './CancellationPolicyCard';
import { CheckoutFooter } from './CheckoutFooter';
import { FeeEstimateCard } from './FeeEstimateCard';
import { PaymentOptions } from './PaymentOptions';

export function CheckoutEstimate({
  quote,
  booking,
}: {
  quote: Quote;
  booking: BookSeatMutation;
}): ReactNode {
  const form = useCheckoutForm(quote.batch.id);
  if (quote.activeEnrolment) {
    return (
      <ScrollBody>
        <Notice tone="info" message="You already have a seat in this batch." />
        <EnrolmentCard enrolment={quote.activeEnrolment} />
      </ScrollBody>
    );
  }
  return (
    <FormProvider {...form}>
      <ScrollBody>
        <View className="gap-2">
          <BatchSummaryRow batch={quote.batch}>
            {quote.offerExpiresAt ? (
              <Badge label="Seat kept for you" tone="success" />
            ) : (
              <SeatsBadge batch={quote.batch} />
            )}
          </BatchSummaryRow>
          {quote.warnings.map((warning) => (
            <Notice key={warning} tone="warning" message={warning} />
          ))}
        </View>
        <FeeEstimateCard quote={quote} />
        <PaymentOptions quote={quote} />
        <CancellationPolicyCard policy={quote.cancellationPolicy} />
        {quote.canPayOnline && (
          <Section title="Paying in cash?">
            <PayAtOffice />
          </Section>
        )}
      </ScrollBody>
      <CheckoutFooter quote={quote} booking={booking} />
    </FormProvider>
  );
}
