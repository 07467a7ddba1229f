/** Fits blocks to a fixed-width font. All text on paper passes `sanitizePrintText` here. */
import type { DocumentBlock, RowBlock, TextBlock } from '@/domain/documents/blocks';
import { sanitizePrintText } from './text';

/** The encoder wraps a line that is too long. */
export interface Line extends Pick<TextBlock, 'text' | 'align' | 'size' | 'isBold'> {
  isInverted?: boolean;
}

type TextualBlock = Exclude<DocumentBlock, { type: 'qr' | 'rule' | 'space' }>;

function layOutText(block: TextBlock, columnCount: number): Line {
  const text = sanitizePrintText(block.text);
  const largeColumnCount = columnCount / 2;
  const isTooWideForLarge =
    text.length > (block.isSingleLine ? largeColumnCount : columnCount) ||
    text.split(' ').some((word) => word.length > largeColumnCount);
  const isTruncated = block.isSingleLine && text.length > columnCount;
  return {
    ...block,
    text: isTruncated ? `${text.slice(0, columnCount - 1)}…` : text,
    size: block.size === 'large' && isTooWideForLarge ? 'tall' : block.size,
  };
}

function layOutRow({ size, isBold, ...block }: RowBlock, columnCount: number): Line[] {
  const label = sanitizePrintText(block.label);
  const value = sanitizePrintText(block.value);
  if (label.length + value.length < columnCount) {
    return [{ text: label + value.padStart(columnCount - label.length), size, isBold }];
  }
  return [
    { text: label, size, isBold },
    { text: value, align: 'right', size, isBold },
  ];
}

function layOutBanner(rawText: string, columnCount: number): Line {
  const text = sanitizePrintText(rawText);
  const centredText = text.padStart((columnCount + text.length) / 2).padEnd(columnCount);
  return { text: centredText, size: 'tall', isBold: true, isInverted: true };
}

function layOutTable(rawRows: string[][], columnCount: number): Line[] {
  const rows = rawRows.map((row) => row.map(sanitizePrintText));
  const widths = (rows[0] ?? []).map((_cell, index) =>
    Math.max(...rows.map((row) => row[index]?.length ?? 0)),
  );
  const [labelWidth = 0, ...valueWidths] = widths;
  const freeWidth = columnCount - widths.reduce((total, width) => total + width, 0);
  const gapWidth = Math.max(1, Math.floor(freeWidth / valueWidths.length));
  return rows.map(([label = '', ...values]) => {
    const valueText = values
      .map((value, index) => value.padStart((valueWidths[index] ?? 0) + gapWidth))
      .join('');
    return { text: label.padEnd(Math.max(labelWidth, columnCount - valueText.length)) + valueText };
  });
}

export function layOutBlock(block: TextualBlock, columnCount: number): Line[] {
  switch (block.type) {
    case 'text':
      return [layOutText(block, columnCount)];
    case 'row':
      return layOutRow(block, columnCount);
    case 'banner':
      return [layOutBanner(block.text, columnCount)];
    case 'table':
      return layOutTable([block.header, ...block.rows], columnCount);
  }
}
