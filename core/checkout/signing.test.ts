import { SIGNED_RESULT } from '@/dev/fakes/documents';
import { signOrderEndpoint, submitOrderEndpoint } from '@/domain/api/orders';
import { ApiError } from '@/domain/api/errors';
import {
  advanceTime,
  leaveUnanswered,
  type ScriptedRegister,
  setUpScriptedRegister,
} from '@/tests/support/scripted-register';
import { payCash } from './commit-payment';
import { selectLastSale } from './selectors';

let register: ScriptedRegister;
setUpScriptedRegister((newRegister) => (register = newRegister));

async function sellTicket(): Promise<void> {
  register.addTickets(1);
  await register.store.dispatch(payCash(1250));
  await advanceTime();
}

function listReceipts(): string[] {
  return register.printer
    .getPrintouts()
    .map(({ text }) => text)
    .filter((text) => text.includes('Total'));
}

const getFiscalState = () => selectLastSale(register.store.getState())?.fiscalResult?.state;

it('prints the receipt with its signature', async () => {
  await sellTicket();

  expect(listReceipts()).toEqual([expect.stringMatching(/Signature counter\s+18204/)]);
});

describe('without an answer to the signing request', () => {
  beforeEach(async () => {
    register.api.setHandler(signOrderEndpoint, (_input, options) => leaveUnanswered(options));
    await sellTicket();
  });

  it('holds the receipt back for 5 s, but not the ticket', async () => {
    await advanceTime(4800);

    expect(register.printer.getPrintouts()).toHaveLength(1);
    expect(listReceipts()).toEqual([]);
  });

  it('prints "TSE failure" after 5 s', async () => {
    await advanceTime(5000);

    expect(listReceipts()).toEqual([expect.stringContaining('TSE failure')]);
  });

  it('lets the next sale go ahead', async () => {
    await sellTicket();

    expect(selectLastSale(register.store.getState())?.number).toBe('R1-000002');
  });
});

it('prints "TSE failure" at once behind a backlog', async () => {
  register.api.setHandler(submitOrderEndpoint, () =>
    Promise.reject(new ApiError('unavailable', 'No database')),
  );

  await sellTicket();

  expect(listReceipts()).toEqual([expect.stringContaining('TSE failure')]);
});

it('asks again within 60 s, and prints no second receipt', async () => {
  register.api.setHandler(signOrderEndpoint, () => ({ state: 'pending' }));
  await sellTicket();
  register.api.setHandler(signOrderEndpoint, () => SIGNED_RESULT);

  await advanceTime(60_000);

  expect(getFiscalState()).toBe('signed');
  expect(listReceipts()).toHaveLength(1);
});

it('does not ask again for a record that has failed for good', async () => {
  register.api.setHandler(signOrderEndpoint, () => ({ state: 'failed' }));
  await sellTicket();

  await advanceTime(180_000);

  expect(register.api.getInputs(signOrderEndpoint)).toHaveLength(1);
});

it('fetches the signature of an offline sale after its replay', async () => {
  register.network = 'refused';
  await sellTicket();
  register.network = 'connected';

  await advanceTime(3000);

  expect(getFiscalState()).toBe('signed');
});
