import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import type { ListedEntry } from '@/core/cash-book/local-entries';
import { selectTimeZone } from '@/core/session/selectors';
import type { CashBookEntryType } from '@/domain/cash-book';
import { toIsoDate } from '@/domain/dates';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { useAppSelector } from '@/hooks/use-store';
import type { Tone } from '@/theme/colors';
import { EntryDialog } from './EntryDialog';

const BADGES: Record<CashBookEntryType, { icon: IconName; tone: Tone }> = {
  float: { icon: 'wallet-outline', tone: 'primary' },
  sale: { icon: 'ticket-outline', tone: 'success' },
  refund: { icon: 'return-up-back', tone: 'error' },
  cash_in: { icon: 'arrow-down', tone: 'primary' },
  cash_out: { icon: 'arrow-up', tone: 'warning' },
  difference: { icon: 'git-compare-outline', tone: 'warning' },
  day_close: { icon: 'lock-closed-outline', tone: 'neutral' },
};

const SYNC_BADGES = {
  waiting: { icon: 'cloud-upload-outline', tone: 'neutral' },
  rejected: { icon: 'alert-circle-outline', tone: 'error' },
} as const;

interface EntryRowProps {
  entry: ListedEntry;
  /** An entry from another calendar day, as after midnight, shows its date. */
  businessDate: string;
}

export function EntryRow({ entry, businessDate }: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime, formatMoney, formatSignedMoney } = useFormat();
  const { isNarrow } = useLayout();
  // The entry, not a flag: the list can reuse this row for another entry.
  const [openedEntry, setOpenedEntry] = useState<ListedEntry | null>(null);
  const timeZone = useAppSelector(selectTimeZone);
  const { type, reason, receiptNumber, occurredAt, syncState } = entry;
  const badge = syncState ? SYNC_BADGES[syncState] : BADGES[type];
  const typeName = t(`cashBook.entryTypes.${type}`);
  const isOrder = type === 'sale' || type === 'refund';
  const isOnBusinessDate = toIsoDate(occurredAt, timeZone) === businessDate;
  const captionParts = [
    isOnBusinessDate
      ? formatTime(occurredAt)
      : `${formatDate(occurredAt, 'dayMonth')} ${formatTime(occurredAt)}`,
    entry.cashierName.split(' ')[0],
    syncState && t(`cashBook.${syncState}`),
  ];

  return (
    <>
      <ListRow
        {...(!isNarrow && badge)}
        title={reason ?? (isOrder ? `${typeName} ${receiptNumber}` : typeName)}
        caption={captionParts.filter(Boolean).join(' · ')}
        value={formatSignedMoney(entry.amountCents)}
        valueCaption={formatMoney(entry.balanceAfterCents)}
        onPress={() => setOpenedEntry(entry)}
      />
      {openedEntry && <EntryDialog entry={openedEntry} onClose={() => setOpenedEntry(null)} />}
    </>
  );
}
