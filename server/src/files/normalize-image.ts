import pLimit from 'p-limit';
import sharp from 'sharp';
import { UnsupportedFileError } from '../errors.ts';

const MAX_SIDE_PIXELS = 2000;
const MAX_INPUT_MEGAPIXELS = 64;

// Each upload is decoded once, so libvips's cache would only hold memory and file handles.
sharp.cache(false);

// Concurrent decoding multiplies memory, and fills the thread pool that compresses responses.
const limitDecoding = pLimit(1);

function rejectDamagedImage(): never {
  throw new UnsupportedFileError('This image is damaged or incomplete. Take or save it again.');
}

/** Returns the image upright, at most 2000 px on its longest side, and without metadata. */
export async function normalizeImage(filePath: string): Promise<Buffer> {
  const image = sharp(filePath, { limitInputPixels: false, failOn: 'error' });
  const { width, height } = await image.metadata().catch(rejectDamagedImage);
  if (width * height > MAX_INPUT_MEGAPIXELS * 1_000_000) {
    throw new UnsupportedFileError(`Image too large (max ${MAX_INPUT_MEGAPIXELS} megapixels)`);
  }
  const pipeline = image
    .autoOrient()
    .resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true });
  return limitDecoding(() => pipeline.toBuffer()).catch(rejectDamagedImage);
}
