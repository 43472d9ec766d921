import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { BalanceNotice } from '@/components/enrolments/BalanceNotice';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { RefundNotices } from '@/components/refunds/RefundNotices';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { Outcome } from '@/components/ui/Outcome';
import { REFUND_REASON_LABELS } from '@/constants/paymentLabels';
import { PaymentSummary, type PaymentResultProps } from './PaymentSummary';
import { describePurchase, openReceipt } from './purchases';

export function PaymentSucceeded({ payment }: PaymentResultProps): ReactNode {
  const purchase = describePurchase(payment);
  const fullRefund = payment.appliedAmount === 0 ? payment.refunds[0] : undefined;
  const isCancelled = payment.enrolment?.status === 'cancelled';
  return (
    <>
      <ScrollBody>
        {fullRefund ? (
          <Outcome
            tone="warning"
            icon={Undo2}
            title="This payment goes back to you"
            description={`${REFUND_REASON_LABELS[fullRefund.reason]}. You do not need to do anything.`}
          />
        ) : (
          <Outcome
            tone="success"
            icon={Check}
            title={isCancelled ? 'Payment received' : purchase.successTitle}
            description={
              isCancelled ? 'This booking was later cancelled.' : 'Your receipt is in your profile.'
            }
          />
        )}
        <PaymentSummary payment={payment}>
          <RefundNotices refunds={payment.refunds} />
          {payment.enrolment && <BalanceNotice enrolment={payment.enrolment} />}
        </PaymentSummary>
      </ScrollBody>
      <Footer>
        <Button label="View receipt" onPress={() => openReceipt(payment)} />
        <Button
          label={purchase.linkLabel}
          variant="secondary"
          isCompact
          onPress={() => router.replace(purchase.href)}
        />
      </Footer>
    </>
  );
}
