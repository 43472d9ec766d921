import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

/** An unreadable value counts as absent. */
export async function loadJson<Value>(
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  try {
    const text = await AsyncStorage.getItem(key);
    return text === null ? undefined : schema.parse(JSON.parse(text));
  } catch (error) {
    console.warn(`Could not read the stored value of ${key}`, error);
    return undefined;
  }
}

export function saveJson(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}
