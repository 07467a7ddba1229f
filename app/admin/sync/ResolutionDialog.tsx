import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { FormDialog } from '@/components/FormDialog';
import { FormTextField } from '@/components/FormTextField';
import { useRequest } from '@/hooks/use-request';
import { createTextSchema } from '../form-schemas';

/** What can be done about one listed item. Each `resolve` rejects if it fails. */
export interface Resolutions {
  explanation: string;
  /** The harmless ways out. The first is the primary action. */
  actions: { label: string; resolve: () => Promise<unknown> }[];
  /** Cannot be undone, so it asks for a reason. */
  finalAction?: { label: string; warning: string; resolve: (reason: string) => Promise<unknown> };
}

interface ResolutionDialogProps extends Resolutions {
  title: string;
  onClose: () => void;
}

export function ResolutionDialog(props: ResolutionDialogProps): ReactElement {
  const { title, explanation, actions, finalAction, onClose } = props;
  const { t } = useTranslation();
  const { isBusy, errorText, sendRequest } = useRequest();
  const [chosenLabel, setChosenLabel] = useState<string | null>(null);

  if (finalAction && chosenLabel === finalAction.label) {
    return <ReasonDialog title={title} action={finalAction} onClose={onClose} />;
  }
  return (
    <Dialog
      isVisible
      title={title}
      message={explanation}
      isDismissable={!isBusy}
      onDismiss={onClose}
      footer={
        <>
          {errorText ? <Banner tone="error" title={errorText} /> : null}
          {actions.map(({ label, resolve }, index) => (
            <Button
              key={label}
              variant={index === 0 ? 'primary' : 'outline'}
              label={label}
              isBusy={isBusy && chosenLabel === label}
              onPress={() => {
                setChosenLabel(label);
                void sendRequest(() => resolve().then(onClose));
              }}
            />
          ))}
          {finalAction && (
            <Button
              variant="danger"
              label={finalAction.label}
              isDisabled={isBusy}
              onPress={() => setChosenLabel(finalAction.label)}
            />
          )}
          <Button variant="text" label={t('common.close')} isDisabled={isBusy} onPress={onClose} />
        </>
      }
    />
  );
}

interface ReasonDialogProps {
  title: string;
  action: NonNullable<Resolutions['finalAction']>;
  onClose: () => void;
}

function ReasonDialog({ title, action, onClose }: ReasonDialogProps): ReactElement {
  const { t } = useTranslation();
  const { isBusy, errorText, sendRequest } = useRequest();
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(object({ reason: createTextSchema(t) })),
    defaultValues: { reason: '' },
  });
  const submitForm = handleSubmit(({ reason }) =>
    sendRequest(() => action.resolve(reason).then(onClose)),
  );

  return (
    <FormDialog
      isVisible
      isDestructive
      title={title}
      message={action.warning}
      submitLabel={action.label}
      isBusy={isBusy}
      isDirty={formState.isDirty}
      error={errorText}
      onSubmit={submitForm}
      onCancel={onClose}
    >
      <FormTextField
        control={control}
        name="reason"
        label={t('sync.reason')}
        hint={t('sync.reasonHint')}
        autoFocus
        returnKeyType="done"
      />
    </FormDialog>
  );
}
