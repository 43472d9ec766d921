import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { RadioField } from '@/components/form/ChoiceFields';
import { OnlineButton } from '@/components/form/OnlineButton';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import { OFFICE_METHOD_LABELS, REFUND_REASON_LABELS } from '@/constants/paymentLabels';
import { useGatewayRefund, useManualPayout } from '@/hooks/refunds/useRefunds';
import { useApiForm } from '@/hooks/useApiForm';
import type { QueuedRefund, Refund, RefundStatus } from '@/services/api/generated';
import { showToast } from '@/store/toastStore';
import { createRequiredSchema } from '@/utils/fieldSchemas';
import { formatRupees } from '@/utils/money';
import { toOptions } from '@/utils/options';
import { RefundNotices } from './RefundNotices';

const RESULT_MESSAGES: Record<RefundStatus, string> = {
  requested: 'The refund is still waiting',
  processing: 'Sent to the gateway',
  refunded: 'Refund paid',
  failed: 'The gateway could not pay this refund',
};

const payoutSchema = z.object({
  method: z.enum(['cash', 'upi', 'bank_transfer']),
  reference: createRequiredSchema('Enter the UTR or voucher number'),
});

interface PayoutProps {
  refundId: string;
  onSent: (refund: Refund) => void;
}

export function RefundSheet({
  refund,
  onClose,
}: {
  refund: QueuedRefund;
  onClose: () => void;
}): ReactNode {
  const [isManual, setIsManual] = useState(!refund.canUseGateway);
  const isPayable = refund.status === 'requested' || refund.status === 'failed';

  function reportResult({ status }: Refund): void {
    showToast(RESULT_MESSAGES[status]);
    onClose();
  }

  return (
    <Sheet title={`Refund ${formatRupees(refund.amount)}`} onClose={onClose}>
      <Text variant="bodySmall">{refund.description}</Text>
      <ValueRow label="Student" value={refund.studentName} />
      <ValueRow label="Reason" value={REFUND_REASON_LABELS[refund.reason]} />
      <ValueRow label="Receipt no." value={refund.receiptNo} />
      {!isPayable && <RefundNotices refunds={[refund]} />}
      {isPayable && isManual && <ManualPayoutForm refundId={refund.id} onSent={reportResult} />}
      {isPayable && !isManual && (
        <>
          <GatewayRefundButton refundId={refund.id} onSent={reportResult} />
          <Button
            label="Record a manual payout"
            variant="secondary"
            isCompact
            onPress={() => setIsManual(true)}
          />
        </>
      )}
    </Sheet>
  );
}

function GatewayRefundButton({ refundId, onSent }: PayoutProps): ReactNode {
  const payout = useGatewayRefund(refundId, onSent);
  return (
    <OnlineButton
      label="Refund by gateway"
      busyLabel="Sending"
      isBusy={payout.isPending}
      error={payout.error}
      onPress={() => payout.mutate()}
    />
  );
}

function ManualPayoutForm({ refundId, onSent }: PayoutProps): ReactNode {
  const payout = useManualPayout(refundId, onSent);
  const form = useApiForm({
    schema: payoutSchema,
    defaultValues: { method: 'upi', reference: '' },
    onSubmit: (values) => payout.mutateAsync(values),
  });
  return (
    <>
      <RadioField
        control={form.control}
        name="method"
        label="Paid back by"
        options={toOptions(OFFICE_METHOD_LABELS)}
      />
      <TextField
        control={form.control}
        name="reference"
        label="Reference"
        autoCapitalize="characters"
      />
      <OnlineButton
        label="Record payout"
        busyLabel="Saving"
        isBusy={payout.isPending}
        error={form.submitError}
        onPress={form.submit}
      />
    </>
  );
}
