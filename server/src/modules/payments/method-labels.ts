import type { PaymentMethod } from '../../database/generated/tables.ts';

export const METHOD_LABELS: Record<PaymentMethod, string> = {
  gateway: 'Online',
  cash: 'Cash',
  upi: 'UPI',
  bank_transfer: 'Bank transfer',
};
