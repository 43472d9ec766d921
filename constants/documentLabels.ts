import type { ChecklistStatus } from '@/services/api/generated';
import type { StatusLabel } from './theme';

/** For a checklist item, and for a single file. */
export const DOCUMENT_STATUS_LABELS: Record<ChecklistStatus, StatusLabel> = {
  missing: { label: 'Not uploaded', tone: 'neutral' },
  pending: { label: 'Pending', tone: 'warning' },
  approved: { label: 'Approved', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'error' },
  expired: { label: 'Expired', tone: 'error' },
};
