import type { PaymentOption, Quote } from '@/services/api/generated';
import { PAISE_PER_RUPEE } from './money';

export const PAISE_PER_COIN = 100;

export interface CheckoutChoices {
  coinsUsed: number;
  paymentOption: PaymentOption;
}

export interface CheckoutTotals extends CheckoutChoices {
  netFee: number;
  amountDue: number;
  canPayMinimum: boolean;
}

/** Applies the student's choices to the quote, correcting any that it no longer allows. */
export function calculateCheckoutTotals(quote: Quote, choices: CheckoutChoices): CheckoutTotals {
  const coinsUsed = Math.min(choices.coinsUsed, quote.maxCoins);
  const netFee = quote.grossFee - quote.discount - coinsUsed * PAISE_PER_COIN;
  const canPayMinimum = netFee - quote.minPayment >= PAISE_PER_RUPEE;
  const paymentOption = canPayMinimum ? choices.paymentOption : 'full';
  const amountDue = paymentOption === 'full' ? netFee : quote.minPayment;
  return { coinsUsed, paymentOption, netFee, amountDue, canPayMinimum };
}
