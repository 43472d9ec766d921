import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import {
  bookAtOffice,
  recordOfficePayment,
  voidPayment,
  type Enrolment,
  type OfficeBookingInput,
  type OfficePaymentInput,
  type Payment,
  type Quote,
} from '@/services/api/generated';
import { getOfficeQuoteOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { useIdempotentMutation } from '../useIdempotentMutation';
import { useScreenQuery } from '../useScreenQuery';

/** Idle until a batch is chosen. */
export function useOfficeQuote(
  userId: string,
  batchId: string,
  concession: number,
): UseQueryResult<Quote> {
  return useScreenQuery({
    ...getOfficeQuoteOptions({ path: { userId, batchId }, query: { concession } }),
    enabled: batchId !== '',
    // Keeps the form in place while a new concession is being priced.
    placeholderData: (previous) => (previous?.batch.id === batchId ? previous : undefined),
  });
}

export function useBookAtOffice(): UseMutationResult<Enrolment, Error, OfficeBookingInput> {
  return useIdempotentMutation({
    send: (body: OfficeBookingInput, headers) => bookAtOffice({ body, headers }),
  });
}

export function useRecordOfficePayment(): UseMutationResult<Payment, Error, OfficePaymentInput> {
  return useIdempotentMutation({
    send: (body: OfficePaymentInput, headers) => recordOfficePayment({ body, headers }),
  });
}

export function useVoidPayment(
  paymentId: string,
): UseMutationResult<unknown, Error, { reason: string }> {
  return useMutation({
    mutationFn: (body: { reason: string }) => voidPayment({ path: { paymentId }, body }),
  });
}
