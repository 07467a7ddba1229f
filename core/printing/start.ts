import { hasReconnected } from '@/core/connection/selectors';
import { appForegrounded } from '@/core/lifecycle';
import { selectSignedInRegisterId } from '@/core/session/selectors';
import { addAppListener, type AppThunk, type StopFunction } from '@/core/thunk';
import { restoreJobs } from './job-storage';
import { loadPrinters } from './printers';
import { runPrintQueue } from './run-queue';
import { printQueueToggled } from './slice';

/** While the server is unreachable, the stored printers stay in use. */
function resumePrinting(): AppThunk {
  return (dispatch, getState) => {
    if (!selectSignedInRegisterId(getState())) return;
    void dispatch(runPrintQueue());
    void dispatch(loadPrinters());
  };
}

/** Restores the print queue and keeps the register's printers up to date. */
export function startPrinting(): AppThunk<Promise<StopFunction>> {
  return async (dispatch) => {
    await dispatch(restoreJobs());
    dispatch(printQueueToggled(true));
    dispatch(resumePrinting());
    const removeListener = dispatch(
      addAppListener({
        predicate: (action, state, previousState) =>
          appForegrounded.match(action) ||
          hasReconnected(action, state, previousState) ||
          selectSignedInRegisterId(state) !== selectSignedInRegisterId(previousState),
        effect: () => dispatch(resumePrinting()),
      }),
    );
    return () => {
      removeListener();
      dispatch(printQueueToggled(false));
    };
  };
}
