import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import {
  payEnrolment,
  type Payment,
  type PaymentResult,
  type PaymentStatus,
} from '@/services/api/generated';
import {
  getPaymentOptions,
  listReceiptsInfiniteOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { useIdempotentMutation } from '../useIdempotentMutation';
import { usePagedQuery, useScreenQuery, type PagedQuery } from '../useScreenQuery';
import { useSharing } from '../useSharing';

// A failed payment is still polled, because the bank can authorise it late.
const POLL_INTERVALS_MS: Record<PaymentStatus, number | false> = {
  created: 3000,
  failed: 10_000,
  succeeded: false,
};

export function usePaymentResult(paymentId: string): UseQueryResult<PaymentResult> {
  return useScreenQuery({
    ...getPaymentOptions({ path: { paymentId } }),
    refetchInterval: (query) => POLL_INTERVALS_MS[query.state.data?.status ?? 'failed'],
  });
}

export function useReceipts(): PagedQuery<Payment> {
  return usePagedQuery(listReceiptsInfiniteOptions());
}

/** Replaces the current screen with the payment's result, and opens the gateway over it. */
export function useOpenPayment(): (payment: Payment) => void {
  const { openUrl } = useSharing();
  return (payment) => {
    router.replace(`/payments/${payment.id}`);
    if (payment.checkoutUrl && payment.status === 'created') {
      void openUrl(payment.checkoutUrl);
    }
  };
}

/** The mutation's variable is the amount in paise. */
export function usePayEnrolment(enrolmentId: string): UseMutationResult<Payment, Error, number> {
  return useIdempotentMutation({
    send: (amount: number, headers) =>
      payEnrolment({ path: { enrolmentId }, body: { amount }, headers }),
    onSuccess: useOpenPayment(),
  });
}
