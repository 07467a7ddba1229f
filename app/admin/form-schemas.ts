import { object, type ObjectSchema, ref, string, type StringSchema } from 'yup';
import { MAX_TEXT_LENGTH } from '@/domain/limits';
import { isValidPin } from '@/domain/pin';
import type { Translator } from '@/locales';

export interface PinValues {
  pin: string;
  repeatedPin: string;
}

export interface CashierValues extends PinValues {
  name: string;
}

export const EMPTY_PIN_VALUES: PinValues = { pin: '', repeatedPin: '' };
export const EMPTY_CASHIER_VALUES: CashierValues = { name: '', ...EMPTY_PIN_VALUES };

export function createTextSchema(t: Translator, maxLength = MAX_TEXT_LENGTH): StringSchema<string> {
  return string()
    .trim()
    .required(t('common.validation.required'))
    .max(maxLength, t('common.validation.tooLong', { maxLength }));
}

export function createPinSchema(t: Translator): ObjectSchema<PinValues> {
  return object({
    pin: string().defined().test('pin', t('accounts.pinForm.invalid'), isValidPin),
    repeatedPin: string()
      .defined()
      .oneOf([ref('pin')], t('accounts.pinForm.mismatch')),
  });
}

export function createCashierSchema(t: Translator): ObjectSchema<CashierValues> {
  return createPinSchema(t).shape({ name: createTextSchema(t) });
}
