import type {
  EnrolmentStatus,
  OfficeMethod,
  RefundReason,
  RefundStatus,
} from '@/services/api/generated';
import type { StatusLabel } from './theme';

export const ENROLMENT_STATUS_LABELS: Record<EnrolmentStatus, StatusLabel> = {
  held: { label: 'Seat held', tone: 'warning' },
  confirmed: { label: 'Confirmed', tone: 'info' },
  part_paid: { label: 'Part paid', tone: 'info' },
  paid: { label: 'Paid', tone: 'success' },
  completed: { label: 'Completed', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export const REFUND_STATUS_LABELS: Record<RefundStatus, StatusLabel> = {
  requested: { label: 'To pay', tone: 'warning' },
  processing: { label: 'With the gateway', tone: 'info' },
  refunded: { label: 'Refunded', tone: 'success' },
  failed: { label: 'Failed', tone: 'error' },
};

export const REFUND_REASON_LABELS: Record<RefundReason, string> = {
  seat_unavailable: 'Paid after the seat was gone',
  excess_payment: 'Paid more than was due',
  purchase_unavailable: 'Purchase no longer possible',
  cancellation: 'Booking cancelled',
};

export const OFFICE_METHOD_LABELS: Record<OfficeMethod, string> = {
  cash: 'Cash',
  upi: 'UPI',
  bank_transfer: 'Bank transfer',
};
