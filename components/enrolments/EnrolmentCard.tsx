import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { BatchSummaryRow } from '@/components/catalogue/BatchSummaryRow';
import { RefundNotices } from '@/components/refunds/RefundNotices';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ENROLMENT_STATUS_LABELS } from '@/constants/paymentLabels';
import type { Enrolment } from '@/services/api/generated';
import { BalanceNotice } from './BalanceNotice';
import { ChangeButtons } from './ChangeButtons';
import { NextPaymentButton } from './NextPaymentButton';

interface EnrolmentCardProps {
  enrolment: Enrolment;
  opensDetails?: boolean;
}

export function EnrolmentCard({ enrolment, opensDetails = true }: EnrolmentCardProps): ReactNode {
  return (
    <Card rule={enrolment.balance > 0 ? 'top' : undefined} className="gap-3 p-4">
      <BatchSummaryRow
        batch={enrolment.batch}
        className="border-0 p-0"
        onPress={opensDetails ? () => router.push(`/enrolments/${enrolment.id}`) : undefined}
      >
        <Badge {...ENROLMENT_STATUS_LABELS[enrolment.status]} />
      </BatchSummaryRow>
      {enrolment.status === 'part_paid' && (
        <ProgressBar fraction={enrolment.paid / enrolment.netFee} label="Share of the fee paid" />
      )}
      <BalanceNotice enrolment={enrolment} />
      <RefundNotices refunds={enrolment.refunds} />
      {enrolment.isBatchCancelled && enrolment.canCancel && (
        <>
          <Notice tone="error" message="We have had to cancel this batch. What would you like?" />
          <ChangeButtons enrolment={enrolment} />
        </>
      )}
      {!enrolment.isBatchCancelled && enrolment.balance > 0 && (
        <NextPaymentButton enrolment={enrolment} />
      )}
    </Card>
  );
}
