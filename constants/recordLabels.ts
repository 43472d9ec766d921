import type { CertificateStatus, ChecklistStatus } from '@/services/api/generated';
import type { StatusLabel } from './theme';

/** For a checklist item, and for a single file. */
export const DOCUMENT_STATUS_LABELS: Record<ChecklistStatus, StatusLabel> = {
  missing: { label: 'Not uploaded', tone: 'neutral' },
  pending: { label: 'Pending', tone: 'warning' },
  approved: { label: 'Approved', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'error' },
  expired: { label: 'Expired', tone: 'error' },
};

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
