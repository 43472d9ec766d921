import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { AppError } from '../errors';
import { deleteIfExists } from './deleteIfExists';

const MAX_IMAGE_SIDE = 2000;
const JPEG_QUALITY = 0.8;

// The subdirectories of the cache in which the three libraries leave their copies.
const COPY_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'];

export interface PickedFile {
  uri: string;
  name: string;
  size: number;
  /** The value to send as a multipart `file` field. */
  formPart: Blob;
}

/** A picker resolves to undefined on cancel. An image comes back as a JPEG of at most 2000 px. */
export interface FilePicker {
  /** Rejects with the code `permission_denied` when the camera may not be used. */
  takePhoto(): Promise<PickedFile | undefined>;
  pickPhoto(): Promise<PickedFile | undefined>;
  pickFile(mimeTypes: string[]): Promise<PickedFile | undefined>;
  /** A picked file is the app's own copy, so the user's original is never deleted. */
  deleteCopy(file: PickedFile): void;
  deleteAllCopies(): void;
}

function toPickedFile(uri: string, name: string, type: string): PickedFile {
  // React Native's FormData streams a `{ uri, name, type }` object where the DOM's takes a Blob.
  const formPart: Partial<Blob> & { uri: string; name: string } = { uri, name, type };
  return { uri, name, size: new File(uri).size, formPart: formPart as Blob };
}

// Re-encoding also converts HEIC, which the server cannot decode.
async function compressImage(uri: string): Promise<PickedFile> {
  const manipulator = ImageManipulator.manipulate(uri);
  let image = await manipulator.renderAsync().catch(() => {
    throw new AppError(
      'unsupported_file',
      'This image is damaged or too large to open. Take or save it again.',
    );
  });
  if (Math.max(image.width, image.height) > MAX_IMAGE_SIDE) {
    const size =
      image.width >= image.height ? { width: MAX_IMAGE_SIDE } : { height: MAX_IMAGE_SIDE };
    image = await manipulator.resize(size).renderAsync();
  }
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  deleteIfExists(new File(uri));
  return toPickedFile(result.uri, 'photo.jpg', 'image/jpeg');
}

async function readImageResult(result: ImagePickerResult): Promise<PickedFile | undefined> {
  const asset = result.assets?.[0];
  return asset && compressImage(asset.uri);
}

export const filePicker: FilePicker = {
  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) {
      throw new AppError(
        'permission_denied',
        'Fairlead needs the camera to photograph your document. Allow it in Settings.',
      );
    }
    return readImageResult(await launchCameraAsync({ mediaTypes: ['images'] }));
  },

  // The system photo picker needs no permission.
  async pickPhoto() {
    return readImageResult(await launchImageLibraryAsync({ mediaTypes: ['images'] }));
  },

  async pickFile(mimeTypes) {
    const result = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    if (!asset) {
      return undefined;
    }
    const { uri, name, mimeType = 'application/octet-stream' } = asset;
    return mimeType.startsWith('image/') ? compressImage(uri) : toPickedFile(uri, name, mimeType);
  },

  deleteCopy: ({ uri }) => deleteIfExists(new File(uri)),

  deleteAllCopies() {
    COPY_DIRECTORY_NAMES.forEach((name) => deleteIfExists(new Directory(Paths.cache, name)));
  },
};
