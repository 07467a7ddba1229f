/** Cash book entries as the device derives them from its outbox. */
import { getAmountCents, getReceiptNumber, type OutboxEntry } from '@/core/outbox/entry';
import type { CashBookEntry } from '@/domain/api/cash-book';

type LocalEntry = Omit<CashBookEntry, 'balanceAfterCents'>;

export interface ListedEntry extends CashBookEntry {
  /** Absent once the server has stored the entry. */
  syncState?: 'waiting' | 'rejected';
}

function describeRequest({
  request,
}: OutboxEntry): Pick<LocalEntry, 'id' | 'type' | 'category' | 'reason'> | null {
  switch (request.kind) {
    case 'orderPayment': {
      const { id, payment } = request.input.body;
      return payment?.method === 'cash' ? { id, type: 'sale', category: null, reason: null } : null;
    }
    case 'float':
      return { id: request.input.body.id, type: 'float', category: null, reason: null };
    case 'cashMovement': {
      const { id, direction, category, reason } = request.input.body;
      return { id, type: direction, category, reason };
    }
    default:
      return null;
  }
}

/** Null unless the entry is a float or moves cash. */
export function toCashBookEntry(
  entry: OutboxEntry,
  balanceBeforeCents: number,
): CashBookEntry | null {
  const description = describeRequest(entry);
  const amountCents = description && getAmountCents(entry);
  const receiptNumber = getReceiptNumber(entry);
  if (!description || amountCents === null || receiptNumber === null) return null;
  if (amountCents === 0 && description.type !== 'float') return null;
  return {
    ...description,
    receiptNumber,
    amountCents,
    balanceAfterCents: balanceBeforeCents + amountCents,
    cashierName: entry.cashierName,
    occurredAt: entry.createdAt,
  };
}
