/** The organisation, its two events and its registers, around a server in a child process. */
import type { Backend } from '@/dev/backend/backend';
import { findCatalogueItem } from '@/dev/seed/orders';
import { type SeededOrganisation, seedOrganisation } from '@/dev/seed/organisation';
import { addSeatedEvent, resetShop } from '@/dev/seed/seated-event';
import { createGridZone, createLayout } from '@/tests/support/seat-layouts';
import { addSingleEvent, getTimeInMinutes } from '@/tests/support/shop-events';
import type { CrashableServer } from './crashable-server';
import { createFaultyNetwork } from './faulty-network';
import type { Random } from './random';
import { type Register, startRegister } from './register';
import type { Tally } from './tally';

export const REGISTER_COUNT = 4;
const SEAT_ROWS = Array<string>(20).fill('x'.repeat(40));

export interface Venue {
  backend: Backend;
  server: CrashableServer;
  organisation: SeededOrganisation;
  registers: Register[];
  unseatedEventTitle: string;
  seatedSlot: { eventSlug: string; timeSlotId: string };
  tally: Tally;
}

export async function openVenue(
  { backend, server, tally }: Pick<Venue, 'backend' | 'server' | 'tally'>,
  random: Random,
): Promise<Venue> {
  resetShop(backend.shop);
  const event = { date_to: getTimeInMinutes(24 * 60) };
  const unseatedEventTitle = addSingleEvent(backend.shop, { size: 1_000_000, event }).eventSlug;
  const layout = createLayout(createGridZone(SEAT_ROWS));
  const { eventSlug } = addSeatedEvent(backend.shop, 'Opera', layout);
  const organisation = await seedOrganisation(backend);
  const { timeSlot } = findCatalogueItem(await organisation.syncCatalogue(), {
    eventTitle: 'Opera',
    categoryName: 'Stalls · Adult',
  });
  const seededRegisters = [organisation.register];
  while (seededRegisters.length < REGISTER_COUNT) {
    seededRegisters.push(await organisation.addRegister());
  }

  await backend.stopServer();
  await server.start();
  const registers: Register[] = [];
  for (const register of seededRegisters) {
    const network = createFaultyNetwork(server.api, random.fork(`network ${register.name}`), tally);
    registers.push(await startRegister(organisation, register, network));
  }
  const seatedSlot = { eventSlug, timeSlotId: timeSlot.id };
  return { backend, server, tally, organisation, registers, unseatedEventTitle, seatedSlot };
}
