import type { AppDriver } from '@/dev/browser/app-driver';
import type { SceneContext, Scenes } from '@/dev/screenshots/scene';
import { EVENT_SLUGS } from '@/dev/simulators/shop';
import type { OnlineSale } from '@/dev/simulators/shop/sale-controls';
import type { ScanOutcome } from '@/domain/api/check-in';
import { importOrders } from '@/server/src/online-orders/import-orders';

const MUSEUM = /Light and Shadow|Licht und Schatten/;
const OPERA = /The Magic Flute|Die Zauberflöte/;

/** Returns the code of the order's first ticket. */
function sellTicket({ backend }: SceneContext, sale: OnlineSale): string {
  return backend.shop.sellOnline(sale).positions[0]?.secret ?? '';
}

function sellMuseumTicket(
  context: SceneContext,
  slotIndex: number,
  sale: Partial<OnlineSale> = {},
): string {
  const eventSlug = EVENT_SLUGS.museum;
  const subevent = context.backend.shop
    .listSubevents(eventSlug)
    .filter(({ date_to }) => Date.parse(date_to ?? '') > Date.now())[slotIndex];
  return sellTicket(context, { eventSlug, subeventId: subevent?.id, ...sale });
}

/** Keeps the result of a valid ticket on screen. A paused clock would stall the capture too. */
async function postponeLongTimers(app: AppDriver): Promise<void> {
  await app.page.evaluate(`{
    const setTimer = window.setTimeout;
    window.setTimeout = (run, delayMs, ...rest) =>
      setTimer(run, delayMs >= 2000 ? delayMs * 100 : delayMs, ...rest);
  }`);
}

export const scenes: Scenes = {
  async scanning(context) {
    const { backend, openApp, capture, t } = context;
    const attendeeNames = ['Anna von der Heide'];
    const validCode = sellMuseumTicket(context, 0, { attendeeNames });
    const cancelledCode = sellMuseumTicket(context, 0, { ticketCount: 2 });
    backend.shop.cancelTicket(cancelledCode);
    for (let index = 0; index < 9; index += 1) {
      backend.shop.checkIn(sellMuseumTicket(context, 0, { ticketCount: 1 + (index % 2) }));
    }
    const refusals: [ScanOutcome, string][] = [
      ['already_scanned', validCode],
      ['cancelled', cancelledCode],
      ['wrong_slot', sellMuseumTicket(context, 10)],
      [
        'wrong_event',
        sellTicket(context, { eventSlug: EVENT_SLUGS.opera, seatGuids: ['stalls-A-5'] }),
      ],
      ['unpaid', sellMuseumTicket(context, 0, { isPaid: false })],
      ['unknown', 'https://example.org/menu'],
    ];
    await importOrders(backend.context, backend.organisation.id);

    const app = await openApp({ role: 'usher' });
    await app.waitForText(MUSEUM);
    await capture('events');
    await app.press(MUSEUM);
    await app.waitForText(t('checkIn.scanner.permissionTitle'));
    await capture('camera-permission');
    await app.page.context().grantPermissions(['camera']);
    await app.press(t('checkIn.scanner.allow'));
    await app.waitForText(t('checkIn.scanner.hint'));
    // Hides the test pattern of Chromium's simulated camera.
    await app.page.addStyleTag({ content: 'video { opacity: 0 }' });
    await capture('camera');

    await app.press(t('checkIn.manual.open'));
    await app.fill(t('checkIn.manual.label'), validCode.slice(0, 8));
    await capture('manual-entry');
    await postponeLongTimers(app);
    await app.press(t('checkIn.manual.submit'));
    await app.waitForText(t('checkIn.outcomes.valid.title'));
    await capture('valid');

    for (const [outcome, code] of refusals) {
      await app.scanCode(code);
      await app.waitForText(t(`checkIn.outcomes.${outcome}.title`));
      await capture(outcome.replace('_', '-'));
    }
  },

  async offline({ backend, openApp, capture, t }) {
    const app = await openApp({ role: 'usher' });
    await app.press(OPERA);
    await app.waitForText(t('checkIn.ofTickets', { count: 0, total: '0' }));
    backend.gateway.setNetworkState('refused');
    await app.waitUntilOffline();
    await capture('offline');
    await app.scanCode('abcdefghjkmnpqrs');
    await app.waitForText(t('checkIn.failed'));
    await capture('not-checked');
    await app.press(t('checkIn.next'));
    await app.press(t('common.back'));
    await capture('events-offline');
  },

  async 'camera failure'({ openApp, capture, t }) {
    const app = await openApp({
      role: 'usher',
      async beforeLoad({ page }) {
        await page.context().grantPermissions(['camera']);
        await page.addInitScript(
          `MediaDevices.prototype.getUserMedia = () => Promise.reject('Simulated camera failure')`,
        );
      },
    });
    await app.press(OPERA);
    await app.waitForText(t('checkIn.scanner.failedTitle'));
    await capture('camera-failed');
  },

  async 'slow server'({ openApp, capture, t }) {
    const app = await openApp({ role: 'usher' });
    await app.waitForText(OPERA);
    await app.stallRequests('/check-ins');
    await app.press(OPERA);
    await app.scanCode('abcdefghjkmnpqrs');
    await app.waitForText(t('checkIn.checking'));
    await capture('checking');
  },

  async 'event list'({ backend, openApp, capture, t }) {
    await openApp({ role: 'usher', beforeLoad: (app) => app.stallRequests('/check-ins') });
    await capture('events-loading');
    const failingApp = await openApp({
      role: 'usher',
      beforeLoad: (app) => app.failRequests('/check-ins'),
    });
    await failingApp.waitForText(t('common.loadFailed'));
    await capture('events-error');

    for (const slug of Object.values(EVENT_SLUGS)) backend.shop.deleteEvent(slug);
    await backend.organisation.syncCatalogue();
    const app = await openApp({ role: 'usher' });
    await app.waitForText(t('checkIn.noEvents.title'));
    await capture('events-empty');
  },
};
