import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { bookSeat, type Booking, type BookingInput, type Quote } from '@/services/api/generated';
import { getQuoteOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/store/toastStore';
import { useIdempotentMutation } from '../useIdempotentMutation';
import { SEAT_REFRESH_INTERVAL_MS, useScreenQuery } from '../useScreenQuery';
import { useOpenPayment } from './usePayments';

export function useQuote(batchId: string): UseQueryResult<Quote> {
  return useScreenQuery({
    ...getQuoteOptions({ path: { batchId } }),
    refetchInterval: SEAT_REFRESH_INTERVAL_MS,
  });
}

export type BookSeatMutation = UseMutationResult<Booking, Error, BookingInput>;

export function useBookSeat(): BookSeatMutation {
  const openPayment = useOpenPayment();
  return useIdempotentMutation({
    send: (body: BookingInput, headers) => bookSeat({ body, headers }),
    onSuccess({ enrolment, payment }) {
      if (payment) {
        openPayment(payment);
      } else {
        showToast('Your seat is confirmed');
        router.replace(`/enrolments/${enrolment.id}`);
      }
    },
  });
}
