import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { FieldFrame } from '@/components/form/FieldFrame';
import { Button } from '@/components/ui/Button';
import type { ImageChange } from '@/hooks/news/usePosts';
import { useDevice } from '@/hooks/useDevice';
import { getApiUrl } from '@/services/api/client';
import { getErrorMessage } from '@/services/errors';
import { showToast } from '@/store/toastStore';
import { PostImage } from './PostImage';

interface PostImagePickerProps {
  savedPath: string | null;
  change: ImageChange;
  onChange: (change: ImageChange) => void;
}

export function PostImagePicker({ savedPath, change, onChange }: PostImagePickerProps): ReactNode {
  const { filePicker } = useDevice();
  const savedUri = savedPath && getApiUrl(savedPath);
  const uri = change === undefined ? savedUri : change?.uri;

  function pickImage(): void {
    filePicker.pickPhoto().then(
      (file) => file && onChange(file),
      (error: unknown) => showToast(getErrorMessage(error)),
    );
  }

  return (
    <FieldFrame label="Image (optional)">
      {uri ? <PostImage uri={uri} description="The post’s image" /> : null}
      <Button
        label={uri ? 'Change image' : 'Choose image'}
        icon={ImagePlus}
        variant="secondary"
        isCompact
        onPress={pickImage}
      />
      {uri ? (
        <Button label="Remove image" variant="plain" isCompact onPress={() => onChange(null)} />
      ) : null}
    </FieldFrame>
  );
}
