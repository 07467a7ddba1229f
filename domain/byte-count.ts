import type { Language } from './language';

/** "12 kB" or "3.4 MB", rounded up. */
export function formatByteCount(byteCount: number, language: Language): string {
  const kilobyteCount = Math.ceil(byteCount / 1000);
  return kilobyteCount < 1000
    ? `${kilobyteCount}\u00a0kB`
    : `${(Math.ceil(kilobyteCount / 100) / 10).toLocaleString(language)}\u00a0MB`;
}
