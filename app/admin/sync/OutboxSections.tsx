import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import {
  getAmountCents,
  getReceiptNumber,
  isTokenFailure,
  type OutboxEntry,
} from '@/core/outbox/entry';
import { bookEntry, discardEntry, retryEntries } from '@/core/outbox/resolve';
import {
  selectRejectedEntries,
  selectSendFailure,
  selectWaitingEntries,
} from '@/core/outbox/selectors';
import { selectHasRight } from '@/core/session/selectors';
import type { ApiFailure } from '@/domain/api/errors';
import { useErrorText } from '@/hooks/use-error-text';
import { useFormat } from '@/hooks/use-format';
import { useRequest } from '@/hooks/use-request';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { type ItemDescription, ItemSection } from './ItemSection';
import type { Resolutions } from './ResolutionDialog';

function useEntryDescription(): (entry: OutboxEntry) => ItemDescription {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorText = useErrorText();
  const { formatDate, formatMoney } = useFormat();
  const isManager = useAppSelector((state) => selectHasRight(state, 'manageUsers'));
  const sendFailure = useAppSelector(selectSendFailure);

  const describeFailure = (failure: ApiFailure, name: string): string => {
    if (isTokenFailure(failure)) return t('sync.entries.needsSignIn', { name });
    if (failure.code === 'forbidden') return t('sync.entries.forbidden', { name });
    return getErrorText(failure);
  };

  const listResolutions = (entry: OutboxEntry, explanation: string): Resolutions => {
    const retry = {
      label: t('sync.entries.retry'),
      resolve: () => dispatch(retryEntries([entry])),
    };
    if (!isManager)
      return { explanation: `${explanation} ${t('sync.managerOnly')}`, actions: [retry] };
    return {
      explanation,
      actions: [
        { label: t('sync.entries.book'), resolve: () => dispatch(bookEntry(entry)) },
        retry,
      ],
      finalAction: {
        label: t('sync.entries.discard'),
        warning: t('sync.entries.discardWarning'),
        resolve: (reason) => dispatch(discardEntry(entry, reason)),
      },
    };
  };

  return (entry) => {
    // An entry on which the server keeps failing would block the queue for good.
    const isBlocking = sendFailure?.entryId === entry.id && sendFailure.failure.status === 500;
    const failure = isBlocking ? sendFailure.failure : entry.rejection;
    const explanation = failure && describeFailure(failure, entry.cashierName);
    const amountCents = getAmountCents(entry);
    const origin = `${formatDate(entry.createdAt, 'dayMonthTime')} · ${entry.cashierName}`;
    return {
      icon: failure ? 'alert-circle-outline' : 'time-outline',
      tone: failure ? 'error' : 'neutral',
      title: [t(`sync.kinds.${entry.request.kind}`), getReceiptNumber(entry)].join(' ').trim(),
      caption: origin,
      value: amountCents === null ? undefined : formatMoney(amountCents),
      resolutions: explanation ? listResolutions(entry, explanation) : undefined,
    };
  };
}

/** This device's rejected and waiting entries. */
export function OutboxSections(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const describeEntry = useEntryDescription();
  const { isBusy, errorText, sendRequest } = useRequest();
  const isManager = useAppSelector((state) => selectHasRight(state, 'manageUsers'));
  const rejectedEntries = useAppSelector(selectRejectedEntries);
  const waitingEntries = useAppSelector(selectWaitingEntries);

  const bookAll = async (): Promise<void> => {
    for (const entry of rejectedEntries) await dispatch(bookEntry(entry));
  };

  return (
    <>
      <ItemSection
        label={t('sync.entries.rejected')}
        items={rejectedEntries}
        describeItem={describeEntry}
      >
        {errorText ? <Banner tone="error" title={errorText} /> : null}
        {isManager && rejectedEntries.length > 1 && (
          <Button
            variant="tonal"
            label={t('sync.entries.bookAll')}
            isBusy={isBusy}
            onPress={() => void sendRequest(bookAll)}
          />
        )}
      </ItemSection>
      <ItemSection
        label={t('sync.entries.waiting')}
        items={waitingEntries}
        describeItem={describeEntry}
      />
    </>
  );
}
