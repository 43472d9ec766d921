import { create } from 'zustand';
import type { CheckoutChoices } from '@/utils/checkoutTotals';

export const DEFAULT_CHECKOUT_CHOICES: CheckoutChoices = { coinsUsed: 0, paymentOption: 'full' };

interface CheckoutState {
  choicesByBatchId: Record<string, CheckoutChoices>;
}

export const useCheckoutStore = create<CheckoutState>(() => ({ choicesByBatchId: {} }));

export function updateCheckoutChoices(batchId: string, changes: Partial<CheckoutChoices>): void {
  useCheckoutStore.setState(({ choicesByBatchId }) => ({
    choicesByBatchId: {
      ...choicesByBatchId,
      [batchId]: { ...DEFAULT_CHECKOUT_CHOICES, ...choicesByBatchId[batchId], ...changes },
    },
  }));
}

export function clearCheckoutChoices(): void {
  useCheckoutStore.setState({ choicesByBatchId: {} });
}
