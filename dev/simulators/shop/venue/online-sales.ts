/** Online orders that make the venue look like a day of trading. They are the same on each start. */
import type { ShopControls } from '../controls';
import type { OnlineSelection, SlotReference } from '../sale-controls';
import { EVENT_SLUGS } from './events';

const FIRST_NAMES = 'Anna Jonas Leyla Paul Marta Felix Sophie Emre Clara Tobias Ingrid'.split(' ');
const LAST_NAMES = (
  'Müller,Schmidt,Strauß,von der Heide,Şahin,Kowalski,Weber,Becker,Hoffmann,Krüger,Nguyen,' +
  'Schäfer,Richter,Lindqvist,Okafor,Brandt,Böhm'
).split(',');

/** Tickets left of 120, from the current museum slot on. */
const MUSEUM_REMAINING_COUNTS = [42, 64, 6, 88, 0, 104, 96, 112];
const MUSEUM_GROUP_SIZE = 6;

type SellToNextBuyer = (selection: OnlineSelection) => void;

function createSeller(shop: ShopControls): SellToNextBuyer {
  let buyerIndex = 0;
  return (selection) => {
    buyerIndex += 1;
    const firstName = FIRST_NAMES[buyerIndex % FIRST_NAMES.length] ?? '';
    const buyerName = `${firstName} ${LAST_NAMES[buyerIndex % LAST_NAMES.length]}`;
    const email = `${firstName.toLowerCase()}.${buyerIndex}@example.org`;
    const isPaid = buyerIndex % 25 !== 0;
    shop.sellOnline({ ...selection, buyerName, email, isPaid, attendeeNames: [buyerName] });
  };
}

function sellTickets(sell: SellToNextBuyer, selection: OnlineSelection, groupSize: number): void {
  for (let count = selection.ticketCount ?? 0; count > 0; count -= groupSize) {
    sell({ ...selection, ticketCount: Math.min(count, groupSize) });
  }
}

/** Sells about `share` of the seats in groups of 2 to 4. The start of row A stays free. */
function sellSeats(
  shop: ShopControls,
  sell: SellToNextBuyer,
  slot: SlotReference,
  share: number,
): void {
  const seatGuids = shop
    .listSeats(slot)
    .filter((seat) => !seat.blocked && seat.cartposition === null)
    .map((seat) => seat.seat_guid)
    .slice(8);
  // A Lehmer generator with a fixed seed.
  let random = 2027;
  while (seatGuids.length > 0) {
    random = (random * 48_271) % 2_147_483_647;
    const group = seatGuids.splice(0, 2 + (random % 3));
    if (random % 100 < share * 100) sell({ ...slot, seatGuids: group });
  }
}

function sellMuseumTickets(shop: ShopControls, sell: SellToNextBuyer, nowMs: number): void {
  const eventSlug = EVENT_SLUGS.museum;
  const tour = shop.listItems(eventSlug).find((item) => item.name.en === 'Guided tour');
  const subevents = shop
    .listSubevents(eventSlug)
    .filter((subevent) => Date.parse(subevent.date_to ?? '') > nowMs);
  MUSEUM_REMAINING_COUNTS.forEach((remainingCount, index) => {
    const slot = { eventSlug, subeventId: subevents[index]?.id };
    const tourCount = index === 0 ? 15 : 0;
    sellTickets(sell, { ...slot, ticketCount: tourCount, itemId: tour?.id }, MUSEUM_GROUP_SIZE);
    sellTickets(
      sell,
      { ...slot, ticketCount: 120 - remainingCount - tourCount },
      MUSEUM_GROUP_SIZE,
    );
  });
}

export function seedOnlineSales(shop: ShopControls, nowMs: number): void {
  const sell = createSeller(shop);
  sellMuseumTickets(shop, sell, nowMs);
  sellTickets(sell, { eventSlug: EVENT_SLUGS.concert, ticketCount: 66 }, 3);

  const opera = { eventSlug: EVENT_SLUGS.opera };
  for (const seatNumber of [21, 22, 23, 24]) {
    shop.setSeatBlocked(opera, `stalls-T-${seatNumber}`, true);
  }
  shop.holdOnline({ ...opera, seatGuids: ['stalls-G-14', 'stalls-G-15'] });
  sellSeats(shop, sell, opera, 0.55);

  const eventSlug = EVENT_SLUGS.familyConcert;
  sellSeats(shop, sell, { eventSlug, subeventId: shop.listSubevents(eventSlug)[0]?.id }, 0.3);
}
