import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ActiveTransaction } from '@/core/card/slice';
import { selectRegister } from '@/core/session/selectors';
import { formatDuration } from '@/domain/dates';
import { useServerTime } from '@/hooks/use-server-time';
import { useAppSelector } from '@/hooks/use-store';
import { CardStatus } from './CardStatus';

function WaitingStatus({ transaction, prompt, isAbortRequested }: ActiveTransaction): ReactElement {
  const { t } = useTranslation();
  const registerName = useAppSelector((state) => selectRegister(state)?.name);
  const duration = formatDuration(useServerTime(1000) - transaction.startedAtMs);
  const promptText = prompt?.text ?? t(`card.prompts.${prompt?.step ?? 'connecting'}`);
  return (
    <CardStatus
      isPulsing
      icon="card-outline"
      tone="primary"
      amountCents={transaction.amountCents}
      headline={isAbortRequested ? t('card.prompts.cancelling') : promptText}
      caption={t('card.waitingAt', { registerName, duration })}
    />
  );
}

export function ActiveTransactionStatus({ active }: { active: ActiveTransaction }): ReactElement {
  const { t } = useTranslation();
  const { amountCents, purpose } = active.transaction;
  switch (active.phase) {
    case 'waiting':
    case 'recording':
      return <WaitingStatus {...active} />;
    case 'checking':
    case 'unreachable':
      return (
        <CardStatus
          isPulsing
          icon="sync-outline"
          tone="warning"
          amountCents={amountCents}
          headline={t('card.unknown.checking')}
          // Recovery may have to reverse, for which the terminal wants the card again.
          caption={
            active.prompt
              ? t('card.unknown.reversalHint')
              : t(`card.unknown.checkingHint.${purpose}`)
          }
        />
      );
    case 'undecidable':
    case 'unrecorded':
      return (
        <CardStatus
          icon="help-outline"
          tone="warning"
          amountCents={amountCents}
          headline={t(`card.unknown.${active.phase}`)}
          caption={t(`card.unknown.${active.phase}Hint`)}
        />
      );
  }
}
