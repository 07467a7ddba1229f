import type { TerminalReceipt } from '@/domain/card-terminal';
import { BMP, decodeBitmaps } from './bitmaps';
import { decodeText } from './text';
import { decodeTlv, findTlvValue, type TlvElement } from './tlv';

/** One print command. A receipt consists of all parts up to the one with `isLast`. */
export interface ReceiptPart extends TerminalReceipt {
  isLast: boolean;
}

const RECEIPT_TYPES = ['unspecified', 'merchant', 'customer', 'administration'] as const;
const LINE_FEED_ATTRIBUTE = 0xff;

function isLastAttribute(attribute: number): boolean {
  return attribute > 0x80 && attribute !== LINE_FEED_ATTRIBUTE;
}

function createLine(text: string, attribute: number): TerminalReceipt['lines'][number] {
  return { text: ' '.repeat(attribute & 0x0f) + text, isCentered: (attribute & 0x40) !== 0 };
}

function getReceiptType(elements: TlvElement[]): TerminalReceipt['type'] {
  return RECEIPT_TYPES[findTlvValue(elements, '1F07')?.[0] ?? 0] ?? 'unspecified';
}

/** Decodes 06 D1: an attribute and one line. */
export function decodePrintLine(data: Uint8Array): ReceiptPart {
  const [attribute = 0, lineFeedCount = 0] = data;
  const content = data.subarray(1);
  if (attribute === LINE_FEED_ATTRIBUTE) {
    const lines = Array.from({ length: lineFeedCount }, () => createLine('', 0));
    return { type: 'unspecified', lines, isLast: false };
  }
  if (!isLastAttribute(attribute)) {
    const lines = [createLine(decodeText(content), attribute)];
    return { type: 'unspecified', lines, isLast: false };
  }
  // One vendor sends a TLV container in place of the last line's text.
  const container = content[0] === BMP.tlv ? decodeBitmaps(content).get(BMP.tlv) : undefined;
  const text = container ? '' : decodeText(content);
  return {
    type: getReceiptType(decodeTlv(container)),
    lines: text ? [createLine(text, 0)] : [],
    isLast: true,
  };
}

/** Decodes 06 D3: lines (tag 07), each with the attribute (tag 09) that precedes it. */
export function decodeTextBlock(data: Uint8Array): ReceiptPart {
  const elements = decodeTlv(decodeBitmaps(data).get(BMP.tlv));
  const characterSet = findTlvValue(elements, '14')?.[0];
  const lines: TerminalReceipt['lines'] = [];
  let attribute = 0;
  for (const { tag, value } of decodeTlv(findTlvValue(elements, '25'))) {
    if (tag === '09') attribute = value[0] ?? 0;
    if (tag === '07') {
      lines.push(createLine(decodeText(value, characterSet), attribute < 0x80 ? attribute : 0));
    }
  }
  return { type: getReceiptType(elements), lines, isLast: isLastAttribute(attribute) };
}

export function joinReceiptParts(parts: readonly ReceiptPart[]): TerminalReceipt[] {
  const receipts: TerminalReceipt[] = [];
  let openReceipt: TerminalReceipt | null = null;
  for (const { type, lines, isLast } of parts) {
    if (!openReceipt) receipts.push((openReceipt = { type, lines: [] }));
    if (type !== 'unspecified') openReceipt.type = type;
    openReceipt.lines.push(...lines);
    if (isLast) openReceipt = null;
  }
  return receipts;
}
