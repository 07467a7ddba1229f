import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import type { WizardStepProps } from '@/core/navigation/printer-routes';
import { DefaultKindSwitches } from '../DefaultKindSwitches';
import { useNameForm } from '../use-name-form';
import { useFinishWizard } from './use-finish-wizard';
import { StepLayout } from './StepLayout';

export function DefaultsStep({ navigation, route }: WizardStepProps<'DefaultsStep'>): ReactElement {
  const { t } = useTranslation();
  const [printer, setPrinter] = useState(route.params.printer);
  const { control, handleSubmit } = useNameForm(printer.name);
  const { finishWizard, isBusy, errorText } = useFinishWizard();
  const isLastStep = printer.kind !== 'receipt';

  const submit = handleSubmit(async ({ name }) => {
    if (isLastStep) await finishWizard({ ...printer, name });
    else navigation.navigate('DrawerStep', { printer: { ...printer, name } });
  });

  return (
    <StepLayout
      name="defaults"
      printer={printer}
      footer={
        <>
          {errorText && <Banner tone="error" title={errorText} />}
          <Button
            label={t(isLastStep ? 'printing.wizard.save' : 'common.continue')}
            isBusy={isBusy}
            onPress={submit}
          />
        </>
      }
    >
      <DefaultKindSwitches
        printer={printer}
        isDisabled={isBusy}
        onChange={(defaultKinds) => setPrinter({ ...printer, defaultKinds })}
      />
      <FormTextField control={control} name="name" label={t('printing.wizard.defaults.name')} />
    </StepLayout>
  );
}
