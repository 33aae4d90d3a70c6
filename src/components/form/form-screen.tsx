import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme/dimensions';
import { FormFooter } from './form-footer';
import { FormScrollView } from './form-scroll-view';
import type { FormSubmission } from './use-save-form';

type FormScreenProps = { title: string; form: FormSubmission; children: ReactNode };

export function FormScreen({ title, form, children }: FormScreenProps): ReactNode {
  return (
    <>
      <Stack.Screen options={{ title }} />
      <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
      <FormFooter submit={form.submit} submitError={form.submitError} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, padding: SPACING.lg },
});
