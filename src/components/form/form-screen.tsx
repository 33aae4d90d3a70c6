import { Stack } from 'expo-router';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View, type ViewInstance } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { SPACING } from '../../theme/dimensions';
import { FormFooter } from './form-footer';
import { FormScrollView } from './form-scroll-view';
import { InvalidFieldsContext } from './invalid-fields-context';
import type { FormSubmission } from './use-save-form';

type FormScreenProps = { title: string; form: FormSubmission; children: ReactNode };

function measureTopOffset(view: ViewInstance, ancestor: ViewInstance): Promise<number> {
  return new Promise((resolve) => view.measureLayout(ancestor, (_left, top) => resolve(top)));
}

/** After a Save that fails validation, it scrolls to the topmost field with an error. */
export function FormScreen({ title, form, children }: FormScreenProps): ReactNode {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<ViewInstance>(null);
  const [invalidFields] = useState(() => new Set<ViewInstance>());
  const [submitCount, setSubmitCount] = useState(0);

  async function submit(): Promise<void> {
    await form.submit();
    setSubmitCount((count) => count + 1);
  }

  // An effect, so that the fields have rendered their errors.
  useEffect(() => {
    const content = contentRef.current;
    if (!content || invalidFields.size === 0) return;
    Keyboard.dismiss();
    void Promise.all([...invalidFields].map((view) => measureTopOffset(view, content))).then(
      (offsets) => scrollViewRef.current?.scrollTo({ y: Math.min(...offsets) - SPACING.lg }),
    );
  }, [invalidFields, submitCount]);

  return (
    <InvalidFieldsContext value={invalidFields}>
      <Stack.Screen options={{ title }} />
      <FormScrollView ref={scrollViewRef}>
        <View ref={contentRef} style={styles.content}>
          {children}
        </View>
      </FormScrollView>
      <FormFooter submit={submit} submitError={form.submitError} />
    </InvalidFieldsContext>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, padding: SPACING.lg },
});
