/** One key per entry, because Android cannot read a value of more than 2 MB. */
import { readByPrefix } from '@/core/stored-values';
import type { KeyValueStorage } from '@/services/storage/storage';
import type { OutboxEntry } from './entry';

const ENTRY_KEY_PREFIX = 'outbox.entry.';
const COUNTER_KEY_PREFIX = 'outbox.last-record-number.';

export type StorageItem = [key: string, value: string];

export interface StoredOutbox {
  /** In ascending order of `sequenceNumber`. */
  entries: OutboxEntry[];
  /** Entries whose stored value is damaged. They stay in the storage. */
  unreadableCount: number;
  lastSequenceNumber: number;
  /** By binding id. */
  lastRecordNumbers: Record<string, number>;
}

export function getEntryKey({ sequenceNumber }: OutboxEntry): string {
  return `${ENTRY_KEY_PREFIX}${sequenceNumber}`;
}

export function toEntryItem(entry: OutboxEntry): StorageItem {
  return [getEntryKey(entry), JSON.stringify(entry)];
}

export function toCounterItem(bindingId: string, lastRecordNumber: number): StorageItem {
  return [`${COUNTER_KEY_PREFIX}${bindingId}`, String(lastRecordNumber)];
}

/**
 * Restores the previous values if the write fails. On iOS it can fail for some items only, and at
 * the next start those that remain would count as a sale or as a used record number.
 */
export async function writeAllOrNone(
  storage: KeyValueStorage,
  items: StorageItem[],
): Promise<void> {
  const previousItems = await storage.multiGet(items.map(([key]) => key));
  try {
    await storage.multiSet(items);
  } catch (error) {
    // The first item goes last: after a crash in between, it restores the others as written.
    for (const [key, value] of [...previousItems].reverse()) {
      await Promise.allSettled([
        value === null ? storage.removeItem(key) : storage.setItem(key, value),
      ]);
    }
    throw error;
  }
}

/** Raises the counters that a crash left behind their entries: `multiSet` is not atomic on iOS. */
async function recoverRecordNumbers(
  storage: KeyValueStorage,
  entries: readonly OutboxEntry[],
): Promise<Record<string, number>> {
  const counters = await readByPrefix<number>(storage, COUNTER_KEY_PREFIX);
  const recordNumbers = Object.fromEntries(
    counters.map(({ suffix, value }) => [suffix, value ?? 0]),
  );
  for (const { origin } of entries) {
    if (origin && origin.recordNumber > (recordNumbers[origin.bindingId] ?? 0)) {
      recordNumbers[origin.bindingId] = origin.recordNumber;
      await storage
        .setItem(...toCounterItem(origin.bindingId, origin.recordNumber))
        .catch((error: unknown) => console.warn('Writing the recovered counter failed', error));
    }
  }
  return recordNumbers;
}

export async function loadOutbox(storage: KeyValueStorage): Promise<StoredOutbox> {
  const items = await readByPrefix<OutboxEntry>(storage, ENTRY_KEY_PREFIX);
  items.sort((first, second) => Number(first.suffix) - Number(second.suffix));
  const entries = items.flatMap(({ value }) => value ?? []);
  return {
    entries,
    unreadableCount: items.length - entries.length,
    lastSequenceNumber: Number(items.at(-1)?.suffix ?? 0),
    lastRecordNumbers: await recoverRecordNumbers(storage, entries),
  };
}
