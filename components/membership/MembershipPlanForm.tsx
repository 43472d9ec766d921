import type { ReactNode } from 'react';
import { z } from 'zod';
import { SwitchField } from '@/components/form/ChoiceFields';
import { FormBody } from '@/components/form/FormBody';
import { RupeeField, TextField } from '@/components/form/TextField';
import { goBack } from '@/components/navigation/goBack';
import { useUpdateMembershipPlan } from '@/hooks/membership/useMembership';
import { useApiForm } from '@/hooks/useApiForm';
import type { MembershipPlan } from '@/services/api/generated';
import { showToast } from '@/store/toastStore';
import { rupeesSchema, wholeNumberSchema } from '@/utils/fieldSchemas';
import { toRupeeInput } from '@/utils/money';

const schema = z.object({
  isOnSale: z.boolean(),
  price: rupeesSchema,
  discountPercent: wholeNumberSchema,
  validityMonths: wholeNumberSchema,
});

export function MembershipPlanForm({ plan }: { plan: MembershipPlan }): ReactNode {
  const update = useUpdateMembershipPlan();
  const form = useApiForm({
    schema,
    defaultValues: {
      isOnSale: plan.isOnSale,
      price: toRupeeInput(plan.price),
      discountPercent: String(plan.discountPercent),
      validityMonths: String(plan.validityMonths),
    },
    async onSubmit(values) {
      await update.mutateAsync(values);
      showToast('Plan saved');
      goBack();
    },
  });
  const { control } = form;
  return (
    <FormBody form={form} submitLabel="Save plan">
      <SwitchField
        control={control}
        name="isOnSale"
        label="On sale"
        hint="Current members keep their discount either way."
      />
      <RupeeField control={control} name="price" label="Price" />
      <TextField
        control={control}
        name="discountPercent"
        label="Discount in percent"
        hint="Applies to new bookings by all members."
        inputMode="numeric"
      />
      <TextField
        control={control}
        name="validityMonths"
        label="Validity in months"
        inputMode="numeric"
      />
    </FormBody>
  );
}
