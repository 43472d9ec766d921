import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ReceiptRow } from '@/components/payments/ReceiptRow';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { Payment, StudentRecord } from '@/services/api/generated';
import { VoidSheet } from './VoidSheet';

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
