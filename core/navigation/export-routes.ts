import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Accounting } from '@/domain/api/accounting';
import type { ExportFormat } from '@/domain/api/exports';

export type ExportStackParamList = {
  Archive: undefined;
  NewExport: { format: ExportFormat } | undefined;
  Accounting: undefined;
  AccountingSettings: { accounting: Accounting };
  AdvisorGrants: undefined;
  AdvisorGrant: { grantId: string };
};

export type ExportScreenProps<Name extends keyof ExportStackParamList> = NativeStackScreenProps<
  ExportStackParamList,
  Name
>;
