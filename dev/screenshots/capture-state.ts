import type { Page } from 'playwright-core';
import { DEVICES, type DeviceName } from '@/dev/browser/devices';
import { findAxeViolations, findSmallTouchTargets } from './accessibility';
import type { ScreenshotOptions } from './options';
import { waitUntilSettled } from './settle';

type Scheme = ScreenshotOptions['scheme'][number];

/** Sizes with the same navigation. A scene is played on the first and resized to the others. */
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

  for (const device of devices) {
    await resizeTo(page, device);
    for (const scheme of schemes) {
      const isFirstPicture = device === devices[0] && scheme === schemes[0];
      await page.emulateMedia({ colorScheme: scheme });
      await waitUntilSettled(page, isFirstPicture ? ACTION_QUIET_TIME_MS : RENDER_QUIET_TIME_MS);
      await page.screenshot({ path: getImagePath(device, scheme) });
      const findings = [
        ...(device === devices[0] ? await findAxeViolations(page) : []),
        ...(scheme === schemes[0] ? await findSmallTouchTargets(page) : []),
      ];
      problems.push(...findings.map((finding) => `(${device}, ${scheme}) ${finding}`));
    }
  }
  await resizeTo(page, devices[0]);
  return problems;
}
