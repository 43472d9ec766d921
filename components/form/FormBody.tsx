import type { PropsWithChildren, ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import type { ButtonProps } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { Text } from '@/components/ui/Text';
import type { ApiForm } from '@/hooks/useApiForm';
import { DiscardGuard } from './DiscardGuard';
import { OnlineButton } from './OnlineButton';

interface FormBodyProps<Fields extends FieldValues, Values> extends PropsWithChildren {
  form: ApiForm<Fields, Values>;
  submitLabel: string;
  busyLabel?: string;
  submitVariant?: ButtonProps['variant'];
  /** Live figures above the button. */
  summary?: ReactNode;
  /** For a single short field: no discard question and no pointer to the errors. */
  isBrief?: boolean;
}

/** One scrolling page of fields over a pinned footer. */
export function FormBody<Fields extends FieldValues, Values>({
  form,
  submitLabel,
  busyLabel = 'Saving',
  submitVariant,
  summary,
  isBrief = false,
  children,
}: FormBodyProps<Fields, Values>): ReactNode {
  const { isDirty, isSubmitting, isSubmitSuccessful, errors } = useFormState({
    control: form.control,
  });
  const hasFieldErrors = Object.keys(errors).some((name) => name !== 'root');
  return (
    <>
      <ScrollBody>{children}</ScrollBody>
      <Footer>
        {summary}
        {hasFieldErrors && !isBrief && (
          <Text variant="bodySmall" color="error" className="text-center">
            Check the marked fields above
          </Text>
        )}
        <OnlineButton
          label={submitLabel}
          variant={submitVariant}
          busyLabel={busyLabel}
          isBusy={isSubmitting}
          error={form.submitError}
          onPress={form.submit}
        />
      </Footer>
      {!isBrief && <DiscardGuard hasChanges={isDirty && !isSubmitting && !isSubmitSuccessful} />}
    </>
  );
}
