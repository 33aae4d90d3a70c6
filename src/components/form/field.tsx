import { type ReactNode, use, useEffect, useRef } from 'react';
import { View, type ViewInstance } from 'react-native';

import { SPACING } from '../../theme/dimensions';
import { ErrorText } from '../error-text';
import { Text } from '../text';
import { InvalidFieldsContext } from './invalid-fields-context';

export type FieldProps = { label: string; hint?: string; error?: string };

/** The visible label, hint and error around a control. The control carries the accessible name. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const invalidFields = use(InvalidFieldsContext);
  const viewRef = useRef<ViewInstance>(null);
  useEffect(() => {
    const view = viewRef.current;
    if (!error || !view || !invalidFields) return undefined;
    invalidFields.add(view);
    return () => {
      invalidFields.delete(view);
    };
  }, [error, invalidFields]);

  return (
    <View ref={viewRef} style={{ gap: SPACING.sm }}>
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
    </View>
  );
}
