/** This device's recent sales in the shape of search results, for when the server cannot answer. */
import { createSelector } from '@reduxjs/toolkit';
import type { Sale } from '@/core/checkout/sale';
import { selectRecentSales } from '@/core/checkout/selectors';
import { selectIsOnline } from '@/core/connection/selectors';
import { selectUnsyncedEntries } from '@/core/outbox/selectors';
import { selectRegister } from '@/core/session/selectors';
import type { RootState } from '@/core/thunk';
import type { BoundRegister } from '@/domain/api/accounts';
import type { OrderDetail } from '@/domain/api/order-search';
import { calculateTotalCents } from '@/domain/order';
import { parseOrderNumber } from '@/domain/order-number';
import { matchesName } from '@/domain/search-words';

function toOrderDetail(
  sale: Sale,
  register: BoundRegister | null,
  reprintedIds: string[],
): OrderDetail {
  const { id, eventTitle, venue, startedAt, paidAt, payment, tickets } = sale.order;
  return {
    id,
    source: 'box_office',
    number: sale.number,
    buyerName: tickets.find(({ holderName }) => holderName)?.holderName ?? null,
    buyerEmail: null,
    isBuyerDataErased: false,
    eventTitle,
    venue,
    state: 'paid',
    ticketCount: tickets.length,
    totalCents: calculateTotalCents(tickets),
    orderedAt: paidAt,
    tickets: tickets.map((ticket) => ({
      ...ticket,
      state: 'valid',
      scannedAt: null,
      isPrinted: true,
      printCount: reprintedIds.filter((ticketId) => ticketId === ticket.id).length,
    })),
    sale: {
      registerName: register?.name ?? '',
      registerSerialNumber: register?.serialNumber ?? null,
      cashierName: sale.cashierName,
      startedAt,
      payment,
      fiscalResult: sale.fiscalResult ?? { state: 'pending' },
      reversals: [],
    },
  };
}

/** Offline: every recent sale. Online: those that the server has not stored yet. Newest first. */
export const selectLocalOrders = createSelector(
  [selectRecentSales, selectUnsyncedEntries, selectRegister, selectIsOnline],
  (sales, entries, register, isOnline): OrderDetail[] => {
    const requests = entries.map(({ request }) => request);
    const unsyncedIds = new Set(
      requests.flatMap(({ kind, input }) => (kind === 'orderPayment' ? input.body.id : [])),
    );
    const reprintedIds = requests.flatMap(({ kind, input }) =>
      kind === 'reprint' ? input.body.ticketIds : [],
    );
    return sales
      .filter(({ order }) => !isOnline || unsyncedIds.has(order.id))
      .map((sale) => toOrderDetail(sale, register, reprintedIds));
  },
);

export function selectLocalOrder(state: RootState, orderId: string): OrderDetail | undefined {
  return selectLocalOrders(state).find(({ id }) => id === orderId);
}

/** Matches a number, a ticket code, or a name, which the device keeps until the sale is synced. */
export function filterLocalOrders(orders: OrderDetail[], query: string): OrderDetail[] {
  if (query === '') return orders;
  const queryNumber = parseOrderNumber(query);
  const codePrefix = query.replace(/\s/g, '').toLowerCase();
  return orders.filter(({ number, tickets }) => {
    const orderNumber = parseOrderNumber(number);
    const hasNumber =
      queryNumber !== null &&
      queryNumber.recordNumber === orderNumber?.recordNumber &&
      [null, orderNumber.numberPrefix].includes(queryNumber.numberPrefix);
    if (queryNumber) return hasNumber;
    return tickets.some(
      ({ code, holderName }) => code.startsWith(codePrefix) || matchesName(holderName ?? '', query),
    );
  });
}
