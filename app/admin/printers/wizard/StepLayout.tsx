import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListDetailScreen } from '@/components/ListDetailScreen';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StepIndicator } from '@/components/StepIndicator';
import { Text } from '@/components/Text';
import type { PrinterDraft } from '@/core/navigation/printer-routes';
import { selectPrinters } from '@/core/printing/selectors';
import { useLayout } from '@/hooks/use-layout';
import { useAppSelector } from '@/hooks/use-store';
import { spacing } from '@/theme/layout';
import { StepList } from './StepList';
import { listStepNames, type StepName } from './steps';

interface StepLayoutProps {
  name: StepName;
  /** Absent in the first step. */
  printer?: PrinterDraft;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a step. A tablet shows the list of steps beside it. */
export function StepLayout({ name, printer, footer, children }: StepLayoutProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEditing = useAppSelector(selectPrinters).some(({ id }) => id === printer?.id);
  const { isTablet } = useLayout();
  const stepNames = listStepNames(printer);
  const step = stepNames.indexOf(name) + 1;
  const stepCount = stepNames.length;
  const header = (
    <ScreenHeader
      title={t(isEditing ? 'printing.wizard.editTitle' : 'printing.wizard.title')}
      subtitle={t('common.stepOf', { step, stepCount })}
      onBack={navigation.goBack}
    />
  );
  const stepScreen = (
    <Screen header={!isTablet && header} footer={footer}>
      <StepIndicator step={step} stepCount={stepCount} />
      <Text role="heading" variant="title" style={styles.heading}>
        {t(`printing.wizard.${name}.heading`)}
      </Text>
      {children}
    </Screen>
  );

  if (!isTablet) return stepScreen;
  return (
    <ListDetailScreen header={header} detail={stepScreen}>
      <StepList currentName={name} printer={printer} />
    </ListDetailScreen>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm },
});
