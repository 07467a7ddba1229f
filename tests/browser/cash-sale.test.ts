import type { Browser } from 'playwright-core';
import { recordOpeningFloat } from '@/core/cash-book/movements';
import { launchChromium } from '@/dev/browser/chromium';
import { type ServedPreview, servePreview } from '@/dev/browser/exported-preview';
import { openApp } from '@/dev/browser/open-app';
import { verifyQrPayload } from '@/server/src/fiscal/verify-signature';
import { startTestBackend, type TestBackend } from '@/tests/support/test-backend';
import { waitUntil } from '@/tests/support/wait-until';

const START_TIMEOUT_MS = 300_000;
const TEST_TIMEOUT_MS = 180_000;

let backend: TestBackend;
let browser: Browser;
let preview: ServedPreview;

beforeAll(async () => {
  [backend, browser, preview] = await Promise.all([
    startTestBackend(),
    launchChromium(),
    servePreview(),
  ]);
}, START_TIMEOUT_MS);

afterAll(async () => {
  await browser.close();
  await Promise.all([preview.stop(), backend.stop()]);
});

it(
  'sells two tickets for cash in three taps, with change and a signed receipt',
  async () => {
    const app = await openApp(
      { browser, backend, previewUrl: preview.url },
      { prepare: (store) => store.dispatch(recordOpeningFloat(1000)) },
    );
    await app.press(/^Light and Shadow/);

    await app.press('Add Adult, €12.50');
    await app.press('Add Adult, €12.50');
    await app.press('Pay with €30 in cash');

    await app.getControl('Last sale R1-000002, Change €5.00').waitFor();
    const receipt = await waitUntil(() => backend.printer.getPrintouts()[2]);
    expect(verifyQrPayload(receipt.qrCodes[0])).toBe(true);
    expect(backend.printer.getDrawerPulses()).toHaveLength(1);
    await app.selectTab('cashBook');
    await app.waitForText('€35.00');
  },
  TEST_TIMEOUT_MS,
);
