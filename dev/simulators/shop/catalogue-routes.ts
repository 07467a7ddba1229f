import { paginateItems, readTimeParameter, type ShopRequest, type ShopRoute } from './http';
import { countAvailable, listSeats } from './inventory';
import {
  type EventState,
  getEvent,
  getInventory,
  Refusal,
  requireRecord,
  SALES_CHANNEL,
  type ShopState,
} from './state';

function listSubevents(event: EventState, request: ShopRequest): unknown {
  const endsAfterMs = readTimeParameter(request, 'ends_after');
  const modifiedSinceMs = readTimeParameter(request, 'modified_since');
  const subevents = [...event.subevents.values()].filter(
    (subevent) =>
      Date.parse(subevent.date_to ?? subevent.date_from) >= endsAfterMs &&
      Date.parse(subevent.last_modified) >= modifiedSinceMs,
  );
  return paginateItems(request, subevents);
}

function listQuotas(event: EventState, request: ShopRequest): unknown {
  const subeventIds = request.query.subevent__in?.split(',').map(Number);
  if (subeventIds?.some((id) => !event.subevents.has(id))) {
    const message = 'Select a valid choice. That choice is not one of the available choices.';
    throw new Refusal(400, { subevent__in: [message] });
  }
  const quotas = (subeventIds ?? [...event.inventories.keys()])
    .flatMap((subeventId) => [...getInventory(event, subeventId).quotas.values()])
    .sort((first, second) => first.id - second.id);
  return paginateItems(request, quotas, (quota) => {
    if (request.query.with_availability !== 'true') return quota;
    const availableCount = countAvailable(event, quota);
    return { ...quota, available: availableCount !== 0, available_number: availableCount };
  });
}

function listSeatPage(state: ShopState, request: ShopRequest, subeventId: number | null): unknown {
  const event = getEvent(state, request.params.event);
  if (event.record.has_subevents !== (subeventId !== null)) {
    const detail = 'Please use the subevent-specific endpoint';
    throw new Refusal(404, {
      detail: subeventId === null ? detail : 'This event has no subevents',
    });
  }
  const isMatch = (name: string, value: string | boolean): boolean =>
    request.query[name] === undefined || request.query[name] === String(value);
  const seats = listSeats(state, event, subeventId).filter(
    (seat) =>
      isMatch('is_available', seat.orderposition === null && seat.cartposition === null) &&
      isMatch('blocked', seat.blocked) &&
      isMatch('seat_guid', seat.seat_guid),
  );
  return paginateItems(request, seats);
}

export function createCatalogueRoutes(state: ShopState, hasQuestionnaires: boolean): ShopRoute[] {
  const read = (path: string, handle: ShopRoute['handle']): ShopRoute => ({
    method: 'GET',
    path,
    handle,
  });
  const readEvent = (
    path: string,
    handle: (event: EventState, request: ShopRequest) => unknown,
  ): ShopRoute =>
    read(`events/:event/${path}`, (request) =>
      handle(getEvent(state, request.params.event), request),
    );

  return [
    read('events/', (request) =>
      paginateItems(request, [...state.events.values()], (e) => e.record),
    ),
    read('saleschannels/', (request) =>
      paginateItems(request, [{ identifier: 'web' }, { identifier: SALES_CHANNEL }]),
    ),
    read('seatingplans/:id/', ({ params }) => requireRecord(state.plans.get(+params.id)).record),
    readEvent('subevents/', listSubevents),
    readEvent('items/', (event, request) => paginateItems(request, [...event.items.values()])),
    readEvent('categories/', (event, request) => paginateItems(request, event.itemCategories)),
    readEvent('taxrules/', (event, request) => paginateItems(request, event.taxRules)),
    readEvent('checkinlists/', (event, request) => paginateItems(request, event.checkInLists)),
    readEvent('quotas/', listQuotas),
    readEvent('seats/', (_event, request) => listSeatPage(state, request, null)),
    readEvent('subevents/:id/seats/', (_event, request) =>
      listSeatPage(state, request, Number(request.params.id)),
    ),
    hasQuestionnaires
      ? readEvent('questionnaires/', (event, request) =>
          paginateItems(request, event.questionnaires),
        )
      : readEvent('settings/', (event) => ({
          attendee_names_asked: true,
          attendee_names_required: event.questionnaires.length > 0,
        })),
  ];
}
