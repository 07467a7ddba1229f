import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { AmountField, type AmountFieldProps } from './AmountField';
import type { FormFieldBinding } from './FormTextField';

type InputProps = Omit<AmountFieldProps, 'initialCents' | 'onChangeCents' | 'error'>;

/** An `AmountField` bound to a react-hook-form value in cents, which is 0 while the text is invalid. */
export function FormAmountField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FormFieldBinding<Values, Output> & InputProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <AmountField
      {...inputProps}
      initialCents={field.value}
      error={fieldState.error?.message}
      onChangeCents={(amountCents) => field.onChange(amountCents ?? 0)}
    />
  );
}
