/** Drives the preview through the scenes in scenes/ and saves each state as a PNG. */
import { mkdir } from 'node:fs/promises';
import { launchChromium } from '@/dev/browser/chromium';
import type { DeviceName } from '@/dev/browser/devices';
import { servePreview } from '@/dev/browser/exported-preview';
import type { DeviceGroup } from './capture-state';
import { writeContactSheets } from './contact-sheets';
import { loadScenes } from './load-scenes';
import { parseScreenshotOptions, type ScreenshotOptions } from './options';
import { runScene, type SceneResult, type SceneRun } from './run-scene';

const DEVICE_GROUPS: DeviceName[][] = [
  ['phone', 'small'],
  ['tablet', 'portrait'],
];

/** Its scenes show no screen, so they run on one device only. */
const PAPER_AREA = 'printouts';

async function listRuns(options: ScreenshotOptions): Promise<SceneRun[]> {
  const scenes = await loadScenes(options.area, options.scene);
  const deviceGroups = DEVICE_GROUPS.map((group) =>
    group.filter((device) => options.device.includes(device)),
  ).filter((devices): devices is DeviceGroup => devices.length > 0);
  return deviceGroups.flatMap((devices, groupIndex) =>
    options.language.flatMap((language) =>
      scenes
        .filter(({ area }) => area !== PAPER_AREA || groupIndex === 0)
        .map((scene) => ({ ...scene, devices, language })),
    ),
  );
}

function logResult(run: SceneRun, { pictures, problems }: SceneResult, durationMs: number): void {
  const title = `${run.area}: ${run.sceneName} (${[...run.devices, run.language].join(', ')})`;
  console.log(`${title}: ${pictures.length} pictures in ${Math.round(durationMs / 1000)} s`);
  new Set(problems).forEach((problem) => console.log(`  ${problem}`));
}

/** Executes `options.jobs` runs at a time, each job in its own browser. Keeps the order of `runs`. */
async function runInParallel(
  runs: SceneRun[],
  previewUrl: string,
  options: ScreenshotOptions,
): Promise<SceneResult[]> {
  const results: SceneResult[] = [];
  // The jobs share this iterator, so each run is taken once.
  const pendingRuns = runs.entries();

  async function runJob(): Promise<void> {
    const browser = await launchChromium();
    try {
      for (const [index, run] of pendingRuns) {
        const startTime = performance.now();
        const result = await runScene(run, browser, previewUrl, options);
        logResult(run, result, performance.now() - startTime);
        results[index] = result;
      }
    } finally {
      await browser.close();
    }
  }

  await Promise.all(Array.from({ length: Math.min(options.jobs, runs.length) }, runJob));
  return results;
}

async function takeScreenshots(): Promise<void> {
  const options = parseScreenshotOptions();
  const runs = await listRuns(options);
  await mkdir(options.directory, { recursive: true });
  const preview = await servePreview(options['preview-url']);
  const results = await runInParallel(runs, preview.url, options).finally(preview.stop);

  const pictures = results.flatMap((result) => result.pictures);
  if (options.sheet) await writeContactSheets(pictures, options.directory);
  const failedRunCount = results.filter(({ problems }) => problems.length > 0).length;
  if (failedRunCount > 0) throw new Error(`${failedRunCount} of ${runs.length} runs had problems.`);
  console.log(`${pictures.length} pictures from ${runs.length} runs, without problems.`);
}

takeScreenshots().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
