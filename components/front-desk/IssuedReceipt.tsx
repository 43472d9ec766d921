import Check from 'lucide-react-native/icons/check';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BalanceNotice } from '@/components/enrolments/BalanceNotice';
import { OnlineButton } from '@/components/form/OnlineButton';
import { goBack } from '@/components/navigation/goBack';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { PaymentSummary } from '@/components/payments/PaymentSummary';
import { getReceiptFile, openReceipt } from '@/components/payments/purchases';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { Outcome } from '@/components/ui/Outcome';
import { useShareRemoteFile } from '@/hooks/useRemoteFile';
import type { PaymentResult } from '@/services/api/generated';
import { formatRupees } from '@/utils/money';

export function IssuedReceipt({ payment }: { payment: PaymentResult }): ReactNode {
  const share = useShareRemoteFile();
  return (
    <>
      <ScrollBody>
        <Outcome
          tone="success"
          icon={Check}
          title={`${formatRupees(payment.amount)} received`}
          description="The receipt is also in the student’s profile."
        />
        <PaymentSummary payment={payment}>
          {payment.enrolment && <BalanceNotice enrolment={payment.enrolment} />}
        </PaymentSummary>
      </ScrollBody>
      <Footer>
        <OnlineButton
          label="Share or print"
          icon={Share2}
          isBusy={share.isPending}
          onPress={() => share.mutate(getReceiptFile(payment))}
        />
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="View receipt"
            variant="secondary"
            isCompact
            className="min-w-[45%] grow"
            onPress={() => openReceipt(payment)}
          />
          <Button
            label="Done"
            variant="secondary"
            isCompact
            className="min-w-[45%] grow"
            onPress={goBack}
          />
        </View>
      </Footer>
    </>
  );
}
