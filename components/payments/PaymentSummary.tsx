import type { PropsWithChildren, ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import type { Payment, PaymentResult } from '@/services/api/generated';
import { formatRupees } from '@/utils/money';

export interface PaymentResultProps {
  payment: PaymentResult;
  /** The phone's time when `payment` arrived. */
  fetchedAt: number;
}

export function PaymentSummary({
  payment,
  children,
}: PropsWithChildren<{ payment: Payment }>): ReactNode {
  return (
    <Card className="gap-3">
      <Text variant="rowTitle">{payment.description}</Text>
      <ValueRow label="Amount" value={formatRupees(payment.amount)} />
      {payment.receiptNo !== null && (
        <ValueRow label="Receipt no." value={payment.receiptNo} isInset />
      )}
      {children}
    </Card>
  );
}
