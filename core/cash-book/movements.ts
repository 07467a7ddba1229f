import { callWhileOnline } from '@/core/connection/call-while-online';
import { enqueueRecord } from '@/core/outbox/enqueue';
import type { OutboxEntry } from '@/core/outbox/entry';
import { selectAllEntries } from '@/core/outbox/selectors';
import { waitUntilStored } from '@/core/outbox/wait-until-stored';
import { openDrawer } from '@/core/printing/drawer';
import type { AppThunk, RootState } from '@/core/thunk';
import { type CashMovement, signCashMovementEndpoint } from '@/domain/api/cash-book';
import { ApiError } from '@/domain/api/errors';
import { type FiscalResult, SIGNATURE_TIMEOUT_MS } from '@/domain/api/fiscal';
import { isCoveredByBalance } from '@/domain/cash-book';
import { buildCashMovementDocument } from '@/domain/documents/cash-movement';
import { toCashBookEntry } from './local-entries';
import { printRegisterDocument } from './print-documents';
import { selectCashBalanceCents } from './selectors';

const PENDING_RESULT: FiscalResult = { state: 'pending' };

export type CashMovementInput = Pick<
  CashMovement,
  'direction' | 'category' | 'amountCents' | 'reason'
>;

/** Opens the business day. Rejects if the device cannot store the float. */
export function recordOpeningFloat(amountCents: number): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { createUuid }) => {
    await dispatch(
      enqueueRecord((origin, occurredAt) => ({
        kind: 'float',
        input: { body: { id: createUuid(), origin, occurredAt, amountCents } },
      })),
    );
  };
}

function fetchSignature(outboxEntry: OutboxEntry, id: string): AppThunk<Promise<FiscalResult>> {
  return async (dispatch) => {
    const findEntry = (state: RootState): OutboxEntry | undefined =>
      selectAllEntries(state).findLast((entry) => entry.id === outboxEntry.id);
    if (!(await dispatch(waitUntilStored(findEntry, SIGNATURE_TIMEOUT_MS)))) return PENDING_RESULT;
    const { caller } = outboxEntry;
    return dispatch(
      callWhileOnline(signCashMovementEndpoint, { params: { id } }, { caller }),
    ).catch(() => PENDING_RESULT);
  };
}

function printVoucher(outboxEntry: OutboxEntry): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const entry = toCashBookEntry(outboxEntry, 0);
    if (!entry) return;
    const fiscalResult = await dispatch(fetchSignature(outboxEntry, entry.id));
    await dispatch(
      printRegisterDocument({ groupId: entry.id, label: entry.receiptNumber }, (context) =>
        buildCashMovementDocument({ ...context, entry, fiscalResult }),
      ),
    );
  };
}

/**
 * Resolves once the movement is in the outbox; the drawer opens and the voucher prints in the
 * background. Rejects with `insufficient_cash`, or if the device cannot store the movement.
 */
export function recordCashMovement(movement: CashMovementInput): AppThunk<Promise<void>> {
  return async (dispatch, getState, { createUuid }) => {
    const balanceCents = selectCashBalanceCents(getState());
    if (!isCoveredByBalance(movement, balanceCents)) {
      const message = `amountCents ${movement.amountCents} exceeds balanceCents ${balanceCents}`;
      throw new ApiError('insufficient_cash', message);
    }
    const id = createUuid();
    const outboxEntry = await dispatch(
      enqueueRecord((origin, occurredAt) => ({
        kind: 'cashMovement',
        input: { body: { ...movement, id, origin, occurredAt } },
      })),
    );
    void dispatch(openDrawer(id));
    void dispatch(printVoucher(outboxEntry));
  };
}
