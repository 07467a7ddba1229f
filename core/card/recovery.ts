import { enqueueRequest } from '@/core/outbox/enqueue';
import { selectAccount } from '@/core/session/selectors';
import type { AppThunk, RootState } from '@/core/thunk';
import { waitForState } from '@/core/wait-for-state';
import { ApiError } from '@/domain/api/errors';
import type { CardType } from '@/domain/api/orders';
import { recordVerdict } from './record-verdict';
import { selectActiveCardTransaction, selectCanRecordCardOutcome } from './selectors';
import { type CardPhase, phaseChanged } from './slice';
import { createDriverOptions } from './storage';
import { type CardTransaction, toVerdict, type Verdict } from './transaction';

const NOT_BOOKED: Verdict = { isBooked: false, reason: 'interrupted', receipts: [] };

function selectTransactionInPhase(state: RootState, phases: CardPhase[]): CardTransaction | null {
  const active = selectActiveCardTransaction(state);
  return active && phases.includes(active.phase) ? active.transaction : null;
}

function selectIsDeviceReplaced(state: RootState, { author }: CardTransaction): boolean {
  return selectAccount(state, author.caller.accountId)?.session.binding?.id !== author.bindingId;
}

/** Takes the next step towards the outcome of an interrupted transaction, if it is in `phases`. */
export function resolveCardTransaction(
  phases: CardPhase[] = ['unreachable', 'unrecorded', 'undecidable'],
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { createCardTerminal }) => {
    const transaction = selectTransactionInPhase(getState(), phases);
    if (!transaction) return;
    const { attempt, verdict } = transaction;
    if (verdict || !attempt) return dispatch(recordVerdict(transaction, verdict ?? NOT_BOOKED));

    // The terminal now serves the new device, whose payment recovery could mistake and reverse.
    if (selectIsDeviceReplaced(getState(), transaction)) {
      dispatch(phaseChanged('undecidable'));
      return;
    }
    const settings = getState().card.settings[transaction.registerId]?.terminal;
    if (!settings) return;
    dispatch(phaseChanged('checking'));
    const options = dispatch(createDriverOptions(transaction));
    const result = await createCardTerminal(settings).recover(attempt, options);
    if (result.outcome === 'unreachable' || result.outcome === 'undecidable') {
      dispatch(phaseChanged(result.outcome));
    } else {
      await dispatch(recordVerdict(transaction, toVerdict(result, attempt.terminalId)));
    }
  };
}

export interface ManagerFinding {
  transactionId: string;
  /** Null if the journal shows no booking. */
  cardType: CardType | null;
  reason: string;
}

function toManagerVerdict({ attempt }: CardTransaction, cardType: CardType | null): Verdict {
  if (!cardType) return NOT_BOOKED;
  const status = attempt?.status;
  const terminal = {
    terminalId: attempt?.terminalId ?? null,
    receiptNumber: status?.receiptNumber ?? null,
    traceNumber: status?.traceNumber ?? null,
    authorisationCode: status?.authorisationCode ?? null,
    cardName: status?.cardName ?? null,
    cardLastDigits: status?.cardLastDigits ?? null,
  };
  return { isBooked: true, cardType, terminal, receipts: attempt?.receipts ?? [] };
}

/** Records what a manager read in the terminal's journal, unless the terminal has answered first. */
export function recordManagerFinding(finding: ManagerFinding): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!selectCanRecordCardOutcome(getState())) {
      throw new ApiError(
        'forbidden',
        "A card outcome needs the right manageUsers in the transaction's account",
      );
    }
    await dispatch(waitForState((state) => !selectTransactionInPhase(state, ['checking'])));
    const transaction = selectTransactionInPhase(getState(), ['unreachable', 'undecidable']);
    if (transaction?.id !== finding.transactionId) return;

    const { id, purpose, subjectId, amountCents } = transaction;
    const verdict = toManagerVerdict(transaction, finding.cardType);
    const body = {
      id,
      purpose,
      subjectId,
      amountCents,
      isBooked: verdict.isBooked,
      reason: finding.reason,
    };
    dispatch(phaseChanged('recording'));
    try {
      await dispatch(enqueueRequest({ kind: 'cardOutcome', input: { body } }));
    } catch (error) {
      dispatch(phaseChanged('undecidable'));
      throw error;
    }
    await dispatch(recordVerdict(transaction, verdict));
  };
}
