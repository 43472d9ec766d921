import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { Linking, View } from 'react-native';
import { DateInput } from '@/components/form/DateInput';
import { FieldFrame } from '@/components/form/FieldFrame';
import { OnlineButton } from '@/components/form/OnlineButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { MAX_DOCUMENT_MEGABYTES, useUploadDocument } from '@/hooks/documents/useDocuments';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePickFile, type FileSource } from '@/hooks/usePickFile';
import { hasErrorCode, isOutcomeUnknown } from '@/services/errors';
import { showToast } from '@/store/toastStore';
import { getToday } from '@/utils/dates';
import { UploadProgress } from './UploadProgress';

const EXPIRY_LABEL = 'Expiry date (optional)';

export function DocumentUpload({ type }: { type: string }): ReactNode {
  const [expiresOn, setExpiresOn] = useState('');
  const isOnline = useIsOnline();
  const upload = useUploadDocument(type, () => showToast('Sent to the office for review'));
  const picker = usePickFile((file) => upload.start({ file, expiresOn: expiresOn || undefined }));
  const error = picker.error ?? upload.error;

  if (upload.isUploading) {
    return (
      <Card rule="top">
        <UploadProgress fraction={upload.progress} onCancel={upload.cancel} />
      </Card>
    );
  }
  return (
    <Card rule="top">
      <View className="gap-1">
        <Text variant="cardTitle" role="heading">
          Add a file
        </Text>
        <Text variant="bodySmall">
          A photo or PDF of up to {MAX_DOCUMENT_MEGABYTES} MB, with all four corners showing. Only
          you and the office can see it.
        </Text>
      </View>
      <FieldFrame label={EXPIRY_LABEL}>
        <DateInput
          label={EXPIRY_LABEL}
          value={expiresOn}
          minDate={getToday()}
          startsWithYear
          isClearable
          onChange={setExpiresOn}
        />
      </FieldFrame>
      <ErrorNotice error={error} />
      {hasErrorCode(error, 'permission_denied') && (
        <Button
          label="Open Settings"
          variant="primary"
          isCompact
          onPress={() => void Linking.openSettings()}
        />
      )}
      {isOutcomeUnknown(error) && (
        <Button
          label="Retry upload"
          variant="primary"
          isCompact
          isDisabled={!isOnline}
          onPress={upload.retry}
        />
      )}
      <SourceButtons isDisabled={!isOnline || picker.isPending} onPick={picker.mutate} />
    </Card>
  );
}

interface SourceButtonsProps {
  isDisabled: boolean;
  onPick: (source: FileSource) => void;
}

function SourceButtons({ isDisabled, onPick }: SourceButtonsProps): ReactNode {
  const secondaryProps = { variant: 'secondary', isCompact: true, isDisabled } as const;
  return (
    <View className="gap-2">
      <OnlineButton
        label="Take a photo"
        icon={Camera}
        isDisabled={isDisabled}
        onPress={() => onPick('camera')}
      />
      <Button
        {...secondaryProps}
        label="Choose a photo"
        icon={Images}
        onPress={() => onPick('photos')}
      />
      <Button
        {...secondaryProps}
        label="Choose a file"
        icon={FolderOpen}
        onPress={() => onPick('imageOrPdf')}
      />
    </View>
  );
}
