import axe from 'axe-core';
import type { Page } from 'playwright-core';
import { MIN_TOUCH_SIZE } from '@/theme/layout';

// The rules that also hold on a phone. The others concern the structure of a web page.
const AXE_RULES = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
  'nested-interactive',
];

const CONTROL_SELECTOR = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab']
  .map((role) => `[role="${role}"]`)
  .concat('input', 'textarea')
  .join(',');

/** Returns one line for each missing label, low contrast and nested control on `page`. */
export async function findAxeViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(async (rules) => {
    const pageAxe = (window as unknown as { axe: typeof axe }).axe;
    const { violations } = await pageAxe.run({
      runOnly: rules,
      resultTypes: ['violations'],
      elementRef: true,
      selectors: false,
      preload: false,
    });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(
        ({ element, html, any: [check] }) =>
          `${id}: "${(element?.textContent || html).slice(0, 60)}": ${check?.message}`,
      ),
    );
  }, AXE_RULES);
}

/** Returns one line for each control on `page` that is smaller than `MIN_TOUCH_SIZE`. */
export function findSmallTouchTargets(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map(
          ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
            `touch-target: "${ariaLabel ?? textContent}": ${offsetWidth} × ${offsetHeight} dp`,
        ),
    MIN_TOUCH_SIZE,
  );
}
