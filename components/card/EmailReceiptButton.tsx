import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { FormDialog } from '@/components/FormDialog';
import { EmailReceiptField } from './EmailReceiptField';
import { useEmailReceiptForm } from './use-email-receipt-form';

function EmailReceiptDialog({
  orderId,
  onClose,
}: {
  orderId: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const form = useEmailReceiptForm(orderId, onClose);
  return (
    <FormDialog
      isVisible
      title={t('card.email.action')}
      submitLabel={t('card.email.send')}
      isBusy={form.isBusy}
      isDirty={form.isDirty}
      error={form.errorText}
      onSubmit={form.submit}
      onCancel={onClose}
    >
      <EmailReceiptField form={form} autoFocus />
    </FormDialog>
  );
}

export function EmailReceiptButton({ orderId }: { orderId: string }): ReactElement {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Button
        variant="outline"
        icon="mail-outline"
        label={t('card.email.action')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <EmailReceiptDialog orderId={orderId} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
