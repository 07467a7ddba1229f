import { randomUUID } from 'node:crypto';
import { enqueuePrintJobs } from '@/core/printing/print-queue';
import { savePrinter } from '@/core/printing/printers';
import { selectFailedJobCount, selectPrinters } from '@/core/printing/selectors';
import type { NodeStore } from '@/dev/backend/node-store';
import type { AppDriver } from '@/dev/browser/app-driver';
import { RECEIPT_INPUT, TICKET_INPUT } from '@/dev/fakes/documents';
import { matchStart } from '@/dev/screenshots/match-start';
import { buildReceiptDocument } from '@/domain/documents/receipt';
import { buildTicketDocument } from '@/domain/documents/ticket';
import type { Translator } from '@/locales';
import { openMoreRows, playUnavailableStates, pressText } from '../office-steps';
import type { Scenes } from '../scene';

async function openConnectionStep(app: AppDriver, t: Translator): Promise<void> {
  await app.press(t('printing.list.add'));
  await pressText(app, t('printing.kinds.receipt'));
}

async function addTicketPrinter(store: NodeStore): Promise<void> {
  await store.dispatch(
    savePrinter({
      id: randomUUID(),
      name: 'TM-P80II',
      kind: 'ticket',
      connection: { type: 'bluetooth', deviceId: 'out-of-range' },
      columnCount: 32,
      feedback: 'confirmation',
      hasDrawer: false,
      defaultKinds: [],
    }),
  );
}

/** Resolves when the sale's two tickets and receipt have failed. */
async function enqueueFailingSale(store: NodeStore, label: string): Promise<void> {
  const expectedCount = selectFailedJobCount(store.getState()) + 3;
  const ticket = { kind: 'ticket', document: buildTicketDocument(TICKET_INPUT) } as const;
  const receipt = { kind: 'receipt', document: buildReceiptDocument(RECEIPT_INPUT) } as const;
  const jobs = [ticket, ticket, receipt].map((job) => ({ ...job, id: randomUUID() }));
  await store.dispatch(enqueuePrintJobs({ groupId: randomUUID(), label }, jobs));
  await new Promise<void>((resolve) =>
    store.subscribe(() => selectFailedJobCount(store.getState()) === expectedCount && resolve()),
  );
}

export const scenes: Scenes = {
  async wizard({ backend, openApp, capture, t }) {
    const register = await backend.organisation.addRegister({ printer: null });
    const app = await openApp({ registerId: register.id });
    await openMoreRows(app, t('printing.title'));
    await app.waitForText(t('printing.list.emptyTitle'));
    await capture('empty');
    await app.press(t('printing.list.add'));
    await capture('wizard-1-kind');
    await pressText(app, t('printing.kinds.receipt'));
    await app.press(t('printing.connections.bluetooth'));
    await capture('wizard-2-bluetooth');
    await app.press(t('printing.wizard.connection.useLan'));
    await app.fill(t('printing.address.host'), '192.168.1');
    await app.press(t('common.continue'));
    await capture('wizard-2-lan-invalid');
    await app.fill(t('printing.address.host'), `${backend.printer.host}:${backend.printer.port}`);
    await app.press(t('common.continue'));
    await capture('wizard-3-test');
    await backend.printer.setFault('offline');
    await app.press(t('printing.wizard.test.print'));
    await app.waitForText(t('printing.faults.unreachable'));
    await capture('wizard-3-test-failed');
    await backend.printer.setFault(null);
    await app.press(t('common.retry'));
    await app.waitForText(t('printing.wizard.test.printed'));
    await capture('wizard-3-test-printed');
    await app.press(t('common.continue'));
    await capture('wizard-4-defaults');
    await app.press(t('common.continue'));
    await capture('wizard-5-drawer');
    backend.gateway.setNetworkState('refused');
    await app.press(t('printing.wizard.save'));
    await app.waitForText(t('errors.network_error'));
    await capture('wizard-5-offline');
    backend.gateway.setNetworkState('connected');
    await app.press(t('printing.wizard.save'));
    await app.waitForText(t('printing.health.ready'));
  },

  async bluetooth({ openApp, capture, t }) {
    const states: Record<string, Record<string, string>> = {
      denied: { bluetoothFault: 'bluetooth_permission_denied' },

      searching: { bluetoothPort: '' },
    };
    for (const [name, parameters] of Object.entries(states)) {
      const app = await openApp({ parameters });
      await openMoreRows(app, t('printing.title'));
      await openConnectionStep(app, t);
      await app.press(t('printing.connections.bluetooth'));
      await capture(`wizard-2-bluetooth-${name}`);
    }
  },

  unavailable: (context) =>
    playUnavailableStates(context, async ({ blockRequests, captureState }) => {
      const app = await context.openApp({
        async beforeLoad(loadingApp) {
          await loadingApp.page.addInitScript("localStorage.removeItem('persist:printing')");
          await blockRequests(loadingApp, '/printers');
        },
      });
      await openMoreRows(app, context.t('printing.title'));
      await captureState(app, 'list');
    }),

  async queue({ backend, openApp, capture, t, isTablet }) {
    let printerName = '';
    const app = await openApp({
      async prepare(store) {
        printerName = selectPrinters(store.getState())[0]?.name ?? '';
        await addTicketPrinter(store);
        backend.printer.runOutOfPaperAfter(0);
        await enqueueFailingSale(store, 'R1-004181');
        await enqueueFailingSale(store, 'R1-004182');
      },
    });
    await app.waitForText(matchStart(t('printing.faults.paper_out')));
    await capture('failure-toast');
    await app.getControl(t('common.retry')).waitFor({ state: 'hidden' });
    await openMoreRows(app, t('printing.title'));
    await app.waitForText(t('printing.health.paper_out'));
    await capture('list');
    await app.press(isTablet ? /^TM-P80II/ : matchStart(printerName));
    await capture('detail');

    await pressText(app, t('printing.detail.name'));
    await app.waitForText(t('printing.detail.renameTitle'));
    await capture('rename');
    await app.press(t('common.cancel'));
    await app.press(t('printing.detail.remove'));
    await capture('remove');
    await app.press(t('common.cancel'));
    if (!isTablet) await app.press(t('common.back'));
    await pressText(app, t('printing.queue.title'));
    await capture('queue');
    await app.press(t('printing.queue.discardAll'));
    await capture('queue-discard');
    await app.press(t('printing.queue.discard'));
    await capture('queue-empty');
  },
};
