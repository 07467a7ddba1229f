import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { resolveCardTransaction } from '@/core/card/recovery';
import { selectCanRecordCardOutcome } from '@/core/card/selectors';
import { abortRequested, type ActiveTransaction } from '@/core/card/slice';
import { selectAccount, selectActiveAccountId } from '@/core/session/selectors';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { ManagerFindingDialog } from './ManagerFindingDialog';

export function ActiveTransactionActions({ active }: { active: ActiveTransaction }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const canRecord = useAppSelector(selectCanRecordCardOutcome);
  const [isFindingOpen, setIsFindingOpen] = useState(false);
  const { transaction, phase, isAbortRequested } = active;
  const { accountId } = transaction.author.caller;
  const account = useAppSelector((state) => selectAccount(state, accountId));
  const isOtherAccount = useAppSelector(selectActiveAccountId) !== accountId;

  if (phase === 'waiting' || phase === 'recording') {
    return (
      <Button
        variant="outline"
        label={t(`card.cancel.${transaction.purpose}`)}
        isDisabled={isAbortRequested || phase === 'recording'}
        onPress={() => void dispatch(abortRequested())}
      />
    );
  }
  return (
    <>
      {isOtherAccount && (
        <Banner
          title={t('card.unknown.otherAccount', { name: account?.session.organisation.name })}
        />
      )}
      {canRecord && phase !== 'unrecorded' && (
        <Button
          variant={phase === 'undecidable' ? 'primary' : 'outline'}
          label={t('card.unknown.record')}
          onPress={() => setIsFindingOpen(true)}
        />
      )}
      {phase === 'undecidable' && (
        <Button
          variant="outline"
          label={t('card.unknown.askAgain')}
          onPress={() => void dispatch(resolveCardTransaction())}
        />
      )}
      {isFindingOpen && (
        <ManagerFindingDialog transaction={transaction} onClose={() => setIsFindingOpen(false)} />
      )}
    </>
  );
}
