import type { Browser, Page } from 'playwright-core';
import { flushPersistedState } from '@/core/flush-persisted-state';
import type { Backend } from '@/dev/backend/backend';
import { createNodeDependencies } from '@/dev/backend/node-dependencies';
import { signInStore, startNodeStore, type NodeStore } from '@/dev/backend/node-store';
import type { TestRole } from '@/dev/seed/logins';
import type { SeededOrganisation } from '@/dev/seed/organisation';
import type { Language } from '@/domain/language';
import { getTranslator } from '@/locales';
import { createHttpApi } from '@/services/api/http-api';
import { createAppDriver, type AppDriver } from './app-driver';
import { buildAppUrl } from './app-url';
import { DEVICES, type DeviceName } from './devices';

export type SeededBackend = Backend & { organisation: SeededOrganisation };

export interface AppEnvironment {
  browser: Browser;
  backend: Backend & { organisation?: SeededOrganisation };
  previewUrl: string;
  device?: DeviceName;
  language?: Language;
  /** Pixels per dp. */
  scale?: number;
}

export interface OpenAppOptions {
  /** The cashier who is signed in. With null the app starts as after its installation. */
  role?: TestRole | null;
  /** Default: a new register with the printer simulator as its printer. */
  registerId?: string;
  /** Runs on the real store in Node. The page then starts from what that store has persisted. */
  prepare?: (store: NodeStore) => Promise<unknown> | unknown;
  /** Runs before the page loads, for example to stall a request. */
  beforeLoad?: (app: AppDriver) => Promise<unknown>;
  /** Further query parameters of the preview. */
  parameters?: Record<string, string>;
}

const ACTION_TIMEOUT_MS = 20_000;
const LOAD_TIMEOUT_MS = 120_000;

async function createStorageEntries(
  { backend, language = 'en' }: AppEnvironment,
  { role = 'manager', registerId, prepare }: OpenAppOptions,
): Promise<[string, string][]> {
  const dependencies = createNodeDependencies(createHttpApi(backend.gateway.apiUrl), { language });
  const store = await startNodeStore(dependencies);
  try {
    if (role) {
      if (!backend.organisation) throw new Error(`role "${role}" needs a seeded organisation`);
      const { login, cashiers, addRegister } = backend.organisation;
      await signInStore(store, {
        login,
        cashier: cashiers[role],
        registerId: registerId ?? (await addRegister()).id,
      });
    }
    await prepare?.(store);
    await store.dispatch(flushPersistedState());
  } finally {
    store.stop();
  }
  return [...dependencies.storage.values, ...dependencies.secureStorage.values];
}

/**
 * Sets the padding of the element that react-native-safe-area-context measures, to the insets of
 * the device with the viewport's width. Chromium's own emulation would also pad the toast
 * library's empty containers, which then cover the controls.
 */
async function emulateSafeAreas(page: Page): Promise<void> {
  const rules = Object.values(DEVICES).map(
    ({ width, insets }) => `@media (width: ${width}px) {
      [style*="safe-area-inset"] { padding: ${insets.top}px 0 ${insets.bottom}px !important }
    }`,
  );
  await page.addInitScript((css) => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(css);
    document.adoptedStyleSheets = [styleSheet];
  }, rules.join('\n'));
}

/** Writes `entries` in the page itself, before the app reads them. A reload keeps the app's state. */
async function seedStorage(page: Page, entries: [string, string][]): Promise<void> {
  await page.addInitScript((initialEntries) => {
    if (location.protocol === 'about:' || sessionStorage.getItem('is-seeded')) return;
    for (const [key, value] of initialEntries) localStorage.setItem(key, value);
    sessionStorage.setItem('is-seeded', 'true');
  }, entries);
}

/** Opens the preview in a new browser context and resolves when its first screen has rendered. */
export async function openApp(
  environment: AppEnvironment,
  options: OpenAppOptions = {},
): Promise<AppDriver> {
  const { browser, backend, previewUrl, device = 'phone', language = 'en', scale } = environment;
  const { width, height } = DEVICES[device];
  const storageEntries = await createStorageEntries(environment, options);
  const context = await browser.newContext({
    viewport: { width, height },
    deviceScaleFactor: scale,
    reducedMotion: 'reduce',
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);

  const page = await context.newPage();
  await seedStorage(page, storageEntries);
  await emulateSafeAreas(page);

  const app = createAppDriver(page, getTranslator(language));
  await options.beforeLoad?.(app);
  await page.goto(buildAppUrl(previewUrl, backend, { language, ...options.parameters }), {
    timeout: LOAD_TIMEOUT_MS,
  });
  await page.getByRole('button').or(page.getByRole('tab')).first().waitFor();
  return app;
}
