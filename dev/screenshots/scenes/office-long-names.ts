import { randomUUID } from 'node:crypto';
import type { SeededBackend } from '@/dev/browser/open-app';
import { createGrant } from '@/dev/seed/advisor';
import { sendCashMovement, sendFloat } from '@/dev/seed/cash-book';
import { COMPANY } from '@/dev/seed/organisation';
import {
  createCashierEndpoint,
  endBindingEndpoint,
  renameRegisterEndpoint,
  updateCashierEndpoint,
  updateCompanyEndpoint,
} from '@/domain/api/administration';
import { listPrintersEndpoint, savePrinterEndpoint } from '@/domain/api/printers';
import { openMoreRows, pressText } from '../office-steps';
import type { Scenes } from '../scene';

const ORGANISATION_NAME = 'Gemeinnützige Theater- und Konzertbetriebsgesellschaft mbH';
const CASHIER_NAME = 'Łucja-Maximiliane von Hohenberg-Schwarzenfels-Oberammergau';
const REGISTER_NAME = 'Abendkasse im Seitenfoyer des Großen Hauses (Nordeingang)';
const PRINTER_NAME = 'Bondrucker unter dem Tresen an der Besuchergarderobe links';
const ADVISOR_EMAIL =
  'betriebspruefung.kassenfuehrung@steuerberatungsgesellschaft-hartmann.example';
const REASON = 'Wechselgeldvorschuss für den Programmheftverkauf der Benefizveranstaltung';

/** Resolves to the id of the renamed register, which is free. */
async function seedLongNames({ organisation }: SeededBackend): Promise<string> {
  const { register, cashiers } = organisation;
  const device = await organisation.signInDevice({ registerId: register.id });
  await device.call(updateCompanyEndpoint, {
    body: { ...COMPANY, name: ORGANISATION_NAME, venueName: ORGANISATION_NAME },
  });
  await device.call(renameRegisterEndpoint, { params: register, body: { name: REGISTER_NAME } });
  await device.call(updateCashierEndpoint, {
    params: cashiers.manager,
    body: { name: CASHIER_NAME },
  });
  for (const name of ['Maximilian Berger', 'Maximilian Brückner', 'Zoë Lindqvist']) {
    await device.call(createCashierEndpoint, {
      body: { id: randomUUID(), name, pin: '2580', rights: ['sell'] },
    });
  }
  const { printers } = await device.call(listPrintersEndpoint, {});
  for (const { id, ...settings } of printers) {
    await device.call(savePrinterEndpoint, {
      params: { id },
      body: { ...settings, name: PRINTER_NAME },
    });
  }
  await createGrant(device, ADVISOR_EMAIL);
  await sendFloat(device, 987_650);
  await sendCashMovement(device, { amountCents: 123_456, reason: REASON });
  await device.call(endBindingEndpoint, { params: { id: device.binding.id } });
  return register.id;
}

export const scenes: Scenes = {
  async office({ backend, openApp, capture, t, isTablet }) {
    const app = await openApp({ registerId: await seedLongNames(backend) });
    await app.selectTab('cashBook');
    await app.waitForText(REASON);
    await capture('cash-book');
    await pressText(app, REASON);
    await capture('entry');
    await app.press(t('common.close'));
    await openMoreRows(app);
    await capture('more');

    for (const [name, titles, itemName] of [
      ['cashier', [t('accounts.users.title')], CASHIER_NAME],
      ['register', [t('accounts.registers.title')], t('accounts.registers.thisDevice')],
      ['printer', [t('printing.title')], PRINTER_NAME],
      ['grant', [t('exportArchive.title'), t('advisor.title')], ADVISOR_EMAIL],
    ] as const) {
      await openMoreRows(app, ...titles);
      // A tablet selects the item itself.
      if (!isTablet) await pressText(app, itemName);
      await capture(name);

      const screenCount = titles.length + (isTablet ? 0 : 1);
      for (let index = 0; index < screenCount; index++) await app.press(t('common.back'));
    }

    await pressText(app, t('accounts.switchCashier'));
    await app.waitForText(t('accounts.pin.title'));
    await capture('pin');
  },
};
