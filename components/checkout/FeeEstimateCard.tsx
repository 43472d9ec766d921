import type { ReactNode } from 'react';
import { FeeBreakdown } from '@/components/enrolments/FeeBreakdown';
import { Card } from '@/components/ui/Card';
import { useCheckoutTotals } from '@/hooks/booking/useCheckout';
import type { Quote } from '@/services/api/generated';
import { updateCheckoutChoices } from '@/store/checkoutStore';
import { CoinSlider } from './CoinSlider';

export function FeeEstimateCard({ quote }: { quote: Quote }): ReactNode {
  const { coinsUsed, netFee } = useCheckoutTotals(quote);
  return (
    <Card rule="top" className="gap-3">
      {/* Above the breakdown, whose Coins row would otherwise push it away mid-drag. */}
      {quote.maxCoins > 0 && quote.canPayOnline && (
        <CoinSlider
          value={coinsUsed}
          maxCoins={quote.maxCoins}
          coinBalance={quote.coinBalance}
          onChange={(value) => updateCheckoutChoices(quote.batch.id, { coinsUsed: value })}
        />
      )}
      <FeeBreakdown fee={{ ...quote, coinsUsed, netFee, transferCharges: 0 }} />
    </Card>
  );
}
