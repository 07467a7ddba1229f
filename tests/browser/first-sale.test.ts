import type { Browser } from 'playwright-core';
import { type Backend, startBackend } from '@/dev/backend/backend';
import { fillCompanyData, fillNewPin, submitLogin } from '@/dev/browser/account-steps';
import type { AppDriver } from '@/dev/browser/app-driver';
import { launchChromium } from '@/dev/browser/chromium';
import { openApp } from '@/dev/browser/open-app';
import { getTranslator } from '@/locales';
import { runAdmin } from '@/tests/support/run-admin';
import { waitUntil } from '@/tests/support/wait-until';

const LOGIN = { email: 'kasse@kammerspiele.example', password: 'a password with spaces' };
const t = getTranslator('en');

let backend: Backend;
let browser: Browser;

beforeAll(async () => {
  [backend, browser] = await Promise.all([startBackend(), launchChromium()]);
});

afterAll(async () => {
  await browser.close();
  await backend.stop();
});

async function runCommand(command: string, options: Record<string, string>, secret: string) {
  const result = await runAdmin(
    backend.settings,
    command,
    { email: LOGIN.email, ...options },
    secret,
  );
  expect(result).toMatchObject({ exitCode: 0 });
}

async function runProviderCommands() {
  const shop = backend.shop.connection;
  const cashbox = backend.fiscal.createCashbox();
  await runCommand('organisation create', { name: 'Kammerspiele Leipzig' }, LOGIN.password);
  await runCommand(
    'shop set',
    { url: shop.baseUrl, organizer: shop.organizerSlug, 'sales-channel': shop.salesChannel },
    shop.token,
  );
  await runCommand(
    'cashbox add',
    {
      url: cashbox.baseUrl,
      'cashbox-id': cashbox.middlewareCashboxId,
      'pos-system-id': cashbox.posSystemId,
    },
    cashbox.accessToken,
  );
}

async function completeChecklist(app: AppDriver) {
  await app.press('Choose your PIN');
  await app.fill('Your name', 'Nora Winter');
  await fillNewPin(app, t, '2580');
  await app.press('Save');

  await app.press('Enter company data');
  await fillCompanyData(app, t);
  await app.press('Save');

  await app.press('Set up the register');
  await app.press('Add register');
  await app.press('Create register');

  await app.press('Add a printer');
  await app.press(/^Receipt printer/);
  await app.press('LAN');
  await app.fill('IP address', `${backend.printer.host}:${backend.printer.port}`);
  await app.press('Continue');
  await app.press('Print test page');
  await app.waitForText('The test page has printed');
  await app.press('Continue');
  await app.waitForText('Make it the default?');
  await app.press('Continue');
  await app.press(/^Yes, to this printer/);
  await app.press('Save printer');

  await app.press('Start selling');
}

async function sellOneTicket(app: AppDriver) {
  await app.press(/^Light and Shadow/);
  await app.press('Add Adult, €12.50');
  await app.press('Pay exactly €12.50 in cash');
}

it('goes from an empty database through the CLI and the checklist to a printed sale', async () => {
  await runProviderCommands();
  const app = await openApp(
    { browser, backend, previewUrl: process.env.FOYER_PREVIEW_URL },
    { role: null },
  );
  await submitLogin(app, t, LOGIN);
  await completeChecklist(app);
  await sellOneTicket(app);

  const [, ticket, receipt] = await waitUntil(
    () => backend.printer.getPrintouts().length === 3 && backend.printer.getPrintouts(),
  );
  expect(ticket.text).toContain('Light and Shadow');
  expect(receipt.text).toMatch(/Kammerspiele Leipzig.*Gottschedstraße 16.*R1-000001.*12\.50/s);
  expect(receipt.qrCodes).toEqual([expect.stringMatching(/^V0;/)]);
  expect(backend.printer.getDrawerPulses()).toHaveLength(1);
});
