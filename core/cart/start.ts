import { refreshCatalogue } from '@/core/catalogue/poll';
import { selectOffers } from '@/core/catalogue/selectors';
import { selectIsCartLocked } from '@/core/checkout/selectors';
import { orderRefused } from '@/core/checkout/slice';
import { getServerTime } from '@/core/connection/server-time';
import { addAppListener, type AppThunk, type StopFunction } from '@/core/thunk';
import type { Offer } from '@/domain/cart';
import { selectCartLines } from './selectors';
import { offersUpdated } from './slice';

/** Gives each line the terms that the catalogue now has for it. */
function updateOffers(): AppThunk {
  return (dispatch, getState, { language }) => {
    const nowMs = dispatch(getServerTime());
    const changedOffers: Record<string, Offer> = {};
    for (const { id, offer } of selectCartLines(getState())) {
      const current = selectOffers(getState(), offer.timeSlotId, language, nowMs).find(
        ({ priceCategoryId }) => priceCategoryId === offer.priceCategoryId,
      );
      const hasSameTerms =
        current?.priceCents === offer.priceCents &&
        current.vatRatePercent === offer.vatRatePercent &&
        current.requiresName === offer.requiresName;
      if (current && !hasSameTerms) changedOffers[id] = current;
    }
    if (Object.keys(changedOffers).length > 0 && !selectIsCartLocked(getState())) {
      dispatch(offersUpdated(changedOffers));
    }
  };
}

/** Prices in the cart change only after a refusal, so never without a message to the cashier. */
export function startCart(): AppThunk<Promise<StopFunction>> {
  return async (dispatch) =>
    dispatch(
      addAppListener({
        actionCreator: orderRefused,
        effect: async ({ payload: { code } }) => {
          await dispatch(refreshCatalogue());
          if (code === 'price_changed' || code === 'holder_name_required') dispatch(updateOffers());
        },
      }),
    );
}
