import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StepIndicator } from '@/components/StepIndicator';
import { Text } from '@/components/Text';
import type { PrinterDraft } from '@/core/navigation/printer-routes';
import { selectPrinters } from '@/core/printing/selectors';
import { useAppSelector } from '@/hooks/use-store';
import { spacing } from '@/theme/layout';

const STEP_NUMBERS = { kind: 1, connection: 2, test: 3, defaults: 4, drawer: 5 } as const;

interface StepLayoutProps {
  name: keyof typeof STEP_NUMBERS;
  /** Absent in the first step. */
  printer?: PrinterDraft;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a step. Only a receipt printer has the drawer step. */
export function StepLayout({ name, printer, footer, children }: StepLayoutProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEditing = useAppSelector(selectPrinters).some(({ id }) => id === printer?.id);
  const step = STEP_NUMBERS[name];
  const stepCount = STEP_NUMBERS[!printer || printer.kind === 'receipt' ? 'drawer' : 'defaults'];
  return (
    <Screen
      width="narrow"
      header={
        <ScreenHeader
          title={t(isEditing ? 'printing.wizard.editTitle' : 'printing.wizard.title')}
          subtitle={t('common.stepOf', { step, stepCount })}
          onBack={navigation.goBack}
        />
      }
      footer={footer}
    >
      <StepIndicator step={step} stepCount={stepCount} />
      <Text role="heading" variant="title" style={styles.heading}>
        {t(`printing.wizard.${name}.heading`)}
      </Text>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm },
});
