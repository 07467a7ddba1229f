import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PrinterConfig, PrinterConnection } from '@/domain/api/printers';

/** A new printer has no connection until the wizard's second step. */
export type PrinterDraft = Omit<PrinterConfig, 'connection'> & { connection?: PrinterConnection };

/** Each step passes the printer, as entered so far, to the next. */
export type WizardStackParamList = {
  KindStep: undefined;
  ConnectionStep: { printer: PrinterDraft };
  TestStep: { printer: PrinterConfig };
  DefaultsStep: { printer: PrinterConfig };
  DrawerStep: { printer: PrinterConfig };
};

export type PrinterStackParamList = {
  PrinterList: undefined;
  PrinterDetail: { printerId: string };
  PrintQueue: undefined;
  PrinterWizard: NavigatorScreenParams<WizardStackParamList> | undefined;
};

export type WizardStepProps<Name extends keyof WizardStackParamList> = NativeStackScreenProps<
  WizardStackParamList,
  Name
>;

export type PrinterScreenProps<Name extends keyof PrinterStackParamList> = NativeStackScreenProps<
  PrinterStackParamList,
  Name
>;
