import { callApi } from '@/core/api/call-api';
import { runTerminalEndOfDay } from '@/core/card/end-of-day';
import { enqueueAbort } from '@/core/checkout/abort-order';
import { runStep } from '@/core/checkout/run-step';
import { selectIsCartLocked, selectOpenOrder } from '@/core/checkout/selectors';
import { selectIsOnline } from '@/core/connection/selectors';
import { flushPersistedState } from '@/core/flush-persisted-state';
import { selectLastRecordNumber, selectWaitingCount } from '@/core/outbox/selectors';
import { outboxFlushRequested } from '@/core/outbox/slice';
import { openDrawer } from '@/core/printing/drawer';
import { selectBinding, selectHasRight } from '@/core/session/selectors';
import type { AppThunk } from '@/core/thunk';
import { waitForState } from '@/core/wait-for-state';
import { closeDayEndpoint, type DayReport, getDayCloseEndpoint } from '@/domain/api/day-close';
import { ApiError, isTransientFailure, toApiFailure } from '@/domain/api/errors';
import { type CashCount, summariseCount } from '@/domain/day-close';
import type { EndOfDayResult } from '@/services/card-terminal/card-terminal';
import { selectDeviceBlockers } from './day-close-blockers';
import { printDayReport } from './print-documents';
import { selectDayCloseDraft } from './selectors';
import { cashBookRefreshRequested, dayCloseDraftChanged, dayClosed } from './slice';

const OUTBOX_TIMEOUT_MS = 5000;

export class TerminalEndOfDayError extends Error {
  constructor(readonly reason: Extract<EndOfDayResult, { isSuccessful: false }>['reason']) {
    super(`The card terminal's end-of-day failed with reason ${reason}`);
  }
}

export function updateCashCount(changes: Partial<CashCount>): AppThunk {
  return (dispatch, getState) => {
    const bindingId = selectBinding(getState())?.id;
    const count = { ...selectDayCloseDraft(getState()).count, ...changes };
    if (bindingId) dispatch(dayCloseDraftChanged({ bindingId, count }));
  };
}

/** Throws `day_close_blocked` unless the server has every record of this device. */
function syncDevice(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // Aborted after the close, an abandoned order would open the next day.
    const openOrder = selectOpenOrder(getState());
    if (openOrder && !selectIsCartLocked(getState())) {
      await dispatch(runStep('aborting', enqueueAbort(openOrder)));
    }
    dispatch(outboxFlushRequested());
    await dispatch(
      waitForState(
        (state) => selectWaitingCount(state) === 0 || !selectIsOnline(state),
        OUTBOX_TIMEOUT_MS,
      ),
    );
    const blockers = selectDeviceBlockers(getState());
    if (blockers.length > 0) {
      throw new ApiError('day_close_blocked', 'The device has unfinished work', { blockers });
    }
  };
}

function settleTerminal(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const result = await dispatch(runTerminalEndOfDay());
    if (result?.isSuccessful === false) throw new TerminalEndOfDayError(result.reason);
  };
}

function finishDayClose(bindingId: string, report: DayReport): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(printDayReport(report, { isReprint: false }));
    dispatch(dayClosed({ bindingId, dayId: report.day.id }));
  };
}

/**
 * Closes the day with the draft's count, which is kept if this rejects. After a
 * `TerminalEndOfDayError`, `isTerminalSkipped` closes the day without the terminal.
 */
export function closeDay({ isTerminalSkipped = false } = {}): AppThunk<Promise<DayReport>> {
  return async (dispatch, getState, { createUuid }) => {
    const bindingId = selectBinding(getState())?.id;
    if (!bindingId) throw new ApiError('register_not_bound', 'Day close needs a register');
    await dispatch(syncDevice());
    if (!isTerminalSkipped) await dispatch(settleTerminal());

    const { count, submittedId } = selectDayCloseDraft(getState());
    const id = submittedId ?? createUuid();
    dispatch(dayCloseDraftChanged({ bindingId, submittedId: id }));
    await dispatch(flushPersistedState());
    const lastRecordNumber = selectLastRecordNumber(getState());
    const body = { id, lastRecordNumber, ...summariseCount(count) };
    try {
      const report = await dispatch(callApi(closeDayEndpoint, { body }));
      void dispatch(openDrawer(id));
      await dispatch(finishDayClose(bindingId, report));
      return report;
    } catch (error) {
      // After any other failure, this or an earlier attempt may have been stored.
      if (toApiFailure(error).status === 409) {
        dispatch(dayCloseDraftChanged({ bindingId, submittedId: null }));
      }
      dispatch(cashBookRefreshRequested());
      throw error;
    }
  };
}

/** Finishes a day close that the server stored while its reply was lost. It never sends one. */
export function resumeDayClose(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const bindingId = selectBinding(getState())?.id;
    const { submittedId: id } = selectDayCloseDraft(getState());
    if (!bindingId || !id || !selectHasRight(getState(), 'dayclose')) return;
    try {
      const report = await dispatch(callApi(getDayCloseEndpoint, { params: { id } }));
      await dispatch(finishDayClose(bindingId, report));
    } catch (error) {
      const failure = toApiFailure(error);
      if (failure.code !== 'not_found' && !isTransientFailure(failure)) throw error;
    }
  };
}
