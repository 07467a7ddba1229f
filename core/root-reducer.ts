import { combineReducers } from '@reduxjs/toolkit';
import { serverQueries } from './api/server-queries';
import { sessionSlice } from './session/slice';
import { connectionSlice } from './connection/slice';
import { catalogueSlice } from './catalogue/slice';
import { ordersSlice } from './orders/slice';
import { outboxSlice } from './outbox/slice';
import { printingSlice } from './printing/slice';
import { cardSlice } from './card/slice';
import { cartSlice } from './cart/slice';
import { checkoutSlice } from './checkout/slice';
import { seatsSlice } from './seats/slice';
import { cashBookSlice } from './cash-book/slice';

export const reducers = {
  session: sessionSlice.reducer,
  connection: connectionSlice.reducer,
  catalogue: catalogueSlice.reducer,
  outbox: outboxSlice.reducer,
  printing: printingSlice.reducer,
  cart: cartSlice.reducer,
  checkout: checkoutSlice.reducer,
  card: cardSlice.reducer,
  orders: ordersSlice.reducer,
  seats: seatsSlice.reducer,
  cashBook: cashBookSlice.reducer,
  serverQueries: serverQueries.reducer,
};

export const rootReducer = combineReducers(reducers);

export type RootState = ReturnType<typeof rootReducer>;
