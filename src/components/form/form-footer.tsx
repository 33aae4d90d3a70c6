import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../theme/dimensions';
import { useColors } from '../../theme/use-colors';
import { ActionBar } from '../action-bar';
import { Button } from '../button';
import { ErrorText } from '../error-text';
import type { FormSubmission } from './use-save-form';

/** Cancel and Save, which stay above the keyboard. */
export function FormFooter({ submit, submitError }: FormSubmission): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.footer, { backgroundColor: colors.background, borderColor: colors.border }]}
    >
      <View style={styles.error}>
        <ErrorText message={submitError} />
      </View>
      <ActionBar>
        <Button label="Cancel" variant="outline" onPress={router.back} />
        <Button label="Save" grow onPress={submit} />
      </ActionBar>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: 1 },
  error: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
