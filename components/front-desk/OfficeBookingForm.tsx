import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { SwitchField } from '@/components/form/ChoiceFields';
import { FormBody } from '@/components/form/FormBody';
import { RupeeField, TextField } from '@/components/form/TextField';
import { goBack } from '@/components/navigation/goBack';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { ValueRow } from '@/components/ui/ValueRow';
import { useBookAtOffice, useOfficeQuote } from '@/hooks/front-desk/useOfficePayments';
import { useApiForm } from '@/hooks/useApiForm';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { showToast } from '@/store/toastStore';
import { calculateCheckoutTotals } from '@/utils/checkoutTotals';
import {
  createRequiredSchema,
  optionalRupeesSchema,
  optionalTextSchema,
} from '@/utils/fieldSchemas';
import { formatRupees } from '@/utils/money';
import { formatCount } from '@/utils/text';
import { CourseBatchFields } from './CourseBatchFields';
import {
  DEFAULT_RECEIVED_PAYMENT,
  ReceivedPaymentFields,
  receivedPaymentSchema,
  useReceivedAmount,
} from './ReceivedPaymentFields';

const schema = receivedPaymentSchema.extend({
  method: receivedPaymentSchema.shape.method.or(z.literal('none')),
  courseId: createRequiredSchema('Choose a course'),
  batchId: createRequiredSchema('Choose a batch'),
  concession: optionalRupeesSchema,
  concessionReason: optionalTextSchema,
  usesCoins: z.boolean(),
});

export function OfficeBookingForm({ userId }: { userId: string }): ReactNode {
  const booking = useBookAtOffice();
  const form = useApiForm({
    schema,
    defaultValues: {
      ...DEFAULT_RECEIVED_PAYMENT,
      courseId: '',
      batchId: '',
      concession: '',
      concessionReason: '',
      usesCoins: false,
    },
    onSubmit: submitBooking,
  });
  const { control } = form;
  const [batchId, concessionText, usesCoins, method] = useWatch({
    control,
    name: ['batchId', 'concession', 'usesCoins', 'method'],
  });
  const concession = useDebouncedValue(optionalRupeesSchema.safeParse(concessionText).data ?? 0);
  const { data: quote, error: quoteError } = useOfficeQuote(userId, batchId, concession);
  const coinsUsed = quote && usesCoins ? quote.maxCoins : 0;
  const netFee = quote
    ? calculateCheckoutTotals(quote, { coinsUsed, paymentOption: 'full' }).netFee
    : 0;

  async function submitBooking(values: z.output<typeof schema>): Promise<void> {
    const { amount = netFee, reference } = values;
    const { latestPayment } = await booking.mutateAsync({
      userId,
      batchId,
      coinsUsed,
      concession: values.concession,
      concessionReason: values.concession ? values.concessionReason : undefined,
      expectedNetFee: netFee,
      payment:
        values.method === 'none' || netFee === 0
          ? undefined
          : { method: values.method, amount, reference },
    });
    if (latestPayment) {
      router.replace(`/admin/receipts/${latestPayment.id}`);
    } else {
      showToast('Seat booked');
      goBack();
    }
  }

  return (
    <FormProvider {...form}>
      <FormBody
        form={form}
        submitLabel="Confirm booking"
        summary={quote && <BookingFigures netFee={netFee} isPaying={method !== 'none'} />}
      >
        <CourseBatchFields />
        <ErrorNotice error={quoteError} />
        {quote && (
          <>
            {quote.warnings.length > 0 && (
              <Notice tone="warning" message={`Tell the student: ${quote.warnings.join(' ')}`} />
            )}
            <RupeeField control={control} name="concession" label="Concession (optional)" />
            {concessionText !== '' && (
              <TextField
                control={control}
                name="concessionReason"
                label="Reason for the concession"
              />
            )}
            {quote.maxCoins > 0 && (
              <SwitchField
                control={control}
                name="usesCoins"
                label={`Use ${formatCount(quote.maxCoins, 'coin')}`}
              />
            )}
            {netFee > 0 && <ReceivedPaymentFields amountDue={netFee} canDefer />}
          </>
        )}
      </FormBody>
    </FormProvider>
  );
}

function BookingFigures({ netFee, isPaying }: { netFee: number; isPaying: boolean }): ReactNode {
  const receivedAmount = useReceivedAmount(netFee);
  return (
    <>
      <ValueRow label="Fee" value={formatRupees(netFee)} />
      <ValueRow label="Received now" value={formatRupees(isPaying ? receivedAmount : 0)} />
    </>
  );
}
