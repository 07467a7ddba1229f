import type { ApiDevice } from '@/dev/backend/api-device';
import type { AppDriver } from '@/dev/browser/app-driver';
import { createGrant, expireGrant } from '@/dev/seed/advisor';
import { sendCashMovement, sendDayClose, sendFloat } from '@/dev/seed/cash-book';
import { buildOrder, findCatalogueItem } from '@/dev/seed/orders';
import { cancelOrder, payAndSign, runExport } from '@/dev/seed/trading';
import { startDatevLinkEndpoint } from '@/domain/api/accounting';
import { revokeGrantEndpoint } from '@/domain/api/advisor';
import type { ExportJob } from '@/domain/api/exports';
import { type DateRange, getPresetRange } from '@/domain/date-range';
import { toIsoDate } from '@/domain/dates';
import { openMoreRows, playUnavailableStates, pressText } from '../office-steps';
import type { SceneContext, Scenes } from '../scene';

async function seedClosedDay({ backend }: SceneContext): Promise<ApiDevice> {
  const { organisation } = backend;
  const device = await organisation.signInDevice({ registerId: organisation.register.id });
  const item = findCatalogueItem(await organisation.syncCatalogue());
  await sendFloat(device, 20_000);
  await sendCashMovement(device, {
    direction: 'cash_out',
    category: 'other',
    amountCents: 5000,
    reason: 'Münzen für die Garderobe',
  });
  await cancelOrder(device, await payAndSign(device, buildOrder(item, 1)));
  await payAndSign(device, buildOrder(item, 4));
  await payAndSign(device, buildOrder(item, 6), { method: 'card_external', cardType: 'debit' });
  await sendDayClose(device, 19_950);
  return device;
}

function getThisYear(): DateRange {
  return getPresetRange('thisYear', toIsoDate(Date.now(), 'Europe/Berlin'));
}

async function openArchive({ openApp, t }: SceneContext): Promise<AppDriver> {
  const app = await openApp();
  await openMoreRows(app, t('exportArchive.title'));
  return app;
}

/** Small exports finish at once, so this shows the next DSFinV-K job as running. */
async function holdJobRunning({ page }: AppDriver): Promise<void> {
  const running = { state: 'running', progress: 0.62, sha256: null, retainUntil: null };
  const holdJob = (job: ExportJob): object =>
    job.format === 'dsfinvk' && !job.closing ? { ...job, ...running } : job;
  await page.route(/\/api\/exports/, async (route) => {
    const json = await (await route.fetch()).json();
    await route.fulfill({
      json: json.jobs ? { ...json, jobs: json.jobs.map(holdJob) } : holdJob(json),
    });
  });
}

export const scenes: Scenes = {
  async archive(scene) {
    const { backend, capture, t, isTablet } = scene;
    const app = await openArchive(scene);
    await app.waitForText(t('exportArchive.emptyTitle'));
    await capture('archive empty');
    if (!isTablet) await app.press(t('exportArchive.newExport'));
    await app.press(t('exportArchive.start'));
    await app.waitForText(t('errors.no_closed_day'));
    await capture('no closed day');
    await pressText(app, t('exportArchive.chooseDates'));
    await app.fill(t('exportArchive.from'), '1.2.25');
    await app.fill(t('exportArchive.to'), '31.02.2025');
    await app.press(t('common.done'));
    await app.waitForText(t('exportArchive.dateInvalid'));
    await capture('dates invalid');
    await app.fill(t('exportArchive.to'), '28022025');
    await app.press(t('common.done'));
    await app.waitForText(/^(1 Feb 2025 – 28 Feb|01\.02\.2025 – 28\.02)/);
    await app.press(t('exportArchive.presets.thisMonth'));

    await runExport(await seedClosedDay(scene), 'tse_tar', getThisYear());
    backend.fiscal.setFaults({ isUnreachable: true });
    await holdJobRunning(app);
    await app.press(t('exportArchive.start'));
    await app.waitForText(t('exportArchive.failed'));
    await capture('archive running and failed');
    backend.fiscal.setFaults({ isUnreachable: false });
    await app.page.unrouteAll({ behavior: 'wait' });
    // The day's automatic TSE-TAR export can have failed too.
    await app.page
      .getByRole('button', { name: t('common.retry') })
      .evaluateAll((buttons: HTMLElement[]) => buttons.forEach((button) => button.click()));
    const downloadName = new RegExp(`^${t('exportArchive.download')}: TSE-TAR, [^·]*$`);
    await app.page.getByRole('button', { name: downloadName }).nth(1).waitFor();
    await capture('archive');
    await app.press(/^DSFinV-K.*SHA-256/s);
    await capture('file');
    await app.press(t('common.close'));
    backend.gateway.setNetworkState('refused');
    await app.waitForText(t('exportArchive.offline'));
    await capture('archive offline');
  },

  unavailable: (context) =>
    playUnavailableStates(context, async ({ blockRequests, captureState }) => {
      const { openApp, t } = context;
      const app = await openApp();
      await blockRequests(app, '/exports', '/accounting', '/advisor-grants');
      await openMoreRows(app, t('exportArchive.title'));
      await captureState(app, 'archive');
      for (const key of ['accounting', 'advisor'] as const) {
        await pressText(app, t(`${key}.title`));
        await captureState(app, key);
        await app.press(t('common.back'));
      }
    }),

  async 'access log unavailable'(scene) {
    const { backend, t, isTablet } = scene;
    const device = await backend.organisation.signInDevice();
    const grant = await createGrant(device, 'kanzlei@steuer-hartmann.example');
    await playUnavailableStates(scene, async ({ blockRequests, captureState }) => {
      const app = await openArchive(scene);
      await blockRequests(app, `/advisor-grants/${grant.id}/accesses`);
      await pressText(app, t('advisor.title'));
      if (!isTablet) await app.press(/^kanzlei@/);
      await app.waitForText(t('advisor.log.title'));
      await captureState(app, 'advisor access log');
    });
  },

  async accounting(scene) {
    const { backend, capture, t, language } = scene;
    const device = await seedClosedDay(scene);
    const app = await openArchive(scene);
    await pressText(app, t('accounting.title'));
    await app.waitForText(t('accounting.emptyTitle'));
    await capture('accounting empty');
    await app.press(t('accounting.setUp'));
    await app.fill(t('accounting.consultantNumber'), '29098');
    await app.press(t('common.save'));
    await capture('accounting settings');
    await app.fill(t('accounting.clientNumber'), '55003');
    await app.fill(t('accounting.accounts.revenue7'), '8301');

    await app.press(t('common.save'));
    await app.waitForText(t('accounting.links.not_linked.title'));
    await capture('accounting not linked');

    await fetch((await device.call(startDatevLinkEndpoint, { body: { language } })).authorizeUrl);
    backend.datev.setFaults({ validationError: 'Konto 8301 ist nicht angelegt.' });
    await runExport(device, 'accounting');
    await app.press(t('common.back'));
    await pressText(app, t('accounting.title'));
    await app.waitForText(t('accounting.transferStates.failed'));
    await capture('accounting linked');
    await app.press(t('accounting.unlink'));
    await capture('accounting unlink');
  },

  async 'tax advisor'(scene) {
    const { backend, capture, t, language } = scene;
    const device = await seedClosedDay(scene);
    const job = await runExport(device, 'dsfinvk', getThisYear());
    const app = await openArchive(scene);
    await pressText(app, t('advisor.title'));
    await app.waitForText(t('advisor.emptyTitle'));
    await capture('advisor empty');
    await app.press(t('advisor.invite'));
    await app.fill(t('advisor.form.email'), 'kanzlei@steuer-hartmann.example');
    await capture('advisor invite');

    const grant = await createGrant(device, 'b.sommer@steuerbuero-sommer.example');
    for (const path of ['', '/closings', `/files/${job.id}`]) await fetch(grant.url + path);
    await device.call(revokeGrantEndpoint, { params: { id: grant.id } });
    await fetch(`${grant.url}`);
    await app.press(t('advisor.form.submit'));
    await app.waitForText(new RegExp(t('advisor.mailStates.sent')));
    await capture('advisor grants');
    await app.press(/^kanzlei@/);
    await app.press(t('advisor.revoke'));
    await capture('advisor revoke');
    await app.press(t('common.cancel'));
    if (!scene.isTablet) await app.press(t('common.back'));
    await app.press(/^b\.sommer@/);
    await app.waitForText(t('advisor.log.resources.download'));
    await capture('advisor access log');

    const activeGrant = await createGrant(device, 'pruefung@steuer-hartmann.example');
    const { page } = app;
    await page.setExtraHTTPHeaders({ 'accept-language': language });
    await page.goto(`${activeGrant.url}`);
    await capture('advisor page archive');
    await page.goto(`${activeGrant.url}?to=2020-12-31`);
    await capture('advisor page empty');
    await page.goBack();
    await page.getByRole('link', { name: t('advisor.page.closings') }).click();
    await capture('advisor page closings');
    await page.getByRole('link', { name: t('cashBook.title') }).click();
    await capture('advisor page day');
    await page.getByText(t('cashBook.entryTypes.day_close')).scrollIntoViewIfNeeded();
    await capture('advisor page cash book');
    await expireGrant(backend, activeGrant);
    await page.reload();
    await capture('advisor page expired');
  },
};
