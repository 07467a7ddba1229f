import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from 'playwright-core';
import { launchChromium } from '@/dev/browser/chromium';
import type { Picture } from './run-scene';

interface Grid {
  columnCount: number;
  rowCount: number;
  imageWidth: number;
}

const GRIDS: Record<Picture['medium'], Grid> = {
  phone: { columnCount: 5, rowCount: 2, imageWidth: 330 },
  small: { columnCount: 5, rowCount: 2, imageWidth: 320 },
  tablet: { columnCount: 2, rowCount: 2, imageWidth: 850 },
  portrait: { columnCount: 4, rowCount: 2, imageWidth: 460 },
  paper: { columnCount: 5, rowCount: 1, imageWidth: 360 },
};

async function renderFigure(imagePath: string, imageWidth: number): Promise<string> {
  const source = `data:image/png;base64,${await readFile(imagePath, 'base64')}`;
  return `<figure style="margin: 0; width: ${imageWidth}px">
    <img src="${source}" width="${imageWidth}" style="border-radius: 20px">
    <figcaption>${path.basename(imagePath, '.png')}</figcaption>
  </figure>`;
}

async function writeSheet(
  page: Page,
  pictures: Picture[],
  { columnCount, imageWidth }: Grid,
  sheetPath: string,
): Promise<void> {
  const figures = await Promise.all(
    pictures.map((picture) => renderFigure(picture.path, imageWidth)),
  );
  await page.setContent(`<main style="display: inline-grid; gap: 14px; padding: 14px;
    grid-template-columns: repeat(${Math.min(columnCount, figures.length)}, max-content);
    background: #c5cedb; font: 600 13px sans-serif; text-align: center">${figures.join('')}</main>`);
  await page.locator('main').screenshot({ path: sheetPath });
}

/** Arranges `pictures` in grids, saved in `directory` as `sheet-<medium>-<number>.png`. */
export async function writeContactSheets(pictures: Picture[], directory: string): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const [medium, grid] of Object.entries(GRIDS)) {
      const remainingPictures = pictures.filter((picture) => picture.medium === medium);
      for (let sheetNumber = 1; remainingPictures.length > 0; sheetNumber++) {
        const sheetPictures = remainingPictures.splice(0, grid.columnCount * grid.rowCount);
        const sheetPath = path.join(directory, `sheet-${medium}-${sheetNumber}.png`);
        await writeSheet(page, sheetPictures, grid, sheetPath);
        console.log(sheetPath);
      }
    }
  } finally {
    await browser.close();
  }
}
