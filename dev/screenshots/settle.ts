import type { Page } from 'playwright-core';

// A page with an endless animation in JavaScript never settles.
const SETTLE_TIMEOUT_MS = 1500;

/** Resolves when the page's elements have not changed for `quietTimeMs` and no transition runs. */
export async function waitUntilSettled(page: Page, quietTimeMs: number): Promise<void> {
  await page.evaluate(
    async ([quietMs, timeoutMs]) => {
      const deadline = performance.now() + timeoutMs;
      let changeTime = performance.now();
      let quietFrameCount = 0;
      const observer = new MutationObserver(() => {
        changeTime = performance.now();
        quietFrameCount = 0;
      });
      observer.observe(document, { subtree: true, childList: true, attributes: true });
      while (performance.now() < deadline) {
        await new Promise(requestAnimationFrame);
        const isTransitioning = document
          .getAnimations()
          .some(
            ({ playState, effect }) =>
              playState === 'running' && effect?.getTiming().iterations !== Infinity,
          );
        quietFrameCount = isTransitioning ? 0 : quietFrameCount + 1;
        // A layout event follows one frame after its cause, however slow that frame is.
        if (quietFrameCount >= 3 && performance.now() - changeTime >= quietMs) break;
      }
      observer.disconnect();
    },
    [quietTimeMs, SETTLE_TIMEOUT_MS] as const,
  );
}
