import type { ReactNode } from 'react';
import { z } from 'zod';
import { UploadProgress } from '@/components/documents/UploadProgress';
import { OnlineButton } from '@/components/form/OnlineButton';
import { PdfField } from '@/components/form/PdfField';
import { TextField } from '@/components/form/TextField';
import { Text } from '@/components/ui/Text';
import { useAttachCertificate } from '@/hooks/certificates/useCertificates';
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

  return (
    <>
      <Text variant="bodySmall">
        Use this for a certificate from DG Shipping. The student gets this PDF in place of any
        earlier one.
      </Text>
      <PdfField control={form.control} name="file" label="PDF" />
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
        <OnlineButton label="Attach and issue" error={form.submitError} onPress={form.submit} />
      )}
    </>
  );
}
