import { accounting } from './accounting';
import { accounts } from './accounts';
import { advisor } from './advisor';
import { card } from './card';
import { cashBook } from './cash-book';
import { catalogue } from './catalogue';
import { checkIn } from './check-in';
import { common } from './common';
import { documents } from './documents';
import { exportArchive } from './exports';
import { fiscal } from './fiscal';
import { orders } from './orders';
import { printing } from './printing';
import { sale } from './sale';
import { seats } from './seats';
import { sync } from './sync';

export const de = {
  accounting,
  accounts,
  advisor,
  card,
  cashBook,
  catalogue,
  checkIn,
  common,
  documents,
  exportArchive,
  fiscal,
  orders,
  printing,
  sale,
  seats,
  sync,
  errors: {
    ...accounting.errors,
    ...accounts.errors,
    ...advisor.errors,
    ...card.errors,
    ...cashBook.errors,
    ...catalogue.errors,
    ...checkIn.errors,
    ...common.errors,
    ...documents.errors,
    ...exportArchive.errors,
    ...fiscal.errors,
    ...orders.errors,
    ...printing.errors,
    ...sale.errors,
    ...seats.errors,
    ...sync.errors,
  },
};
