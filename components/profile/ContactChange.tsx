import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { FormBody } from '@/components/form/FormBody';
import { TextField } from '@/components/form/TextField';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { goBack } from '@/components/navigation/goBack';
import { QueryView } from '@/components/query/QueryView';
import { CodeStep } from '@/components/sign-in/CodeStep';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useLinkContact, useRequestCode } from '@/hooks/account/useProfile';
import { useApiForm } from '@/hooks/useApiForm';
import { showToast } from '@/store/toastStore';
import { formatContact } from '@/utils/contacts';

// The server tells the kinds apart by the @, so the wrong kind would replace the other contact.
const CONTACT_KINDS = {
  email: {
    schema: z.object({ contact: z.string().trim().includes('@', 'Enter an email address') }),
    fieldProps: {
      label: 'Email address',
      hint: 'Email works at sea, where texts do not arrive',
      inputMode: 'email',
      autoComplete: 'email',
    },
  },
  mobile: {
    schema: z.object({
      contact: z
        .string()
        .trim()
        .regex(/^[^@]+$/, 'Enter a mobile number'),
    }),
    fieldProps: {
      label: 'Mobile number',
      hint: 'Add the country code if it is not Indian',
      inputMode: 'tel',
      autoComplete: 'tel',
    },
  },
} as const;

type ContactKind = keyof typeof CONTACT_KINDS;

interface ContactFormProps {
  kind: ContactKind;
  initialContact: string;
  onSubmit: (contact: string) => Promise<void>;
}

function ContactForm({ kind, initialContact, onSubmit }: ContactFormProps): ReactNode {
  const { schema, fieldProps } = CONTACT_KINDS[kind];
  const form = useApiForm({
    schema,
    defaultValues: { contact: initialContact },
    onSubmit: ({ contact }) => onSubmit(contact),
  });
  return (
    <FormBody form={form} submitLabel="Send code" busyLabel="Sending" isBrief>
      <Text>We send a code to check that it is yours. Nothing changes until you enter it.</Text>
      <TextField
        {...fieldProps}
        control={form.control}
        name="contact"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
    </FormBody>
  );
}

/** Verifies the account's email address or mobile number, or replaces it. */
export function ContactChange({ kind }: { kind: ContactKind }): ReactNode {
  const query = useCurrentUser();
  const codeRequest = useRequestCode();
  const link = useLinkContact();
  const [contact, setContact] = useState('');
  const [step, setStep] = useState<'contact' | 'code'>('contact');
  const { label } = CONTACT_KINDS[kind].fieldProps;

  async function sendCode(newContact: string): Promise<void> {
    await codeRequest.mutateAsync(newContact);
    setContact(newContact);
    setStep('code');
  }

  async function submitCode(code: string): Promise<void> {
    await link.mutateAsync({ contact, code });
    showToast(`${label} verified`);
    goBack();
  }

  return (
    <FlowScreen overline="Account" title={label}>
      {step === 'code' ? (
        <CodeStep
          contact={contact}
          onSubmit={submitCode}
          onResend={() => sendCode(contact)}
          onChangeContact={() => setStep('contact')}
        />
      ) : (
        <QueryView query={query}>
          {(user) => (
            <ContactForm
              kind={kind}
              initialContact={contact || formatContact(user[kind] ?? '')}
              onSubmit={sendCode}
            />
          )}
        </QueryView>
      )}
    </FlowScreen>
  );
}
