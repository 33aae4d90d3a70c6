import { router, usePreventRemove } from 'expo-router';
import { type FormikErrors, type FormikProps, type FormikValues, useFormik } from 'formik';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Schema } from 'yup';

import { SAVE_ERROR_MESSAGE } from '../../domain/labels';
import { useServices } from '../../services/services-context';

type SaveFormOptions<Values> = {
  initialValues: Values;
  /** A function is called at each validation. */
  validationSchema: Schema | (() => Schema);
  save: (values: Values) => Promise<unknown>;
  successMessage: string;
  /** True when `initialValues` are not saved either, so that leaving asks even without a change. */
  isInitiallyUnsaved?: boolean;
  /** Tells the rider what Discard loses. */
  getDiscardMessage?: (values: Values) => string;
  onDiscard?: () => void;
  /** Called when Save is pressed on invalid values. */
  onInvalid?: (errors: FormikErrors<Values>) => void;
  /** Defaults to going back one screen. */
  navigateAfterSave?: () => void;
};

export type FormSubmission = { submit: () => Promise<void>; submitError: string | undefined };

export type SaveForm<Values> = FormSubmission &
  Pick<FormikProps<Values>, 'values' | 'errors' | 'setValues'> & {
    hasUnsavedChanges: boolean;
    setField: <Name extends keyof Values & string>(name: Name, value: Values[Name]) => void;
  };

/** A form screen's state. It goes back after a save, and asks before it discards changes. */
export function useSaveForm<Values extends FormikValues>({
  initialValues,
  validationSchema,
  save,
  successMessage,
  isInitiallyUnsaved = false,
  getDiscardMessage,
  onDiscard,
  onInvalid,
  navigateAfterSave = router.back,
}: SaveFormOptions<Values>): SaveForm<Values> {
  const { showToast, showConfirmation } = useServices();
  const [status, setStatus] = useState<'new' | 'submitted' | 'failed' | 'saved' | 'discarded'>(
    'new',
  );
  // A ref, because a second press can arrive before React renders the state of the first.
  const isLocked = useRef(false);

  const { values, errors, dirty, isValid, setValues, setFieldValue, submitForm, validateForm } =
    useFormik({
      initialValues,
      validationSchema,
      validateOnChange: status !== 'new',
      onSubmit: (submittedValues) => save(submittedValues).then(() => true),
    });

  async function reportErrors(): Promise<void> {
    if (!onInvalid) return;
    const currentErrors = await validateForm();
    if (Object.keys(currentErrors).length > 0) onInvalid(currentErrors);
  }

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
      await reportErrors();
    }
  }

  const hasUnsavedChanges =
    (dirty || isInitiallyUnsaved) && status !== 'saved' && status !== 'discarded';
  usePreventRemove(hasUnsavedChanges, ({ repeat }) => {
    // A save that has started cannot be discarded, and it leaves the screen when it commits.
    if (isLocked.current) return;

    function discardChanges(): void {
      setStatus('discarded');
      onDiscard?.();
      repeat();
    }
    showConfirmation({
      title: 'Discard your changes?',
      message: getDiscardMessage?.(values),
      cancelLabel: 'Keep editing',
      actions: [{ label: 'Discard', isDestructive: true, onPress: discardChanges }],
    });
  });

  const leaveScreen = useEffectEvent(navigateAfterSave);
  // An effect, so that usePreventRemove has released the screen by the time it navigates.
  useEffect(() => {
    if (status === 'saved') leaveScreen();
  }, [status]);

  const saveError = status === 'failed' ? SAVE_ERROR_MESSAGE : undefined;
  return {
    values,
    errors,
    hasUnsavedChanges,
    setValues,
    setField: setFieldValue,
    submit,
    submitError: isValid ? saveError : 'Check the highlighted fields',
  };
}
