import type { ReactNode } from 'react';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useCheckoutTotals } from '@/hooks/booking/useCheckout';
import type { Quote } from '@/services/api/generated';
import { updateCheckoutChoices } from '@/store/checkoutStore';
import { formatDate } from '@/utils/dates';
import { formatRupees } from '@/utils/money';

export function PaymentOptions({ quote }: { quote: Quote }): ReactNode {
  const { paymentOption, netFee, canPayMinimum } = useCheckoutTotals(quote);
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
        onPress={() => updateCheckoutChoices(quote.batch.id, { paymentOption: 'full' })}
      />
      <ChoiceRow
        label="Minimum"
        description={`${formatRupees(netFee - quote.minPayment)} more by ${formatDate(quote.balanceDueDate, 'd MMM')}`}
        trailing={<Text variant="rowTitle">{formatRupees(quote.minPayment)}</Text>}
        isSelected={paymentOption === 'minimum'}
        onPress={() => updateCheckoutChoices(quote.batch.id, { paymentOption: 'minimum' })}
      />
    </Section>
  );
}
