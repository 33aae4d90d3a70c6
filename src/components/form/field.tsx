import type { ReactNode } from 'react';

import { ErrorText } from '../error-text';
import { Column } from '../flex';
import { Text } from '../text';

export type FieldProps = { label: string; hint?: string; error?: string };

/** The visible label, hint and error around a control. The control carries the accessible name. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="sm">
      <Text aria-hidden variant="label" color="secondaryText">
        {label}
      </Text>
      {children}
      {hint ? (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      ) : null}
      <ErrorText message={error} />
    </Column>
  );
}
