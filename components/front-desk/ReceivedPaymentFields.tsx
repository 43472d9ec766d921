import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { RadioField } from '@/components/form/ChoiceFields';
import { RupeeField, TextField } from '@/components/form/TextField';
import { OFFICE_METHOD_LABELS } from '@/constants/paymentLabels';
import { optionalRupeesSchema, optionalTextSchema } from '@/utils/fieldSchemas';
import { formatRupees } from '@/utils/money';
import { toOptions } from '@/utils/options';

export const receivedPaymentSchema = z.object({
  method: z.enum(['cash', 'upi', 'bank_transfer']),
  amount: optionalRupeesSchema,
  reference: optionalTextSchema,
});

type ReceivedPaymentInput = z.input<typeof receivedPaymentSchema>;

export const DEFAULT_RECEIVED_PAYMENT: ReceivedPaymentInput = {
  method: 'cash',
  amount: '',
  reference: '',
};

/** The typed amount, or all of `amountDue` while the field is empty. */
export function useReceivedAmount(amountDue: number): number {
  const text = useWatch<ReceivedPaymentInput, 'amount'>({ name: 'amount' });
  const result = optionalRupeesSchema.safeParse(text);
  return result.success ? (result.data ?? amountDue) : 0;
}

interface ReceivedPaymentFieldsProps {
  amountDue: number;
  /** Adds the method `none`. */
  canDefer?: boolean;
  canPayPart?: boolean;
}

/** Needs a `FormProvider` whose form includes `receivedPaymentSchema`. */
export function ReceivedPaymentFields({
  amountDue,
  canDefer = false,
  canPayPart = true,
}: ReceivedPaymentFieldsProps): ReactNode {
  const { control } = useFormContext<ReceivedPaymentInput>();
  const method: string = useWatch({ control, name: 'method' });
  const options = toOptions<string>(
    canDefer ? { ...OFFICE_METHOD_LABELS, none: 'No payment yet' } : OFFICE_METHOD_LABELS,
  );
  return (
    <>
      <RadioField control={control} name="method" label="Paid by" options={options} />
      {method !== 'none' && canPayPart && (
        <RupeeField
          control={control}
          name="amount"
          label="Part payment (optional)"
          hint={`Leave empty for the whole ${formatRupees(amountDue)}`}
        />
      )}
      {method !== 'none' && method !== 'cash' && (
        <TextField
          control={control}
          name="reference"
          label="Reference"
          hint="The UTR or transaction number"
          autoCapitalize="characters"
        />
      )}
    </>
  );
}
