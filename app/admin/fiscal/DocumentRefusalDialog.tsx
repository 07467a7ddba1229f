import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '@/components/FormDialog';
import { TextField } from '@/components/TextField';
import { useDocumentRefusalMutation } from '@/core/cash-book/fiscal-queries';
import { textSchema } from '@/domain/api/fields';
import { MAX_TEXT_LENGTH } from '@/domain/limits';
import { useErrorText } from '@/hooks/use-error-text';

interface DocumentRefusalDialogProps {
  recordId: string;
  recordName: string;
  onClose: () => void;
}

export function DocumentRefusalDialog({
  recordId,
  recordName,
  onClose,
}: DocumentRefusalDialogProps): ReactElement {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const [reason, setReason] = useState('');
  const [documentRefusal, { isLoading, error }] = useDocumentRefusalMutation();

  async function submit(): Promise<void> {
    const result = await documentRefusal({ id: recordId, reason });
    if (!result.error) onClose();
  }

  return (
    <FormDialog
      isVisible
      isDestructive
      title={t('fiscal.refused.documentTitle')}
      message={t('fiscal.refused.documentMessage', { name: recordName })}
      submitLabel={t('fiscal.refused.document')}
      isSubmitDisabled={!textSchema.safeParse(reason).success}
      isDirty={reason !== ''}
      isBusy={isLoading}
      error={error && getErrorText(error)}
      onSubmit={() => void submit()}
      onCancel={onClose}
    >
      <TextField
        label={t('fiscal.refused.reason')}
        value={reason}
        onChangeText={setReason}
        maxLength={MAX_TEXT_LENGTH}
        multiline
      />
    </FormDialog>
  );
}
