import { callApi } from '@/core/api/call-api';
import { selectRegister } from '@/core/session/selectors';
import type { AppThunk } from '@/core/thunk';
import type { Endpoint, EndpointInput } from '@/domain/api/endpoint';
import { type ApiFailure, toApiFailure } from '@/domain/api/errors';
import {
  listPrintersEndpoint,
  type PrinterConfig,
  removePrinterEndpoint,
  savePrinterEndpoint,
} from '@/domain/api/printers';
import { getPrinterFault } from '@/services/printer/printer';
import { selectPrinters } from './selectors';
import { type PrinterHealth, printerHealthChanged, printersLoaded } from './slice';

type PrinterListEndpoint = Endpoint & Pick<typeof listPrintersEndpoint, 'response'>;

/** Resolves to null on success. */
type PrinterListThunk = AppThunk<Promise<ApiFailure | null>>;

/** Every printer endpoint answers with the register's list, which the device keeps for offline use. */
function callAndStoreList<E extends PrinterListEndpoint>(
  endpoint: E,
  input: EndpointInput<E>,
): PrinterListThunk {
  return async (dispatch, getState) => {
    const register = selectRegister(getState());
    try {
      const { printers } = await dispatch(callApi(endpoint, input));
      if (register) dispatch(printersLoaded({ registerId: register.id, printers }));
      return null;
    } catch (error) {
      return toApiFailure(error);
    }
  };
}

export function loadPrinters(): PrinterListThunk {
  return callAndStoreList(listPrintersEndpoint, {});
}

export function savePrinter({ id, ...settings }: PrinterConfig): PrinterListThunk {
  return callAndStoreList(savePrinterEndpoint, { params: { id }, body: settings });
}

export function removePrinter(id: string): PrinterListThunk {
  return callAndStoreList(removePrinterEndpoint, { params: { id } });
}

/** Asks each printer for its status and updates its health. */
export function checkPrinters(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { getPrinter }) => {
    await Promise.all(
      selectPrinters(getState()).map(async (printer) => {
        const health: PrinterHealth = await getPrinter(printer)
          .checkStatus()
          .then(({ isPaperLow }) => (isPaperLow ? 'paper_low' : 'ready'), getPrinterFault);
        dispatch(printerHealthChanged({ printerId: printer.id, health }));
      }),
    );
  };
}

/** Loads the list, and checks the printers even if the server is unreachable. */
export function refreshPrinters(): PrinterListThunk {
  return async (dispatch) => {
    const failure = await dispatch(loadPrinters());
    void dispatch(checkPrinters());
    return failure;
  };
}
