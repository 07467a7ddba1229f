import { setQuantity } from '@/core/cart/edit-cart';
import { refreshCatalogue } from '@/core/catalogue/poll';
import {
  selectCurrentSlot,
  selectEvents,
  selectEventTimeSlots,
  selectOffers,
} from '@/core/catalogue/selectors';
import type { AppStore } from '@/core/store';

/** Puts `quantity` tickets of the event's current slot into the cart. The default costs €12.50. */
export async function fillCart(
  { dispatch, getState }: AppStore,
  quantity: number,
  { eventTitle = 'Light and Shadow', priceCents = 1250 } = {},
): Promise<void> {
  if (selectEvents(getState()).length === 0) await dispatch(refreshCatalogue());
  const event = selectEvents(getState()).find(({ title }) => title.en === eventTitle);
  const timeSlot =
    event && selectCurrentSlot(getState(), selectEventTimeSlots(getState(), event.id), Date.now());
  const offers = timeSlot ? selectOffers(getState(), timeSlot.id, 'en', Date.now()) : [];
  const offer = offers.find((candidate) => candidate.priceCents === priceCents);
  if (!offer) throw new Error(`"${eventTitle}" has no offer at priceCents ${priceCents}`);
  const refusal = dispatch(setQuantity(offer, quantity));
  if (refusal) throw new Error(`The cart refused quantity ${quantity}: ${refusal.reason}`);
}
