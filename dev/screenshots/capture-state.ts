import type { Page } from 'playwright-core';
import { DEVICES, type DeviceName } from '@/dev/browser/devices';
import { findAxeViolations, findSmallTouchTargets } from './accessibility';
import type { ScreenshotOptions } from './options';
import { waitUntilSettled } from './settle';

type Scheme = ScreenshotOptions['scheme'][number];

/** Sizes with the same navigation. A scene runs on the first and resized to the others. */
export type DeviceGroup = [DeviceName, ...DeviceName[]];

// An action may start a request; a change of size or scheme only renders.
const ACTION_QUIET_TIME_MS = 150;
const RENDER_QUIET_TIME_MS = 30;

async function resizeTo(page: Page, device: DeviceName): Promise<void> {
  const { width, height } = DEVICES[device];
  if (page.viewportSize()?.width === width) return;
  await page.setViewportSize({ width, height });
  await waitUntilSettled(page, RENDER_QUIET_TIME_MS);
}

/** Puts the page's current scheme first, because each change renders the whole app. */
async function sortSchemes(page: Page, schemes: Scheme[]): Promise<Scheme[]> {
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  const currentScheme = isDark ? 'dark' : 'light';
  return schemes[0] === currentScheme ? schemes : [...schemes].reverse();
}

/**
 * Saves the page's current state on each device in each scheme, and returns its accessibility
 * problems. Contrast depends only on the scheme and touch targets only on the device, so each is
 * checked once per value.
 */
export async function captureState(
  page: Page,
  devices: DeviceGroup,
  schemes: Scheme[],
  getImagePath: (device: DeviceName, scheme: Scheme) => string,
): Promise<string[]> {
  const problems: string[] = [];
  // Moves the pointer off the last control, which would keep its hover color.
  await page.mouse.move(0, 0);

  await waitUntilSettled(page, ACTION_QUIET_TIME_MS);

  for (const [schemeIndex, scheme] of (await sortSchemes(page, schemes)).entries()) {
    await page.emulateMedia({ colorScheme: scheme });
    await waitUntilSettled(page, RENDER_QUIET_TIME_MS);
    // The second scheme starts at the size that the first one ended with.
    for (const device of schemeIndex === 0 ? devices : [...devices].reverse()) {
      await resizeTo(page, device);
      await page.screenshot({ path: getImagePath(device, scheme) });
      const findings = [
        ...(device === devices[0] ? await findAxeViolations(page) : []),
        ...(schemeIndex === 0 ? await findSmallTouchTargets(page) : []),
      ];
      problems.push(...findings.map((finding) => `(${device}, ${scheme}) ${finding}`));
    }
  }
  await resizeTo(page, devices[0]);
  return problems;
}
