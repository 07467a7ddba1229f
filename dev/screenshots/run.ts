/** Drives the preview through the scenes in scenes/ and saves each state as a PNG. */
import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import type { Browser } from 'playwright-core';
import { launchChromium } from '@/dev/browser/chromium';
import { servePreview } from '@/dev/browser/exported-preview';
import { writeContactSheets } from './contact-sheets';
import { parseScreenshotOptions, type ScreenshotOptions } from './options';
import { playScene, type SceneRun } from './play-scene';
import type { Scenes } from './scene';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');

type NamedScene = Pick<SceneRun, 'area' | 'sceneName' | 'scene'>;

async function loadScenes(options: ScreenshotOptions): Promise<NamedScene[]> {
  const areas = (await readdir(SCENE_DIRECTORY))
    .filter((fileName) => fileName.endsWith('.ts'))
    .map((fileName) => path.basename(fileName, '.ts'));
  const namedScenes: NamedScene[] = [];
  for (const area of areas.filter((name) => name === (options.area ?? name))) {
    const { scenes }: { scenes: Scenes } = await import(`./scenes/${area}.ts`);
    for (const [sceneName, scene] of Object.entries(scenes)) {
      if (sceneName.includes(options.scene)) namedScenes.push({ area, sceneName, scene });
    }
  }
  if (namedScenes.length === 0)
    throw new Error(`No scene matches. The areas are ${areas.join(', ')}.`);
  return namedScenes;
}

/** Returns the number of problems. */
async function playScenes(
  scenes: NamedScene[],
  browser: Browser,
  previewUrl: string,
  options: ScreenshotOptions,
): Promise<number> {
  let problemCount = 0;
  for (const device of options.device) {
    const devicePaths: string[] = [];
    const runs = options.language.flatMap((language) =>
      scenes.map((scene) => ({ ...scene, device, language })),
    );
    for (const run of runs) {
      const { imagePaths, problems } = await playScene(run, browser, previewUrl, options);
      console.log(
        `${run.area}: ${run.sceneName} (${device}, ${run.language}): ${imagePaths.length} pictures`,
      );
      new Set(problems).forEach((problem) => console.log(`  ${problem}`));
      devicePaths.push(...imagePaths);
      problemCount += new Set(problems).size;
    }
    if (options.sheet) {
      const pathPrefix = path.join(options.directory, `sheet-${options.area ?? 'all'}-${device}`);
      console.log((await writeContactSheets(browser, devicePaths, device, pathPrefix)).join('\n'));
    }
  }
  return problemCount;
}

async function takeScreenshots(): Promise<void> {
  const options = parseScreenshotOptions();
  const scenes = await loadScenes(options);
  await mkdir(options.directory, { recursive: true });
  const browser = await launchChromium();
  try {
    const preview = await servePreview(options['preview-url']);
    const problemCount = await playScenes(scenes, browser, preview.url, options).finally(
      preview.stop,
    );
    if (problemCount > 0) throw new Error(`Problems found: ${problemCount}`);
  } finally {
    await browser.close();
  }
}

takeScreenshots().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
