import { ACCOUNTING_SETTINGS } from '@/dev/seed/accounting';
import type { Accounting } from '@/domain/api/accounting';
import { getTranslator } from '@/locales';
import { createSettingsSchema, isEndingLink, toSettings, toSettingsValues } from './settings-form';

const accounting: Accounting = {
  settings: { ...ACCOUNTING_SETTINGS, accounts: { revenue7: 8301 }, cashAccounts: { b: 1010 } },
  registers: [
    { id: 'a', name: 'Foyer' },
    { id: 'b', name: 'Studio' },
  ],
  link: 'linked',
  transfers: [],
};
const values = toSettingsValues(accounting);
const schema = createSettingsSchema(getTranslator('en'));

describe('the accounting settings form', () => {
  it('returns unedited settings as they were', () => {
    expect(toSettings(schema.validateSync(values), accounting)).toEqual(accounting.settings);
  });

  it('reads a number with spaces', () => {
    const settings = toSettings({ ...values, consultantNumber: ' 29 099 ' }, accounting);
    expect(settings.consultantNumber).toBe(29099);
  });

  it('returns to the default account for an emptied field', () => {
    expect(toSettings({ ...values, cashAccounts: ['', ' '] }, accounting).cashAccounts).toEqual({});
  });

  it.each([
    [{ consultantNumber: '1000' }, 'Enter a number from 1001 to 9999999.'],
    [{ clientNumber: '' }, 'Enter a number from 1 to 99999.'],
    [{ cashAccounts: ['10,5', ''] }, 'Enter a number from 1 to 99999999.'],
  ])('refuses %j', (changes, message) => {
    expect(() => schema.validateSync({ ...values, ...changes })).toThrow(message);
  });

  it.each([
    [{ clientNumber: '7' }, true],
    [{ chart: 'SKR04' as const }, false],
  ])('tells whether %j ends the link to DATEV', (changes, expected) => {
    expect(isEndingLink({ ...values, ...changes }, accounting)).toBe(expected);
  });
});
