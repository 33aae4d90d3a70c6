import { router, usePreventRemove } from 'expo-router';
import { type FormikProps, type FormikValues, useFormik } from 'formik';
import { useEffect, useRef, useState } from 'react';
import type { Schema } from 'yup';

import { SAVE_ERROR_MESSAGE } from '../../domain/labels';
import { useServices } from '../../services/services-context';

type SaveFormOptions<Values> = {
  initialValues: Values;
  /** A function is called at each validation. */
  validationSchema: Schema | (() => Schema);
  save: (values: Values) => Promise<unknown>;
  successMessage: string;
};

export type FormSubmission = { submit: () => Promise<void>; submitError: string | undefined };

export type SaveForm<Values> = FormSubmission &
  Pick<FormikProps<Values>, 'values' | 'errors' | 'dirty' | 'setValues'> & {
    setField: <Name extends keyof Values & string>(name: Name, value: Values[Name]) => void;
  };

/** A form screen's state. It goes back after a save, and asks before it discards changes. */
export function useSaveForm<Values extends FormikValues>({
  initialValues,
  validationSchema,
  save,
  successMessage,
}: SaveFormOptions<Values>): SaveForm<Values> {
  const { showToast, showConfirmation } = useServices();
  const [status, setStatus] = useState<'new' | 'submitted' | 'failed' | 'saved' | 'discarded'>(
    'new',
  );
  // A ref, because a second press can arrive before React renders the state of the first.
  const isLocked = useRef(false);

  const { values, errors, dirty, isValid, setValues, setFieldValue, submitForm } = useFormik({
    initialValues,
    validationSchema,
    validateOnChange: status !== 'new',
    onSubmit: (submittedValues) => save(submittedValues).then(() => true),
  });

  async function submit(): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setStatus('submitted');
    // submitForm resolves to the result of onSubmit, or to undefined when validation fails.
    const isSaved: unknown = await submitForm().catch(() => setStatus('failed'));
    if (isSaved) {
      showToast(successMessage, 'success');
      setStatus('saved');
    } else {
      isLocked.current = false;
    }
  }

  usePreventRemove(dirty && status !== 'saved' && status !== 'discarded', ({ repeat }) => {
    function discardChanges(): void {
      setStatus('discarded');
      repeat();
    }
    showConfirmation({
      title: 'Discard your changes?',
      cancelLabel: 'Keep editing',
      actions: [{ label: 'Discard', isDestructive: true, onPress: discardChanges }],
    });
  });

  // An effect, so that usePreventRemove has released the screen by the time it navigates.
  useEffect(() => {
    if (status === 'saved') router.back();
  }, [status]);

  const saveError = status === 'failed' ? SAVE_ERROR_MESSAGE : undefined;
  return {
    values,
    errors,
    dirty,
    setValues,
    setField: setFieldValue,
    submit,
    submitError: isValid ? saveError : 'Check the highlighted fields',
  };
}
