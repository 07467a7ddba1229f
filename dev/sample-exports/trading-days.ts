/** Two business days on two registers, with every kind of record that an export can hold. */
import type { Backend } from '@/dev/backend/backend';
import { sendCashMovement, sendFloat } from '@/dev/seed/cash-book';
import type { SeededOrganisation } from '@/dev/seed/organisation';
import { buildOrder, buildTicket, findCatalogueItem } from '@/dev/seed/orders';
import type { Availability } from '@/domain/api/catalogue';
import type { Order, Payment } from '@/domain/api/orders';
import { type SampleRegister, openSampleRegister } from './sample-register';

const DAY_MS = 24 * 3_600_000;

const TERMINAL_PAYMENT: Payment = {
  method: 'card_terminal',
  cardType: 'debit',
  terminal: {
    terminalId: '52523535',
    receiptNumber: '0231',
    traceNumber: '000975',
    authorisationCode: '750071',
    cardName: 'girocard',
    cardLastDigits: '4417',
  },
};

/** The seeded venue sells its VAT-exempt tickets only with seats. */
function addExemptEvent({ shop }: Backend): void {
  const startsAt = new Date(Date.now() + DAY_MS).toISOString();
  shop.addEvent({ slug: 'reading', name: { en: 'Reading' }, date_from: startsAt });
  shop.addItem('reading', { name: { en: 'Adult' }, default_price: '15.00', vatRatePercent: 0 });
  shop.addQuota('reading', { size: 80 });
}

/** One ticket at 7 % and one at 19 %. */
function buildMixedOrder(catalogue: Availability): Order {
  const order = buildOrder(findCatalogueItem(catalogue), 1);
  const tour = findCatalogueItem(catalogue, { categoryName: 'Guided tour' });
  return { ...order, tickets: [...order.tickets, buildTicket(tour)] };
}

/** Returns the order that the second day reverses. */
async function runFirstDay(
  { fiscal }: Backend,
  catalogue: Availability,
  [first, second]: [SampleRegister, SampleRegister],
): Promise<Order> {
  const museum = findCatalogueItem(catalogue);
  // The float dates the business day, which then runs past midnight.
  const openedAt = new Date(Date.now() - DAY_MS);
  await sendFloat(first.device, 10_000, openedAt.toISOString());
  await sendFloat(second.device, 5000, openedAt.toISOString());

  const cashOrder = await first.sell(buildOrder(museum, 2), {
    method: 'cash',
    tenderedCents: 3000,
  });
  const groupOrder = await first.sell(buildOrder(museum, 3));
  await first.cancel(
    groupOrder,
    groupOrder.tickets.slice(0, 1).map(({ id }) => id),
  );
  await first.sell(buildMixedOrder(catalogue), TERMINAL_PAYMENT);
  await first.abort(buildOrder(museum, 1));
  await sendCashMovement(first.device, {
    direction: 'cash_out',
    category: 'other',
    amountCents: 1500,
    reason: 'Flowers for the stage',
  });

  const reading = findCatalogueItem(catalogue, { eventTitle: 'Reading' });
  await second.sell(buildOrder(reading, 2), { method: 'card_external', cardType: 'credit' });
  await second.sell(buildOrder(findCatalogueItem(catalogue, { categoryName: 'Under 6' }), 1));
  fiscal.setFaults({ isTseDown: true });
  await second.sell(buildOrder(museum, 4));
  fiscal.setFaults({ isTseDown: false });

  for (const register of [first, second]) await register.waitForFiscalRecovery();
  await first.closeDay(-500);
  await second.closeDay(0);
  return cashOrder;
}

async function runSecondDay(
  { fiscal }: Backend,
  catalogue: Availability,
  [first, second]: [SampleRegister, SampleRegister],
  previousOrder: Order,
): Promise<void> {
  await sendFloat(first.device, 10_000);
  await sendFloat(second.device, 8000);
  await second.cancel(previousOrder);
  await second.sell(buildOrder(findCatalogueItem(catalogue, { eventTitle: 'Reading' }), 1));
  await sendCashMovement(second.device, {
    direction: 'cash_in',
    category: 'transit',
    amountCents: 5000,
    reason: 'Coins from the safe',
  });
  await sendCashMovement(first.device, {
    direction: 'cash_out',
    category: 'private',
    amountCents: 2000,
    reason: 'Private withdrawal',
  });
  await first.sell(buildMixedOrder(catalogue), { method: 'card_external', cardType: 'debit' });
  fiscal.setFaults({ isUnreachable: true });
  await first.sell(buildMixedOrder(catalogue));
  fiscal.setFaults({ isUnreachable: false });

  for (const register of [first, second]) await register.waitForFiscalRecovery();
  await first.closeDay(0);
  await second.closeDay(150);
}

/** Returns the first register. */
export async function runBusinessDays(
  backend: Backend,
  organisation: SeededOrganisation,
): Promise<SampleRegister> {
  addExemptEvent(backend);
  const catalogue = await organisation.syncCatalogue();
  const registers: [SampleRegister, SampleRegister] = [
    await openSampleRegister(
      backend,
      await organisation.signInDevice({ registerId: organisation.register.id }),
    ),
    await openSampleRegister(backend, await organisation.signInDevice({ role: 'supervisor' })),
  ];
  const previousOrder = await runFirstDay(backend, catalogue, registers);
  await runSecondDay(backend, catalogue, registers, previousOrder);
  return registers[0];
}
