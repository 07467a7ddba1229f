import type { Browser } from 'playwright-core';
import { recordOpeningFloat } from '@/core/cash-book/movements';
import { launchChromium } from '@/dev/browser/chromium';
import { openApp } from '@/dev/browser/open-app';
import { verifyQrPayload } from '@/server/src/fiscal/verify-signature';
import { startTestBackend, type TestBackend } from '@/tests/support/test-backend';
import { waitUntil } from '@/tests/support/wait-until';

let backend: TestBackend;
let browser: Browser;

beforeAll(async () => {
  [backend, browser] = await Promise.all([startTestBackend(), launchChromium()]);
});

afterAll(async () => {
  await browser.close();
  await backend.stop();
});

it('sells two tickets for cash in three taps, with change and a signed receipt', async () => {
  const app = await openApp(
    { browser, backend, previewUrl: process.env.FOYER_PREVIEW_URL },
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
});
