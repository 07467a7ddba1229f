import type { ReactElement } from 'react';
import type { Control, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/FormTextField';
import type { PinValues } from './form-schemas';

// No maxLength: cutting a masked PIN short would save one that the user does not know.
const PIN_INPUT_PROPS = {
  secureTextEntry: true,
  keyboardType: 'number-pad',
  autoComplete: 'off',
  textContentType: 'oneTimeCode',
} as const;

interface PinFieldsProps<Values extends PinValues> {
  control: Control<Values>;
  setFocus: (name: keyof PinValues) => void;
  onSubmit: () => void;
}

export function PinFields<Values extends PinValues>({
  control,
  setFocus,
  onSubmit,
}: PinFieldsProps<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        {...PIN_INPUT_PROPS}
        control={control}
        name={'pin' as Path<Values>}
        label={t('accounts.pinForm.pin')}
        hint={t('accounts.pinForm.hint')}
        onNext={() => setFocus('repeatedPin')}
      />
      <FormTextField
        {...PIN_INPUT_PROPS}
        control={control}
        name={'repeatedPin' as Path<Values>}
        label={t('accounts.pinForm.repeatedPin')}
        returnKeyType="done"
        onSubmitEditing={() => onSubmit()}
      />
    </>
  );
}
