import { getServerTimestamp } from '@/core/connection/server-time';
import type { AppThunk } from '@/core/thunk';
import { waitForState } from '@/core/wait-for-state';
import type { RecordOrigin } from '@/domain/api/fields';
import type { Author, OutboxEntry } from './entry';
import type { OutboxRequest } from './requests';
import { selectAuthor, selectLastRecordNumber } from './selectors';
import { outboxEntryAdded, outboxWriteFailed, outboxWriteStarted } from './slice';
import { type StorageItem, toCounterItem, toEntryItem, writeAllOrNone } from './storage';

export interface EnqueueOptions {
  /** Default: the signed-in cashier. */
  author?: Author;
  /** Further values to store in the same write, after the entry. */
  buildExtraItems?: (entry: OutboxEntry) => StorageItem[];
}

type BuildContent = (nextOrigin: RecordOrigin, createdAt: string) => EntryContent;
type EntryContent = Pick<OutboxEntry, 'origin' | 'request'>;

function writeEntry(
  buildContent: BuildContent,
  options: EnqueueOptions,
): AppThunk<Promise<OutboxEntry>> {
  return async (dispatch, getState, { storage, createUuid }) => {
    const author = options.author ?? selectAuthor(getState());
    if (!author) throw new Error('An outbox entry needs a signed-in cashier on a bound register');
    while (getState().outbox.isWriting) {
      await dispatch(waitForState((state) => !state.outbox.isWriting));
    }
    const { bindingId, caller } = author;
    const recordNumber = selectLastRecordNumber(getState(), bindingId) + 1;
    const createdAt = dispatch(getServerTimestamp());
    const entry: OutboxEntry = {
      ...author,
      ...buildContent({ bindingId, cashierId: caller.cashierId, recordNumber }, createdAt),
      id: createUuid(),
      sequenceNumber: getState().outbox.lastSequenceNumber + 1,
      createdAt,
      rejection: null,
    };
    const items = [
      toEntryItem(entry),
      ...(entry.origin ? [toCounterItem(bindingId, recordNumber)] : []),
      ...(options.buildExtraItems?.(entry) ?? []),
    ];
    dispatch(outboxWriteStarted());
    try {
      await writeAllOrNone(storage, items);
    } catch (error) {
      dispatch(outboxWriteFailed());
      throw error;
    }
    dispatch(outboxEntryAdded(entry));
    return entry;
  };
}

/**
 * Takes the binding's next record number and stores it with the entry in one write. Rejects if
 * that write fails, and the number then stays free.
 */
export function enqueueRecord(
  buildRequest: (origin: RecordOrigin, createdAt: string) => OutboxRequest,
  options: EnqueueOptions = {},
): AppThunk<Promise<OutboxEntry>> {
  return writeEntry(
    (origin, createdAt) => ({ origin, request: buildRequest(origin, createdAt) }),
    options,
  );
}

/** Stores a request that creates no fiscal record. Rejects if the write fails. */
export function enqueueRequest(
  request: OutboxRequest,
  options: EnqueueOptions = {},
): AppThunk<Promise<OutboxEntry>> {
  return writeEntry(() => ({ origin: null, request }), options);
}
