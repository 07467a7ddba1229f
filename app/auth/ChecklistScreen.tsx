import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import type { AuthStackParamList } from '@/core/navigation/auth-routes';
import { selectPrinters } from '@/core/printing/selectors';
import { selectActiveAccount, selectCashier } from '@/core/session/selectors';
import { checklistClosed } from '@/core/session/slice';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { AuthHeading } from './AuthHeading';
import { SwitchAccountButton } from './SwitchAccountButton';

const STEPS = [
  { key: 'pin', route: 'FirstManager', icon: 'keypad-outline', isRepeatable: false },
  { key: 'company', route: 'Company', icon: 'business-outline', isRepeatable: true },
  {
    key: 'register',
    route: 'ChecklistRegister',
    icon: 'calculator-outline',
    isRepeatable: false,
  },
  { key: 'printers', route: 'PrinterWizard', icon: 'print-outline', isRepeatable: true },
] as const satisfies { key: string; route: string; icon: IconName; isRepeatable: boolean }[];

export function ChecklistScreen({
  navigation,
}: NativeStackScreenProps<AuthStackParamList, 'Checklist'>): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const account = useAppSelector(selectActiveAccount);
  const cashier = useAppSelector(selectCashier);
  const printerCount = useAppSelector((state) => selectPrinters(state).length);
  if (!account) return null;

  const { organisation, register } = account.session;
  const { address } = organisation;
  // What each finished step has produced.
  const results = {
    pin: cashier?.name,
    company: address && `${address.street}, ${address.city}`,
    register: register?.name,
    printers: printerCount > 0 && t('accounts.status.printerCount', { count: printerCount }),
  };
  const nextStep = STEPS.find(({ key }) => !results[key]);
  const doneCount = STEPS.filter(({ key }) => results[key]).length;
  const progressText = t('accounts.checklist.progress', { doneCount, stepCount: STEPS.length });
  const closeChecklist = (): void => void dispatch(checklistClosed(account.id));

  return (
    <Screen
      width="narrow"
      contentStyle={styles.content}
      footer={
        <>
          <Button
            label={t(
              nextStep ? `accounts.checklist.${nextStep.key}.action` : 'accounts.checklist.finish',
            )}
            onPress={nextStep ? () => navigation.navigate(nextStep.route) : closeChecklist}
          />
          {nextStep?.key === 'printers' ? (
            <Button
              variant="text"
              size="small"
              label={t('accounts.checklist.skipPrinters')}
              onPress={closeChecklist}
            />
          ) : (
            <SwitchAccountButton />
          )}
        </>
      }
    >
      <AuthHeading
        title={t(nextStep ? 'accounts.checklist.title' : 'accounts.checklist.doneTitle')}
        subtitle={organisation.name}
      />
      <SectionLabel>{progressText}</SectionLabel>
      <ProgressBar fraction={doneCount / STEPS.length} label={progressText} />
      <ListGroup>
        {STEPS.map((step) => {
          const result = results[step.key];
          const isNext = step === nextStep;
          const canOpen = isNext || (Boolean(result) && step.isRepeatable);
          const openTone = isNext ? 'primary' : 'neutral';
          return (
            <ListRow
              key={step.key}
              icon={result ? 'checkmark' : step.icon}
              tone={result ? 'success' : openTone}
              title={t(`accounts.checklist.${step.key}.title`)}
              caption={result || t(`accounts.checklist.${step.key}.caption`)}
              hasChevron={canOpen}
              onPress={canOpen ? () => navigation.navigate(step.route) : undefined}
            />
          );
        })}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
