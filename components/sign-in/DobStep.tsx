import type { ReactNode } from 'react';
import { z } from 'zod';
import { FormBody } from '@/components/form/FormBody';
import { DobField, personalDetailsSchema } from '@/components/profile/PersonalFields';
import { Text } from '@/components/ui/Text';
import type { SignInFlow } from '@/hooks/account/useSignInFlow';
import { useApiForm } from '@/hooks/useApiForm';

const schema = z.object({ dob: personalDetailsSchema.shape.dob });

export function DobStep({ flow }: { flow: SignInFlow }): ReactNode {
  const form = useApiForm({ schema, defaultValues: { dob: '' }, onSubmit: flow.submitCredentials });
  return (
    <FormBody form={form} submitLabel="Continue" busyLabel="Checking" isBrief>
      <Text>The office has opened an account for you. Confirm your date of birth to use it.</Text>
      <DobField control={form.control} name="dob" />
    </FormBody>
  );
}
