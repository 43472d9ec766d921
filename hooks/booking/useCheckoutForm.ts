import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { Quote } from '@/services/api/generated';
import { saveCheckoutChoices, useCheckoutStore } from '@/store/checkoutStore';
import {
  calculateCheckoutTotals,
  type CheckoutChoices,
  type CheckoutTotals,
} from '@/utils/checkoutTotals';

const DEFAULT_CHOICES: CheckoutChoices = { coinsUsed: 0, paymentOption: 'full' };

const choicesSchema = z.object({
  coinsUsed: z.int().min(0),
  paymentOption: z.enum(['full', 'minimum']),
});

export function useCheckoutForm(batchId: string): UseFormReturn<CheckoutChoices> {
  const form = useForm<CheckoutChoices>({
    resolver: zodResolver(choicesSchema),
    defaultValues: useCheckoutStore.getState().choicesByBatchId[batchId] ?? DEFAULT_CHOICES,
  });
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => saveCheckoutChoices(batchId, { ...values }),
      }),
    [subscribe, batchId],
  );
  return form;
}

/** Needs the form's `FormProvider`. Only its callers re-render when the coin slider moves. */
export function useCheckoutTotals(quote: Quote): CheckoutTotals {
  const [coinsUsed, paymentOption] = useWatch<CheckoutChoices, ['coinsUsed', 'paymentOption']>({
    name: ['coinsUsed', 'paymentOption'],
  });
  return calculateCheckoutTotals(quote, { coinsUsed, paymentOption });
}
