import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { HoldPanel } from '@/components/enrolments/HoldPanel';
import { OnlineButton } from '@/components/form/OnlineButton';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { Footer } from '@/components/ui/Footer';
import { Outcome } from '@/components/ui/Outcome';
import { useSharing } from '@/hooks/useSharing';
import { PaymentSummary, type PaymentResultProps } from './PaymentSummary';

export function PaymentPending({ payment, fetchedAt }: PaymentResultProps): ReactNode {
  const { openUrl } = useSharing();
  const { checkoutUrl, enrolment } = payment;
  return (
    <>
      <ScrollBody>
        <Outcome
          tone="info"
          icon={Hourglass}
          title="Confirming your payment"
          description="If you have paid, do not pay again. This screen updates by itself, and we will notify you too."
        />
        <PaymentSummary payment={payment} />
        {enrolment && <HoldPanel enrolment={enrolment} fetchedAt={fetchedAt} />}
      </ScrollBody>
      {checkoutUrl !== null && enrolment?.status !== 'cancelled' && (
        <Footer>
          <OnlineButton label="Reopen payment page" onPress={() => void openUrl(checkoutUrl)} />
        </Footer>
      )}
    </>
  );
}
