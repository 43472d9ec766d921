import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { FilePicker, PickedFile } from '@/services/device/filePicker';
import { useDevice } from './useDevice';

const FILE_SOURCES = {
  camera: (picker) => picker.takePhoto(),
  photos: (picker) => picker.pickPhoto(),
  imageOrPdf: (picker) => picker.pickFile(['application/pdf', 'image/*']),
  pdf: (picker) => picker.pickFile(['application/pdf']),
  // Phones report CSV files under many media types, so the server judges a file by its content.
  anyFile: (picker) => picker.pickFile(['*/*']),
} satisfies Record<string, (picker: FilePicker) => Promise<PickedFile | undefined>>;

export type FileSource = keyof typeof FILE_SOURCES;

/** Opens a system picker. `onPicked` is not called when the user cancels it. */
export function usePickFile(
  onPicked: (file: PickedFile) => void,
): UseMutationResult<PickedFile | undefined, Error, FileSource> {
  const { filePicker } = useDevice();
  return useMutation({
    mutationFn: (source: FileSource) => FILE_SOURCES[source](filePicker),
    onSuccess: (file) => file && onPicked(file),
    meta: { skipInvalidation: true },
  });
}
