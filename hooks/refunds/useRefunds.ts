import type { UseMutationResult } from '@tanstack/react-query';
import {
  recordManualPayout,
  sendGatewayRefund,
  type QueuedRefund,
  type RecordManualPayoutData,
  type Refund,
} from '@/services/api/generated';
import { listRefundsInfiniteOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { useIdempotentMutation } from '../useIdempotentMutation';
import { usePagedQuery, type PagedQuery } from '../useScreenQuery';

export type RefundQueueState = 'open' | 'refunded';
type ManualPayout = RecordManualPayoutData['body'];

export function useRefundQueue(state: RefundQueueState): PagedQuery<QueuedRefund> {
  return usePagedQuery(listRefundsInfiniteOptions({ query: { state } }));
}

export function useGatewayRefund(
  refundId: string,
  onSuccess: (refund: Refund) => void,
): UseMutationResult<Refund, Error, void> {
  return useIdempotentMutation<void, Refund>({
    send: (_variables, headers) => sendGatewayRefund({ path: { refundId }, headers }),
    onSuccess,
  });
}

export function useManualPayout(
  refundId: string,
  onSuccess: (refund: Refund) => void,
): UseMutationResult<Refund, Error, ManualPayout> {
  return useIdempotentMutation({
    send: (body: ManualPayout, headers) =>
      recordManualPayout({ path: { refundId }, body, headers }),
    onSuccess,
  });
}
