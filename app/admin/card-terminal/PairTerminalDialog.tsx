import { type ReactElement, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '@/components/FormDialog';
import { NetworkAddressFields } from '@/components/NetworkAddressFields';
import { TextField } from '@/components/TextField';
import { selectPairedTerminal } from '@/core/card/selectors';
import { pairTerminal } from '@/core/card/settings';
import {
  type DeclineReason,
  DEFAULT_TERMINAL_PORT,
  isTerminalPassword,
} from '@/domain/card-terminal';
import { useNetworkAddressForm } from '@/hooks/use-network-address-form';
import { useRequest } from '@/hooks/use-request';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useToast } from '@/hooks/use-toast';
import type { TcpAddress } from '@/services/transport/transport';

export function PairTerminalDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const { isBusy, errorText, sendRequest } = useRequest();
  const terminal = useAppSelector(selectPairedTerminal);
  const [passwordText, setPasswordText] = useState(terminal?.password ?? '');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [failureReason, setFailureReason] = useState<DeclineReason>();
  const password = passwordText.replace(/\s/g, '');

  async function submitPairing(address: TcpAddress): Promise<void> {
    setIsSubmitted(true);
    setFailureReason(undefined);
    if (!isTerminalPassword(password)) return;
    const result = await dispatch(pairTerminal({ ...address, password }));
    if (!result.isSuccessful) return setFailureReason(result.reason);
    showToast(t('card.settings.paired'), { tone: 'success' });
    onClose();
  }

  const form = useNetworkAddressForm(
    terminal ?? { host: '', port: DEFAULT_TERMINAL_PORT },
    (address) => void sendRequest(() => submitPairing(address)),
  );

  const { isDirty } = useFormState({ control: form.control });

  return (
    <FormDialog
      isVisible
      isDirty={isDirty || isSubmitted || passwordText !== (terminal?.password ?? '')}
      title={t('card.settings.pair')}
      submitLabel={t('card.settings.pairSubmit')}
      isBusy={isBusy}
      error={failureReason ? t(`card.reasons.${failureReason}`) : errorText}
      onSubmit={form.submit}
      onCancel={onClose}
    >
      <NetworkAddressFields
        form={form}
        hostHint={t('card.settings.addressHint')}
        portHint={t('card.settings.portHint', { port: DEFAULT_TERMINAL_PORT })}
      />
      <TextField
        secureTextEntry
        label={t('card.settings.password')}
        hint={t('card.settings.passwordHint')}
        error={
          isSubmitted && !isTerminalPassword(password)
            ? t('card.settings.passwordInvalid')
            : undefined
        }
        keyboardType="number-pad"
        autoComplete="off"
        value={passwordText}
        onChangeText={setPasswordText}
        onSubmitEditing={form.submit}
      />
    </FormDialog>
  );
}
