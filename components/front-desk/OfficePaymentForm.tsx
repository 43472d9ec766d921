import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { RadioField } from '@/components/form/ChoiceFields';
import { FormBody } from '@/components/form/FormBody';
import { ValueRow } from '@/components/ui/ValueRow';
import { useRecordOfficePayment } from '@/hooks/front-desk/useOfficePayments';
import type { Payable } from '@/hooks/front-desk/usePayables';
import { useApiForm } from '@/hooks/useApiForm';
import { AppError } from '@/services/errors';
import { formatRupees } from '@/utils/money';
import {
  DEFAULT_RECEIVED_PAYMENT,
  ReceivedPaymentFields,
  receivedPaymentSchema,
  useReceivedAmount,
} from './ReceivedPaymentFields';

const schema = receivedPaymentSchema.extend({
  payableKey: z.string().min(1, 'Choose what this is for'),
});

function getOnlyBalanceKey(payables: Payable[]): string {
  const [balance, otherBalance] = payables.filter(({ purchase }) => purchase.kind === 'enrolment');
  return balance && !otherBalance ? balance.key : '';
}

interface OfficePaymentFormProps {
  userId: string;
  payables: Payable[];
  /** The key of the payable that starts selected. */
  initialKey?: string;
}

export function OfficePaymentForm({
  userId,
  payables,
  initialKey,
}: OfficePaymentFormProps): ReactNode {
  const recording = useRecordOfficePayment();
  const form = useApiForm({
    schema,
    defaultValues: {
      ...DEFAULT_RECEIVED_PAYMENT,
      payableKey: initialKey ?? getOnlyBalanceKey(payables),
    },
    onSubmit: submitPayment,
  });
  const payableKey = useWatch({ control: form.control, name: 'payableKey' });
  const payable = payables.find(({ key }) => key === payableKey);
  const canPayPart = payable?.purchase.kind === 'enrolment';

  async function submitPayment({
    method,
    reference,
    amount,
  }: z.output<typeof schema>): Promise<void> {
    if (!payable) {
      throw new AppError(
        'nothing_due',
        'This has been paid already. Check the student’s payments.',
      );
    }
    const payment = {
      method,
      reference,
      amount: canPayPart ? (amount ?? payable.amount) : payable.amount,
    };
    const { id: paymentId } = await recording.mutateAsync({
      userId,
      purchase: payable.purchase,
      payment,
    });
    router.replace(`/admin/receipts/${paymentId}`);
  }

  return (
    <FormProvider {...form}>
      <FormBody
        form={form}
        submitLabel="Issue receipt"
        summary={payable && <ReceivedFigure amountDue={payable.amount} canPayPart={canPayPart} />}
      >
        <RadioField
          control={form.control}
          name="payableKey"
          label="Payment for"
          options={payables.map(({ key, label, amount }) => ({
            value: key,
            label,
            description: formatRupees(amount),
          }))}
        />
        {payable && <ReceivedPaymentFields amountDue={payable.amount} canPayPart={canPayPart} />}
      </FormBody>
    </FormProvider>
  );
}

function ReceivedFigure({
  amountDue,
  canPayPart,
}: {
  amountDue: number;
  canPayPart: boolean;
}): ReactNode {
  const receivedAmount = useReceivedAmount(amountDue);
  return (
    <ValueRow label="Received now" value={formatRupees(canPayPart ? receivedAmount : amountDue)} />
  );
}
