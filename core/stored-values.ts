/** Reads the JSON values that a concern stores directly, without redux-persist. */
import type { KeyValueStorage } from '@/services/storage/storage';

/** Returns null if `value` is missing or damaged. */
export function parseStoredValue<Value>(value: string | null): Value | null {
  try {
    return JSON.parse(value ?? 'null') as Value | null;
  } catch (error) {
    if (error instanceof SyntaxError) return null;
    throw error;
  }
}

/** Reads every key that starts with `prefix`, and returns the rest of each key with its value. */
export async function readByPrefix<Value>(
  storage: KeyValueStorage,
  prefix: string,
): Promise<{ suffix: string; value: Value | null }[]> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const items = keys.length === 0 ? [] : await storage.multiGet(keys);
  return items.map(([key, value]) => ({
    suffix: key.slice(prefix.length),
    value: parseStoredValue<Value>(value),
  }));
}
