import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import {
  advanceBatchCertificates,
  attachCertificate,
  changeCertificateStatus,
  type Certificate,
  type CertificateBatch,
  type CertificateBatchChange,
  type CertificateStatus,
} from '@/services/api/generated';
import {
  listBatchCertificatesInfiniteOptions,
  listCertificateBatchesInfiniteOptions,
  listCertificatesOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import type { PickedFile } from '@/services/device/filePicker';
import { MAX_DOCUMENT_MEGABYTES } from '../documents/useDocuments';
import { usePagedQuery, useScreenQuery, type PagedQuery } from '../useScreenQuery';
import { useUpload, type Upload } from '../useUpload';

export type CertificatePeriod = 'started' | 'upcoming';

interface Attachment {
  file: PickedFile;
  certNo: string;
}

export function useCertificates(): UseQueryResult<Certificate[]> {
  return useScreenQuery({ ...listCertificatesOptions(), select: (page) => page.items });
}

export function useCertificateBatches(
  period: CertificatePeriod,
  search: string,
): PagedQuery<CertificateBatch> {
  return usePagedQuery(listCertificateBatchesInfiniteOptions({ query: { period, search } }));
}

export function useBatchCertificates(batchId: string): PagedQuery<Certificate> {
  return usePagedQuery(listBatchCertificatesInfiniteOptions({ path: { batchId } }));
}

export function useChangeCertificateStatus(
  enrolmentId: string,
): UseMutationResult<unknown, Error, CertificateStatus> {
  return useMutation({
    mutationFn: (status) => changeCertificateStatus({ path: { enrolmentId }, body: { status } }),
  });
}

export function useAdvanceBatchCertificates(
  batchId: string,
): UseMutationResult<CertificateBatchChange, Error, CertificateStatus> {
  return useMutation({
    async mutationFn(status) {
      const { data } = await advanceBatchCertificates({ path: { batchId }, body: { status } });
      return data;
    },
  });
}

export function useAttachCertificate(enrolmentId: string): Upload<Attachment, unknown> {
  return useUpload({
    maxMegabytes: MAX_DOCUMENT_MEGABYTES,
    send: ({ file, certNo }: Attachment, requestOptions) =>
      attachCertificate({
        ...requestOptions,
        path: { enrolmentId },
        body: { certNo, file: file.formPart },
      }),
  });
}
