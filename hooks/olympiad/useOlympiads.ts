import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import {
  createOlympiad,
  deleteOlympiad,
  enterFreeOlympiad,
  payOlympiadFee,
  updateOlympiad,
  type ManagedOlympiad,
  type Olympiad,
  type OlympiadInput,
  type Payment,
} from '@/services/api/generated';
import {
  listManagedOlympiadsOptions,
  listOlympiadsOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { useOpenPayment } from '../booking/usePayments';
import { useIdempotentMutation } from '../useIdempotentMutation';
import { useScreenQuery } from '../useScreenQuery';

export function useOlympiads(): UseQueryResult<Olympiad[]> {
  return useScreenQuery({ ...listOlympiadsOptions(), select: (page) => page.items });
}

/** The mutation's variable is the fee that the student was shown. */
export function usePayOlympiadFee(olympiadId: string): UseMutationResult<Payment, Error, number> {
  return useIdempotentMutation({
    send: (expectedFee: number, headers) =>
      payOlympiadFee({ path: { olympiadId }, body: { expectedFee }, headers }),
    onSuccess: useOpenPayment(),
  });
}

export function useEnterFreeOlympiad(olympiadId: string): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => enterFreeOlympiad({ path: { olympiadId } }) });
}

export function useManagedOlympiads(): UseQueryResult<ManagedOlympiad[]> {
  return useScreenQuery({ ...listManagedOlympiadsOptions(), select: (page) => page.items });
}

/** Creates an edition when `olympiadId` is undefined. */
export function useSaveOlympiad(
  olympiadId: string | undefined,
): UseMutationResult<unknown, Error, OlympiadInput> {
  return useMutation({
    mutationFn: (body: OlympiadInput) =>
      olympiadId ? updateOlympiad({ path: { olympiadId }, body }) : createOlympiad({ body }),
  });
}

export function useDeleteOlympiad(olympiadId: string): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => deleteOlympiad({ path: { olympiadId } }) });
}
