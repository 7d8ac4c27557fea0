import type { ReactElement } from 'react';
import {
  Controller,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

type FormTextFieldProps<Values extends FieldValues, Output> = TextFieldProps &
  Pick<UseControllerProps<Values, FieldPath<Values>, Output>, 'control' | 'name' | 'rules'>;

/** A `TextField` bound to react-hook-form. A validation error takes precedence over `error`. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  rules,
  error,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      rules={rules}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message ?? error}
          {...fieldProps}
        />
      )}
    />
  );
}
