/** Steps that the scenes of the More tab and the cash book share. */
import type { AppDriver } from '@/dev/browser/app-driver';
import type { SceneContext } from './scene';

/** Presses the last visible element with this text, such as the title of a row. */
export function pressText({ page }: AppDriver, text: string): Promise<void> {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last().click();
}

/** Opens the More tab, and then each of the rows with these titles. */
export async function openMoreRows(app: AppDriver, ...titles: string[]): Promise<void> {
  await app.selectTab('more');
  for (const title of titles) await pressText(app, title);
}

export interface UnavailableSteps {
  /** Stalls or fails the requests whose path starts with one of `paths`. */
  blockRequests(app: AppDriver, ...paths: string[]): Promise<void>;
  captureState(app: AppDriver, name: string): Promise<void>;
}

/** Runs `play` once for the loading state and once for the error state. */
export async function playUnavailableStates(
  { capture, t }: SceneContext,
  play: (unavailable: UnavailableSteps) => Promise<void>,
): Promise<void> {
  for (const state of ['loading', 'error'] as const) {
    await play({
      async blockRequests(app, ...paths) {
        for (const path of paths) {
          await (state === 'loading' ? app.stallRequests(path) : app.failRequests(path));
        }
      },
      async captureState(app, name) {
        if (state === 'error') await app.waitForText(t('common.loadFailed'));
        await capture(`${name}-${state}`);
      },
    });
  }
}
