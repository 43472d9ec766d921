import type { CertificateStatus } from '@/services/api/generated';
import type { StatusLabel } from './theme';

export const CERTIFICATE_STATUS_LABELS: Record<CertificateStatus, StatusLabel> = {
  awaiting_completion: { label: 'Awaiting completion', tone: 'neutral' },
  in_preparation: { label: 'In preparation', tone: 'info' },
  issued: { label: 'Issued', tone: 'success' },
  collected: { label: 'Collected', tone: 'success' },
};

/** In timeline order. */
export const CERTIFICATE_STATUSES: CertificateStatus[] = [
  'awaiting_completion',
  'in_preparation',
  'issued',
  'collected',
];
