import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { KeyValueRow } from '@/components/KeyValueRow';
import { ListGroup } from '@/components/ListGroup';
import type { CashBookEntry } from '@/domain/api/cash-book';
import { useFormat } from '@/hooks/use-format';

interface EntryDialogProps {
  entry: CashBookEntry;
  onClose: () => void;
}

/** Shows in full what the row shortens. */
export function EntryDialog({ entry, onClose }: EntryDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatSignedMoney } = useFormat();
  const { type, receiptNumber, reason, category } = entry;
  return (
    <Dialog
      isVisible
      title={`${t(`cashBook.entryTypes.${type}`)} ${receiptNumber}`}
      message={reason ?? undefined}
      onDismiss={onClose}
      footer={<Button variant="tonal" label={t('common.close')} onPress={onClose} />}
    >
      <ListGroup variant="plain">
        <KeyValueRow
          isEmphasised
          label={t('cashBook.movement.amount')}
          value={formatSignedMoney(entry.amountCents)}
        />
        <KeyValueRow
          label={t('cashBook.movement.newBalance')}
          value={formatMoney(entry.balanceAfterCents)}
        />
        {category && (
          <KeyValueRow
            label={t('cashBook.movement.category')}
            value={t(`cashBook.categories.${category}`)}
          />
        )}
        <KeyValueRow
          label={t('cashBook.voucher.time')}
          value={formatDate(entry.occurredAt, 'dateTime')}
        />
        <KeyValueRow label={t('accounts.users.cashier')} value={entry.cashierName} />
      </ListGroup>
    </Dialog>
  );
}
