import { startCardTerminalSimulator } from '@/dev/simulators/card-terminal';
import { CARD_NUMBER } from '@/dev/simulators/card-terminal/messages';
import { connectNodeTcp } from '@/dev/transport/node-tcp';
import { waitUntil } from '@/tests/support/wait-until';
import { createZvtTerminal } from './zvt-terminal';

let simulator;
let terminal;
let storedAttempt;

const persistAttempt = async (attempt) => void (storedAttempt = attempt);

async function payAndRecover(amountCents) {
  const result = await terminal.pay(amountCents, { persistAttempt });
  return result.outcome === 'timed_out'
    ? terminal.recover(storedAttempt, { persistAttempt })
    : result;
}

beforeEach(async () => {
  simulator = await startCardTerminalSimulator();
  terminal = createZvtTerminal(connectNodeTcp, simulator.settings);
  storedAttempt = null;
});

afterEach(() => simulator.stop());

describe('pay', () => {
  it('resolves approved with the transaction data', async () => {
    await expect(terminal.pay(2500)).resolves.toMatchObject({
      outcome: 'approved',
      status: { amountCents: 2500, cardName: 'girocard', cardLastDigits: '4417', isDebit: true },
    });
  });

  it("returns the terminal's receipts", async () => {
    const { receipts } = await terminal.pay(2500);

    expect(receipts.map(({ type, lines }) => [type, lines[0].text])).toEqual([
      ['merchant', '** Händlerbeleg **'],
      ['customer', '** Kundenbeleg **'],
    ]);
  });

  it('stores at most four digits of the card number', async () => {
    await terminal.pay(2500, { persistAttempt });

    expect(JSON.stringify(storedAttempt)).not.toContain(CARD_NUMBER.slice(-5));
  });

  it("reports the terminal's prompts", async () => {
    const steps = [];
    simulator.setBehaviour({ decision: 'approve_after_pin_retry', isSplittingFrames: true });

    await terminal.pay(2500, { onPrompt: ({ step }) => steps.push(step) });

    expect(steps).toEqual(['present_card', 'wait', 'wrong_pin']);
  });

  it('takes the last status after a PIN retry', async () => {
    simulator.setBehaviour({ decision: 'approve_after_pin_retry' });

    await expect(terminal.pay(2500)).resolves.toMatchObject({ outcome: 'approved' });
  });

  it('resolves declined with the reason', async () => {
    simulator.setBehaviour({ decision: 'decline' });

    await expect(terminal.pay(2500)).resolves.toMatchObject({
      outcome: 'declined',
      reason: 'declined_by_bank',
    });
  });

  it('resolves declined when the terminal was never asked', async () => {
    simulator.setBehaviour({ isOffline: true });

    await expect(terminal.pay(2500)).resolves.toMatchObject({ reason: 'terminal_unreachable' });
  });

  it('refuses a terminal with another id', async () => {
    terminal = createZvtTerminal(connectNodeTcp, { ...simulator.settings, terminalId: '11111111' });

    await expect(terminal.pay(2500)).resolves.toMatchObject({ reason: 'wrong_terminal' });
  });

  it('resolves timed out after T4', async () => {
    simulator.setBehaviour({ decision: 'wait' });
    const timeouts = { replyMs: 5000, completionMs: 500 };
    terminal = createZvtTerminal(connectNodeTcp, simulator.settings, timeouts);

    await expect(terminal.pay(2500)).resolves.toEqual({ outcome: 'timed_out' });
  });

  it('resolves timed out after an unexpected error during the payment', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    const onPrompt = () => {
      throw new TypeError('onPrompt failed');
    };

    await expect(terminal.pay(2500, { onPrompt })).resolves.toEqual({ outcome: 'timed_out' });
  });

  it('does not ask the terminal when the attempt cannot be stored', async () => {
    const result = await terminal.pay(2500, { persistAttempt: () => Promise.reject(new Error()) });

    expect([result.reason, simulator.getChargedCents()]).toEqual(['storage_failed', 0]);
  });

  it('makes the terminal reverse when its approval cannot be stored', async () => {
    const failOnStatus = jest.fn().mockResolvedValueOnce().mockRejectedValue(new Error());

    await terminal.pay(2500, { persistAttempt: failOnStatus });

    expect(simulator.getChargedCents()).toBe(0);
  });

  it('makes the terminal reverse an approval of another amount', async () => {
    simulator.setBehaviour({ surchargeCents: 100 });

    const { outcome } = await payAndRecover(2500);

    expect([outcome, simulator.getChargedCents()]).toEqual(['declined', 0]);
  });
});

describe('abort', () => {
  async function payAndAbort() {
    const controller = new AbortController();
    const payment = terminal.pay(2500, { signal: controller.signal });
    const waitingTransaction = await waitUntil(simulator.getWaitingTransaction);
    controller.abort();
    return { payment, waitingTransaction };
  }

  it('resolves cancelled', async () => {
    simulator.setBehaviour({ decision: 'wait' });

    const { payment } = await payAndAbort();

    await expect(payment).resolves.toMatchObject({ outcome: 'declined', reason: 'cancelled' });
  });

  it('still resolves approved when the terminal refuses the abort', async () => {
    simulator.setBehaviour({ decision: 'wait', isAbortRefused: true });

    const { payment, waitingTransaction } = await payAndAbort();
    waitingTransaction.decide('approve');

    await expect(payment).resolves.toMatchObject({ outcome: 'approved' });
  });
});

describe('recover', () => {
  // Command, 2 intermediate statuses, status, 2 receipts and Completion, each with its reply.
  const CUT_POINTS = Array.from({ length: 14 }, (_, frameIndex) => [
    { frameIndex, position: 'before' },
    { frameIndex, position: 'after' },
  ]).flat();
  const CHARGED_CENTS = { approved: 4800, declined: 0 };

  describe.each(['reverse_and_report', 'reverse_silently', 'keep'])('%s', (behaviour) => {
    it.each(CUT_POINTS)(
      'agrees with the ledger after a cut $position frame $frameIndex',
      async (cutPoint) => {
        await terminal.pay(4800);
        simulator.setBehaviour({ cutPoint, unacknowledgedApproval: behaviour });

        const { outcome } = await payAndRecover(4800);

        expect(simulator.getChargedCents()).toBe(4800 + CHARGED_CENTS[outcome]);
      },
    );
  });

  it('is undecidable when the terminal has no Repeat Receipt', async () => {
    simulator.setBehaviour({ decision: 'approve_and_drop', isRepeatReceiptSupported: false });

    await expect(payAndRecover(4800)).resolves.toEqual({ outcome: 'undecidable' });
  });

  it('is undecidable when another transaction has followed the approval', async () => {
    simulator.setBehaviour({ decision: 'approve_and_drop' });
    await terminal.pay(4800, { persistAttempt });
    simulator.setBehaviour({ decision: 'decline' });
    await terminal.pay(100);

    await expect(terminal.recover(storedAttempt)).resolves.toEqual({ outcome: 'undecidable' });
  });

  it('repeats a due reversal that was declined', async () => {
    const cutPoint = { frameIndex: 6, position: 'before' };
    simulator.setBehaviour({ cutPoint, unacknowledgedApproval: 'keep' });
    await terminal.pay(4800, { persistAttempt });
    simulator.setBehaviour({ decision: 'decline' });
    await terminal.recover(storedAttempt, { persistAttempt });
    simulator.setBehaviour({ decision: 'approve' });

    const { outcome } = await terminal.recover(storedAttempt, { persistAttempt });

    expect([outcome, simulator.getChargedCents()]).toEqual(['declined', 0]);
  });

  it('finds a refund whose Completion was lost', async () => {
    simulator.setBehaviour({ decision: 'approve_and_drop' });
    await terminal.refund(1250, { persistAttempt });

    await expect(terminal.recover(storedAttempt)).resolves.toMatchObject({ outcome: 'approved' });
  });
});

describe('reverse', () => {
  it('undoes a payment', async () => {
    const { status } = await terminal.pay(2500);

    const { outcome } = await terminal.reverse(2500, status.receiptNumber);

    expect([outcome, simulator.getChargedCents()]).toEqual(['approved', 0]);
  });

  it('resolves not reversible after the end-of-day', async () => {
    const { status } = await terminal.pay(2500);
    await terminal.runEndOfDay();

    await expect(terminal.reverse(2500, status.receiptNumber)).resolves.toMatchObject({
      reason: 'not_reversible',
    });
  });
});

describe('runEndOfDay', () => {
  it('returns the total since the last one', async () => {
    await terminal.pay(2500);
    await terminal.refund(1000);

    await expect(terminal.runEndOfDay()).resolves.toMatchObject({ totalCents: 1500 });
  });
});
