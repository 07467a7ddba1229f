import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { resolveCardTransaction } from '@/core/card/recovery';
import { abortRequested, type ActiveTransaction } from '@/core/card/slice';
import { selectHasRight } from '@/core/session/selectors';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { ManagerFindingDialog } from './ManagerFindingDialog';

export function ActiveTransactionActions({ active }: { active: ActiveTransaction }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isManager = useAppSelector((state) => selectHasRight(state, 'manageUsers'));
  const [isFindingOpen, setIsFindingOpen] = useState(false);
  const { transaction, phase, isAbortRequested } = active;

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
      {isManager && phase !== 'unrecorded' && (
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
