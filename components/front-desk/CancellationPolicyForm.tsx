import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { FieldFrame } from '@/components/form/FieldFrame';
import { FormBody } from '@/components/form/FormBody';
import { RupeeField, TextField } from '@/components/form/TextField';
import { goBack } from '@/components/navigation/goBack';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useUpdateCancellationPolicy } from '@/hooks/front-desk/useCancellationPolicy';
import { useApiForm } from '@/hooks/useApiForm';
import type { CancellationPolicy } from '@/services/api/generated';
import { showToast } from '@/store/toastStore';
import { rupeesSchema, wholeNumberSchema } from '@/utils/fieldSchemas';
import { toRupeeInput } from '@/utils/money';

const schema = z.object({
  transferCharge: rupeesSchema,
  tiers: z.array(z.object({ minDaysNotice: wholeNumberSchema, chargePercent: wholeNumberSchema })),
});

export function CancellationPolicyForm({ policy }: { policy: CancellationPolicy }): ReactNode {
  const update = useUpdateCancellationPolicy();
  const form = useApiForm({
    schema,
    defaultValues: {
      transferCharge: toRupeeInput(policy.transferCharge),
      tiers: policy.tiers.map((tier) => ({
        minDaysNotice: String(tier.minDaysNotice),
        chargePercent: String(tier.chargePercent),
      })),
    },
    async onSubmit(values) {
      await update.mutateAsync(values);
      showToast('Policy saved');
      goBack();
    },
  });
  const { control } = form;
  const tiers = useFieldArray({ control, name: 'tiers' });

  return (
    <FormBody form={form} submitLabel="Save policy">
      <RupeeField control={control} name="transferCharge" label="Transfer charge" />
      <Text variant="bodySmall">
        Each step is the share of the fee that a cancellation costs with at least that many days of
        notice. A change applies to existing bookings too.
      </Text>
      {tiers.fields.map((tier, index) => (
        <View key={tier.id} className="flex-row gap-2">
          <View className="flex-1">
            <TextField
              control={control}
              name={`tiers.${index}.minDaysNotice`}
              label="From days"
              inputMode="numeric"
            />
          </View>
          <View className="flex-1">
            <TextField
              control={control}
              name={`tiers.${index}.chargePercent`}
              label="Charge %"
              inputMode="numeric"
            />
          </View>
          <View className="pt-7">
            <IconButton
              icon={Trash}
              label={`Remove step ${index + 1}`}
              onPress={() => tiers.remove(index)}
            />
          </View>
        </View>
      ))}
      <FieldFrame error={form.formState.errors.tiers?.message}>
        <Button
          label="Add a step"
          icon={Plus}
          variant="secondary"
          isCompact
          onPress={() => tiers.append({ minDaysNotice: '', chargePercent: '' })}
        />
      </FieldFrame>
    </FormBody>
  );
}
