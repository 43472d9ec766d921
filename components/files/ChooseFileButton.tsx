import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { useDevice } from '@/hooks/useDevice';
import type { PickedFile } from '@/services/device/filePicker';
import { getErrorMessage } from '@/services/errors';
import { showToast } from '@/store/toastStore';

interface ChooseFileButtonProps extends Omit<ButtonProps, 'onPress'> {
  mimeTypes: string[];
  onChoose: (file: PickedFile) => void;
}

export function ChooseFileButton({
  mimeTypes,
  onChoose,
  ...buttonProps
}: ChooseFileButtonProps): ReactNode {
  const { filePicker } = useDevice();

  function chooseFile(): void {
    filePicker.pickFile(mimeTypes).then(
      (file) => file && onChoose(file),
      (error: unknown) => showToast(getErrorMessage(error)),
    );
  }

  return <Button icon={Upload} variant="secondary" {...buttonProps} onPress={chooseFile} />;
}
