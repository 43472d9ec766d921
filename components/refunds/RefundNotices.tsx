import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import type { Refund } from '@/services/api/generated';
import { formatInstantDate } from '@/utils/dates';
import { formatRupees } from '@/utils/money';

function describeRefund(refund: Refund): string {
  const amount = formatRupees(refund.amount);
  switch (refund.status) {
    case 'requested':
      return `Refund of ${amount} is waiting for the office to send it.`;
    case 'processing':
      return `Refund of ${amount} is on its way.`;
    case 'failed':
      return `Refund of ${amount} did not go through. The office will send it again.`;
    case 'refunded':
      return `${amount} was refunded on ${formatInstantDate(refund.refundedAt ?? refund.createdAt)}.`;
  }
}

export function RefundNotices({ refunds }: { refunds: Refund[] }): ReactNode {
  return refunds.map((refund) => (
    <Notice
      key={refund.id}
      tone={refund.status === 'refunded' ? 'success' : 'info'}
      message={describeRefund(refund)}
    />
  ));
}
