import { callApi } from '@/core/api/call-api';
import { selectRegister } from '@/core/session/selectors';
import type { AppThunk } from '@/core/thunk';
import {
  type CardSettings,
  getCardSettingsEndpoint,
  updateCardSettingsEndpoint,
} from '@/domain/api/card-terminal';
import type {
  CardTerminalSettings,
  ConnectionTestResult,
} from '@/services/card-terminal/card-terminal';
import { selectActiveCardTransaction } from './selectors';
import { cardSettingsLoaded } from './slice';

/** In secure storage, because the settings hold the terminal's password. */
function getSettingsKey(registerId: string): string {
  return `card-settings.${registerId}`;
}

/** Stores a copy, so that recovery can reach the terminal while the server is away. */
function storeSettings(request: AppThunk<Promise<CardSettings>>): AppThunk<Promise<void>> {
  return async (dispatch, getState, { secureStorage }) => {
    const registerId = selectRegister(getState())?.id;
    const settings = await dispatch(request);
    if (!registerId) return;
    await secureStorage.setItem(getSettingsKey(registerId), JSON.stringify(settings));
    dispatch(cardSettingsLoaded({ registerId, settings }));
  };
}

export function restoreCardSettings(registerId: string | undefined): AppThunk<Promise<void>> {
  return async (dispatch, getState, { secureStorage }) => {
    if (!registerId || registerId in getState().card.settings) return;
    const json = await secureStorage.getItem(getSettingsKey(registerId));
    if (json) dispatch(cardSettingsLoaded({ registerId, settings: JSON.parse(json) }));
  };
}

export function deleteCardSettings(registerId: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { secureStorage }) =>
    secureStorage.removeItem(getSettingsKey(registerId));
}

export function loadCardSettings(): AppThunk<Promise<void>> {
  return storeSettings(callApi(getCardSettingsEndpoint, {}));
}

export function updateCardSettings(changes: Partial<CardSettings>): AppThunk<Promise<void>> {
  return storeSettings(callApi(updateCardSettingsEndpoint, { body: changes }));
}

export function testTerminal(
  settings: CardTerminalSettings,
): AppThunk<Promise<ConnectionTestResult>> {
  return async (_dispatch, getState, { createCardTerminal }) =>
    selectActiveCardTransaction(getState())?.phase === 'waiting'
      ? { isSuccessful: false, reason: 'terminal_busy' }
      : createCardTerminal(settings).testConnection();
}

/** Stores the terminal, with the id that it reports, only if it answers. */
export function pairTerminal(
  settings: Omit<CardTerminalSettings, 'terminalId'>,
): AppThunk<Promise<ConnectionTestResult>> {
  return async (dispatch) => {
    const result = await dispatch(testTerminal({ ...settings, terminalId: null }));
    if (result.isSuccessful) {
      await dispatch(
        updateCardSettings({ terminal: { ...settings, terminalId: result.terminalId } }),
      );
    }
    return result;
  };
}
