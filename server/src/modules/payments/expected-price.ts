import { BusinessRuleError } from '../../errors.ts';
import { formatRupees } from '../../formats/money.ts';

/** `expectedPrice` is what the buyer was shown. */
export function assertPriceUnchanged(price: number, expectedPrice: number): void {
  if (price !== expectedPrice) {
    throw new BusinessRuleError(
      'price_changed',
      `The price has changed to ${formatRupees(price)}. Check it and try again.`,
    );
  }
}
