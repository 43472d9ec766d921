import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { FieldFrame } from '@/components/form/FieldFrame';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import type { ImageChange } from '@/hooks/news/usePosts';
import { usePickFile } from '@/hooks/usePickFile';
import { getApiUrl } from '@/services/api/client';
import { PostImage } from './PostImage';

interface PostImagePickerProps {
  savedPath: string | null;
  change: ImageChange;
  onChange: (change: ImageChange) => void;
}

export function PostImagePicker({ savedPath, change, onChange }: PostImagePickerProps): ReactNode {
  const picker = usePickFile(onChange);
  const savedUri = savedPath && getApiUrl(savedPath);
  const uri = change === undefined ? savedUri : change?.uri;

  return (
    <FieldFrame label="Image (optional)">
      {uri ? <PostImage uri={uri} description="The post’s image" /> : null}
      <ErrorNotice error={picker.error} />
      <Button
        label={uri ? 'Change image' : 'Choose image'}
        icon={ImagePlus}
        variant="secondary"
        isCompact
        onPress={() => picker.mutate('photos')}
      />
      {uri ? (
        <Button label="Remove image" variant="plain" isCompact onPress={() => onChange(null)} />
      ) : null}
    </FieldFrame>
  );
}
