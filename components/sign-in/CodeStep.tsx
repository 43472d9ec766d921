import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import { FormBody } from '@/components/form/FormBody';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useApiForm } from '@/hooks/useApiForm';
import { useNow } from '@/hooks/useNow';
import { showToast } from '@/store/toastStore';

const RESEND_WAIT_SECONDS = 30;

const schema = z.object({
  code: z
    .string()
    .trim()
    .regex(/^\d{6}$/, 'Enter all six digits'),
});

interface CodeStepProps {
  contact: string;
  onSubmit: (code: string) => Promise<unknown>;
  onResend: () => Promise<unknown>;
  onChangeContact: () => void;
}

export function CodeStep({
  contact,
  onSubmit,
  onResend,
  onChangeContact,
}: CodeStepProps): ReactNode {
  const form = useApiForm({
    schema,
    defaultValues: { code: '' },
    onSubmit: ({ code }) => onSubmit(code),
  });

  function changeCode(code: string): void {
    form.setValue('code', code);
    form.clearErrors();
    if (schema.safeParse({ code }).success) {
      form.submit();
    }
  }

  return (
    <FormBody form={form} submitLabel="Continue" busyLabel="Checking" isBrief>
      <Text>We sent a code to {contact}. It works for 10 minutes.</Text>
      <TextField
        control={form.control}
        name="code"
        label="Six-digit code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        className="font-lexend700 text-[24px] tracking-[8px]"
        onChangeText={changeCode}
        onSubmitEditing={form.submit}
      />
      <View className="gap-2">
        <ResendButton onResend={() => onResend().then(() => form.reset())} />
        <Button
          label="Send it somewhere else"
          variant="plain"
          isCompact
          onPress={onChangeContact}
        />
      </View>
    </FormBody>
  );
}

function ResendButton({ onResend }: Pick<CodeStepProps, 'onResend'>): ReactNode {
  const now = useNow();
  const [sentAt, setSentAt] = useState(now);
  const resend = useMutation({
    mutationFn: onResend,
    onSuccess() {
      setSentAt(Date.now());
      showToast('New code sent');
    },
    meta: { skipInvalidation: true },
  });
  const secondsLeft = RESEND_WAIT_SECONDS - Math.max(0, Math.floor((now - sentAt) / 1000));
  return (
    <>
      <ErrorNotice error={resend.error} />
      <Button
        label={secondsLeft > 0 ? `Resend code in ${secondsLeft} s` : 'Resend code'}
        variant="secondary"
        isCompact
        isDisabled={secondsLeft > 0}
        isBusy={resend.isPending}
        onPress={() => resend.mutate()}
      />
    </>
  );
}
