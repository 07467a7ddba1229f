import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '@/components/FormDialog';
import { ListGroup } from '@/components/ListGroup';
import { RadioRow } from '@/components/RadioRow';
import { TextField } from '@/components/TextField';
import { recordManagerFinding } from '@/core/card/recovery';
import type { CardTransaction } from '@/core/card/transaction';
import { MAX_TEXT_LENGTH } from '@/domain/limits';
import { useFormat } from '@/hooks/use-format';
import { useRequest } from '@/hooks/use-request';
import { useAppDispatch } from '@/hooks/use-store';

const FINDINGS = ['debit', 'credit', 'none'] as const;

interface ManagerFindingDialogProps {
  transaction: CardTransaction;
  onClose: () => void;
}

export function ManagerFindingDialog({
  transaction,
  onClose,
}: ManagerFindingDialogProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatMoney, formatTime } = useFormat();
  const { isBusy, errorText, sendRequest } = useRequest();
  const [finding, setFinding] = useState<(typeof FINDINGS)[number]>();
  const [reasonText, setReasonText] = useState('');
  const reason = reasonText.trim();
  const isTooLong = reason.length > MAX_TEXT_LENGTH;

  async function submit(): Promise<void> {
    if (!finding) return;
    const cardType = finding === 'none' ? null : finding;
    await dispatch(recordManagerFinding({ transactionId: transaction.id, cardType, reason }));
    onClose();
  }

  return (
    <FormDialog
      isVisible
      title={t('card.finding.title')}
      message={t('card.finding.message', {
        amount: formatMoney(transaction.amountCents),
        time: formatTime(transaction.startedAtMs),
      })}
      isBusy={isBusy}
      isDirty={reason !== ''}
      isSubmitDisabled={!finding || reason === '' || isTooLong}
      error={errorText}
      onSubmit={() => void sendRequest(submit)}
      onCancel={onClose}
    >
      <ListGroup>
        {FINDINGS.map((option) => (
          <RadioRow
            key={option}
            title={t(`card.finding.${option}`)}
            isSelected={finding === option}
            onPress={() => setFinding(option)}
          />
        ))}
      </ListGroup>
      <TextField
        label={t('card.finding.reason')}
        hint={t('card.finding.reasonHint')}
        error={
          isTooLong ? t('common.validation.tooLong', { maxLength: MAX_TEXT_LENGTH }) : undefined
        }
        value={reasonText}
        onChangeText={setReasonText}
      />
    </FormDialog>
  );
}
