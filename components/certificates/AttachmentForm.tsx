import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { UploadProgress } from '@/components/documents/UploadProgress';
import { FieldFrame } from '@/components/form/FieldFrame';
import { OnlineButton } from '@/components/form/OnlineButton';
import { PickerButton } from '@/components/form/PickerButton';
import { TextField } from '@/components/form/TextField';
import { Text } from '@/components/ui/Text';
import { useAttachCertificate } from '@/hooks/certificates/useCertificates';
import { usePickFile } from '@/hooks/documents/usePickFile';
import { useApiForm } from '@/hooks/useApiForm';
import type { PickedFile } from '@/services/device/filePicker';
import { showToast } from '@/store/toastStore';
import { createRequiredSchema } from '@/utils/fieldSchemas';

const schema = z.object({
  file: z.custom<PickedFile>(Boolean, 'Choose the PDF'),
  certNo: createRequiredSchema('Enter the number printed on the certificate'),
});

interface AttachmentFormProps {
  enrolmentId: string;
  onAttached: () => void;
}

export function AttachmentForm({ enrolmentId, onAttached }: AttachmentFormProps): ReactNode {
  const upload = useAttachCertificate(enrolmentId);
  const form = useApiForm({
    schema,
    defaultValues: { certNo: '' },
    async onSubmit(values) {
      await upload.startAsync(values);
      showToast('Certificate issued');
      onAttached();
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'file' });
  const picker = usePickFile(field.onChange);

  return (
    <>
      <Text variant="bodySmall">
        Use this for a certificate from DG Shipping. The student gets this PDF in place of any
        earlier one.
      </Text>
      <FieldFrame label="PDF" error={fieldState.error?.message}>
        <PickerButton
          label="PDF"
          icon={Paperclip}
          valueText={field.value?.name}
          hasError={fieldState.invalid}
          onPress={() => picker.mutate('pdf')}
        />
      </FieldFrame>
      <TextField
        control={form.control}
        name="certNo"
        label="Certificate number"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {upload.isUploading ? (
        <UploadProgress fraction={upload.progress} onCancel={upload.cancel} />
      ) : (
        <OnlineButton
          label="Attach and issue"
          error={picker.error ?? form.submitError}
          onPress={form.submit}
        />
      )}
    </>
  );
}
