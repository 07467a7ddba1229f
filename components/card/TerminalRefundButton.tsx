import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { refundOnTerminal, selectIsRefundQueued } from '@/core/card/refund-on-terminal';
import {
  selectActiveCardTransaction,
  selectCardResult,
  selectIsTerminalPaired,
} from '@/core/card/selectors';
import { useFormat } from '@/hooks/use-format';
import { useRequest } from '@/hooks/use-request';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { ActiveTransactionDialog } from './ActiveTransactionDialog';
import { DeclineBanner } from './DeclineBanner';

interface TerminalRefundButtonProps {
  reversalId: string;
  amountCents: number;
  /** Asks the terminal as soon as the button appears. */
  autoStart?: boolean;
}

/** Pays out a due refund on the card terminal, and shows each of its states. */
export function TerminalRefundButton({
  reversalId,
  amountCents,
  autoStart,
}: TerminalRefundButtonProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatMoney } = useFormat();
  const { isBusy, errorText, sendRequest } = useRequest();
  const isPaired = useAppSelector(selectIsTerminalPaired);
  const isQueued = useAppSelector((state) => selectIsRefundQueued(state, reversalId));
  const active = useAppSelector(selectActiveCardTransaction);
  const result = useAppSelector(selectCardResult);
  const [isDialogDismissed, setIsDialogDismissed] = useState(false);
  const ownResult = result?.subjectId === reversalId ? result : null;
  const isOwnTransaction = active?.transaction.subjectId === reversalId;

  function startRefund(): void {
    setIsDialogDismissed(false);
    void sendRequest(() => dispatch(refundOnTerminal(reversalId)));
  }

  const startAutomatically = useEffectEvent(() => {
    if (isPaired && !ownResult) void sendRequest(() => dispatch(refundOnTerminal(reversalId)));
  });
  useEffect(() => {
    if (autoStart) startAutomatically();
  }, [autoStart]);

  if (isQueued || ownResult?.declineReason === null) {
    return <Banner tone="success" title={t('card.approved.refund')} />;
  }
  if (!isPaired)
    return <Banner title={t('card.settings.emptyTitle')} message={t('card.refundNeedsTerminal')} />;
  return (
    <>
      {ownResult && <DeclineBanner result={ownResult} />}
      {errorText ? <Banner tone="error" title={errorText} /> : null}
      <Button
        icon="card-outline"
        label={
          active
            ? t('card.unknown.checking')
            : t('card.refund', { amount: formatMoney(amountCents) })
        }
        isBusy={isBusy}
        isDisabled={active !== null && !isOwnTransaction}
        onPress={startRefund}
      />
      <ActiveTransactionDialog
        isVisible={isOwnTransaction && !isDialogDismissed}
        onClose={() => setIsDialogDismissed(true)}
      />
    </>
  );
}
