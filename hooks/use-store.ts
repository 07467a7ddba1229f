import { useDispatch, useSelector, useStore } from 'react-redux';
import type { AppStore } from '@/core/store';
import type { AppDispatch, RootState } from '@/core/thunk';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
/** For reading the state in an event handler, without a subscription. */
export const useAppStore = useStore.withTypes<AppStore>();
