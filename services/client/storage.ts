import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

/** The stored value, or null when it is missing, damaged or of another shape. */
export async function readStored<Value>(
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  try {
    return schema.parse(JSON.parse((await AsyncStorage.getItem(key)) ?? ''));
  } catch {
    return null;
  }
}

/** Stores the value, or removes it when null. */
export function writeStored(key: string, value: unknown): Promise<void> {
  return value === null
    ? AsyncStorage.removeItem(key)
    : AsyncStorage.setItem(key, JSON.stringify(value));
}

export async function removeStored(matches: (key: string) => boolean): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter(matches);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
