import { isCancel, type AxiosProgressEvent } from 'axios';
import type { PickedFile } from '../device/filePicker';
import { AppError } from '../errors';
import { runTransfer, type TransferOptions } from './transfer';

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Spread into the options of a generated multipart call. */
export interface UploadRequestOptions {
  timeout: number;
  signal: AbortSignal;
  bodySerializer: (body: unknown) => FormData;
  onUploadProgress: (event: AxiosProgressEvent) => void;
}

// The generated serializer would JSON-encode React Native's `{ uri, name, type }` file part.
function serializeMultipart(body: unknown): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries<string | Blob | undefined>(Object(body))) {
    if (value !== undefined && value !== null) {
      formData.append(name, value);
    }
  }
  return formData;
}

export async function uploadFile<Result>(
  file: PickedFile,
  { maxMegabytes, ...options }: TransferOptions & { maxMegabytes: number },
  send: (requestOptions: UploadRequestOptions) => Promise<Result>,
): Promise<Result> {
  // Checked here too, so that a slow connection is not spent on a file the server will refuse.
  if (file.size > maxMegabytes * BYTES_PER_MEGABYTE) {
    throw new AppError('too_large', `File too large (max ${maxMegabytes} MB)`);
  }
  return runTransfer(options, ({ signal, onProgress }) =>
    send({
      signal,
      timeout: 0,
      bodySerializer: serializeMultipart,
      onUploadProgress: (event) => onProgress(event.progress ?? 0),
    }),
  ).catch((error: unknown) => {
    throw isCancel(error) ? new AppError('cancelled', 'Upload cancelled') : error;
  });
}
