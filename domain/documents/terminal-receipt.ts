import type { TerminalReceipt } from '@/domain/card-terminal';
import type { PrintDocument } from './blocks';

/** The terminal's own text, in its own layout. */
export function buildTerminalReceiptDocument({ lines }: TerminalReceipt): PrintDocument {
  return lines.map(({ text, isCentered }) =>
    text.trim() === ''
      ? { type: 'space' }
      : { type: 'text', text, align: isCentered ? 'center' : 'left' },
  );
}
