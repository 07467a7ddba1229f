import { callWhileOnline } from '@/core/connection/call-while-online';
import { getPaidOrder, getReceiptNumber, type OutboxEntry } from '@/core/outbox/entry';
import { selectUnsyncedEntries } from '@/core/outbox/selectors';
import { waitUntilStored } from '@/core/outbox/wait-until-stored';
import type { AppThunk, RootState } from '@/core/thunk';
import {
  type Entrance,
  MAX_SCAN_LENGTH,
  type Scan,
  type ScanResult,
  scanTicketEndpoint,
  toTicketCodePrefix,
} from '@/domain/api/check-in';
import { ApiError, type ApiFailure, toApiFailure } from '@/domain/api/errors';
import { checkInQueries } from './queries';

const SALE_SYNC_TIMEOUT_MS = 3000;

export type TicketCheck =
  | { status: 'checked'; scan: Scan; result: ScanResult }
  /** The server may have admitted the ticket, so a repetition must send the same `scan.id`. */
  | { status: 'failed'; scan: Scan; failure: ApiFailure };

export function createScan(entrance: Entrance, code: string): AppThunk<Scan> {
  return (_dispatch, _getState, { createUuid }) => ({
    ...entrance,
    id: createUuid(),
    code: code.trim().slice(0, MAX_SCAN_LENGTH),
    isOverridden: false,
  });
}

/** The unsynced sale with the ticket that has this code, or starts with it as a typed one may. */
function selectSaleEntry(state: RootState, code: string): OutboxEntry | undefined {
  const prefix = toTicketCodePrefix(code);
  if (prefix === null) return undefined;
  return selectUnsyncedEntries(state).find((entry) =>
    getPaidOrder(entry)?.tickets.some((ticket) => ticket.code.startsWith(prefix)),
  );
}

/** The server would call a ticket unknown while its sale is in this device's outbox. */
function ensureSaleIsStored(code: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const entry = selectSaleEntry(getState(), code);
    if (!entry) return;
    const selectEntry = (state: RootState): OutboxEntry | undefined => selectSaleEntry(state, code);
    if (await dispatch(waitUntilStored(selectEntry, SALE_SYNC_TIMEOUT_MS))) return;
    const orderNumber = getReceiptNumber(entry);
    throw new ApiError('ticket_not_synced', `Order ${orderNumber} is in the outbox`, {
      orderNumber,
    });
  };
}

/** Never rejects. */
export function checkTicket(scan: Scan): AppThunk<Promise<TicketCheck>> {
  return async (dispatch) => {
    try {
      await dispatch(ensureSaleIsStored(scan.code));
      const result = await dispatch(callWhileOnline(scanTicketEndpoint, { body: scan }));
      dispatch(checkInQueries.util.invalidateTags(['CheckInCount']));
      return { status: 'checked', scan, result };
    } catch (error) {
      return { status: 'failed', scan, failure: toApiFailure(error) };
    }
  };
}

export function isAdmitted(check: TicketCheck): boolean {
  return check.status === 'checked' && check.result.outcome === 'valid';
}
