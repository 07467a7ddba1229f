import type { UnknownAction } from '@reduxjs/toolkit';
import { addAppListener, type AppThunk, type RootState, type StopFunction } from './thunk';

export interface RecurringTask {
  /** `signal` is aborted when the store stops. */
  run: (signal: AbortSignal) => AppThunk<Promise<void>>;
  /** The pause after each run. */
  selectIntervalMs: (state: RootState) => number;
  /** Ends the pause. During a run, it schedules one more run directly afterwards. */
  isTriggered: (action: UnknownAction, state: RootState, previousState: RootState) => boolean;
}

/** Runs `task` now and then repeatedly. Runs never overlap. */
export function startRecurringTask(task: RecurringTask): AppThunk<StopFunction> {
  return (dispatch, getState) => {
    const stopController = new AbortController();
    const { signal } = stopController;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isRunning = false;
    let isRunRequested = false;

    async function requestRun(): Promise<void> {
      isRunRequested = true;
      if (isRunning) return;
      isRunning = true;
      clearTimeout(timer);
      while (isRunRequested && !signal.aborted) {
        isRunRequested = false;
        await dispatch(task.run(signal)).catch((error: unknown) => {
          console.warn('A recurring task failed and runs again after its interval', error);
        });
      }
      isRunning = false;
      if (!signal.aborted) timer = setTimeout(requestRun, task.selectIntervalMs(getState()));
    }

    const removeListener = dispatch(
      addAppListener({ predicate: task.isTriggered, effect: () => void requestRun() }),
    );
    void requestRun();
    return () => {
      stopController.abort();
      clearTimeout(timer);
      removeListener();
    };
  };
}
