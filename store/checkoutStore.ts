import { create } from 'zustand';
import type { CheckoutChoices } from '@/utils/checkoutTotals';

interface CheckoutState {
  /** What Checkout reopens with, as after "Book again". */
  choicesByBatchId: Record<string, CheckoutChoices>;
}

export const useCheckoutStore = create<CheckoutState>(() => ({ choicesByBatchId: {} }));

export function saveCheckoutChoices(batchId: string, choices: CheckoutChoices): void {
  useCheckoutStore.setState(({ choicesByBatchId }) => ({
    choicesByBatchId: { ...choicesByBatchId, [batchId]: choices },
  }));
}

export function clearCheckoutChoices(): void {
  useCheckoutStore.setState({ choicesByBatchId: {} });
}
