import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { BatchSummaryRow } from '@/components/catalogue/BatchSummaryRow';
import { BalanceNotice } from '@/components/enrolments/BalanceNotice';
import { ChangeButtons } from '@/components/enrolments/ChangeButtons';
import { RefundNotices } from '@/components/refunds/RefundNotices';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { ENROLMENT_STATUS_LABELS } from '@/constants/paymentLabels';
import type { Enrolment, StudentRecord } from '@/services/api/generated';
import { formatRupees } from '@/utils/money';

function canOfficeChange({ id, status }: Enrolment, { certificates }: StudentRecord): boolean {
  const isCertified = certificates.some(
    ({ enrolmentId, issuedAt }) => enrolmentId === id && issuedAt !== null,
  );
  return status !== 'held' && status !== 'cancelled' && !isCertified;
}

export function StudentEnrolments({ record }: { record: StudentRecord }): ReactNode {
  if (record.enrolments.length === 0) {
    return <Text variant="bodySmall">No enrolments yet.</Text>;
  }
  return record.enrolments.map((enrolment) => (
    <Card key={enrolment.id} className="gap-3 p-4">
      <BatchSummaryRow batch={enrolment.batch} className="border-0 p-0">
        <Badge {...ENROLMENT_STATUS_LABELS[enrolment.status]} />
        {enrolment.isBatchCancelled && <Badge label="Batch cancelled" tone="error" />}
      </BatchSummaryRow>
      <BalanceNotice enrolment={enrolment} />
      {enrolment.balance > 0 && !enrolment.isBatchCancelled && (
        <Button
          label={`Collect ${formatRupees(enrolment.balance)}`}
          variant="primary"
          isCompact
          onPress={() =>
            router.push(`/admin/students/${enrolment.userId}/payment?enrolmentId=${enrolment.id}`)
          }
        />
      )}
      <RefundNotices refunds={enrolment.refunds} />
      {canOfficeChange(enrolment, record) && <ChangeButtons enrolment={enrolment} isOffice />}
    </Card>
  ));
}
