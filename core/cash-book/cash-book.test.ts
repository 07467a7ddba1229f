import { randomInt } from 'node:crypto';
import { selectPairedTerminal } from '@/core/card/selectors';
import { selectWaitingCount } from '@/core/outbox/selectors';
import { loadPrinters } from '@/core/printing/printers';
import { waitForState } from '@/core/wait-for-state';
import { flushPersistedState } from '@/core/flush-persisted-state';
import { type NodeStore, startNodeStore } from '@/dev/backend/node-store';
import { createFakeCardTerminal } from '@/dev/fakes/card-terminal';
import { seedCardTerminal } from '@/dev/seed/card-terminal';
import { closeDayEndpoint } from '@/domain/api/day-close';
import { recordCashMovementEndpoint } from '@/domain/api/cash-book';
import type { Endpoint } from '@/domain/api/endpoint';
import { ApiError } from '@/domain/api/errors';
import { startTestBackend, type TestBackend } from '@/tests/support/test-backend';
import { startTestStore } from '@/tests/support/test-store';
import { waitUntil } from '@/tests/support/wait-until';
import { closeDay, TerminalEndOfDayError, updateCashCount } from './day-close';
import { recordCashMovement, recordOpeningFloat } from './movements';
import { refreshCashBook } from './refresh';
import {
  selectCashBalanceCents,
  selectCashBookEntries,
  selectDayCloseDraft,
  selectIsDayOpen,
  selectStoredCashBook,
} from './selectors';

const CASH_OUT = { direction: 'cash_out', category: 'other', amountCents: 1500, reason: 'Coins' };

let backend: TestBackend;
let store: NodeStore;

function waitForOutbox(): Promise<boolean> {
  return store.dispatch(waitForState((state) => selectWaitingCount(state) === 0));
}

async function waitForPrintout(text: string): Promise<string> {
  const findPrintout = () => backend.printer.getPrintouts().find((p) => p.text.includes(text));
  return (await waitUntil(findPrintout)).text.replace(/ +/g, ' ');
}

/** The server executes each call of `lostEndpoint`, but the device gets no reply. */
function loseReplies(lostEndpoint: Endpoint): void {
  jest.spyOn(store.dependencies.api, 'call').mockImplementation(async (endpoint, ...rest) => {
    const response = await backend.api.call(endpoint, ...rest);
    if (endpoint === lostEndpoint) throw new ApiError('timeout', 'The reply was lost');
    return response;
  });
}

async function restartApp(): Promise<void> {
  await store.dispatch(flushPersistedState());
  store.stop();
  store = await startNodeStore(store.dependencies);
}

beforeAll(async () => {
  backend = await startTestBackend();
});

beforeEach(async () => {
  backend.gateway.setNetworkState('connected');
  backend.printer.clear();
  store = await startTestStore(backend);
  await store.dispatch(loadPrinters());
  await store.dispatch(recordOpeningFloat(10_000));
  await waitUntil(() => selectStoredCashBook(store.getState()).day);
});

afterEach(() => store.stop());
afterAll(() => backend.stop());

describe('cash in and out', () => {
  it('opens the drawer, which the float did not', async () => {
    await store.dispatch(recordCashMovement(CASH_OUT));
    await waitForPrintout('Coins');

    expect(backend.printer.getDrawerPulses()).toHaveLength(1);
  });

  it('prints a signed voucher', async () => {
    await store.dispatch(recordCashMovement(CASH_OUT));

    expect(await waitForPrintout('Coins')).toMatch(/Amount -€15\.00.*TSE signature/s);
  });

  it('refuses to take out more than the balance', async () => {
    const movement = store.dispatch(recordCashMovement({ ...CASH_OUT, amountCents: 10_001 }));

    await expect(movement).rejects.toMatchObject({ code: 'insufficient_cash' });
  });

  it('prints the voucher with "TSE failure" while offline', async () => {
    backend.gateway.setNetworkState('refused');

    await store.dispatch(recordCashMovement(CASH_OUT));

    expect(await waitForPrintout('Coins')).toContain('TSE failure');
  });
});

describe('the balance', () => {
  it('includes a waiting entry, also after a restart without a connection', async () => {
    backend.gateway.setNetworkState('refused');
    await store.dispatch(recordCashMovement(CASH_OUT));
    await waitForPrintout('Coins');

    await restartApp();

    expect(selectCashBookEntries(store.getState())).toMatchObject([
      { type: 'cash_out', balanceAfterCents: 8500, syncState: 'waiting' },
      { type: 'float', balanceAfterCents: 10_000 },
    ]);
  });

  it('stays the same when the entry leaves the outbox', async () => {
    await store.dispatch(recordCashMovement(CASH_OUT));
    const balancesCents = new Set<number>();
    store.subscribe(() => balancesCents.add(selectCashBalanceCents(store.getState())));

    await waitForOutbox();
    await waitForPrintout('Coins');

    expect([...balancesCents]).toEqual([8500]);
  });

  it('counts an entry once that the server stored while its reply was lost', async () => {
    loseReplies(recordCashMovementEndpoint);
    await store.dispatch(recordCashMovement(CASH_OUT));
    await waitForPrintout('Coins');

    await store.dispatch(refreshCashBook());

    expect(selectWaitingCount(store.getState())).toBe(1);
    expect(selectCashBalanceCents(store.getState())).toBe(8500);
  });
});

describe('day close', () => {
  beforeEach(() => store.dispatch(updateCashCount({ countsByValueCents: { 5000: 1, 2000: 2 } })));

  it('prints the Z report with the count and the difference', async () => {
    await store.dispatch(closeDay());

    expect(await waitForPrintout('Z report 1')).toMatch(
      /Expected €100\.00.*Counted €90\.00.*Difference -€10\.00.*2 . €20\.00 €40\.00.*TSE signature/s,
    );
  });

  it('leaves no open day and an empty drawer', async () => {
    await store.dispatch(closeDay());
    await waitForPrintout('Z report 1');

    expect(selectIsDayOpen(store.getState())).toBe(false);
    expect(selectCashBalanceCents(store.getState())).toBe(0);
  });

  it('keeps the count through a refusal and a restart', async () => {
    backend.gateway.setNetworkState('refused');
    await store.dispatch(recordCashMovement(CASH_OUT));
    await waitForPrintout('Coins');

    await expect(store.dispatch(closeDay())).rejects.toMatchObject({
      details: { blockers: [{ kind: 'unsynced', count: 1 }] },
    });
    await restartApp();

    const { count } = selectDayCloseDraft(store.getState());
    expect(count.countsByValueCents).toEqual({ 5000: 1, 2000: 2 });
  });

  it('prints the Z report of a close whose reply was lost', async () => {
    loseReplies(closeDayEndpoint);

    await expect(store.dispatch(closeDay())).rejects.toMatchObject({ code: 'timeout' });

    expect(await waitForPrintout('Z report 1')).toContain('Counted €90.00');
  });
});

describe('day close with a card terminal that is unreachable', () => {
  beforeEach(async () => {
    const { id: registerId } = await backend.organisation.addRegister();
    const settings = { ...backend.cardTerminal.settings, terminalId: String(randomInt(1e7, 1e8)) };
    await seedCardTerminal(backend, backend.organisation.id, registerId, { settings });
    const runEndOfDay = async () => ({ isSuccessful: false, reason: 'terminal_unreachable' });
    const overrides = { createCardTerminal: () => createFakeCardTerminal({ runEndOfDay }) };
    store.stop();
    store = await startTestStore(backend, { registerId, overrides });
    await store.dispatch(recordOpeningFloat(0));
    await waitUntil(() => selectPairedTerminal(store.getState()));
  });

  it('is refused', async () => {
    await expect(store.dispatch(closeDay())).rejects.toBeInstanceOf(TerminalEndOfDayError);
  });

  it('succeeds when the terminal is skipped', async () => {
    const { close } = await store.dispatch(closeDay({ isTerminalSkipped: true }));

    expect(close).toMatchObject({ fiscalResult: { state: 'signed' } });
  });
});
