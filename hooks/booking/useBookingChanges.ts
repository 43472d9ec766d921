import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import {
  cancelEnrolment,
  transferEnrolment,
  type CancellationInput,
  type CancellationPreview,
  type TransferInput,
  type TransferPreview,
} from '@/services/api/generated';
import {
  previewCancellationOptions,
  previewTransferOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { useIdempotentMutation } from '../useIdempotentMutation';
import { useScreenQuery } from '../useScreenQuery';

export function useCancellationPreview(enrolmentId: string): UseQueryResult<CancellationPreview> {
  return useScreenQuery(previewCancellationOptions({ path: { enrolmentId } }));
}

export function useCancelEnrolment(
  enrolmentId: string,
): UseMutationResult<void, Error, CancellationInput> {
  return useIdempotentMutation({
    send: (body: CancellationInput, headers) =>
      cancelEnrolment({ path: { enrolmentId }, body, headers }),
  });
}

export function useTransferPreview(enrolmentId: string): UseQueryResult<TransferPreview> {
  return useScreenQuery(previewTransferOptions({ path: { enrolmentId } }));
}

export function useTransferEnrolment(
  enrolmentId: string,
): UseMutationResult<void, Error, TransferInput> {
  return useIdempotentMutation({
    send: (body: TransferInput, headers) =>
      transferEnrolment({ path: { enrolmentId }, body, headers }),
  });
}
