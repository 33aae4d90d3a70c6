import type { ReactNode } from 'react';

import { ChipGroup, type ChipGroupProps } from './chip-group';
import { Field, type FieldProps } from './field';

export function ChipField<Value extends string | number | boolean>({
  hint,
  error,
  ...groupProps
}: FieldProps & ChipGroupProps<Value>): ReactNode {
  return (
    <Field label={groupProps.label} hint={hint} error={error}>
      <ChipGroup {...groupProps} />
    </Field>
  );
}
