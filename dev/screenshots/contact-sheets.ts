import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Browser } from 'playwright-core';
import type { DeviceName } from '@/dev/browser/devices';

const GRIDS: Record<DeviceName, { columnCount: number; rowCount: number; imageWidth: number }> = {
  phone: { columnCount: 5, rowCount: 2, imageWidth: 330 },
  small: { columnCount: 5, rowCount: 2, imageWidth: 320 },
  tablet: { columnCount: 2, rowCount: 2, imageWidth: 850 },
};

async function renderFigure(imagePath: string, imageWidth: number): Promise<string> {
  const source = `data:image/png;base64,${await readFile(imagePath, 'base64')}`;
  return `<figure style="margin: 0; width: ${imageWidth}px">
    <img src="${source}" width="${imageWidth}" style="border-radius: 20px">
    <figcaption>${path.basename(imagePath, '.png')}</figcaption>
  </figure>`;
}

/** Arranges `imagePaths` in grids, saved as `<pathPrefix>-1.png` and so on. Returns those paths. */
export async function writeContactSheets(
  browser: Browser,
  imagePaths: string[],
  device: DeviceName,
  pathPrefix: string,
): Promise<string[]> {
  const { columnCount, rowCount, imageWidth } = GRIDS[device];
  const sheetSize = columnCount * rowCount;
  const page = await browser.newPage();
  const sheetPaths: string[] = [];

  for (let startIndex = 0; startIndex < imagePaths.length; startIndex += sheetSize) {
    const figures = await Promise.all(
      imagePaths
        .slice(startIndex, startIndex + sheetSize)
        .map((imagePath) => renderFigure(imagePath, imageWidth)),
    );
    await page.setContent(`<main style="display: inline-grid; gap: 14px; padding: 14px;
      grid-template-columns: repeat(${Math.min(columnCount, figures.length)}, max-content);
      background: #c5cedb; font: 600 13px sans-serif; text-align: center">${figures.join('')}</main>`);
    const sheetPath = `${pathPrefix}-${sheetPaths.length + 1}.png`;
    await page.locator('main').screenshot({ path: sheetPath });
    sheetPaths.push(sheetPath);
  }
  await page.close();
  return sheetPaths;
}
