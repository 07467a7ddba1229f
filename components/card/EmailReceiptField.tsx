import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/FormTextField';
import type { EmailReceiptForm } from './use-email-receipt-form';

export function EmailReceiptField({
  form,
  autoFocus,
}: {
  form: EmailReceiptForm;
  autoFocus?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={form.control}
      name="email"
      label={t('card.email.address')}
      hint={t('card.email.notice')}
      icon="mail-outline"
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
      // The device must not learn buyers' addresses or offer its owner's.
      autoComplete="off"
      autoFocus={autoFocus}
      returnKeyType="send"
      onSubmitEditing={form.submit}
    />
  );
}
