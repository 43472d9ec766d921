import type { Request } from 'express';
import type { Context } from '../context.ts';

/** The server's address as the caller can reach it, without a trailing slash. */
export function getPublicUrl(context: Context, request: Request): string {
  return context.config.publicUrl ?? `${request.protocol}://${request.host}`;
}
