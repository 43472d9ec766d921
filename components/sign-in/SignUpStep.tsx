import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import { CheckboxField } from '@/components/form/ChoiceFields';
import { FormBody } from '@/components/form/FormBody';
import { TextField } from '@/components/form/TextField';
import { PrivacyNoticeSheet } from '@/components/institute/PrivacyNoticeSheet';
import {
  CdcNoField,
  DobField,
  FullNameField,
  IndosNoField,
  personalDetailsSchema,
} from '@/components/profile/PersonalFields';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { SignInFlow } from '@/hooks/account/useSignInFlow';
import { useApiForm, type ApiForm } from '@/hooks/useApiForm';
import { createRequiredSchema, optionalTextSchema } from '@/utils/fieldSchemas';

const schema = personalDetailsSchema.extend({
  mobile: z.string(),
  referralCode: optionalTextSchema,
  acceptsPrivacyNotice: z.boolean().refine(Boolean, 'Accept the privacy notice to continue'),
  acceptsOffers: z.boolean(),
});
const emailSignUpSchema = schema.extend({
  mobile: createRequiredSchema('Enter your mobile number'),
});

type SignUpForm = ApiForm<z.input<typeof schema>, z.output<typeof schema>>;

function isEmailSignUp(flow: SignInFlow): boolean {
  return flow.contact.includes('@');
}

export function useSignUpForm(flow: SignInFlow): SignUpForm {
  return useApiForm({
    schema: isEmailSignUp(flow) ? emailSignUpSchema : schema,
    defaultValues: {
      fullName: '',
      dob: '',
      mobile: '',
      indosNo: '',
      cdcNo: '',
      referralCode: '',
      acceptsPrivacyNotice: false,
      acceptsOffers: false,
    },
    onSubmit: (values) =>
      flow.submitCredentials({
        profile: { ...values, mobile: isEmailSignUp(flow) ? values.mobile : flow.contact },
      }),
  });
}

export function SignUpStep({ flow, form }: { flow: SignInFlow; form: SignUpForm }): ReactNode {
  const [isReadingNotice, setIsReadingNotice] = useState(false);
  const { control } = form;
  return (
    <FormBody form={form} submitLabel="Create account" busyLabel="Creating">
      <View className="gap-2">
        <Text>
          There is no account for {flow.contact} yet. If you have one under another email or mobile
          number, link the two.
        </Text>
        <Button
          label="Link to my existing account"
          variant="secondary"
          isCompact
          onPress={flow.startLinking}
        />
      </View>
      <FullNameField control={control} name="fullName" />
      <DobField control={control} name="dob" />
      {isEmailSignUp(flow) && (
        <TextField
          control={control}
          name="mobile"
          label="Mobile number"
          hint="Add the country code if it is not Indian"
          inputMode="tel"
          autoComplete="tel"
        />
      )}
      <IndosNoField control={control} name="indosNo" />
      <CdcNoField control={control} name="cdcNo" />
      <TextField
        control={control}
        name="referralCode"
        label="Referral code (optional)"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <View className="gap-2">
        <Button
          label="Read the privacy notice"
          variant="plain"
          isCompact
          className="self-start px-0"
          onPress={() => setIsReadingNotice(true)}
        />
        <CheckboxField
          control={control}
          name="acceptsPrivacyNotice"
          label="I accept the privacy notice"
        />
        <CheckboxField control={control} name="acceptsOffers" label="Send me offers (optional)" />
      </View>
      {isReadingNotice && <PrivacyNoticeSheet onClose={() => setIsReadingNotice(false)} />}
    </FormBody>
  );
}
