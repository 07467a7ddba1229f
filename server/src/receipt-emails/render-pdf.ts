/** Runs on a worker thread. */
import { readFileSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { create as createFont } from 'fontkit';
import PDFDocument from 'pdfkit';
import QRCode from 'qrcode';
import type { Alignment, DocumentBlock, PrintDocument, TextSize } from '@/domain/documents/blocks';

type Pdf = PDFKit.PDFDocument;

// In points. The page is one strip, as wide as A6, like the paper receipt.
const PAGE_WIDTH = 298;
const MAX_PAGE_HEIGHT = 14_400;
const MARGIN = 24;
const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const COLUMN_GAP = 8;
const BLOCK_GAP = 2;
const QR_WIDTH = 150;
const FONT_SIZES: Record<TextSize, number> = { normal: 8.5, tall: 13, large: 18 };

// Opened once for all documents: parsing a font's kerning table costs more than drawing a receipt.
const REGULAR_FONT = openFont('400Regular/Inter_400Regular.ttf');
const BOLD_FONT = openFont('700Bold/Inter_700Bold.ttf');

interface PdfInput {
  document: PrintDocument;
  title: string;
}

interface Cell {
  text: string;
  width: number;
  align: Alignment;
}

/** PDFKit accepts a fontkit font, which its type declarations do not list. */
function openFont(fileName: string): PDFKit.Mixins.PDFFontSource {
  const fontBytes = readFileSync(require.resolve(`@expo-google-fonts/inter/${fileName}`));
  return createFont(fontBytes) as unknown as PDFKit.Mixins.PDFFontSource;
}

function setFont(
  pdf: Pdf,
  { size = 'normal', isBold }: { size?: TextSize; isBold?: boolean },
): void {
  pdf.font(isBold ? BOLD_FONT : REGULAR_FONT).fontSize(FONT_SIZES[size]);
}

/** Draws `cells` side by side and moves below the tallest. */
function drawCells(pdf: Pdf, cells: Cell[]): void {
  const top = pdf.y;
  let left = MARGIN;
  let bottom = top;
  for (const { text, width, align } of cells) {
    pdf.text(text, left, top, { width, align });
    left += width;
    bottom = Math.max(bottom, pdf.y);
  }
  pdf.y = bottom + BLOCK_GAP;
}

function drawRow(pdf: Pdf, label: string, value: string): void {
  const valueWidth = Math.min(pdf.widthOfString(value) + COLUMN_GAP, 0.65 * CONTENT_WIDTH);
  drawCells(pdf, [
    { text: label, width: CONTENT_WIDTH - valueWidth, align: 'left' },
    { text: value, width: valueWidth, align: 'right' },
  ]);
}

function drawTableRow(pdf: Pdf, texts: string[], isBold: boolean): void {
  const width = CONTENT_WIDTH / texts.length;
  setFont(pdf, { isBold });
  drawCells(
    pdf,
    texts.map((text, index) => ({ text, width, align: index ? 'right' : 'left' })),
  );
}

function drawBanner(pdf: Pdf, text: string): void {
  setFont(pdf, { size: 'tall', isBold: true });
  const height = pdf.heightOfString(text, { width: CONTENT_WIDTH });
  pdf.rect(MARGIN, pdf.y, CONTENT_WIDTH, height).fill('black').fillColor('white');
  drawCells(pdf, [{ text, width: CONTENT_WIDTH, align: 'center' }]);
  pdf.fillColor('black');
}

function drawQrCode(pdf: Pdf, data: string): void {
  const { size, data: modules } = QRCode.create(data).modules;
  const moduleWidth = QR_WIDTH / size;
  const left = (PAGE_WIDTH - QR_WIDTH) / 2;
  const top = pdf.y + COLUMN_GAP;
  modules.forEach((isDark, index) => {
    const [x, y] = [index % size, Math.floor(index / size)];
    if (isDark) pdf.rect(left + x * moduleWidth, top + y * moduleWidth, moduleWidth, moduleWidth);
  });
  pdf.fill('black');
  pdf.y = top + QR_WIDTH + COLUMN_GAP;
}

function drawBlock(pdf: Pdf, block: DocumentBlock): void {
  switch (block.type) {
    case 'text':
      setFont(pdf, block);
      return drawCells(pdf, [
        { text: block.text, width: CONTENT_WIDTH, align: block.align ?? 'left' },
      ]);
    case 'row':
      setFont(pdf, block);
      return drawRow(pdf, block.label, block.value);
    case 'table':
      drawTableRow(pdf, block.header, true);
      return block.rows.forEach((row) => drawTableRow(pdf, row, false));
    case 'banner':
      return drawBanner(pdf, block.text);
    case 'qr':
      return drawQrCode(pdf, block.data);
    case 'rule':
      pdf.rect(MARGIN, pdf.y + COLUMN_GAP / 2, CONTENT_WIDTH, 0.4).fill('black');
      pdf.y += COLUMN_GAP + BLOCK_GAP;
      return;
    case 'space':
      pdf.y += COLUMN_GAP;
  }
}

function drawPage({ document, title }: PdfInput, pageHeight: number): Pdf {
  const pdf = new PDFDocument({
    size: [PAGE_WIDTH, pageHeight],
    margin: MARGIN,
    info: { Title: title, Creator: 'Foyer' },
  });
  document.forEach((block) => drawBlock(pdf, block));
  return pdf;
}

export function renderPdf(input: PdfInput): Promise<Uint8Array> {
  // The first pass only measures the height.
  const contentBottom = drawPage(input, MAX_PAGE_HEIGHT).y;
  const pdf = drawPage(input, contentBottom + 2 * MARGIN);
  pdf.end();
  return buffer(pdf);
}
