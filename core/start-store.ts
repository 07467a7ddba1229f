import { persistStore, type Persistor } from 'redux-persist';
import { startServerQueries } from './api/start';
import { startSession } from './session/start';
import { startConnection } from './connection/start';
import { startOrders } from './orders/start';
import { startOutbox } from './outbox/start';
import { startCatalogue } from './catalogue/start';
import { startPrinting } from './printing/start';
import { startCashBook } from './cash-book/start';
import { startCard } from './card/start';
import { startCart } from './cart/start';
import { startCheckout } from './checkout/start';
import { startSeats } from './seats/start';
import type { AppStore } from './store';
import type { StopFunction } from './thunk';

// Each concern may rely on the restored state of those before it. None waits for the network.
const START_THUNKS = [
  startServerQueries,
  startSession,
  startConnection,
  startOutbox,
  startCatalogue,
  startPrinting,
  startCashBook,
  startCart,
  startCheckout,
  startCard,
  startOrders,
  startSeats,
];

function rehydrateStore(store: AppStore): Promise<Persistor> {
  return new Promise((resolve) => {
    const persistor = persistStore(store, null, () => resolve(persistor));
  });
}

/** Loads the stored state, recovers interrupted work and starts timers and listeners. */
export async function startStore(store: AppStore): Promise<StopFunction> {
  const persistor = await rehydrateStore(store);
  const stopFunctions: StopFunction[] = [];

  function stopStore(): void {
    persistor.pause();
    stopFunctions.forEach((stop) => stop());
  }

  try {
    for (const start of START_THUNKS) stopFunctions.unshift(await store.dispatch(start()));
  } catch (error) {
    stopStore();
    throw error;
  }
  return stopStore;
}
