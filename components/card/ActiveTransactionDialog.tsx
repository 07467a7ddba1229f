import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { selectActiveCardTransaction } from '@/core/card/selectors';
import { useAppSelector } from '@/hooks/use-store';
import { ActiveTransactionActions } from './ActiveTransactionActions';
import { ActiveTransactionStatus } from './ActiveTransactionStatus';

interface ActiveTransactionDialogProps {
  isVisible: boolean;
  onClose: () => void;
}

/** Shows the open payment or refund with its actions, until its outcome is recorded. */
export function ActiveTransactionDialog({
  isVisible,
  onClose,
}: ActiveTransactionDialogProps): ReactElement | null {
  const { t } = useTranslation();
  const active = useAppSelector(selectActiveCardTransaction);
  if (!active) return null;
  const isWaiting = active.phase === 'waiting';
  return (
    <Dialog
      isVisible={isVisible}
      title={t(`card.title.${active.transaction.purpose}`)}
      isDismissable={!isWaiting}
      onDismiss={onClose}
      footer={
        <>
          <ActiveTransactionActions active={active} />
          {!isWaiting && <Button variant="text" label={t('common.close')} onPress={onClose} />}
        </>
      }
    >
      <ActiveTransactionStatus active={active} />
    </Dialog>
  );
}
