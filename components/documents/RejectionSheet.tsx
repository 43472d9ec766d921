import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { OnlineButton } from '@/components/form/OnlineButton';
import { TextField } from '@/components/form/TextField';
import { Chips } from '@/components/ui/Chips';
import { Sheet } from '@/components/ui/Sheet';
import { useRejectDocument } from '@/hooks/documents/useDocumentReview';
import { useApiForm } from '@/hooks/useApiForm';
import { createRequiredSchema } from '@/utils/fieldSchemas';

const COMMON_REASONS = [
  { label: 'Blurred', value: 'We cannot read it. Take it again in good light.' },
  { label: 'Cut off', value: 'Part of the page is cut off. Show all four corners.' },
  { label: 'Name differs', value: 'The name or date of birth does not match your profile.' },
  { label: 'Expired', value: 'This document has expired. Upload the current one.' },
];

const schema = z.object({ reason: createRequiredSchema('Tell the student what to fix') });

interface RejectionSheetProps {
  documentId: string;
  onRejected: () => void;
  onClose: () => void;
}

export function RejectionSheet({
  documentId,
  onRejected,
  onClose,
}: RejectionSheetProps): ReactNode {
  const rejection = useRejectDocument(documentId);
  const form = useApiForm({
    schema,
    defaultValues: { reason: '' },
    onSubmit: (values) => rejection.mutateAsync(values, { onSuccess: onRejected }),
  });
  const reason = useWatch({ control: form.control, name: 'reason' });
  return (
    <Sheet title="Reject document" onClose={onClose}>
      <View className="-ml-4 -mr-6">
        <Chips
          options={COMMON_REASONS}
          value={reason}
          onChange={(value) => form.setValue('reason', value, { shouldValidate: true })}
        />
      </View>
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        hint="The student sees this"
        multiline
      />
      <OnlineButton
        label="Reject and notify"
        busyLabel="Sending"
        variant="destructive"
        isBusy={rejection.isPending}
        error={form.submitError}
        onPress={form.submit}
      />
    </Sheet>
  );
}
