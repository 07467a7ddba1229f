import path from 'node:path';
import type { Browser, Page } from 'playwright-core';
import { startBackend } from '@/dev/backend/backend';
import { DEVICES, type DeviceName } from '@/dev/browser/devices';
import { openApp } from '@/dev/browser/open-app';
import { seedOrganisation } from '@/dev/seed/organisation';
import { renderPrintoutSvg } from '@/dev/simulators/printer/printout-svg';
import type { Language } from '@/domain/language';
import { getTranslator } from '@/locales';
import { TABLET_MIN_WIDTH } from '@/theme/layout';
import { captureState, type DeviceGroup } from './capture-state';
import type { NamedScene } from './load-scenes';
import type { ScreenshotOptions } from './options';
import type { SceneContext } from './scene';

export interface SceneRun extends NamedScene {
  devices: DeviceGroup;
  language: Language;
}

export interface Picture {
  path: string;
  /** The device, or "paper" for a printout. */
  medium: DeviceName | 'paper';
}

export interface SceneResult {
  pictures: Picture[];
  problems: string[];
}

const PRINTOUT_WIDTH = 420;

/** Runs one scene on its own backend. A failure becomes a problem and a "failed" picture. */
export async function runScene(
  { area, sceneName, scene, devices, language }: SceneRun,
  browser: Browser,
  previewUrl: string,
  { directory, scheme: schemes, scale }: ScreenshotOptions,
): Promise<SceneResult> {
  const [device] = devices;
  const result: SceneResult = { pictures: [], problems: [] };
  const emptyBackend = await startBackend();
  let page: Page | undefined;

  /** Returns the path to save the picture at. */
  function addPicture(name: string, medium: Picture['medium'], ...variants: string[]): string {
    const fileName = [area, name, medium, ...variants, language].join('-');
    const imagePath = path.join(directory, `${fileName.replace(/[^\w-]+/g, '-')}.png`);
    result.pictures.push({ path: imagePath, medium });
    return imagePath;
  }

  const capture: SceneContext['capture'] = async (name) => {
    if (!page) throw new Error(`capture("${name}") was called before openApp`);
    const problems = await captureState(page, devices, schemes, (medium, scheme) =>
      addPicture(name, medium, scheme),
    );
    result.problems.push(...problems.map((problem) => `${name} ${problem}`));
  };

  const capturePrintout: SceneContext['capturePrintout'] = async (name, printout) => {
    const paperPage = await browser.newPage({ deviceScaleFactor: scale });
    await paperPage.setContent(
      `<div style="width: ${PRINTOUT_WIDTH}px">${renderPrintoutSvg(printout)}</div>`,
    );
    await paperPage.locator('svg').screenshot({ path: addPicture(name, 'paper') });
  };

  try {
    const backend = { ...emptyBackend, organisation: await seedOrganisation(emptyBackend) };
    await scene({
      backend,
      language,
      t: getTranslator(language),
      isTablet: DEVICES[device].width >= TABLET_MIN_WIDTH,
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
    await page?.screenshot({ path: addPicture(`${sceneName}-failed`, device) });
  } finally {
    await Promise.all(browser.contexts().map((context) => context.close()));
    await emptyBackend.stop();
  }
  return result;
}
