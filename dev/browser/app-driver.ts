import type { Locator, Page } from 'playwright-core';
import type { Translator } from '@/locales';
import type { common } from '@/locales/en/common';

/** A string matches the whole name or text. Use a regular expression for a part. */
type TextMatch = string | RegExp;

/** What a user does in the app. Only the visible screen and dialog are searched. */
export interface AppDriver {
  page: Page;
  /** The last button, switch, radio or checkbox with this accessible name; dialogs come last. */
  getControl(name: TextMatch): Locator;
  press(name: TextMatch): Promise<void>;
  fill(label: TextMatch, text: string): Promise<void>;
  selectTab(tab: keyof typeof common.tabs): Promise<void>;
  waitForText(text: TextMatch): Promise<void>;
  /** Waits for the header's offline pill, which is an icon on a narrow screen. */
  waitUntilOffline(): Promise<void>;
  /** Types `code` on the Entry screen as a hand scanner does. */
  scanCode(code: string): Promise<void>;
  /** Leaves API requests whose path starts with `path` unanswered, for a loading state. */
  stallRequests(path: string): Promise<void>;
  /** Answers API requests whose path starts with `path` with status 500, for an error state. */
  failRequests(path: string): Promise<void>;
}

export function createAppDriver(page: Page, t: Translator): AppDriver {
  const getControl = (name: TextMatch): Locator =>
    (['button', 'switch', 'radio', 'checkbox'] as const)
      .map((role) => page.getByRole(role, { name, exact: true }))
      .reduce((controls, moreControls) => controls.or(moreControls))
      .last();

  const matchApiPath = (path: string) => (url: URL) => url.pathname.startsWith(`/api${path}`);

  return {
    page,
    getControl,
    press: (name) => getControl(name).click(),
    fill: (label, text) =>
      page.getByRole('textbox', { name: label, exact: true }).last().fill(text),
    selectTab: (tab) => page.getByRole('tab', { name: t(`common.tabs.${tab}`) }).click(),
    waitForText: (text) =>
      page.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor(),
    waitUntilOffline: () =>
      page
        .getByText(t('common.offline'), { exact: true })
        .or(page.getByRole('img', { name: t('common.offline') }))
        .filter({ visible: true })
        .first()
        .waitFor(),
    async scanCode(code) {
      await page.getByTestId('keyboard-scanner').waitFor({ state: 'attached' });
      await page.keyboard.type(`${code}\n`);
    },
    async stallRequests(path) {
      await page.route(matchApiPath(path), () => undefined);
    },
    async failRequests(path) {
      const json = { code: 'internal_error', message: `Simulated failure of ${path}` };
      await page.route(matchApiPath(path), (route) => route.fulfill({ status: 500, json }));
    },
  };
}
