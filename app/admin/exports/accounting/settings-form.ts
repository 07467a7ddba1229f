import { array, mixed, number, object, type ObjectSchema, string, type StringSchema } from 'yup';
import {
  ACCOUNT_ROLES,
  type AccountingVariant,
  type Chart,
  NUMBER_RANGES,
  parseRangedNumber,
} from '@/domain/accounting';
import type { Accounting, AccountingSettings } from '@/domain/api/accounting';
import type { Translator } from '@/locales';

/** An empty account stands for the chart's default. */
export interface SettingsValues {
  variant: AccountingVariant;
  chart: Chart;
  consultantNumber: string;
  clientNumber: string;
  fiscalYearStartMonth: number;
  /** In the order of `ACCOUNT_ROLES`. */
  accounts: string[];
  /** In the order of `Accounting.registers`. */
  cashAccounts: string[];
}

type NumberField = keyof typeof NUMBER_RANGES;

function createNumberSchema(t: Translator, field: NumberField): StringSchema<string> {
  const range = NUMBER_RANGES[field];
  const isValid = (text: string): boolean =>
    (field === 'account' && text.trim() === '') || parseRangedNumber(text, range) !== null;
  return string().defined().test('range', t('accounting.numberRange', range), isValid);
}

export function createSettingsSchema(t: Translator): ObjectSchema<SettingsValues> {
  const accountsSchema = array(createNumberSchema(t, 'account')).defined();
  return object({
    variant: mixed<AccountingVariant>().defined(),
    chart: mixed<Chart>().defined(),
    consultantNumber: createNumberSchema(t, 'consultantNumber'),
    clientNumber: createNumberSchema(t, 'clientNumber'),
    fiscalYearStartMonth: number().defined(),
    accounts: accountsSchema,
    cashAccounts: accountsSchema,
  });
}

export function toSettingsValues({ settings, registers }: Accounting): SettingsValues {
  return {
    variant: settings?.variant ?? 'connect',
    chart: settings?.chart ?? 'SKR03',
    consultantNumber: String(settings?.consultantNumber ?? ''),
    clientNumber: String(settings?.clientNumber ?? ''),
    fiscalYearStartMonth: settings?.fiscalYearStartMonth ?? 1,
    accounts: ACCOUNT_ROLES.map((role) => String(settings?.accounts[role] ?? '')),
    cashAccounts: registers.map(({ id }) => String(settings?.cashAccounts[id] ?? '')),
  };
}

function parseAccounts(keys: readonly string[], texts: string[]): Record<string, number> {
  const entries = keys.flatMap((key, index) => {
    const account = parseRangedNumber(texts[index] ?? '', NUMBER_RANGES.account);
    return account === null ? [] : [[key, account] as const];
  });
  return Object.fromEntries(entries);
}

/** A number that has not passed the schema becomes 0, which the server refuses. */
export function toSettings(values: SettingsValues, { registers }: Accounting): AccountingSettings {
  const parseField = (field: 'consultantNumber' | 'clientNumber'): number =>
    parseRangedNumber(values[field], NUMBER_RANGES[field]) ?? 0;
  const registerIds = registers.map(({ id }) => id);
  return {
    ...values,
    consultantNumber: parseField('consultantNumber'),
    clientNumber: parseField('clientNumber'),
    accounts: parseAccounts(ACCOUNT_ROLES, values.accounts),
    cashAccounts: parseAccounts(registerIds, values.cashAccounts),
  };
}

/** Whether saving `values` makes the server end the link to DATEV. */
export function isEndingLink(values: SettingsValues, accounting: Accounting): boolean {
  const editedSettings = toSettings(values, accounting);
  const linkedFields = ['variant', 'consultantNumber', 'clientNumber'] as const;
  return (
    accounting.link === 'linked' &&
    linkedFields.some((field) => editedSettings[field] !== accounting.settings?.[field])
  );
}
