import { accountingFeature } from './accounting';
import { accountsFeature } from './accounts';
import { advisorFeature } from './advisor';
import { cardTerminalFeature } from './card-terminal';
import { cashBookFeature } from './cash-book';
import { catalogueFeature } from './catalogue';
import { checkInFeature } from './check-in';
import { exportsFeature } from './exports';
import { fiscalFeature } from './fiscal';
import { onlineOrdersFeature } from './online-orders';
import { ordersFeature } from './orders';
import { printersFeature } from './printers';
import { receiptEmailsFeature } from './receipt-emails';
import { searchFeature } from './search';
import { seatsFeature } from './seats';
import { shopOrdersFeature } from './shop-orders';
import type { ServerFeature } from './feature';
import { healthFeature } from './health';

export const FEATURES: ServerFeature[] = [
  healthFeature,
  accountingFeature,
  accountsFeature,
  advisorFeature,
  cardTerminalFeature,
  cashBookFeature,
  catalogueFeature,
  checkInFeature,
  exportsFeature,
  fiscalFeature,
  onlineOrdersFeature,
  ordersFeature,
  printersFeature,
  receiptEmailsFeature,
  searchFeature,
  seatsFeature,
  shopOrdersFeature,
];
