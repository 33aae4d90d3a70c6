import type { FormikErrors } from 'formik';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { type SaveForm, useSaveForm } from '../../components/form/use-save-form';
import type { SessionFormData } from '../../database/session-form';
import { getLocalDate } from '../../domain/dates';
import { createSessionFormSchema, type SessionFormValues } from '../../domain/session-form';
import { formatCount } from '../../domain/text';
import { useDeleteSessionDraft, useSyncSessionDraft } from '../../queries/session-drafts';
import { useSaveSession } from '../../queries/sessions';
import { useServices } from '../../services/services-context';

const DRAFT_DEBOUNCE_MS = 300;

function describeUnsavedSession({ attempts }: SessionFormValues): string {
  return attempts.length === 0
    ? "This session isn't saved yet."
    : `This session and its ${formatCount(attempts.length, 'attempt')} aren't saved yet.`;
}

/** The form's state. A new session is also kept as a draft until it is saved or discarded. */
export function useSessionForm(
  { initialValues, storedDate, isDraft }: SessionFormData,
  onInvalid: (errors: FormikErrors<SessionFormValues>) => void,
): SaveForm<SessionFormValues> {
  const { getCurrentTime } = useServices();
  const saveSession = useSaveSession();
  const deleteDraft = useDeleteSessionDraft();
  const syncDraft = useSyncSessionDraft();
  const isNew = storedDate === undefined;
  const form = useSaveForm({
    initialValues,
    validationSchema: () => createSessionFormSchema(getLocalDate(getCurrentTime()), storedDate),
    save: saveSession.mutateAsync,
    successMessage: 'Session saved',
    isInitiallyUnsaved: isDraft,
    getDiscardMessage: isNew ? describeUnsavedSession : undefined,
    onDiscard: isNew ? () => deleteDraft.mutate(initialValues.id) : undefined,
    onInvalid,
  });

  const { values, hasUnsavedChanges } = form;
  useEffect(() => {
    if (!isNew) return undefined;
    const writeDraft = (): void => syncDraft(values, hasUnsavedChanges);
    const timeoutId = setTimeout(writeDraft, DRAFT_DEBOUNCE_MS);
    // Timers stop in the background, where the system can kill the app.
    const subscription = AppState.addEventListener('change', writeDraft);
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [isNew, values, hasUnsavedChanges, syncDraft]);

  return form;
}
