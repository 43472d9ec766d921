import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { ValueRow } from '@/components/ui/ValueRow';
import type { Enrolment } from '@/services/api/generated';
import { formatDate } from '@/utils/dates';
import { formatRupees } from '@/utils/money';

export function BalanceNotice({ enrolment }: { enrolment: Enrolment }): ReactNode {
  if (enrolment.balance === 0 || enrolment.status === 'held' || enrolment.isBatchCancelled) {
    return null;
  }
  const dueDate = formatDate(enrolment.balanceDueDate);
  return (
    <>
      <ValueRow label="Balance" value={formatRupees(enrolment.balance)} />
      {enrolment.isOverdue ? (
        <Notice
          tone="error"
          message={`Overdue: it was due on ${dueDate}. The certificate is held until it is paid.`}
        />
      ) : (
        <ValueRow label="Due by" value={dueDate} />
      )}
    </>
  );
}
