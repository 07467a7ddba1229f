/** Draws a printout as paper, one unit for each dot of a 203 dpi print head. */
import { create as createQrCode } from 'qrcode';
import type { PrintedItem, Printout, TextSegment } from './printout';

const CHARACTER_WIDTH_DOTS = 12;
const CHARACTER_HEIGHT_DOTS = 24;
const LINE_GAP_DOTS = 6;
const MARGIN_DOTS = 32;
const INK = '#1c1c1e';
const PAPER = '#fffefb';

interface Drawing {
  svg: string;
  heightDots: number;
}

function escapeXml(text: string): string {
  return text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function measureSegmentDots({ text, width }: TextSegment): number {
  return text.length * width * CHARACTER_WIDTH_DOTS;
}

function drawSegment(segment: TextSegment, leftDots: number): string {
  const { text, width, height, isBold, isInverted } = segment;
  const widthDots = text.length * CHARACTER_WIDTH_DOTS;
  const positions = Array.from(text, (_character, index) => index * CHARACTER_WIDTH_DOTS).join(' ');
  const background = `<rect width="${widthDots}" height="${CHARACTER_HEIGHT_DOTS}" fill="${INK}"/>`;
  return `<g transform="translate(${leftDots}) scale(${width} ${height})">${isInverted ? background : ''}<text x="${positions}" y="19" fill="${isInverted ? PAPER : INK}" font-weight="${isBold ? 700 : 400}" style="white-space:pre">${escapeXml(text)}</text></g>`;
}

function drawLine(segments: TextSegment[]): Drawing & { widthDots: number } {
  let svg = '';
  let widthDots = 0;
  for (const segment of segments) {
    svg += drawSegment(segment, widthDots);
    widthDots += measureSegmentDots(segment);
  }
  const height = Math.max(1, ...segments.map((segment) => segment.height));
  return { svg, widthDots, heightDots: height * CHARACTER_HEIGHT_DOTS + LINE_GAP_DOTS };
}

function drawQrCode(data: string, moduleDots: number): Drawing & { widthDots: number } {
  const { modules } = createQrCode([{ data: Buffer.from(data, 'latin1'), mode: 'byte' }], {
    errorCorrectionLevel: 'M',
  });
  const path = Array.from(modules.data, (isDark, index) =>
    isDark ? `M${index % modules.size} ${Math.floor(index / modules.size)}h1v1h-1z` : '',
  ).join('');
  const sizeDots = modules.size * moduleDots;
  const svg = `<path d="${path}" transform="scale(${moduleDots})" fill="${INK}"/>`;
  return { svg, widthDots: sizeDots, heightDots: sizeDots };
}

function drawItem(item: PrintedItem, printWidthDots: number, topDots: number): Drawing {
  const { svg, widthDots, heightDots } =
    item.type === 'qr' ? drawQrCode(item.data, item.moduleDots) : drawLine(item.segments);
  const freeDots = printWidthDots - widthDots;
  const leftDots = MARGIN_DOTS + { left: 0, center: freeDots / 2, right: freeDots }[item.align];
  return { svg: `<g transform="translate(${leftDots} ${topDots})">${svg}</g>`, heightDots };
}

/** An SVG element that scales to the width of its container. All printed text is escaped. */
export function renderPrintoutSvg({ items, columnCount }: Printout): string {
  const printWidthDots = columnCount * CHARACTER_WIDTH_DOTS;
  const lastIndex = items.findLastIndex((item) => item.type === 'qr' || item.segments.length > 0);
  let content = '';
  let topDots = MARGIN_DOTS;
  for (const item of items.slice(0, lastIndex + 1)) {
    const { svg, heightDots } = drawItem(item, printWidthDots, topDots);
    content += svg;
    topDots += heightDots;
  }
  const viewBox = `0 0 ${printWidthDots + 2 * MARGIN_DOTS} ${topDots + MARGIN_DOTS}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}" font-family="Menlo, 'DejaVu Sans Mono', 'Liberation Mono', monospace" font-size="20" style="display:block;background:${PAPER}">${content}</svg>`;
}
