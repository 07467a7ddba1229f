import type { AppThunk } from '@/core/thunk';
import { getPrinterFault } from '@/services/printer/printer';
import { selectDrawerPrinter } from './selectors';
import { drawerAttempted, type DrawerResult, printerHealthChanged } from './slice';

function sendDrawerPulse(): AppThunk<Promise<DrawerResult>> {
  return async (dispatch, getState, { getPrinter }) => {
    const printer = selectDrawerPrinter(getState());
    if (!printer) return 'no_drawer';
    try {
      await getPrinter(printer).openDrawer();
      return 'opened';
    } catch (error) {
      dispatch(printerHealthChanged({ printerId: printer.id, health: getPrinterFault(error) }));
      return 'failed';
    }
  };
}

/**
 * Sends one pulse ahead of all documents, and never rejects. The pulse is neither stored nor
 * retried: a drawer must not open later, when nobody attends it.
 */
export function openDrawer(groupId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const result = await dispatch(sendDrawerPulse());
    dispatch(drawerAttempted({ groupId, result }));
  };
}
