import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useCheckoutTotals } from '@/hooks/booking/useCheckoutForm';
import type { Quote } from '@/services/api/generated';
import type { CheckoutChoices } from '@/utils/checkoutTotals';
import { formatDate } from '@/utils/dates';
import { formatRupees } from '@/utils/money';

export function PaymentOptions({ quote }: { quote: Quote }): ReactNode {
  const { paymentOption, netFee, canPayMinimum } = useCheckoutTotals(quote);
  const { setValue } = useFormContext<CheckoutChoices>();
  if (!canPayMinimum || !quote.canPayOnline) {
    return null;
  }
  return (
    <Section title="Pay now">
      <ChoiceRow
        label="Full"
        description="Nothing to pay later"
        trailing={<Text variant="rowTitle">{formatRupees(netFee)}</Text>}
        isSelected={paymentOption === 'full'}
        onPress={() => setValue('paymentOption', 'full')}
      />
      <ChoiceRow
        label="Minimum"
        description={`${formatRupees(netFee - quote.minPayment)} more by ${formatDate(quote.balanceDueDate, 'd MMM')}`}
        trailing={<Text variant="rowTitle">{formatRupees(quote.minPayment)}</Text>}
        isSelected={paymentOption === 'minimum'}
        onPress={() => setValue('paymentOption', 'minimum')}
      />
    </Section>
  );
}
