import type { AppThunk } from '@/core/thunk';
import type { TransactionOptions } from '@/services/card-terminal/card-terminal';
import type { KeyValueStorage } from '@/services/storage/storage';
import { promptReceived, transactionUpdated } from './slice';
import type { CardTransaction } from './transaction';

const TRANSACTION_KEY = 'card.transaction';

export async function loadTransaction(storage: KeyValueStorage): Promise<CardTransaction | null> {
  return JSON.parse((await storage.getItem(TRANSACTION_KEY)) ?? 'null');
}

export function removeTransaction(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(TRANSACTION_KEY);
}

/** Changes the state only after the write, and rejects if the write fails. */
export function storeTransaction(transaction: CardTransaction): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    await storage.setItem(TRANSACTION_KEY, JSON.stringify(transaction));
    dispatch(transactionUpdated(transaction));
  };
}

/** The driver's callbacks for `transaction`. */
export function createDriverOptions(transaction: CardTransaction): AppThunk<TransactionOptions> {
  return (dispatch) => ({
    persistAttempt: (attempt) => dispatch(storeTransaction({ ...transaction, attempt })),
    onPrompt: (prompt) => dispatch(promptReceived(prompt)),
  });
}
