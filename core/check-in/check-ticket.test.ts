import { payCash } from '@/core/checkout/commit-payment';
import { scanTicketEndpoint } from '@/domain/api/check-in';
import { submitOrderEndpoint } from '@/domain/api/orders';
import {
  advanceTime,
  type ScriptedRegister,
  setUpScriptedRegister,
} from '@/tests/support/scripted-register';
import { checkTicket, createScan, type TicketCheck } from './check-ticket';

let register: ScriptedRegister;
setUpScriptedRegister((newRegister) => (register = newRegister));

/** Sells a ticket whose payment the server stores after `delayMs`, and scans it at once. */
async function scanOwnTicket(delayMs: number): Promise<TicketCheck> {
  let isStored = false;
  register.api.setHandler(submitOrderEndpoint, async ({ body: { id, payment } }) => {
    if (payment) await new Promise((resolve) => setTimeout(resolve, delayMs));
    isStored = Boolean(payment);
    return { id, state: payment ? 'paid' : 'open', number: null, flags: [] };
  });
  register.api.setHandler(scanTicketEndpoint, () => ({
    outcome: isStored ? 'valid' : 'unknown',
    checkedInAt: null,
    ticket: null,
  }));
  const { dispatch } = register.store;
  register.addTickets(1);
  const sale = await dispatch(payCash(1250));
  const typedCode = sale!.order.tickets[0]!.code.slice(0, 8).toUpperCase();
  const check = dispatch(checkTicket(dispatch(createScan({ eventId: 'museum' }, typedCode))));
  await advanceTime(4000);
  return check;
}

it('checks a ticket of its own once the sale is stored', async () => {
  expect(await scanOwnTicket(1000)).toMatchObject({ result: { outcome: 'valid' } });
});

it('names the order of a ticket whose sale stays in the outbox', async () => {
  expect(await scanOwnTicket(10_000)).toMatchObject({
    failure: { code: 'ticket_not_synced', details: { orderNumber: 'R1-000001' } },
  });
});
