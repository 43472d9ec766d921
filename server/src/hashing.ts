import { createHash, createHmac, hash, randomBytes } from 'node:crypto';
import type { Readable } from 'node:stream';

/** 256 random bits, safe in a URL. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashText(text: string): string {
  return hash('sha256', text, 'base64url');
}

export async function hashStream(stream: Readable): Promise<string> {
  const hasher = createHash('sha256');
  for await (const chunk of stream) {
    hasher.update(chunk);
  }
  return hasher.digest('base64url');
}

/** For guessable values such as codes and contacts, which an unkeyed hash would not protect. */
export function hashWithKey(secretKey: string, text: string): string {
  return createHmac('sha256', secretKey).update(text).digest('base64url');
}
