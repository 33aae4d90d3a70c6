import type { ReactNode } from 'react';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewProps,
} from 'react-native-keyboard-controller';

/** The height of `FormFooter` with an error line, and a margin. */
const FOOTER_CLEARANCE = 140;

/** Scrolls the focused field clear of the keyboard and of the footer above it. */
export function FormScrollView(props: KeyboardAwareScrollViewProps): ReactNode {
  return (
    <KeyboardAwareScrollView
      {...props}
      bottomOffset={FOOTER_CLEARANCE}
      keyboardShouldPersistTaps="handled"
    />
  );
}
