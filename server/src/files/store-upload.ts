import { fileTypeFromFile } from 'file-type';
import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { Context } from '../context.ts';
import { runInTransaction, type TransactionScope } from '../database/transaction.ts';
import { DomainError, FileWriteError, UnsupportedFileError } from '../errors.ts';
import type { UploadedFile } from '../http/upload.ts';
import { PDF_MEDIA_TYPE } from '../pdf/document.ts';
import { normalizeImage } from './normalize-image.ts';

const PDF_TRAILER_SEARCH_BYTES = 4096;

export const STORED_FILE_LIMIT = { maxMegabytes: 10 };

export const ACCEPTED_FILES = {
  pdf: { mediaTypes: [PDF_MEDIA_TYPE], description: 'a PDF file' },
  image: { mediaTypes: ['image/jpeg', 'image/png'], description: 'a JPEG or PNG image' },
  imageOrPdf: {
    mediaTypes: ['image/jpeg', 'image/png', PDF_MEDIA_TYPE],
    description: 'a JPEG, PNG or PDF file',
  },
};

interface Upload {
  file: UploadedFile;
  accept: keyof typeof ACCEPTED_FILES;
}

export interface StoredFile {
  key: string;
  mediaType: string;
  size: number;
}

/**
 * Validates `upload` by its content, stores it, and runs `recordFile` in a transaction.
 * If `recordFile` refuses the request, the stored file is removed.
 */
export async function storeUpload<Result>(
  context: Context,
  upload: Upload,
  recordFile: (transaction: TransactionScope, storedFile: StoredFile) => Promise<Result>,
): Promise<Result> {
  const mediaType = await detectMediaType(upload);
  const { content, size } = await prepareContent(upload.file, mediaType);
  const key = await context.fileStorage.save(content).catch((error: unknown) => {
    // An unread stream would keep its file descriptor, and so the upload's disk space.
    if (content instanceof Readable) {
      content.destroy();
    }
    throw new FileWriteError(error);
  });
  try {
    return await runInTransaction(context, (transaction) =>
      recordFile(transaction, { key, mediaType, size }),
    );
  } catch (error) {
    // After any other error the commit may have succeeded, and its row would need the file.
    if (error instanceof DomainError) {
      await context.fileStorage.remove(key);
    }
    throw error;
  }
}

async function detectMediaType({ file, accept }: Upload): Promise<string> {
  const { mediaTypes, description } = ACCEPTED_FILES[accept];
  const fileType = await fileTypeFromFile(file.path);
  if (!fileType || !mediaTypes.includes(fileType.mime)) {
    throw new UnsupportedFileError(`This type of file is not accepted. Choose ${description}.`);
  }
  return fileType.mime;
}

async function prepareContent(
  file: UploadedFile,
  mediaType: string,
): Promise<{ content: Buffer | Readable; size: number }> {
  if (mediaType !== PDF_MEDIA_TYPE) {
    const image = await normalizeImage(file.path);
    return { content: image, size: image.length };
  }
  const start = Math.max(0, file.size - PDF_TRAILER_SEARCH_BYTES);
  const trailer = await buffer(createReadStream(file.path, { start }));
  if (!trailer.includes('%%EOF')) {
    throw new UnsupportedFileError('This PDF is damaged or incomplete. Save it again and retry.');
  }
  return { content: createReadStream(file.path), size: file.size };
}
