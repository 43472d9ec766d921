import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { BatchSummaryRow } from '@/components/catalogue/BatchSummaryRow';
import { FormBody } from '@/components/form/FormBody';
import { goBack } from '@/components/navigation/goBack';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { ValueRow } from '@/components/ui/ValueRow';
import { useCancelEnrolment } from '@/hooks/booking/useBookingChanges';
import { useApiForm } from '@/hooks/useApiForm';
import type { CancellationPreview } from '@/services/api/generated';
import { showToast } from '@/store/toastStore';
import { formatNumber, formatRupees } from '@/utils/money';
import { getWaiverReason, NO_WAIVER, WaiverFields, waiverSchema } from './WaiverFields';

export function CancellationForm({ preview }: { preview: CancellationPreview }): ReactNode {
  const { enrolment, charge, chargePercent } = preview;
  const cancellation = useCancelEnrolment(enrolment.id);
  const getRefund = (isWaived: boolean): number => (isWaived ? enrolment.paid : preview.refund);
  const form = useApiForm({
    schema: waiverSchema,
    defaultValues: NO_WAIVER,
    async onSubmit(values) {
      await cancellation.mutateAsync({
        expectedRefund: getRefund(values.isWaived),
        waiverReason: getWaiverReason(values),
      });
      showToast('Booking cancelled');
      goBack();
    },
  });
  const isWaived = useWatch({ control: form.control, name: 'isWaived' });

  return (
    <FormProvider {...form}>
      <FormBody
        form={form}
        submitLabel="Confirm cancellation"
        busyLabel="Cancelling"
        submitVariant="destructive"
      >
        <BatchSummaryRow batch={enrolment.batch} />
        <Card rule="top" className="gap-3">
          <ValueRow label="Paid so far" value={formatRupees(enrolment.paid)} />
          <ValueRow
            label={`Charge (${chargePercent}% of the fee)`}
            value={isWaived ? 'Waived' : formatRupees(-charge)}
          />
          {enrolment.coinsUsed > 0 && (
            <ValueRow label="Coins returned" value={formatNumber(enrolment.coinsUsed)} />
          )}
          <ValueRow label="Refund" value={formatRupees(getRefund(isWaived))} isInset />
        </Card>
        {charge > 0 && <WaiverFields />}
        <Notice
          tone="warning"
          message="The seat is given up at once, and this cannot be undone. Nothing more is owed."
        />
        {enrolment.canTransfer && (
          <Button
            label="Transfer to another batch instead"
            variant="secondary"
            isCompact
            onPress={() => router.replace(`/enrolments/${enrolment.id}/transfer`)}
          />
        )}
      </FormBody>
    </FormProvider>
  );
}
