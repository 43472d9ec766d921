import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BalanceNotice } from '@/components/enrolments/BalanceNotice';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { PushPermissionNotice } from '@/components/notifications/PushPermissionNotice';
import { RefundNotices } from '@/components/refunds/RefundNotices';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { Outcome, type OutcomeProps } from '@/components/ui/Outcome';
import { REFUND_REASON_LABELS } from '@/constants/paymentLabels';
import type { PaymentResult } from '@/services/api/generated';
import { PaymentSummary, type PaymentResultProps } from './PaymentSummary';
import { describePurchase, openReceipt } from './purchases';

function describeOutcome(payment: PaymentResult): OutcomeProps {
  const [refund] = payment.refunds;
  if (payment.isVoid) {
    return {
      tone: 'neutral',
      icon: Ban,
      title: 'This receipt is void',
      description: 'The office entered this payment by mistake.',
    };
  }
  if (refund && payment.appliedAmount === 0) {
    const description = `${REFUND_REASON_LABELS[refund.reason]}. You do not need to do anything.`;
    return { tone: 'warning', icon: Undo2, title: 'This payment goes back to you', description };
  }
  if (payment.enrolment?.status === 'cancelled') {
    return {
      tone: 'neutral',
      icon: Check,
      title: 'Payment received',
      description: 'This booking was later cancelled.',
    };
  }
  const title = describePurchase(payment).successTitle;
  return { tone: 'success', icon: Check, title, description: 'Your receipt is in your profile.' };
}

export function PaymentSucceeded({ payment }: PaymentResultProps): ReactNode {
  const purchase = describePurchase(payment);

  return (
    <>
      <ScrollBody>
        <Outcome {...describeOutcome(payment)} />
        <PaymentSummary payment={payment}>
          <RefundNotices refunds={payment.refunds} />
          {payment.enrolment && <BalanceNotice enrolment={payment.enrolment} />}
        </PaymentSummary>
        <PushPermissionNotice />
      </ScrollBody>
      <Footer>
        <Button label="View receipt" onPress={() => openReceipt(payment)} />
        <View className="flex-row flex-wrap gap-2">
          <Button
            label={purchase.linkLabel}
            variant="secondary"
            isCompact
            className="grow"
            onPress={() => router.replace(purchase.href)}
          />
          {payment.purpose === 'course' && (
            <Button
              label="Book another"
              variant="secondary"
              isCompact
              className="grow"
              onPress={() => router.dismissTo('/courses')}
            />
          )}
        </View>
      </Footer>
    </>
  );
}
