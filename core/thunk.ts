import {
  type Action,
  addListener,
  type ThunkDispatch,
  type UnknownAction,
  type UnsubscribeListener,
} from '@reduxjs/toolkit';
import type { AppDependencies } from './dependencies';
import type { RootState } from './root-reducer';

export type { RootState };

export type AppThunk<Result = void> = (
  dispatch: AppDispatch,
  getState: () => RootState,
  dependencies: AppDependencies,
) => Result;

export type AppDispatch = ((action: Action<'listenerMiddleware/add'>) => UnsubscribeListener) &
  (<Result>(thunk: AppThunk<Result>) => Result) &
  ThunkDispatch<RootState, AppDependencies, UnknownAction>;

/** Ends the timers and listeners that a start thunk created. */
export type StopFunction = () => void;

/** `dispatch(addAppListener({ actionCreator, effect }))` returns the function that removes it. */
export const addAppListener = addListener.withTypes<RootState, AppDispatch>();
