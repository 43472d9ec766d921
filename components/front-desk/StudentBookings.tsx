import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { BatchSummaryRow } from '@/components/catalogue/BatchSummaryRow';
import { BalanceNotice } from '@/components/enrolments/BalanceNotice';
import { ChangeButtons } from '@/components/enrolments/ChangeButtons';
import { ReceiptRow } from '@/components/payments/ReceiptRow';
import { RefundNotices } from '@/components/refunds/RefundNotices';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { ENROLMENT_STATUS_LABELS } from '@/constants/paymentLabels';
import type { Payment, StudentRecord } from '@/services/api/generated';
import { formatRupees } from '@/utils/money';
import { VoidSheet } from './VoidSheet';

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
      {enrolment.status !== 'held' && enrolment.status !== 'cancelled' && (
        <ChangeButtons enrolment={enrolment} isOffice />
      )}
    </Card>
  ));
}

export function StudentPayments({ record }: { record: StudentRecord }): ReactNode {
  const [paymentToVoid, setPaymentToVoid] = useState<Payment>();
  return (
    <>
      {record.officeNotes.map((note) => (
        <Notice key={note} tone="neutral" message={note} />
      ))}
      {record.payments.length === 0 && <Text variant="bodySmall">No payments yet.</Text>}
      {record.payments.map((payment) => (
        <View key={payment.id}>
          <ReceiptRow payment={payment} />
          {payment.method !== 'gateway' && !payment.isVoid && (
            <Button
              label={`Void ${payment.receiptNo}`}
              variant="plain"
              isCompact
              className="self-end px-0"
              onPress={() => setPaymentToVoid(payment)}
            />
          )}
        </View>
      ))}
      {paymentToVoid && (
        <VoidSheet payment={paymentToVoid} onClose={() => setPaymentToVoid(undefined)} />
      )}
    </>
  );
}
