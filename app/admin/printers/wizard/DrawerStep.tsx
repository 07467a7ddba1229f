import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { RadioRow } from '@/components/RadioRow';
import type { WizardStepProps } from '@/core/navigation/printer-routes';
import { useFinishWizard } from './use-finish-wizard';
import { StepLayout } from './StepLayout';

/** It offers no test pulse: the drawer opens only for a booked cash movement. */
export function DrawerStep({ route }: WizardStepProps<'DrawerStep'>): ReactElement {
  const { printer } = route.params;
  const { t } = useTranslation();
  const [hasDrawer, setHasDrawer] = useState(printer.hasDrawer);
  const { finishWizard, isBusy, errorText } = useFinishWizard();
  return (
    <StepLayout
      name="drawer"
      printer={printer}
      footer={
        <>
          {errorText && <Banner tone="error" title={errorText} />}
          <Button
            label={t('printing.wizard.save')}
            isBusy={isBusy}
            onPress={() => void finishWizard({ ...printer, hasDrawer })}
          />
        </>
      }
    >
      <ListGroup>
        <RadioRow
          icon="cash-outline"
          title={t('printing.wizard.drawer.yes')}
          caption={t('printing.wizard.drawer.yesCaption')}
          isSelected={hasDrawer}
          onPress={() => setHasDrawer(true)}
        />
        <RadioRow
          icon="hand-left-outline"
          tone="neutral"
          title={t('printing.wizard.drawer.no')}
          caption={t('printing.wizard.drawer.noCaption')}
          isSelected={!hasDrawer}
          onPress={() => setHasDrawer(false)}
        />
      </ListGroup>
    </StepLayout>
  );
}
