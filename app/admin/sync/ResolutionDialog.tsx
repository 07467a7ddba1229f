import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { useRequest } from '@/hooks/use-request';
import { TextDialog } from '../TextDialog';

/** What can be done about one listed item. Each `resolve` rejects if it fails. */
export interface Resolutions {
  explanation: string;
  /** Need no confirmation. The first is the primary action. */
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
    return (
      <TextDialog
        isDestructive
        title={title}
        message={finalAction.warning}
        submitLabel={finalAction.label}
        field={{ label: t('sync.reason'), hint: t('sync.reasonHint') }}
        onSave={finalAction.resolve}
        onClose={onClose}
      />
    );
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
              isDisabled={isBusy}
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
