import { getServerTime } from '@/core/connection/server-time';
import { selectAuthor } from '@/core/outbox/selectors';
import { selectRegister } from '@/core/session/selectors';
import { addAppListener, type AppThunk } from '@/core/thunk';
import type {
  CardTerminal,
  TransactionOptions,
  TransactionResult,
} from '@/services/card-terminal/card-terminal';
import { recordVerdict } from './record-verdict';
import { selectActiveCardTransaction, selectPairedTerminal } from './selectors';
import { abortRequested, phaseChanged, transactionStarted } from './slice';
import { createDriverOptions } from './storage';
import { type CardTransaction, toVerdict } from './transaction';

export type AskTerminal = (
  terminal: CardTerminal,
  options: TransactionOptions,
) => Promise<TransactionResult>;

/** Does nothing while another transaction is open. After a timeout, recovery takes over. */
export function runCardTransaction(
  subject: Pick<CardTransaction, 'purpose' | 'subjectId' | 'amountCents'>,
  askTerminal: AskTerminal,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { createCardTerminal, createUuid }) => {
    const settings = selectPairedTerminal(getState());
    const author = selectAuthor(getState());
    const registerId = selectRegister(getState())?.id;
    if (!settings || !author || !registerId || selectActiveCardTransaction(getState())) return;
    const transaction: CardTransaction = {
      ...subject,
      id: createUuid(),
      author,
      registerId,
      startedAtMs: dispatch(getServerTime()),
      attempt: null,
      verdict: null,
    };
    dispatch(transactionStarted({ transaction, phase: 'waiting' }));

    const abortController = new AbortController();
    const removeListener = dispatch(
      addAppListener({ actionCreator: abortRequested, effect: () => abortController.abort() }),
    );
    const options = {
      ...dispatch(createDriverOptions(transaction)),
      signal: abortController.signal,
    };
    const result = await askTerminal(createCardTerminal(settings), options);
    removeListener();

    if (result.outcome === 'timed_out') {
      dispatch(phaseChanged('unreachable'));
      return;
    }
    const current = selectActiveCardTransaction(getState())?.transaction ?? transaction;
    await dispatch(recordVerdict(current, toVerdict(result, settings.terminalId)));
  };
}
