import type { AccountingSettings } from '@/domain/api/accounting';

export const ACCOUNTING_SETTINGS: AccountingSettings = {
  variant: 'connect',
  chart: 'SKR03',
  consultantNumber: 29098,
  clientNumber: 55003,
  fiscalYearStartMonth: 1,
  accounts: {},
  cashAccounts: {},
};
