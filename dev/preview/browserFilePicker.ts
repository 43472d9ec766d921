import type { FilePicker, PickedFile } from '@/services/device/filePicker';

const IMAGE_TYPES = ['image/jpeg', 'image/png'];

function pickFile(mimeTypes: string[]): Promise<PickedFile | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: mimeTypes.join(','),
    });
    input.addEventListener('cancel', () => resolve(undefined));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(
        file && {
          uri: URL.createObjectURL(file),
          name: file.name,
          size: file.size,
          formPart: file,
        },
      );
    });
    input.click();
  });
}

export const browserFilePicker: FilePicker = {
  takePhoto: () => pickFile(IMAGE_TYPES),
  pickPhoto: () => pickFile(IMAGE_TYPES),
  pickFile,
  deleteCopy: ({ uri }) => URL.revokeObjectURL(uri),
  deleteAllCopies: () => undefined,
};
