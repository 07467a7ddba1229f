/**
 * A document is plain data that the ESC/POS and PDF renderers share. Blocks hold raw text: each
 * renderer wraps and escapes it for its own medium.
 */

export type Alignment = 'left' | 'center' | 'right';

/** `tall` has double height, `large` double height and double width. */
export type TextSize = 'normal' | 'tall' | 'large';

export interface TextBlock {
  type: 'text';
  text: string;
  align?: Alignment;
  size?: TextSize;
  isBold?: boolean;
  /** Truncates the text instead of wrapping it. */
  isSingleLine?: boolean;
}

/** `label` on the left and `value` on the right. */
export interface RowBlock {
  type: 'row';
  label: string;
  value: string;
  size?: 'normal' | 'tall';
  isBold?: boolean;
}

export type DocumentBlock =
  | TextBlock
  | RowBlock
  /** White on black, centred, across the full width. */
  | { type: 'banner'; text: string }
  /** The first column is aligned left, the others right. */
  | { type: 'table'; header: string[]; rows: string[][] }
  | { type: 'qr'; data: string; isCompact?: boolean }
  | { type: 'rule' }
  | { type: 'space' };

export type PrintDocument = DocumentBlock[];
