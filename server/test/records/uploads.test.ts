import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { createStudent } from '../support/factories.ts';
import {
  buildPdfBytes,
  listStoredKeys,
  requestUpload,
  uploadDocument,
} from '../support/records.ts';
import { listRows } from '../support/rows.ts';
import { context, runJobs } from '../support/test-server.ts';

const MAX_BYTES = 10_485_760;

function createImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

async function createTruncatedImage(format) {
  const raw = { width: 400, height: 400, channels: 3 };
  const image = await sharp(randomBytes(400 * 400 * 3), { raw })
    .toFormat(format)
    .toBuffer();
  return image.subarray(0, image.length / 2);
}

async function getStoredImageMetadata(image, fileName = 'photo.jpg') {
  const student = await createStudent();
  const document = await uploadDocument(student, { content: await image.toBuffer(), fileName });
  const response = await student.api.get(document.filePath).expect(200);
  return sharp(response.body).metadata();
}

it('returns a PDF of exactly 10,485,760 bytes unchanged', async () => {
  const student = await createStudent();
  const content = buildPdfBytes({ byteCount: MAX_BYTES });

  const document = await uploadDocument(student, { content });

  const response = await student.api.get(document.filePath).expect(200);
  expect(content.equals(response.body)).toBe(true);
});

it.each([
  [
    'a PDF one byte over the limit',
    () => buildPdfBytes({ byteCount: MAX_BYTES + 1 }),
    413,
    'File too large (max 10 MB)',
  ],
  [
    'a 12 MB PDF',
    () => buildPdfBytes({ byteCount: 12 * 1024 * 1024 }),
    413,
    'File too large (max 10 MB)',
  ],
  ['an empty file', () => Buffer.alloc(0), 400, 'This file is empty'],
  ['a truncated JPEG', () => createTruncatedImage('jpeg'), 415, 'This image is damaged'],
  ['a truncated PNG', () => createTruncatedImage('png'), 415, 'This image is damaged'],
  ['a PNG signature alone', () => Buffer.from('89504e470d0a1a0a', 'hex'), 415, 'not accepted'],
  ['a truncated PDF', () => buildPdfBytes().subarray(0, 500), 415, 'This PDF is damaged'],
  [
    'a 100-megapixel PNG',
    () => createImage(10_000, 10_000).png().toBuffer(),
    415,
    'max 64 megapixels',
  ],
  [
    'a ZIP named as a PDF',
    () => Buffer.from('504b0304140000000800', 'hex'),
    415,
    'Choose a JPEG, PNG or PDF',
  ],
])('refuses %s and stores nothing', async (_name, createContent, status, message) => {
  const response = await requestUpload(await createStudent(), { content: await createContent() });

  expect(response.status).toBe(status);
  expect(response.body.message).toContain(message);
  expect(await listStoredKeys()).toEqual([]);
});

it('detects the type from the content, not the name', async () => {
  const metadata = await getStoredImageMetadata(createImage(10, 10).jpeg(), 'cdc.HEIC');

  expect(metadata.format).toBe('jpeg');
});

it('stores an image upright at no more than 2000 px', async () => {
  const sidewaysImage = createImage(4000, 3000).jpeg().withMetadata({ orientation: 6 });

  expect(await getStoredImageMetadata(sidewaysImage)).toMatchObject({ width: 1500, height: 2000 });
});

it("removes an image's metadata", async () => {
  const image = createImage(10, 10)
    .jpeg()
    .withExif({ IFD0: { Artist: 'Arjun Nair' } });

  expect((await getStoredImageMetadata(image)).exif).toBeUndefined();
});

it('records no document when storage fails', async () => {
  context.fileStorage = { ...context.fileStorage, save: () => Promise.reject(new Error('ENOSPC')) };

  await requestUpload(await createStudent()).expect(503);

  expect(await listRows('documents')).toEqual([]);
});

it('leaves no partial file when a write is interrupted', async () => {
  async function* generateChunks() {
    yield 'first chunk';
    throw new Error('Source failed');
  }

  await expect(context.fileStorage.save(Readable.from(generateChunks()))).rejects.toThrow(
    'Source failed',
  );

  expect(await listStoredKeys()).toEqual([]);
});

it('refuses a 41st unapproved file and keeps 40', async () => {
  const student = await createStudent();
  await Promise.all(Array.from({ length: 40 }, () => uploadDocument(student)));

  await requestUpload(student).expect(422);

  expect(await listStoredKeys()).toHaveLength(40);
});

it('keeps one document and one file when an upload is repeated', async () => {
  const [student, content] = [await createStudent(), buildPdfBytes()];

  await Promise.all([uploadDocument(student, { content }), uploadDocument(student, { content })]);
  await runJobs();

  const documents = await listRows('documents');
  expect(documents).toHaveLength(1);
  expect(await listStoredKeys()).toEqual([documents[0].fileKey]);
});
