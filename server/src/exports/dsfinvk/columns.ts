export type Column =
  | { type: 'number'; decimalCount: number }
  /** `text` is what people typed; `code` is written unchanged. */
  | { type: 'text' | 'code'; maxLength: number };

export interface Table {
  name: string;
  /** In the order of the file. */
  columns: Record<string, Column>;
}

export function defineNumber(decimalCount = 0): Column {
  return { type: 'number', decimalCount };
}

export function defineText(maxLength: number): Column {
  return { type: 'text', maxLength };
}

export function defineCode(maxLength: number): Column {
  return { type: 'code', maxLength };
}

export const CLOSING_KEY = {
  Z_KASSE_ID: defineCode(50),
  Z_ERSTELLUNG: defineCode(30),
  Z_NR: defineNumber(),
};

export const RECEIPT_KEY = { ...CLOSING_KEY, BON_ID: defineCode(40) };
