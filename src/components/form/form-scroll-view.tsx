import type { ComponentProps, ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

/** The height of `FormFooter` with an error line, and a margin. */
const FOOTER_CLEARANCE = 140;

/** Scrolls the focused field clear of the keyboard and of the footer above it. */
export function FormScrollView(props: ComponentProps<typeof KeyboardAwareScrollView>): ReactNode {
  return (
    <KeyboardAwareScrollView
      {...props}
      bottomOffset={FOOTER_CLEARANCE}
      // Restoring the earlier offset would undo the scroll to a field error.
      disableScrollOnKeyboardHide
      keyboardShouldPersistTaps="handled"
    />
  );
}
