import type { ActionFields, ConsolePanel } from '@/dev/console/panel';
import type { ShopSimulator } from '@/dev/simulators/shop';
import type { SeatState } from '@/dev/simulators/shop/inventory';
import type { EventRecord } from '@/dev/simulators/shop/records';
import type { SlotReference } from '@/dev/simulators/shop/sale-controls';
import { formatInstant } from '@/domain/dates';

const MAX_SLOT_COUNT_PER_EVENT = 12;
const BUYER = { buyerName: 'Anna Müller', email: 'anna.mueller@example.org' };

interface SlotOption {
  slot: SlotReference;
  label: string;
}

function listUpcomingSlots(shop: ShopSimulator, event: EventRecord): SlotOption[] {
  const occurrences = event.has_subevents
    ? shop.listSubevents(event.slug)
    : [{ ...event, id: null }];
  const displayContext = { language: 'en', timeZone: event.timezone } as const;
  return occurrences
    .filter(({ date_from, date_to }) => Date.parse(date_to ?? date_from) > Date.now())
    .slice(0, MAX_SLOT_COUNT_PER_EVENT)
    .map(({ id, date_from }) => ({
      slot: { eventSlug: event.slug, subeventId: id },
      label: `${event.name.en} · ${formatInstant(date_from, 'dateTime', displayContext)}`,
    }));
}

function parseSlot({ slot = '' }: ActionFields): SlotReference {
  return JSON.parse(slot) as SlotReference;
}

function isFree({ blocked, orderposition, cartposition }: SeatState): boolean {
  return !blocked && orderposition === null && cartposition === null;
}

/** `seatName` is a row and a seat number, such as "A5". */
function findSeatGuid(seats: SeatState[], seatName: string): string {
  const expectedName = seatName.replace(/\s/g, '').toUpperCase();
  const seat = seats.find(
    ({ row_name, seat_number }) => `${row_name}${seat_number}`.toUpperCase() === expectedName,
  );
  if (!seat) throw new Error(`This time slot has no free seat "${seatName}".`);
  return seat.seat_guid;
}

function sellOnline(shop: ShopSimulator, fields: ActionFields): string {
  const slot = parseSlot(fields);
  const seats = shop.listSeats(slot);
  const freeSeats = seats.filter(isFree);
  const freeSeatGuids = seats.length > 0 ? freeSeats.map((seat) => seat.seat_guid) : undefined;
  if (freeSeatGuids?.length === 0) throw new Error('This time slot has no free seat.');

  if (fields.sale === 'slot') {
    if (freeSeatGuids)
      freeSeatGuids.forEach((guid) => shop.sellOnline({ ...slot, seatGuids: [guid] }));
    else shop.fillSlotOnline(slot);
    return 'The time slot is sold out.';
  }
  const seatGuids =
    fields.sale === 'seat'
      ? [findSeatGuid(freeSeats, fields.seatName ?? '')]
      : freeSeatGuids?.slice(0, 1);
  const { code } = shop.sellOnline({ ...slot, ...BUYER, seatGuids });
  return `${BUYER.buyerName} placed order ${code}.`;
}

export function createShopPanel(shop: ShopSimulator): ConsolePanel {
  return {
    id: 'shop',
    title: 'Online shop',
    column: 'controls',
    actions: { sell: (fields) => sellOnline(shop, fields) },
    render: () => (
      <form className="stack" data-action="sell">
        <select name="slot" aria-label="Time slot">
          {shop
            .listEvents()
            .flatMap((event) => listUpcomingSlots(shop, event))
            .map(({ slot, label }) => (
              <option key={label} value={JSON.stringify(slot)}>
                {label}
              </option>
            ))}
        </select>
        <div className="row">
          <input name="seatName" aria-label="Row and seat number" defaultValue="A5" size={4} />
          <button name="sale" value="seat">
            Sell seat
          </button>
          <button name="sale" value="ticket">
            Sell a ticket
          </button>
          <button name="sale" value="slot">
            Fill slot
          </button>
        </div>
      </form>
    ),
  };
}
