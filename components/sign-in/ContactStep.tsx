import type { ReactNode } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import { FormBody } from '@/components/form/FormBody';
import { TextField } from '@/components/form/TextField';
import { Emblem } from '@/components/ui/Emblem';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { SignInFlow } from '@/hooks/account/useSignInFlow';
import { useApiForm } from '@/hooks/useApiForm';
import { useCapabilities } from '@/hooks/useInstitute';
import { createRequiredSchema } from '@/utils/fieldSchemas';

const schema = z.object({ contact: createRequiredSchema('Enter where to send your code') });

export function ContactStep({ flow }: { flow: SignInFlow }): ReactNode {
  const { sms } = useCapabilities();
  const form = useApiForm({
    schema,
    defaultValues: { contact: flow.contact },
    onSubmit: ({ contact }) => flow.sendCode(contact),
  });
  return (
    <FormBody form={form} submitLabel="Send code" busyLabel="Sending" isBrief>
      <View className="items-center gap-1 pt-2">
        <Emblem size={56} />
        <Text variant="headline">Fairlead</Text>
        <Text variant="overline">Train · Certify · Sail</Text>
      </View>
      {flow.contactToLink !== undefined && (
        <Notice
          tone="info"
          message={`Sign in to your existing account, and we will add ${flow.contactToLink} to it.`}
        />
      )}
      <TextField
        control={form.control}
        name="contact"
        label={sms ? 'Email or mobile number' : 'Email address'}
        hint={`New here? The same code signs you up.${sms ? ' Email also works at sea.' : ''}`}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={form.submit}
      />
    </FormBody>
  );
}
