import type { Response } from 'express';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { z } from 'zod';
import type { FileResponse } from './route.ts';

const fileResponseSchema: z.ZodType<FileResponse> = z.object({
  contentType: z.string(),
  fileName: z.string().optional(),
  content: z.union([z.string(), z.instanceof(Buffer), z.instanceof(Readable)]),
  status: z.int().optional(),
});

function ignoreClientAbort(error: NodeJS.ErrnoException): void {
  if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
    throw error;
  }
}

export async function sendFile(result: unknown, response: Response): Promise<void> {
  const { contentType, fileName, content, status = 200 } = fileResponseSchema.parse(result);
  if (fileName) {
    response.attachment(fileName.replace(/[^\p{L}\p{N}. _-]/gu, '-'));
  }
  response.status(status).type(contentType).set('Cache-Control', 'no-store');
  if (content instanceof Readable) {
    await pipeline(content, response).catch(ignoreClientAbort);
  } else {
    response.send(content);
  }
}
