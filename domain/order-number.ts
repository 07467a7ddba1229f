// "4182", "#004182", "R1-4182", "r1 004182" and "R1004182".
const ORDER_NUMBER_PATTERNS = [
  /^#?\s*()(\d{1,7})$/,
  /^#?\s*([A-Z][A-Z\d]*)[\s\-–]+(\d{1,7})$/,
  /^#?\s*([A-Z][A-Z\d]*)(\d{6})$/,
];

export interface TypedOrderNumber {
  numberPrefix: string | null;
  recordNumber: number;
}

/** Reads an order number as people type it: in any case, with or without prefix and zeros. */
export function parseOrderNumber(text: string): TypedOrderNumber | null {
  const upperCaseText = text.trim().toUpperCase();
  const match = ORDER_NUMBER_PATTERNS.map((pattern) => pattern.exec(upperCaseText)).find(Boolean);
  return match ? { numberPrefix: match[1] || null, recordNumber: Number(match[2]) } : null;
}
