import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import type { WizardStepProps } from '@/core/navigation/printer-routes';
import { createTextSchema } from '../../form-schemas';
import { DefaultKindSwitches } from '../DefaultKindSwitches';
import { StepLayout } from './StepLayout';
import { useFinishWizard } from './use-finish-wizard';

export function DefaultsStep({ navigation, route }: WizardStepProps<'DefaultsStep'>): ReactElement {
  const { t } = useTranslation();
  const [printer, setPrinter] = useState(route.params.printer);
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(object({ name: createTextSchema(t) })),
    defaultValues: { name: printer.name },
  });
  const { finishWizard, isBusy, errorText } = useFinishWizard();
  const isLastStep = printer.kind !== 'receipt';

  const submitForm = handleSubmit(async ({ name }) => {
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
            onPress={submitForm}
          />
        </>
      }
    >
      <DefaultKindSwitches
        printer={printer}
        isDisabled={isBusy}
        onChange={(defaultKinds) => setPrinter({ ...printer, defaultKinds })}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('printing.wizard.defaults.name')}
        returnKeyType="done"
      />
    </StepLayout>
  );
}
