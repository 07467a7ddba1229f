import type { KeyValueStorage } from '@/services/storage/storage';

// Android's cursor window: a larger row can be written but never read again.
const MAX_VALUE_LENGTH = 2 * 1024 * 1024;

export interface MemoryStorage extends KeyValueStorage {
  /** Pass these to `createMemoryStorage` to simulate a restart. */
  values: Map<string, string>;
  /** While true, every write rejects, as on a full disk. */
  setWriteFailure(isFailing: boolean): void;
}

export function createMemoryStorage(values = new Map<string, string>()): MemoryStorage {
  let isWriteFailing = false;

  function readValue(key: string): string | null {
    const value = values.get(key) ?? null;
    if (value && value.length > MAX_VALUE_LENGTH) throw new Error(`Row ${key} is too big to read`);
    return value;
  }

  async function multiSet(entries: [string, string][]): Promise<void> {
    if (isWriteFailing) throw new Error('Database or disk is full');
    entries.forEach(([key, value]) => values.set(key, value));
  }

  async function multiRemove(keys: readonly string[]): Promise<void> {
    keys.forEach((key) => values.delete(key));
  }

  return {
    values,
    multiSet,
    multiRemove,
    setWriteFailure: (isFailing) => void (isWriteFailing = isFailing),
    getItem: async (key) => readValue(key),
    setItem: (key, value) => multiSet([[key, value]]),
    removeItem: (key) => multiRemove([key]),
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
  };
}
