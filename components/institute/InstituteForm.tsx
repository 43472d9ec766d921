import type { ReactNode } from 'react';
import { z } from 'zod';
import { FormBody } from '@/components/form/FormBody';
import { TextField } from '@/components/form/TextField';
import { goBack } from '@/components/navigation/goBack';
import { Text } from '@/components/ui/Text';
import { useUpdateInstitute } from '@/hooks/admin/useAdmin';
import { useApiForm } from '@/hooks/useApiForm';
import type { Institute } from '@/services/api/generated';
import { showToast } from '@/store/toastStore';
import {
  optionalWholeNumberSchema,
  createRequiredSchema,
  optionalTextSchema,
} from '@/utils/fieldSchemas';

const schema = z.object({
  name: createRequiredSchema('Enter the institute’s name'),
  address: createRequiredSchema('Enter the address'),
  gstin: optionalTextSchema,
  phone: optionalTextSchema,
  whatsapp: optionalTextSchema,
  introduction: optionalTextSchema,
  certification: optionalTextSchema,
  faculty: optionalTextSchema,
  facilities: optionalTextSchema,
  placementRecord: optionalTextSchema,
  foundingYear: optionalWholeNumberSchema,
  graduateCount: optionalWholeNumberSchema,
  placementPercent: optionalWholeNumberSchema,
  privacyNotice: createRequiredSchema('Enter the privacy notice'),
});

export function InstituteForm({ institute }: { institute: Institute }): ReactNode {
  const update = useUpdateInstitute();
  const form = useApiForm({
    schema,
    defaultValues: Object.fromEntries(
      schema.keyof().options.map((name) => [name, String(institute[name] ?? '')]),
    ),
    async onSubmit(values) {
      await update.mutateAsync(values);
      showToast('Details saved');
      goBack();
    },
  });
  const { control } = form;
  return (
    <FormBody form={form} submitLabel="Save details">
      <Text variant="cardTitle" role="heading">
        On receipts
      </Text>
      <TextField control={control} name="name" label="Name" />
      <TextField control={control} name="address" label="Address" multiline />
      <TextField
        control={control}
        name="gstin"
        label="GSTIN (optional)"
        autoCapitalize="characters"
        autoCorrect={false}
      />

      <Text variant="cardTitle" role="heading">
        Admissions contact (optional)
      </Text>
      <TextField control={control} name="phone" label="Phone" inputMode="tel" />
      <TextField control={control} name="whatsapp" label="WhatsApp" inputMode="tel" />

      <Text variant="cardTitle" role="heading">
        About page (optional)
      </Text>
      <TextField control={control} name="introduction" label="Introduction" multiline />
      <TextField control={control} name="certification" label="Certification" multiline />
      <TextField control={control} name="faculty" label="Faculty" multiline />
      <TextField control={control} name="facilities" label="Simulators and facilities" multiline />
      <TextField control={control} name="placementRecord" label="Placement record" multiline />
      <TextField control={control} name="foundingYear" label="Year founded" inputMode="numeric" />
      <TextField
        control={control}
        name="graduateCount"
        label="Seafarers trained"
        inputMode="numeric"
      />
      <TextField
        control={control}
        name="placementPercent"
        label="Percent placed"
        inputMode="numeric"
      />

      <Text variant="cardTitle" role="heading">
        At sign-up
      </Text>
      <TextField
        control={control}
        name="privacyNotice"
        label="Privacy notice"
        multiline
        className="min-h-48"
      />
    </FormBody>
  );
}
