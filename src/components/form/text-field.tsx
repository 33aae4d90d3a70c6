import type { ReactNode } from 'react';

import { Field, type FieldProps } from './field';
import { TextInput, type TextInputProps } from './text-input';

export function TextField({
  label,
  hint,
  error,
  ...inputProps
}: FieldProps & TextInputProps): ReactNode {
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput {...inputProps} label={label} hasError={error !== undefined} />
    </Field>
  );
}
