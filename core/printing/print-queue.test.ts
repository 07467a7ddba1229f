import { randomUUID } from 'node:crypto';
import { type NodeStore, startNodeStore } from '@/dev/backend/node-store';
import { createMemoryStorage } from '@/dev/fakes/memory-storage';
import { flushPersistedState } from '@/core/flush-persisted-state';
import { selectActiveAccountId } from '@/core/session/selectors';
import { removeAccount } from '@/core/session/sign-out';
import { startTestBackend, type TestBackend } from '@/tests/support/test-backend';
import { startTestStore } from '@/tests/support/test-store';
import { waitUntil } from '@/tests/support/wait-until';
import { openDrawer } from './drawer';
import { discardPrintJobs, enqueuePrintJobs, holdPrintJobs, retryPrintJobs } from './print-queue';
import { removePrinter } from './printers';
import {
  type PrintProgress,
  selectDrawerResult,
  selectIsPrintPending,
  selectPrinters,
  selectPrintProgress,
} from './selectors';

const ORDER_ID = randomUUID();

let backend: TestBackend;
let store: NodeStore;

function enqueueTickets(texts: string[], groupId: string = ORDER_ID): Promise<void> {
  const jobs = texts.map((text, index) => ({
    id: `${groupId}/${index}`,
    kind: 'ticket' as const,
    document: [{ type: 'text' as const, text }],
  }));
  return store.dispatch(enqueuePrintJobs({ groupId, label: 'R1-000001' }, jobs));
}

function waitForStatus(status: PrintProgress['status'], groupId: string = ORDER_ID) {
  return waitUntil(() => {
    const progress = selectPrintProgress(store.getState(), groupId, 'ticket');
    return progress.status === status ? progress : null;
  });
}

function listPrintedTexts(): string[] {
  return backend.printer.getPrintouts().map(({ text }) => text);
}

function readStoredText(): string {
  return [...store.dependencies.storage.values.values()].join();
}

/** What the old store does after this call never reaches the new one. */
async function restartApp(): Promise<void> {
  const storage = createMemoryStorage(new Map(store.dependencies.storage.values));
  store.stop();
  store = await startNodeStore({ ...store.dependencies, storage });
}

beforeAll(async () => {
  backend = await startTestBackend();
});

beforeEach(async () => {
  backend.printer.clear();
  await backend.printer.setFault(null);
  store = await startTestStore(backend);
  await store.dispatch(flushPersistedState());
});

afterEach(() => store.stop());
afterAll(() => backend.stop());

describe('with a ready printer', () => {
  it('prints jobs in order', async () => {
    await enqueueTickets(['first', 'second', 'third']);
    await waitForStatus('printed');

    expect(listPrintedTexts()).toEqual(['first', 'second', 'third']);
  });

  it('ignores a job that it printed before a restart', async () => {
    await enqueueTickets(['first']);
    await waitForStatus('printed');
    await restartApp();

    await enqueueTickets(['first', 'second']);
    await waitForStatus('printed');

    expect(listPrintedTexts()).toEqual(['first', 'second']);
  });

  it('prints other groups before a held one', async () => {
    const releaseJobs = store.dispatch(holdPrintJobs([ORDER_ID]));
    await enqueueTickets(['held']);
    await enqueueTickets(['other'], 'other-order');
    await waitForStatus('printed', 'other-order');

    releaseJobs();

    await waitForStatus('printed');
    expect(listPrintedTexts()).toEqual(['other', 'held']);
  });

  it('prints a held job after a restart, also beside a damaged one', async () => {
    store.dispatch(holdPrintJobs([ORDER_ID]));
    await enqueueTickets(['held']);
    store.dependencies.storage.values.set('print-job:damaged', '{"id":');

    await restartApp();

    await waitForStatus('printed');
    expect(listPrintedTexts()).toEqual(['held']);
  });

  it('drops buyer data from storage on completion', async () => {
    await enqueueTickets(['Anna von der Heide']);
    await waitForStatus('printed');

    expect(readStoredText()).not.toContain('Heide');
  });

  it('sends nothing that it cannot record as sent', async () => {
    store.dependencies.storage.setWriteFailure(true);
    const warn = jest.spyOn(console, 'warn').mockImplementation();

    await expect(enqueueTickets(['first'])).rejects.toThrow('disk is full');
    await waitForStatus('failed');

    expect(listPrintedTexts()).toEqual([]);
    warn.mockRestore();
  });
});

describe('with a failing printer', () => {
  it.each([
    ['offline', 'unreachable'],
    ['cover_open', 'cover_open'],
    ['paper_out', 'paper_out'],
  ] as const)('fails all waiting jobs while it is %s', async (simulatedFault, fault) => {
    await backend.printer.setFault(simulatedFault);

    await enqueueTickets(['first', 'second']);

    expect(await waitForStatus('failed')).toMatchObject({ fault, pendingCount: 2 });
  });

  it('keeps the print pending across a restart until Retry', async () => {
    await backend.printer.setFault('offline');
    await enqueueTickets(['first']);
    await waitForStatus('failed');
    await backend.printer.setFault(null);

    await restartApp();
    const wasPending = selectIsPrintPending(store.getState(), ORDER_ID);
    await store.dispatch(retryPrintJobs());

    expect(wasPending).toBe(true);
    expect(listPrintedTexts()).toEqual(['first']);
  });

  it('repeats neither the drawer pulse nor a confirmed ticket on Retry', async () => {
    backend.printer.runOutOfPaperAfter(1);
    await store.dispatch(openDrawer(ORDER_ID));
    await enqueueTickets(['first', 'second', 'third']);
    await waitForStatus('failed');
    // Switching the printer off and on empties its buffer.
    backend.printer.clear();
    await backend.printer.setFault(null);

    await store.dispatch(retryPrintJobs({ groupId: ORDER_ID }));

    expect(backend.printer.getEvents()).toMatchObject([{ text: 'second' }, { text: 'third' }]);
  });

  it('does not resend a job by itself that a restart interrupted', async () => {
    backend.printer.runOutOfPaperAfter(0);
    await enqueueTickets(['first']);
    await waitUntil(() => backend.printer.getFault());

    await restartApp();

    expect(await waitForStatus('failed')).toMatchObject({ fault: 'interrupted' });
  });

  it('prints the next order without the failed one', async () => {
    await backend.printer.setFault('cover_open');
    await enqueueTickets(['failed']);
    await waitForStatus('failed');
    await backend.printer.setFault(null);

    await enqueueTickets(['next'], 'next-order');
    await waitForStatus('printed', 'next-order');

    expect(listPrintedTexts()).toEqual(['next']);
  });

  it('drops buyer data from storage when a job is discarded', async () => {
    await backend.printer.setFault('offline');
    await enqueueTickets(['Anna von der Heide']);
    await waitForStatus('failed');

    await store.dispatch(discardPrintJobs({ groupId: ORDER_ID }));

    expect(readStoredText()).not.toContain('Heide');
  });

  it('drops buyer data from storage when the account is removed', async () => {
    await backend.printer.setFault('offline');
    await enqueueTickets(['Anna von der Heide']);
    await waitForStatus('failed');

    await store.dispatch(removeAccount(selectActiveAccountId(store.getState())!));

    expect(await waitUntil(() => !readStoredText().includes('Heide'))).toBe(true);
  });

  it('reports a drawer that it cannot reach', async () => {
    await backend.printer.setFault('offline');

    await store.dispatch(openDrawer(ORDER_ID));

    expect(selectDrawerResult(store.getState(), ORDER_ID)).toBe('failed');
  });
});

it('fails a job for which the register has no printer', async () => {
  await store.dispatch(removePrinter(selectPrinters(store.getState())[0].id));

  await enqueueTickets(['first']);

  expect(await waitForStatus('failed')).toMatchObject({ fault: 'no_printer' });
});
