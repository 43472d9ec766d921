import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { isOutcomeUnknown } from '@/services/errors';

interface IdempotentMutationOptions<Variables, Data> {
  send: (variables: Variables, headers: { 'Idempotency-Key': string }) => Promise<{ data: Data }>;
  onSuccess?: (data: Data) => void;
}

/**
 * A mutation that moves money or seats. A double tap, or a retry after a lost response, repeats
 * the same Idempotency-Key, so the server acts once.
 */
export function useIdempotentMutation<Variables, Data>({
  send,
  onSuccess,
}: IdempotentMutationOptions<Variables, Data>): UseMutationResult<Data, Error, Variables> {
  const unresolvedRequest = useRef<{ fingerprint: string; key: string } | null>(null);

  return useMutation({
    async mutationFn(variables: Variables) {
      const fingerprint = JSON.stringify([variables]);
      if (unresolvedRequest.current?.fingerprint !== fingerprint) {
        unresolvedRequest.current = { fingerprint, key: randomUUID() };
      }
      const { data } = await send(variables, { 'Idempotency-Key': unresolvedRequest.current.key });
      return data;
    },
    onSuccess(data) {
      // Null here means that the other half of a double tap has already been handled.
      if (unresolvedRequest.current) {
        unresolvedRequest.current = null;
        onSuccess?.(data);
      }
    },
    onError(error) {
      if (!isOutcomeUnknown(error)) {
        unresolvedRequest.current = null;
      }
    },
  });
}
