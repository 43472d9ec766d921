import { z } from 'zod';
import type { SecureStorage } from './device/secureStorage';

const STORAGE_KEY = 'session';

const storedSessionSchema = z.object({
  token: z.string(),
  userId: z.string(),
  role: z.enum(['student', 'faculty', 'admin']),
});

export type StoredSession = z.infer<typeof storedSessionSchema>;

/** An unreadable session counts as signed out. */
export async function loadSession(storage: SecureStorage): Promise<StoredSession | null> {
  try {
    const text = await storage.getItem(STORAGE_KEY);
    return text === null ? null : storedSessionSchema.parse(JSON.parse(text));
  } catch (error) {
    console.warn('Could not read the stored session', error);
    return null;
  }
}

export function saveSession(storage: SecureStorage, session: StoredSession | null): Promise<void> {
  return session
    ? storage.setItem(STORAGE_KEY, JSON.stringify(session))
    : storage.removeItem(STORAGE_KEY);
}
