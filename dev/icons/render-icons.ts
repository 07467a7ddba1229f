/** Draws the images in assets/. Run `npx tsx dev/icons/render-icons.ts` after changing the mark. */
import path from 'node:path';
import { PROJECT_ROOT } from '@/dev/backend/project-root';
import { launchChromium } from '@/dev/browser/chromium';
import { BRAND_GRADIENT, ON_BRAND_COLOR } from '@/theme/colors';

const IMAGE_SIZE = 1024;

/** A tilted ticket whose cut-outs are a doorway and the stub's perforation. */
function drawMark(scale: number): string {
  const perforation = [-96, -32, 32, 96].map((y) => `<circle cx="150" cy="${y}" r="17"/>`).join('');
  return `
    <mask id="ticket">
      <rect x="-330" y="-200" width="660" height="400" rx="60" fill="white"/>
      <circle cx="150" cy="-200" r="52"/>
      <circle cx="150" cy="200" r="52"/>
      ${perforation}
      <path d="M-180 116 V-24 a92 92 0 0 1 184 0 V116 Z" stroke="black" stroke-width="12" stroke-linejoin="round"/>
    </mask>
    <g transform="translate(512 512) rotate(-18) scale(${scale})">
      <rect x="-330" y="-200" width="660" height="400" fill="${ON_BRAND_COLOR}" mask="url(#ticket)"/>
    </g>`;
}

function drawBackground(inset: number, cornerRadius: number): string {
  const size = IMAGE_SIZE - 2 * inset;
  return `
    <linearGradient id="brand" x2="1" y2="1">
      <stop stop-color="${BRAND_GRADIENT[0]}"/><stop offset="1" stop-color="${BRAND_GRADIENT[1]}"/>
    </linearGradient>
    <rect x="${inset}" y="${inset}" width="${size}" height="${size}" rx="${cornerRadius}" fill="url(#brand)"/>`;
}

// Android crops an adaptive icon to a circle of 61 % of its width.
const ADAPTIVE_SCALE = 0.76;

const DRAWINGS = {
  'icon.png': drawBackground(0, 0) + drawMark(1.04),
  'adaptive-icon.png': drawMark(ADAPTIVE_SCALE),
  'adaptive-icon-monochrome.png': drawMark(ADAPTIVE_SCALE),
  'splash-icon.png': drawBackground(128, 230) + drawMark(0.78),
};

async function renderIcons(): Promise<void> {
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const [fileName, drawing] of Object.entries(DRAWINGS)) {
    await page.setContent(
      `<svg style="position: fixed; inset: 0" viewBox="0 0 ${IMAGE_SIZE} ${IMAGE_SIZE}">${drawing}</svg>`,
    );
    await page.screenshot({
      path: path.join(PROJECT_ROOT, 'assets', fileName),
      omitBackground: true,
    });
  }
  await browser.close();
}

void renderIcons();
