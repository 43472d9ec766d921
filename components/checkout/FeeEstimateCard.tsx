import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { FeeBreakdown } from '@/components/enrolments/FeeBreakdown';
import { Card } from '@/components/ui/Card';
import { useCheckoutTotals } from '@/hooks/booking/useCheckoutForm';
import type { Quote } from '@/services/api/generated';
import type { CheckoutChoices } from '@/utils/checkoutTotals';
import { CoinSlider } from './CoinSlider';

export function FeeEstimateCard({ quote }: { quote: Quote }): ReactNode {
  const { coinsUsed, netFee } = useCheckoutTotals(quote);
  const { setValue } = useFormContext<CheckoutChoices>();
  return (
    <Card rule="top" className="gap-3">
      {/* Above the breakdown, whose Coins row would otherwise push it away mid-drag. */}
      {quote.maxCoins > 0 && quote.canPayOnline && (
        <CoinSlider
          value={coinsUsed}
          maxCoins={quote.maxCoins}
          coinBalance={quote.coinBalance}
          onChange={(value) => setValue('coinsUsed', value)}
        />
      )}
      <FeeBreakdown fee={{ ...quote, coinsUsed, netFee, transferCharges: 0 }} />
    </Card>
  );
}
