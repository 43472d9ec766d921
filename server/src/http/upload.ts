import type { Request, Response } from 'express';
import multer from 'multer';
import { rm } from 'node:fs/promises';
import { FileWriteError, InvalidInputError, PayloadTooLargeError } from '../errors.ts';
import { runMiddleware } from './middleware.ts';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export interface UploadLimit {
  /** Inclusive. */
  maxMegabytes: number;
}

/** A temporary file, deleted when the request ends. */
export interface UploadedFile {
  path: string;
  originalName: string;
  size: number;
}

// Uploads stream to the system's temporary directory, so concurrent ones use little memory.
const storage = multer.diskStorage({});

export async function receiveUpload(
  limit: UploadLimit,
  request: Request,
  response: Response,
): Promise<UploadedFile> {
  const parseMultipart = multer({
    storage,
    defParamCharset: 'utf8',
    limits: { fileSize: limit.maxMegabytes * BYTES_PER_MEGABYTE, fields: 20, fieldSize: 10_000 },
  }).single('file');
  try {
    await runMiddleware(parseMultipart, request, response);
  } catch (error) {
    throw mapUploadError(error, limit);
  }

  if (!request.file) {
    throw new InvalidInputError('Choose a file', { file: 'Choose a file' });
  }
  const { path, originalname, size } = request.file;
  if (size === 0) {
    throw new InvalidInputError('This file is empty', { file: 'This file is empty' });
  }
  return { path, originalName: originalname, size };
}

export async function deleteUpload(request: Request): Promise<void> {
  if (request.file) {
    await rm(request.file.path, { force: true });
  }
}

function mapUploadError(error: unknown, limit: UploadLimit): Error {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return new PayloadTooLargeError(`File too large (max ${limit.maxMegabytes} MB)`);
  }
  const isDiskError = error instanceof Error && 'syscall' in error;
  return isDiskError
    ? new FileWriteError(error)
    : new InvalidInputError('The upload was incomplete. Try again.');
}
