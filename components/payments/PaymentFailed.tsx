import { router } from 'expo-router';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { HoldPanel } from '@/components/enrolments/HoldPanel';
import { OnlineButton } from '@/components/form/OnlineButton';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { Outcome } from '@/components/ui/Outcome';
import { usePayEnrolment } from '@/hooks/booking/usePayments';
import type { Enrolment } from '@/services/api/generated';
import { PaymentSummary, type PaymentResultProps } from './PaymentSummary';
import { describePurchase } from './purchases';

export function PaymentFailed({ payment, fetchedAt }: PaymentResultProps): ReactNode {
  const { enrolment } = payment;
  return (
    <>
      <ScrollBody>
        <Outcome
          tone="error"
          icon={CircleX}
          title="Payment failed"
          description="If your bank took the money anyway, we will apply it or refund it, and tell you."
        />
        <PaymentSummary payment={payment} />
        {enrolment && <HoldPanel enrolment={enrolment} fetchedAt={fetchedAt} />}
      </ScrollBody>
      <Footer>
        {enrolment ? (
          <EnrolmentRetryButton enrolment={enrolment} amount={payment.amount} />
        ) : (
          <Button label="Retry" onPress={() => router.replace(describePurchase(payment).href)} />
        )}
      </Footer>
    </>
  );
}

function EnrolmentRetryButton({
  enrolment,
  amount,
}: {
  enrolment: Enrolment;
  amount: number;
}): ReactNode {
  const retry = usePayEnrolment(enrolment.id);
  if (enrolment.status === 'cancelled') {
    return (
      <Button label="Book again" onPress={() => router.replace(`/checkout/${enrolment.batchId}`)} />
    );
  }
  // A later payment is under way or has succeeded, so a retry would charge twice.
  if (enrolment.balance === 0 || enrolment.latestPayment?.status !== 'failed') {
    return (
      <Button
        label="View enrolment"
        onPress={() => router.replace(`/enrolments/${enrolment.id}`)}
      />
    );
  }
  return (
    <OnlineButton
      label="Retry"
      busyLabel="Opening"
      isBusy={retry.isPending}
      error={retry.error}
      onPress={() => retry.mutate(Math.min(amount, enrolment.balance))}
    />
  );
}
