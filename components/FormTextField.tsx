import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

export interface FormFieldBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type InputProps = Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'> & {
  /** Turns the return key into Next, which keeps the keyboard open. */
  onNext?: () => void;
};

/** A `TextField` bound to react-hook-form. The schema's messages must be translated text. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  onNext,
  ...inputProps
}: FormFieldBinding<Values, Output> & InputProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...(onNext && { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: onNext })}
      {...inputProps}
      ref={ref}
      value={value ?? ''}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
