import path from 'node:path';
import type { Browser, Page } from 'playwright-core';
import { startBackend } from '@/dev/backend/backend';
import type { DeviceName } from '@/dev/browser/devices';
import { openApp } from '@/dev/browser/open-app';
import { seedOrganisation } from '@/dev/seed/organisation';
import { renderPrintoutSvg } from '@/dev/simulators/printer/printout-svg';
import type { Language } from '@/domain/language';
import { getTranslator } from '@/locales';
import { findAccessibilityProblems } from './accessibility';
import type { ScreenshotOptions } from './options';
import type { Scene, SceneContext } from './scene';

export interface SceneRun {
  area: string;
  sceneName: string;
  scene: Scene;
  device: DeviceName;
  language: Language;
}

export interface SceneResult {
  imagePaths: string[];
  problems: string[];
}

// Longer than the app's transitions and the repaint after a change of color scheme.
const SETTLE_TIME_MS = 350;
const PRINTOUT_WIDTH = 420;

/** Runs one scene on its own backend. A failure becomes a problem and a "failed" picture. */
export async function playScene(
  { area, sceneName, scene, device, language }: SceneRun,
  browser: Browser,
  previewUrl: string,
  { directory, scheme: schemes, scale }: ScreenshotOptions,
): Promise<SceneResult> {
  const result: SceneResult = { imagePaths: [], problems: [] };
  const emptyBackend = await startBackend();
  let page: Page | undefined;

  function addImagePath(...nameParts: string[]): string {
    const fileName = [area, ...nameParts].join('-').replace(/[^\w-]+/g, '-');
    const imagePath = path.join(directory, `${fileName}.png`);
    result.imagePaths.push(imagePath);
    return imagePath;
  }

  const capture: SceneContext['capture'] = async (name) => {
    if (!page) throw new Error(`capture("${name}") was called before openApp`);
    // Moves the pointer off the last control, which would keep its hover color.
    await page.mouse.move(0, 0);
    for (const scheme of schemes) {
      await page.emulateMedia({ colorScheme: scheme });
      await page.waitForTimeout(SETTLE_TIME_MS);
      await page.screenshot({ path: addImagePath(name, device, scheme, language) });
      const problems = await findAccessibilityProblems(page);
      result.problems.push(...problems.map((problem) => `${name} (${scheme}): ${problem}`));
    }
  };

  const capturePrintout: SceneContext['capturePrintout'] = async (name, printout) => {
    const paperPage = await browser.newPage({ deviceScaleFactor: scale });
    await paperPage.setContent(
      `<div style="width: ${PRINTOUT_WIDTH}px">${renderPrintoutSvg(printout)}</div>`,
    );
    await paperPage.locator('svg').screenshot({ path: addImagePath(name, 'paper', language) });
  };

  try {
    const backend = { ...emptyBackend, organisation: await seedOrganisation(emptyBackend) };
    await scene({
      backend,
      language,
      t: getTranslator(language),
      isTablet: device === 'tablet',
      capture,
      capturePrintout,
      openApp: (options) =>
        openApp(
          { browser, backend, previewUrl, device, language, scale },
          {
            ...options,
            async beforeLoad(app) {
              page = app.page;
              page.on('pageerror', (error) => result.problems.push(`uncaught: ${error.message}`));
              // React logs the error that a boundary has caught.
              page.on('console', (message) => {
                if (/^\w*Error: /.test(message.text()))
                  result.problems.push(`logged: ${message.text().slice(0, 400)}`);
              });
              await options?.beforeLoad?.(app);
            },
          },
        ),
    });
  } catch (error) {
    result.problems.push(`failed: ${error instanceof Error ? error.stack : String(error)}`);
    await page?.screenshot({ path: addImagePath(sceneName, 'failed', device, language) });
  } finally {
    await Promise.all(browser.contexts().map((context) => context.close()));
    await emptyBackend.stop();
  }
  return result;
}
