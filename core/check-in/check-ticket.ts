import { callWhileOnline } from '@/core/connection/call-while-online';
import type { AppThunk } from '@/core/thunk';
import {
  type Entrance,
  MAX_SCAN_LENGTH,
  type Scan,
  type ScanResult,
  scanTicketEndpoint,
} from '@/domain/api/check-in';
import { type ApiFailure, toApiFailure } from '@/domain/api/errors';
import { checkInQueries } from './queries';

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

/** Never rejects. */
export function checkTicket(scan: Scan): AppThunk<Promise<TicketCheck>> {
  return async (dispatch) => {
    try {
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
