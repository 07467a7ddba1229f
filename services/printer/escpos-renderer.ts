import CodepageEncoder from '@point-of-sale/codepage-encoder';
import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';
import type { PrinterColumnCount } from '@/domain/api/printers';
import type { DocumentBlock, PrintDocument } from '@/domain/documents/blocks';
import { type Line, layOutBlock } from './line-layout';
import { CODEPAGES } from './text';

const WESTERN_CODEPOINTS = new Set(CodepageEncoder.getCodepoints('windows1252', true));
const MAX_COMPACT_MODULE_DOTS = 5;

/** The largest module with which the symbol fits 58 mm paper (384 dots) at error level M. */
function calculateModuleDots(byteCount: number): number {
  if (byteCount <= 84) return 8;
  return byteCount <= 213 ? 6 : 4;
}

function writeQrCode(encoder: ReceiptPrinterEncoder, data: string, isCompact = false): void {
  // A printer executes real-time commands inside symbol data too.
  const safeData = data.replace(/\p{Cc}/gu, '');
  const moduleDots = calculateModuleDots(safeData.length);
  const size = isCompact ? Math.min(moduleDots, MAX_COMPACT_MODULE_DOTS) : moduleDots;
  encoder.align('center').qrcode(safeData, { model: 2, size, errorlevel: 'm' });
}

function writeLine(encoder: ReceiptPrinterEncoder, line: Line): void {
  // Automatic selection copies a code page table for each character, so it is used only if needed.
  const isWestern = [...line.text].every((character) =>
    WESTERN_CODEPOINTS.has(character.charCodeAt(0)),
  );
  encoder
    .codepage(isWestern ? 'windows1252' : 'auto')
    .align(line.align ?? 'left')
    .size(line.size === 'large' ? 2 : 1, line.size === 'large' || line.size === 'tall' ? 2 : 1)
    .bold(line.isBold ?? false)
    .invert(line.isInverted ?? false)
    .line(line.text)
    .size(1, 1)
    .bold(false)
    .invert(false);
}

function writeBlock(encoder: ReceiptPrinterEncoder, block: DocumentBlock): void {
  switch (block.type) {
    case 'qr':
      return writeQrCode(encoder, block.data, block.isCompact);
    case 'rule':
      return void encoder.rule();
    case 'space':
      return void encoder.newline();
    default:
      return layOutBlock(block, encoder.columns).forEach((line) => writeLine(encoder, line));
  }
}

/** The ESC/POS bytes that print and cut `document`. */
export function renderEscPos(document: PrintDocument, columnCount: PrinterColumnCount): Uint8Array {
  const encoder = new ReceiptPrinterEncoder({
    columns: columnCount,
    codepageCandidates: CODEPAGES,
    // The cutter is about four lines above the print head.
    feedBeforeCut: 4,
    feedAfterBlock: false,
  }).initialize();
  document.forEach((block) => writeBlock(encoder, block));
  return encoder.cut('partial').encode();
}
