import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { BatchField } from '@/components/catalogue/BatchField';
import { BatchSummaryRow } from '@/components/catalogue/BatchSummaryRow';
import { FormBody } from '@/components/form/FormBody';
import { goBack } from '@/components/navigation/goBack';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import { useTransferEnrolment } from '@/hooks/booking/useBookingChanges';
import { useApiForm } from '@/hooks/useApiForm';
import type { TransferPreview } from '@/services/api/generated';
import { showToast } from '@/store/toastStore';
import { createRequiredSchema } from '@/utils/fieldSchemas';
import { formatRupees } from '@/utils/money';
import { getWaiverReason, NO_WAIVER, WaiverFields, waiverSchema } from './WaiverFields';

const schema = waiverSchema.safeExtend({ batchId: createRequiredSchema('Choose a batch') });

function getAddedFee(preview: TransferPreview, batchId: string, isWaived: boolean): number {
  const option = preview.options.find(({ batch }) => batch.id === batchId);
  return (isWaived ? 0 : preview.transferCharge) + (option?.feeIncrease ?? 0);
}

export function TransferForm({ preview }: { preview: TransferPreview }): ReactNode {
  const { enrolment, options, transferCharge, minChargePercent } = preview;
  const transfer = useTransferEnrolment(enrolment.id);
  const form = useApiForm({
    schema,
    defaultValues: { ...NO_WAIVER, batchId: '' },
    async onSubmit({ batchId, ...waiver }) {
      const expectedAddedFee = getAddedFee(preview, batchId, waiver.isWaived);
      await transfer.mutateAsync({
        batchId,
        expectedAddedFee,
        waiverReason: getWaiverReason(waiver),
      });
      showToast('Seat transferred');
      goBack();
    },
  });
  const [batchId, isWaived] = useWatch({ control: form.control, name: ['batchId', 'isWaived'] });
  const addedFee = getAddedFee(preview, batchId, isWaived);

  if (options.length === 0) {
    return (
      <EmptyState
        icon={CalendarX}
        title="No other batch has a seat"
        description="The current seat is unchanged. Check again when new dates are out, or go back to cancel it."
      />
    );
  }
  const summary = (
    <>
      <ValueRow label="Added to the fee" value={formatRupees(addedFee)} />
      <ValueRow label="New balance" value={formatRupees(enrolment.balance + addedFee)} />
    </>
  );
  return (
    <FormProvider {...form}>
      <FormBody
        form={form}
        submitLabel="Confirm transfer"
        busyLabel="Transferring"
        summary={summary}
      >
        <BatchSummaryRow batch={enrolment.batch} />
        <BatchField
          control={form.control}
          name="batchId"
          label="Move to"
          batches={options.map(({ batch }) => batch)}
        />
        {transferCharge > 0 && <WaiverFields />}
        {!enrolment.isBatchCancelled && (
          <Text variant="bodySmall">
            Payments move with the seat. A transfer adds {formatRupees(transferCharge)} and any rise
            in the fee. Cancelling afterwards costs at least {minChargePercent}% of the fee.
          </Text>
        )}
      </FormBody>
    </FormProvider>
  );
}
